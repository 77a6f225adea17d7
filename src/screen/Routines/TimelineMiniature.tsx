import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {TimeRange} from '../../domain/clock/types';
import {MAX_TRACK_COUNT, type Routine} from '../../domain/routine/types';
import {usePalette} from '../../hooks/usePalette';

const VIEW_WIDTH = 320;
const BAR_HEIGHT = 9;
const ROW_HEIGHT = 12;
const CUE_SIZE = 4;
const CLIP_GAP = 1.5;

/** Decorative. One path per track, however many clips it has. */
export function TimelineMiniature({
  routine: {clips, cues, trackNames, musicDurationMs},
}: {
  routine: Routine;
}): ReactElement {
  const palette = usePalette();
  const scale = VIEW_WIDTH / musicDurationMs;
  const tracksHeight = trackNames.length * ROW_HEIGHT;
  const height = tracksHeight + CUE_SIZE;

  function drawBar({startMs, endMs}: TimeRange, track: number): string {
    const fullWidth = (endMs - startMs) * scale;
    const width = Math.max(fullWidth - CLIP_GAP, fullWidth / 2);
    return `M${startMs * scale} ${(track + 0.5) * ROW_HEIGHT}h${width}`;
  }

  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
      preserveAspectRatio="none">
      <Path
        d={trackNames
          .map((_name, track) =>
            drawBar({startMs: 0, endMs: musicDurationMs}, track),
          )
          .join('')}
        stroke={palette.surfaceMuted}
        strokeWidth={BAR_HEIGHT}
      />
      {trackNames.map((_name, track) => (
        <Path
          key={track}
          d={clips
            .filter(clip => clip.track === track)
            .map(clip => drawBar(clip, track))
            .join('')}
          stroke={palette.chart[track]}
          strokeWidth={BAR_HEIGHT}
        />
      ))}
      <Path
        d={cues
          .map(
            cue =>
              `M${cue.atMs * scale} ${tracksHeight + CUE_SIZE / 2}h${CUE_SIZE}`,
          )
          .join('')}
        stroke={palette.chart[MAX_TRACK_COUNT]}
        strokeWidth={CUE_SIZE}
      />
    </Svg>
  );
}
