export interface ProviderAddresses {
  googleApiUrl: string;
  googleTokenUrl: string;
  microsoftApiUrl: string;
}

export interface CalendarSettings {
  addresses: ProviderAddresses;
  /** The Web OAuth client through which Android connects to Google. */
  googleWebClient: { id?: string; secret?: string };
}

/** Only the production entry point uses these. */
export const LIVE_PROVIDER_ADDRESSES: ProviderAddresses = {
  googleApiUrl: 'https://www.googleapis.com/calendar/v3',
  googleTokenUrl: 'https://oauth2.googleapis.com/token',
  microsoftApiUrl: 'https://graph.microsoft.com/v1.0',
};
