import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { PROJECT_TYPE_LABELS } from '../constants/presets';

/** Returns a label that is short enough for a card, such as `5 min ago` or `Mar 2`. */
export function formatEditedTime(timestamp, now = new Date()) {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} hr ago`;
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(now, timestamp) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatProjectCaption({ type, updatedAt }) {
  return `${PROJECT_TYPE_LABELS[type]} · ${formatEditedTime(updatedAt)}`;
}

export function formatPageCount(pageCount) {
  return pageCount === 1 ? '1 page' : `${pageCount} pages`;
}
