import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

const RELATIVE_DAYS = ['today', 'yesterday'];

function formatWithTemplate(template, date, now) {
  const day = RELATIVE_DAYS[differenceInCalendarDays(now, date)] ?? 'other';
  return t(`${template}.${day}`, {
    date: format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy'),
    time: format(date, 'h:mmaaa'),
  });
}

/** "Today", "Yesterday", "5 Jan" or "5 Jan 2026". */
export function formatDay(date, now = Date.now()) {
  return formatWithTemplate('day', date, now);
}

/** "today at 8:00am" or "on 5 Jan at 8:00am", for use inside a sentence. */
export function formatDayAndTime(date, now = Date.now()) {
  return formatWithTemplate('dayAndTime', date, now);
}
