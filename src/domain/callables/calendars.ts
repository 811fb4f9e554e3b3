import { z } from 'zod';

import { PROVIDER_FAILURES } from '../calendars/calendarResult';
import { MAX_EVENT_COUNT } from '../calendars/syncLimits';
import { externalCalendarFieldsSchema } from '../documents/externalCalendar';
import { descriptionSchema, idSchema, timestampSchema } from '../documents/fields';

const { provider: providerSchema, calendar_ids: calendarIdsSchema } =
  externalCalendarFieldsSchema.shape;

/** Printable ASCII, because a token becomes an HTTP header. */
const tokenSchema = z.string().regex(/^[!-~]{1,16384}$/);

const oauthAccessSchema = z.strictObject({
  provider: providerSchema.exclude(['apple']),
  accessToken: tokenSchema,
});

const phoneEventSchema = z.strictObject({
  calendar_id: calendarIdsSchema.element,
  provider_event_id: z.string().min(1).max(1024),
  title: descriptionSchema,
  start: timestampSchema,
  end: timestampSchema,
});

/** Apple has no calendar API, so the iPhone sends the events of the sync window at `readAt`. */
const phoneUploadSchema = z.strictObject({
  provider: z.literal('apple'),
  readAt: timestampSchema,
  events: z.array(phoneEventSchema).max(MAX_EVENT_COUNT),
});

const providerCalendarSchema = z.object({
  id: calendarIdsSchema.element,
  name: z.string(),
  /** Whether a new connection includes it. */
  isDefault: z.boolean(),
});

const syncSummarySchema = z.object({ writtenCount: z.int(), missingCalendarCount: z.int() });

const oauthTokensSchema = z.object({
  accessToken: tokenSchema,
  /** Null when the provider keeps the previous one valid. */
  refreshToken: tokenSchema.nullable(),
});

const tokenGrantSchema = z.union([
  z.strictObject({ code: tokenSchema, codeVerifier: tokenSchema, redirectUri: z.url().max(2048) }),
  z.strictObject({ refreshToken: tokenSchema }),
]);

export type OAuthAccess = z.infer<typeof oauthAccessSchema>;
export type OAuthProvider = OAuthAccess['provider'];
export type OAuthTokens = z.infer<typeof oauthTokensSchema>;
export type PhoneEvent = z.infer<typeof phoneEventSchema>;
export type PhoneUpload = z.infer<typeof phoneUploadSchema>;
export type ProviderCalendar = z.infer<typeof providerCalendarSchema>;
export type SyncSummary = z.infer<typeof syncSummarySchema>;
export type TokenGrant = z.infer<typeof tokenGrantSchema>;

function createResultSchema<Data extends z.ZodType>(data: Data) {
  return z.discriminatedUnion('status', [
    z.object({ status: z.literal('ok'), data }),
    z.object({ status: z.literal('failed'), reason: z.enum(PROVIDER_FAILURES) }),
  ]);
}

export const LIST_CALENDARS = {
  name: 'listCalendars',
  request: z.strictObject({ workspaceId: idSchema, source: oauthAccessSchema }),
  response: createResultSchema(z.array(providerCalendarSchema)),
};

/** Makes the caller's unlocked events of one provider match `calendarIds`, within the sync window. */
export const SYNC_CALENDAR = {
  name: 'syncCalendar',
  request: z.strictObject({
    workspaceId: idSchema,
    calendarIds: calendarIdsSchema,
    source: z.discriminatedUnion('provider', [oauthAccessSchema, phoneUploadSchema]),
  }),
  response: createResultSchema(syncSummarySchema),
};

/** Removes the caller's connection to `provider` and its unlocked events, on any plan. */
export const DISCONNECT_CALENDAR = {
  name: 'disconnectCalendar',
  request: z.strictObject({ workspaceId: idSchema, provider: providerSchema }),
  response: createResultSchema(z.null()),
};

/** Sends a grant to Google with the client secret that Android's OAuth client needs. */
export const EXCHANGE_GOOGLE_GRANT = {
  name: 'exchangeGoogleGrant',
  request: tokenGrantSchema,
  response: createResultSchema(oauthTokensSchema),
};
