import range from 'lodash/range';
import {memo, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {getStepTimeMs} from '../../../domain/count/beatMath';
import {listEights} from '../../../domain/count/eights';
import type {CountSection, Eight} from '../../../domain/count/types';
import {formatDuration} from '../../../domain/formatDuration';
import {doSpansOverlap} from '../../../domain/routine/validateTimeline';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {CanvasText} from './CanvasText';
import {RULER_HEIGHT} from './layout';
import {getSpanStyle, getSpanWidth} from './TimeLayer';
import type {RenderWindow} from './useRenderWindow';

const TIME_INTERVALS_SECONDS = [1, 2, 5, 10, 15, 30];
const TIME_LABEL_WIDTH = 60;
const MIN_EIGHT_SPACING = 30;
const MIN_COUNT_SPACING = 15;
const TIME_ROW_HEIGHT = 20;

const TimeMark = memo(function TimeMarkView({
  atMs,
}: {
  atMs: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[getSpanStyle({startMs: atMs, endMs: atMs}), styles.timeMark]}>
      <CanvasText tone="textMuted">{formatDuration(atMs)}</CanvasText>
    </View>
  );
});

interface EightMarkProps {
  eight: Eight;
  section: CountSection;
  hasCounts: boolean;
}

const EightMark = memo(function EightMarkView({
  eight,
  section,
  hasCounts,
}: EightMarkProps): ReactElement {
  const styles = useStyles();
  // Whole beats, so that equal cells align with a cycle that a section cuts short.
  const endMs = getStepTimeMs(section, eight.firstBeatIndex + eight.beatCount);
  return (
    <View
      style={[getSpanStyle({startMs: eight.startMs, endMs}), styles.eightMark]}>
      {hasCounts &&
        range(eight.beatCount).map(index => (
          <CanvasText key={index} tone="textMuted" style={styles.count}>
            {index > 0 ? eight.firstCount + index : ''}
          </CanvasText>
        ))}
      <View style={styles.badgeTrack}>
        <View style={styles.badge}>
          <CanvasText variant="label" tone="onChart">
            {eight.number}
          </CanvasText>
        </View>
      </View>
    </View>
  );
});

interface RulerProps {
  sections: readonly CountSection[];
  durationMs: number;
  renderWindow: RenderWindow;
}

/** The marks of the ruler, for a `TimeLayer`: time above, eights below. */
export const Ruler = memo(function RulerView({
  sections,
  durationMs,
  renderWindow,
}: RulerProps): ReactElement {
  const {zoomLevel} = renderWindow;
  const eights = useMemo(
    () => listEights(sections, durationMs),
    [sections, durationMs],
  );
  const intervalMs =
    1000 *
    (TIME_INTERVALS_SECONDS.find(
      seconds => seconds * zoomLevel >= TIME_LABEL_WIDTH,
    ) ?? 60);
  const markTimes = range(
    Math.floor(renderWindow.startMs / intervalMs) * intervalMs,
    Math.min(renderWindow.endMs, durationMs),
    intervalMs,
  );

  function renderEight(eight: Eight): ReactElement | null {
    const section = sections[eight.sectionIndex];
    const beatWidth = getSpanWidth(
      {startMs: section.startMs, endMs: getStepTimeMs(section, 1)},
      zoomLevel,
    );
    const cycleWidth = beatWidth * section.beatsPerCount;
    const stride =
      2 ** Math.max(0, Math.ceil(Math.log2(MIN_EIGHT_SPACING / cycleWidth)));
    return (eight.number - 1) % stride === 0 ? (
      <EightMark
        key={eight.number}
        eight={eight}
        section={section}
        hasCounts={beatWidth >= MIN_COUNT_SPACING}
      />
    ) : null;
  }

  return (
    <>
      {markTimes.map(atMs => (
        <TimeMark key={atMs} atMs={atMs} />
      ))}
      {eights
        .filter(eight => doSpansOverlap(eight, renderWindow))
        .map(renderEight)}
    </>
  );
});

const useStyles = createStylesHook(palette => ({
  timeMark: {
    top: 3,
    width: TIME_LABEL_WIDTH,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: palette.divider,
  },
  eightMark: {
    top: TIME_ROW_HEIGHT,
    height: RULER_HEIGHT - TIME_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  count: {
    flex: 1,
    fontSize: 10,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: palette.divider,
  },
  badgeTrack: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: 44,
    flexDirection: 'row',
  },
  badge: {
    height: 20,
    minWidth: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderTopRightRadius: 6,
    backgroundColor: palette.textMuted,
  },
}));
