import moment from 'moment';

export function getPastTimestamp(now: Date, daysAgo: number): string {
  return moment(now).subtract(daysAgo, 'days').toISOString();
}

export function getPastLocalDate(now: Date, daysAgo: number): string {
  return moment(now).subtract(daysAgo, 'days').format(moment.HTML5_FMT.DATE);
}
