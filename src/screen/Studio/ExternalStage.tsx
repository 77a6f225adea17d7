import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import type {DisplaySize} from '../../services/externalDisplay';
import {SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {CountDisplay} from '../../widgets/CountDisplay';
import {CurrentNotes} from '../../widgets/CountNotes';
import {CueFlash} from '../../widgets/CueFlash';
import {MoveStage, RoutineStage} from '../../widgets/RoutineStage';
import type {PracticeProps} from './usePractice';

/** The stage is laid out at this width and scaled, so text keeps its share of any display. */
const STAGE_WIDTH = 960;
const COUNT_PANEL_WIDTH = 360;
const NUMERAL_SIZE = 190;

interface ExternalStageProps extends PracticeProps {
  displaySize: DisplaySize;
}

/** What a connected display shows. The phone's player keeps the sound and the clock. */
export function ExternalStage({
  practice: {reference, subtitle, controls, picture},
  displaySize,
}: ExternalStageProps): ReactElement {
  const styles = useStyles();
  const {playback, sections, track} = controls;
  const {clock} = playback;
  const scale = displaySize.width / STAGE_WIDTH;
  const playerProps = {
    playback,
    style: styles.fill,
    pictureStyle: picture.mirrorStyle,
  };

  return (
    <View
      testID="external-stage"
      style={[
        styles.stage,
        {height: displaySize.height / scale, transform: [{scale}]},
      ]}>
      <View style={styles.fill}>
        {reference.type === 'move' ? (
          <MoveStage {...playerProps} move={reference.move} />
        ) : (
          <>
            <RoutineStage
              {...playerProps}
              routine={reference.routine}
              track={track}
            />
            <CueFlash clock={clock} cues={reference.routine.cues} />
          </>
        )}
      </View>
      <View style={styles.countPanel}>
        <View>
          <AppText variant="title" numberOfLines={3} allowFontScaling={false}>
            {reference.name}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="heading"
              tone="textMuted"
              numberOfLines={1}
              allowFontScaling={false}>
              {subtitle}
            </AppText>
          )}
        </View>
        <CountDisplay
          clock={clock}
          sections={sections}
          numeralSize={NUMERAL_SIZE}
        />
        {reference.type === 'routine' && (
          <CurrentNotes routine={reference.routine} clock={clock} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  stage: {
    width: STAGE_WIDTH,
    flexDirection: 'row',
    transformOrigin: 'left top',
    backgroundColor: FIXED_COLORS.video,
  },
  fill: {flex: 1},
  countPanel: {
    width: COUNT_PANEL_WIDTH,
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: 20,
    backgroundColor: palette.page,
  },
}));
