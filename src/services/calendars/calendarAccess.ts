export type CalendarAccess = object;
