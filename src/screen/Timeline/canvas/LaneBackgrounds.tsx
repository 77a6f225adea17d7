import range from 'lodash/range';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {selectIsPro} from '../../../core/slices/entitlement.slice';
import type {Routine} from '../../../domain/routine/types';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../utils/sizes';
import {CanvasText} from './CanvasText';
import {LANE_HEIGHT, MUSIC_ROW_HEIGHT, SECTION_ROW_HEIGHT} from './layout';
import {PLAYHEAD_FRACTION} from './useRenderWindow';

interface LaneBackgroundsProps {
  routine: Routine;
  onPressLane(lane: number): void;
}

/** The rows' dividers, and a hint in each empty row. */
export const LaneBackgrounds = memo(function LaneBackgroundsView({
  routine,
  onPressLane,
}: LaneBackgroundsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const cueLane = routine.trackNames.length;

  function getHint(lane: number): string {
    if (lane !== cueLane) {
      return routine.clips.some(clip => clip.track === lane)
        ? ''
        : t(
            lane === 0 ? 'timeline.hints.noClips' : 'timeline.hints.emptyTrack',
          );
    }
    return routine.cues.length > 0
      ? ''
      : t(isPro ? 'timeline.hints.noCues' : 'timeline.hints.cuesLocked');
  }

  return (
    <>
      <View style={[styles.row, styles.musicRow]}>
        {routine.musicPath === undefined && (
          <CanvasText tone="textMuted" style={styles.hint}>
            {t('routines.noMusic')}
          </CanvasText>
        )}
      </View>
      {range(cueLane + 1).map(lane => (
        <Pressable
          key={lane}
          accessible={false}
          tabIndex={-1}
          onPress={() => onPressLane(lane)}
          style={styles.row}>
          <CanvasText tone="textMuted" numberOfLines={2} style={styles.hint}>
            {getHint(lane)}
          </CanvasText>
        </Pressable>
      ))}
    </>
  );
});

const useStyles = createStylesHook(palette => ({
  row: {
    height: LANE_HEIGHT,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: palette.surface,
  },
  musicRow: {marginTop: SECTION_ROW_HEIGHT, height: MUSIC_ROW_HEIGHT},
  hint: {
    marginLeft: `${PLAYHEAD_FRACTION * 100}%`,
    paddingHorizontal: SPACING.md,
  },
}));
