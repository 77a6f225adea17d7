import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CountSection} from '../../../domain/count/types';
import {formatDuration} from '../../../domain/formatDuration';
import {getCueText} from '../../../domain/routine/labels';
import {getClipItem, getCueItem} from '../../../domain/routine/laneItems';
import {
  MAX_TRACK_COUNT,
  type Cue,
  type TimelineClip,
} from '../../../domain/routine/types';
import type {RoutineTiming} from '../../../domain/workbook/sheet/grid';
import {usePalette} from '../../../hooks/usePalette';
import {useAppSelector} from '../../../hooks/useStore';
import {describeLength, describeTiming} from '../describeTiming';
import {Block, type BlockPlacement} from './Block';
import {getLaneTop, LANE_HEIGHT, SECTION_ROW_HEIGHT} from './layout';

// The props of these blocks are stable while they stay inside the render window.

interface SectionBlockProps extends BlockPlacement {
  section: CountSection;
  endMs: number;
  onPress(startMs: number): void;
}

export const SectionBlock = memo(function SectionBlockView({
  section,
  onPress,
  ...blockProps
}: SectionBlockProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const isRest = section.kind === 'rest';
  const tempo = isRest
    ? t('timeline.rest')
    : t('common.bpmValue', {bpm: section.bpm});
  const title = section.name ? `${section.name} · ${tempo}` : tempo;
  return (
    <Block
      {...blockProps}
      startMs={section.startMs}
      top={0}
      height={SECTION_ROW_HEIGHT}
      color={isRest ? palette.surfaceMuted : palette.accentSoft}
      tone={isRest ? 'textMuted' : 'accent'}
      title={title}
      accessibleLabel={t('timeline.sectionLabel', {
        title,
        time: formatDuration(section.startMs),
      })}
      onPress={() => onPress(section.startMs)}
    />
  );
});

interface LaneBlockProps extends BlockPlacement {
  timing: RoutineTiming;
  onPress(itemId: string): void;
}

export const ClipBlock = memo(function ClipBlockView({
  clip,
  trackName,
  timing,
  onPress,
  ...placement
}: LaneBlockProps & {clip: TimelineClip; trackName: string}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const move = useAppSelector(state => state.moves[clip.moveId]);
  const name = move?.name ?? t('timeline.missingMove');
  const item = getClipItem(clip);
  return (
    <Block
      {...placement}
      startMs={clip.startMs}
      endMs={clip.endMs}
      top={getLaneTop(clip.track)}
      height={LANE_HEIGHT}
      color={palette.chart[clip.track]}
      tone="onChart"
      title={name}
      subtitle={describeLength(timing, item, t)}
      move={move}
      accessibleLabel={[name, trackName, describeTiming(timing, item, t)].join(
        ', ',
      )}
      onPress={() => onPress(clip.id)}
    />
  );
});

export const CueBlock = memo(function CueBlockView({
  cue,
  lane,
  timing,
  onPress,
  ...placement
}: LaneBlockProps & {cue: Cue; lane: number}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const text = getCueText(cue, t);
  return (
    <Block
      {...placement}
      startMs={cue.atMs}
      endMs={cue.atMs + cue.durationMs}
      top={getLaneTop(lane)}
      height={LANE_HEIGHT}
      color={palette.chart[MAX_TRACK_COUNT]}
      tone="onChart"
      title={text}
      accessibleLabel={t('timeline.cueLabel', {
        text,
        position: describeTiming(timing, getCueItem(cue, lane), t),
      })}
      onPress={() => onPress(cue.id)}
    />
  );
});
