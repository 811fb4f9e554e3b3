import type { TimeEntry } from '../documents/timeEntry';
import { MS_PER_MINUTE } from '../time/units';

/** Kept only by the device that started the timer `entryId`. */
export interface TimerActivity {
  entryId: string;
  lastInteractionAt: number;
}

export interface IdleSchedule {
  /** Where Discard ends the entry. */
  idleStart: number;
  /** When the prompt is due, unless there is an interaction first. */
  promptAt: number;
}

/** Returns null when detection is off (`thresholdMinutes` is 0) or another device started `entry`. */
export function getIdleSchedule(
  entry: Pick<TimeEntry, 'id' | 'start'> | undefined,
  activity: TimerActivity | null,
  thresholdMinutes: number,
): IdleSchedule | null {
  if (!entry || entry.id !== activity?.entryId || thresholdMinutes === 0) return null;
  const idleStart = Math.max(activity.lastInteractionAt, entry.start);
  return { idleStart, promptAt: idleStart + thresholdMinutes * MS_PER_MINUTE };
}
