import type { PromptParams } from './prompt';

export type TimelineRoutes = {
  MonthPicker: PromptParams<{ selectedDate: string; title?: string }>;
  SplitEntry: { entryId: string };
};

export type TimelineResults = {
  MonthPicker: { date: string };
};
