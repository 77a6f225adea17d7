import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components';
import {formatPosition} from '../../domain/move/formatPosition';
import {
  getTrimEndMs,
  moveTrimEdge,
  type Trim,
  type TrimEdge,
} from '../../domain/move/trim';
import type {MoveDraft} from '../../domain/move/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {Filmstrip} from '../../widgets/FramePicker';
import type {Playback} from '../../widgets/Player';
import {HANDLE_OVERHANG, TrimHandle} from './TrimHandle';

interface TrimBarProps {
  draft: MoveDraft;
  videoPath: string;
  playback: Playback;
  onChange(trim: Trim): void;
}

export function TrimBar({
  draft,
  videoPath,
  playback,
  onChange,
}: TrimBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [stripWidth, setStripWidth] = useState(0);
  const [draggedTrim, setDraggedTrim] = useState<Trim>();
  const {durationMs = 0} = draft;
  const {inMs, outMs = durationMs} = draggedTrim ?? draft;
  const pointsPerMs = durationMs > 0 ? stripWidth / durationMs : 0;
  const selectionWidth = (outMs - inMs) * pointsPerMs;

  function previewTrim(edge: TrimEdge, positionMs: number): void {
    const trim = moveTrimEdge(draft, edge, positionMs);
    setDraggedTrim(trim);
    playback.pause();
    playback.seekTo(
      edge === 'in' ? trim.inMs : getTrimEndMs({...trim, durationMs}) - 1,
    );
  }

  function applyTrim(edge: TrimEdge, positionMs: number): void {
    setDraggedTrim(undefined);
    onChange(moveTrimEdge(draft, edge, positionMs));
  }

  const handleProps = {
    durationMs,
    pointsPerMs,
    selectionWidth,
    onDrag: previewTrim,
    onRelease: applyTrim,
  };

  return (
    <View>
      <View style={styles.bar}>
        <View onLayout={event => setStripWidth(event.nativeEvent.layout.width)}>
          <Filmstrip videoPath={videoPath} playback={playback} />
          <View style={styles.overlay}>
            <View style={[styles.excluded, {width: inMs * pointsPerMs}]} />
            <View style={[styles.selection, {width: selectionWidth}]} />
            <View style={[styles.excluded, styles.remainder]} />
          </View>
        </View>
        <TrimHandle edge="in" positionMs={inMs} {...handleProps} />
        <TrimHandle edge="out" positionMs={outMs} {...handleProps} />
      </View>
      <View aria-hidden style={styles.times}>
        <AppText variant="caption" tone="textMuted">
          {formatPosition(inMs)}
        </AppText>
        <AppText variant="caption">
          {t('moveEditor.trim.length', {
            seconds: ((outMs - inMs) / 1000).toFixed(1),
          })}
        </AppText>
        <AppText variant="caption" tone="textMuted">
          {formatPosition(outMs)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {paddingHorizontal: HANDLE_OVERHANG},
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  excluded: {opacity: 0.8, backgroundColor: FIXED_COLORS.scrim},
  remainder: {flex: 1},
  selection: {
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: palette.accent,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 6,
    paddingHorizontal: SPACING.lg,
  },
}));
