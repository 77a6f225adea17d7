import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {ADJUST_ACTIONS, getAdjustDirection} from '../../components';
import {formatPosition} from '../../domain/move/formatPosition';
import type {TrimEdge} from '../../domain/move/trim';
import {createStylesHook} from '../../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS} from '../../utils/sizes';

const GRIP_WIDTH = 14;
/** The part of the touch target that lies outside a wide selection. */
export const HANDLE_OVERHANG = 26;
const SCREEN_READER_STEP_MS = 500;

interface TrimHandleProps {
  edge: TrimEdge;
  positionMs: number;
  durationMs: number;
  pointsPerMs: number;
  selectionWidth: number;
  onDrag(edge: TrimEdge, positionMs: number): void;
  onRelease(edge: TrimEdge, positionMs: number): void;
}

export function TrimHandle({
  edge,
  positionMs,
  durationMs,
  pointsPerMs,
  selectionWidth,
  onDrag,
  onRelease,
}: TrimHandleProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dragOriginRef = useRef({positionMs, absoluteX: 0});

  function getDraggedMs({absoluteX}: {absoluteX: number}): number {
    const origin = dragOriginRef.current;
    return origin.positionMs + (absoluteX - origin.absoluteX) / pointsPerMs;
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(({absoluteX}) => {
      dragOriginRef.current = {positionMs, absoluteX};
    })
    .onUpdate(event => onDrag(edge, getDraggedMs(event)))
    .onEnd(event => onRelease(edge, getDraggedMs(event)));

  // Around a narrow selection the two targets move outwards, so they never overlap.
  const insideWidth = Math.min(
    MIN_TOUCH_SIZE - HANDLE_OVERHANG,
    selectionWidth / 2,
  );
  const edgeX = HANDLE_OVERHANG + positionMs * pointsPerMs;
  const targetX =
    edge === 'in' ? edgeX + insideWidth - MIN_TOUCH_SIZE : edgeX - insideWidth;
  const gripX = edge === 'in' ? edgeX - GRIP_WIDTH : edgeX;

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(`moveEditor.trim.handle.${edge}`)}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={positionMs}
        aria-valuetext={formatPosition(positionMs)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event =>
          onRelease(
            edge,
            positionMs + getAdjustDirection(event) * SCREEN_READER_STEP_MS,
          )
        }
        style={[styles.target, {left: targetX}]}>
        <View style={[styles.grip, styles[edge], {left: gripX - targetX}]}>
          <View style={styles.ridge} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(palette => ({
  target: {position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_SIZE},
  grip: {
    width: GRIP_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
  in: {borderTopLeftRadius: RADIUS.sm, borderBottomLeftRadius: RADIUS.sm},
  out: {borderTopRightRadius: RADIUS.sm, borderBottomRightRadius: RADIUS.sm},
  ridge: {
    width: 3,
    height: 18,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onAccent,
  },
}));
