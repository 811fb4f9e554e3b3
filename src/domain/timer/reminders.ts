import { MS_PER_HOUR } from '../time/units';
import type { IdleSchedule } from './inactivity';

/** A timer that runs longer than this was probably forgotten. */
export const LONG_TIMER_MS = 8 * MS_PER_HOUR;

export interface TimerReminder {
  kind: 'idle' | 'longTimer';
  /** The start of the span that the reminder is about. */
  since: number;
  dueAt: number;
}

/** Returns the reminders that are due after `now` for a timer that has run since `start`. */
export function listTimerReminders(
  start: number,
  idleSchedule: IdleSchedule | null,
  now: number,
): TimerReminder[] {
  const reminders: TimerReminder[] = [
    { kind: 'longTimer', since: start, dueAt: start + LONG_TIMER_MS },
  ];
  if (idleSchedule)
    reminders.push({ kind: 'idle', since: idleSchedule.idleStart, dueAt: idleSchedule.promptAt });
  return reminders.filter((reminder) => reminder.dueAt > now);
}
