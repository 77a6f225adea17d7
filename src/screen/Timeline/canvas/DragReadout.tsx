import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnimatedReaction, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {LaneItem} from '../../../domain/routine/laneItems';
import type {RoutineTiming} from '../../../domain/workbook/sheet/grid';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {describeTiming} from '../describeTiming';
import {CanvasText} from './CanvasText';
import {getLaneTop} from './layout';

const DISTANCE_ABOVE_LANE = 36;

interface DragReadoutProps {
  timing: RoutineTiming;
  preview: DerivedValue<LaneItem | null>;
}

/** Names the count that a dragged item would be dropped on, above the finger. */
export function DragReadout({
  timing,
  preview,
}: DragReadoutProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const [item, setItem] = useState<LaneItem | null>(null);

  useAnimatedReaction(
    () => preview.get(),
    (current, previous) => {
      if (
        current?.startMs !== previous?.startMs ||
        current?.endMs !== previous?.endMs ||
        current?.lane !== previous?.lane
      ) {
        scheduleOnRN(setItem, current);
      }
    },
  );

  return item ? (
    <View
      style={[
        styles.readout,
        {top: getLaneTop(item.lane) - DISTANCE_ABOVE_LANE},
      ]}>
      <CanvasText variant="label" tone="onChart">
        {describeTiming(timing, item, t)}
      </CanvasText>
    </View>
  ) : null;
}

const useStyles = createStylesHook(palette => ({
  readout: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
