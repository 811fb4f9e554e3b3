import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';

export const MAX_NAME_LENGTH = 80;
export const MAX_TODO_TITLE_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MIN_ENTRY_DURATION_MS = MS_PER_MINUTE;
export const MAX_ENTRY_DURATION_MS = MS_PER_DAY;
/** The largest rate or price, in major currency units. */
export const MAX_AMOUNT = 1_000_000_000_000;
