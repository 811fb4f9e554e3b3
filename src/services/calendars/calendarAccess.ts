import type { CalendarResult } from '../../domain/calendars/calendarResult';
import type {
  OAuthProvider,
  OAuthTokens,
  PhoneEvent,
  ProviderCalendar,
} from '../../domain/callables/calendars';
import type { TimeRange } from '../../domain/time/ranges';
import type { CredentialStore } from './credentialStore';

export interface CalendarAuthorizer {
  /** Opens the provider's consent page. */
  requestConsent(): Promise<CalendarResult<OAuthTokens>>;
  refreshTokens(refreshToken: string): Promise<CalendarResult<OAuthTokens>>;
}

/** The calendars of the iPhone's Calendar app. */
export interface PhoneCalendars {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<ProviderCalendar[]>;
  /** Returns each occurrence that overlaps `range`, except cancelled, declined and all-day ones. */
  listEvents(calendarIds: string[], range: TimeRange): Promise<PhoneEvent[]>;
}

export interface CalendarAccess {
  /** Null in a browser, which has no keychain. */
  credentials: CredentialStore | null;
  /** A provider is null when this build has no OAuth client for it. */
  authorizers: Record<OAuthProvider, CalendarAuthorizer | null>;
  /** Null except on an iPhone. */
  phoneCalendars: PhoneCalendars | null;
}
