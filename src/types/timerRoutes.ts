import type { PromptParams } from './prompt';

export type TimerRoutes = {
  Timer: undefined;
  /** Asks when a timer that has run for more than 24 hours since `start` really ended. */
  TimerEnd: PromptParams<{ start: number }>;
  Inactivity: PromptParams<{ entryId: string }>;
};

export type TimerResults = {
  TimerEnd: { end: number };
  Inactivity: 'keep' | 'discard' | 'discardAndContinue';
};
