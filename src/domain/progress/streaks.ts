import sortBy from 'lodash/sortBy';
import sortedUniqBy from 'lodash/sortedUniqBy';
import {MINUTE_MS} from '../timeUnits';
import {countDaysBetween, type LocalDay} from './calendar';
import {type PracticeSession} from './practice';

const MIN_STREAK_PRACTICE_MS = 5 * MINUTE_MS;
/** A larger rise in UTC offset is a westward crossing of the date line. */
const DATE_LINE_OFFSET_MINUTES = 12 * 60;

export interface CurrentStreak {
  dayCount: number;
  includesToday: boolean;
}

interface Streak {
  firstDay: LocalDay;
  lastDay: LocalDay;
  dayCount: number;
}

/** A date that was skipped by crossing the date line is not a missed day. */
function hasMissedDay(earlierDay: LocalDay, laterDay: LocalDay): boolean {
  const hasSkippedDate =
    earlierDay.utcOffsetMinutes !== undefined &&
    laterDay.utcOffsetMinutes !== undefined &&
    laterDay.utcOffsetMinutes - earlierDay.utcOffsetMinutes >
      DATE_LINE_OFFSET_MINUTES;
  const dayCount = countDaysBetween(earlierDay.localDate, laterDay.localDate);
  return dayCount > (hasSkippedDate ? 2 : 1);
}

function listStreaks(practices: readonly PracticeSession[]): Streak[] {
  const countedPractices = practices.filter(
    practice => practice.durationMs >= MIN_STREAK_PRACTICE_MS,
  );
  const days = sortedUniqBy(sortBy(countedPractices, 'localDate'), 'localDate');
  const streaks: Streak[] = [];
  for (const day of days) {
    const streak = streaks.at(-1);
    if (streak && !hasMissedDay(streak.lastDay, day)) {
      streak.lastDay = day;
      streak.dayCount += 1;
    } else {
      streaks.push({firstDay: day, lastDay: day, dayCount: 1});
    }
  }
  return streaks;
}

export function getBestStreakDayCount(
  practices: readonly PracticeSession[],
): number {
  return Math.max(0, ...listStreaks(practices).map(streak => streak.dayCount));
}

/** A streak stays current until `today` ends without a counted practice. */
export function getCurrentStreak(
  practices: readonly PracticeSession[],
  today: LocalDay,
): CurrentStreak {
  const streak = listStreaks(practices).find(
    ({firstDay, lastDay}) =>
      !hasMissedDay(lastDay, today) &&
      // After a flight to an earlier time zone, a practice may be dated tomorrow.
      countDaysBetween(today.localDate, firstDay.localDate) <= 1,
  );
  return streak
    ? {
        dayCount: streak.dayCount,
        includesToday: streak.lastDay.localDate >= today.localDate,
      }
    : {dayCount: 0, includesToday: false};
}
