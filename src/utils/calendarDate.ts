import moment from 'moment';

/** The calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): string {
  return moment(instant).format(moment.HTML5_FMT.DATE);
}

/** The local midnight of a calendar date. `new Date` would read it as UTC and shift the day. */
export function parseCalendarDate(date: string): Date {
  return moment(date, moment.HTML5_FMT.DATE).toDate();
}
