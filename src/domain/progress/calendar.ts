import moment from 'moment';

export interface LocalDay {
  /** YYYY-MM-DD */
  localDate: string;
  utcOffsetMinutes?: number;
}

/** The calendar day of `timeMs` in the device's current time zone. */
export function getLocalDay(timeMs: number): LocalDay {
  const time = moment(timeMs);
  return {
    localDate: time.format(moment.HTML5_FMT.DATE),
    utcOffsetMinutes: time.utcOffset(),
  };
}

/** Date-only strings parse as UTC, where every day has 24 hours. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.duration(Date.parse(endDate) - Date.parse(startDate)).asDays();
}

/** The dates from Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate: string): string[] {
  return [1, 2, 3, 4, 5, 6, 7].map(weekday =>
    moment.utc(localDate).isoWeekday(weekday).format(moment.HTML5_FMT.DATE),
  );
}
