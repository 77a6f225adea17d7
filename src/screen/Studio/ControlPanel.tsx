import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../utils/sizes';
import {Scrubber} from '../../widgets/Player';
import {LoopSheet} from './LoopSheet';
import {OptionsSheet} from './OptionsSheet';
import {QuickOptions} from './QuickOptions';
import {SpeedSlider} from './SpeedSlider';
import {TransportBar} from './TransportBar';
import type {ControlsProps} from './usePracticeControls';
import type {Reference} from './useReference';

export function ControlPanel({
  reference,
  controls,
}: ControlsProps & {reference: Reference}): ReactElement {
  const [openSheet, setOpenSheet] = useState<'loop' | 'options' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.panel}>
      <Scrubber playback={controls.playback} style={styles.inset} />
      <TransportBar controls={controls} />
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
        reference={reference}
        controls={controls}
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
