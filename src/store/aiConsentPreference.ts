import type { Preference } from './preferences';

/** Whether the user allows text and recordings to be sent to the model server. */
export const AI_CONSENT_PREFERENCE: Preference<boolean> = { key: 'aiConsent', defaultValue: false };
