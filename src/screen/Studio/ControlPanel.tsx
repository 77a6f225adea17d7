import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../utils/sizes';
import {Scrubber} from '../../widgets/Player';
import {LoopSheet} from './LoopSheet';
import {OptionsSheet} from './OptionsSheet';
import {PictureControls} from './PictureControls';
import {QuickOptions} from './QuickOptions';
import {SetScrubber} from './SetScrubber';
import {SpeedSlider} from './SpeedSlider';
import {TransportBar} from './TransportBar';
import type {PracticeProps} from './usePractice';

export function ControlPanel({practice}: PracticeProps): ReactElement {
  const {controls, picture, queue} = practice;
  const [openSheet, setOpenSheet] = useState<'loop' | 'options' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.panel}>
      {queue ? (
        <SetScrubber queue={queue} playback={controls.playback} />
      ) : (
        <Scrubber playback={controls.playback} style={styles.inset} />
      )}
      <TransportBar controls={controls} />
      <PictureControls picture={picture} />
      <View style={styles.inset}>
        <SpeedSlider controls={controls} />
      </View>
      <QuickOptions
        controls={controls}
        onOpenLoop={() => setOpenSheet('loop')}
        onOpenOptions={() => setOpenSheet('options')}
      />
      <LoopSheet
        controls={controls}
        isOpen={openSheet === 'loop'}
        onClose={closeSheet}
      />
      <OptionsSheet
        practice={practice}
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {paddingBottom: SPACING.xs},
  inset: {marginHorizontal: SPACING.lg},
});
