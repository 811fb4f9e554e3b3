import { formatHoursMinutes } from '../time/formatHoursMinutes';
import { padTwoDigits } from '../time/padTwoDigits';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';

/** Formats `elapsedMs` as h:mm:ss, rounded down. A negative value, from a clock change, is zero. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(Math.floor(elapsedMs / MS_PER_SECOND), 0);
  const hoursAndMinutes = formatHoursMinutes(Math.floor(totalSeconds / 60) * MS_PER_MINUTE);
  return `${hoursAndMinutes}:${padTwoDigits(totalSeconds % 60)}`;
}
