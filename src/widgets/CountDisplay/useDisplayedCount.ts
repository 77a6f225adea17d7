import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {countAt} from '../../domain/count/countAt';
import type {CountSection, Subdivision} from '../../domain/count/types';
import type {Clock} from '../Player';

/** Each value is null in a rest, and notifies its readers only on a change. */
export interface DisplayedCount {
  numeral: DerivedValue<number | null>;
  subdivision: DerivedValue<Subdivision | null>;
  subdivisionIndex: DerivedValue<number | null>;
  /** True in a lead-in, in a count-in and on a silent count. */
  isQuiet: DerivedValue<boolean>;
}

export function useDisplayedCount(
  {positionMs, countInCount}: Clock,
  sections: readonly CountSection[],
): DisplayedCount {
  const count = useDerivedValue(() => countAt(sections, positionMs.get()));
  const numeral = useDerivedValue(
    () => countInCount.get() ?? count.get()?.count ?? null,
  );
  const subdivision = useDerivedValue(() => {
    const current = count.get();
    return current && !current.leadIn && countInCount.get() === null
      ? sections[current.sectionIndex]?.subdivision
      : null;
  });
  const subdivisionIndex = useDerivedValue(
    () => count.get()?.subdivisionIndex ?? null,
  );
  const isQuiet = useDerivedValue(() => {
    const current = count.get();
    if (!current || current.leadIn || countInCount.get() !== null) {
      return true;
    }
    return (
      sections[current.sectionIndex]?.silentCounts?.includes(current.count) ??
      false
    );
  });
  return {numeral, subdivision, subdivisionIndex, isQuiet};
}
