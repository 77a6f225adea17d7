import moment from 'moment';

/** Formats a YYYY-MM-DD date as "4 Jan 2027", in any time zone. */
export function formatDate(date: string): string {
  return moment.utc(date).format('D MMM YYYY');
}
