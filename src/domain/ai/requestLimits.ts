/** The limits for each user, which all AI operations share. */
export const AI_REQUESTS_PER_MINUTE = 30;
export const AI_REQUESTS_PER_DAY = 500;
