import type { CalendarFailure } from './calendarResult';

/** Where the browser returns to the app after a provider's consent page. */
export const AUTHORIZATION_RETURN_URL = 'daystint://calendar-authorization';

/** Microsoft's codes for a tenant in which only an administrator can give consent. */
const ADMIN_CONSENT_PATTERN = /AADSTS(65001|9009[345])/;
const REVOKED_GRANT_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

/** The parameters of an OAuth error response. */
interface OAuthError {
  error?: string;
  error_description?: string;
}

/** Returns why the consent page returned no code. */
export function getConsentFailure({ error, error_description }: OAuthError): CalendarFailure {
  if (ADMIN_CONSENT_PATTERN.test(error_description ?? '')) return 'adminConsentRequired';
  return error === 'access_denied' ? 'cancelled' : 'authorizationFailed';
}

/** Returns why a token endpoint refused a grant. Only `unauthorized` needs a new consent. */
export function getGrantFailure({ error }: OAuthError): CalendarFailure {
  return REVOKED_GRANT_ERRORS.includes(error ?? '') ? 'unauthorized' : 'providerError';
}
