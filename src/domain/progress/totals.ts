import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {listWeekDates} from './calendar';
import {
  sortNewestFirst,
  sumWholeMinutes,
  type PracticeSession,
} from './practice';

export interface DayTotal {
  localDate: string;
  minutes: number;
}

export interface Total {
  minutes: number;
  /** Absent when no practice has a reading. */
  calories?: number;
}

export interface RoutineTotal extends Total {
  /** Absent for the row that sums moves and sets. */
  routine?: {id: string; name: string};
}

export interface MonthTotal extends Total {
  /** YYYY-MM */
  month: string;
  routineTotals: RoutineTotal[];
}

export function computeWeekTotals(
  practices: readonly PracticeSession[],
  todayDate: string,
): DayTotal[] {
  const practicesByDate = groupBy(practices, 'localDate');
  return listWeekDates(todayDate).map(localDate => ({
    localDate,
    minutes: sumWholeMinutes(practicesByDate[localDate] ?? []),
  }));
}

function sumCalories(practices: PracticeSession[]): number | undefined {
  return sumBy(practices, ({health}) => health?.calories ?? 0) || undefined;
}

function computeRoutineTotals(newestFirst: PracticeSession[]): RoutineTotal[] {
  const groups = groupBy(newestFirst, ({refType, refId}) =>
    refType === 'routine' ? refId : 'other',
  );
  const totals = Object.values(groups).map(practices => {
    const {refType, refId, refName} = practices[0];
    return {
      routine: refType === 'routine' ? {id: refId, name: refName} : undefined,
      minutes: sumWholeMinutes(practices),
      calories: sumCalories(practices),
    };
  });
  return orderBy(totals, 'minutes', 'desc');
}

/** The months that have a practice, newest first. */
export function computeMonthTotals(
  practices: readonly PracticeSession[],
): MonthTotal[] {
  const practicesByMonth = groupBy(sortNewestFirst(practices), ({localDate}) =>
    localDate.slice(0, 'YYYY-MM'.length),
  );
  return Object.entries(practicesByMonth).map(([month, monthPractices]) => {
    const routineTotals = computeRoutineTotals(monthPractices);
    return {
      month,
      routineTotals,
      minutes: sumBy(routineTotals, 'minutes'),
      calories: sumCalories(monthPractices),
    };
  });
}
