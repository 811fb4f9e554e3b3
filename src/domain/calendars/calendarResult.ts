/** Why the server could not read a provider. */
export const PROVIDER_FAILURES = [
  'unauthorized',
  'accessDenied',
  'calendarMissing',
  'rateLimited',
  'tooManyEvents',
  'providerError',
] as const;

const DEVICE_FAILURES = [
  'cancelled',
  'adminConsentRequired',
  'authorizationFailed',
  'permissionDenied',
  'deviceError',
  'notOnDevice',
  'notConfigured',
  'planRequired',
  'unavailable',
] as const;

export const CALENDAR_FAILURES = [...PROVIDER_FAILURES, ...DEVICE_FAILURES] as const;

export type ProviderFailure = (typeof PROVIDER_FAILURES)[number];
export type CalendarFailure = (typeof CALENDAR_FAILURES)[number];

export type CalendarResult<Data = null> =
  { status: 'ok'; data: Data } | { status: 'failed'; reason: CalendarFailure };
