import type {TFunction} from 'i18next';
import round from 'lodash/round';
import {measureCounts} from '../../domain/routine/countSpans';
import type {LaneItem} from '../../domain/routine/laneItems';
import type {RoutineTiming} from '../../domain/workbook/sheet/grid';
import {formatCountLabel} from '../../domain/workbook/sheet/labels';

/** "8 counts" for a clip, or "1.5 s" for a cue. */
export function describeLength(
  {sections}: RoutineTiming,
  item: LaneItem,
  t: TFunction,
): string {
  return item.kind === 'clip'
    ? t('timeline.countLength', {
        count: round(measureCounts(sections, item), 1),
      })
    : t('timeline.seconds', {
        seconds: round((item.endMs - item.startMs) / 1000, 2),
      });
}

/** "Eight 3 · 1, 8 counts". */
export function describeTiming(
  timing: RoutineTiming,
  item: LaneItem,
  t: TFunction,
): string {
  return `${formatCountLabel(timing, item.startMs, t)}, ${describeLength(timing, item, t)}`;
}
