/** What the functions log for the failures that these tests trigger. Any other warning is printed. */
export const EXPECTED_LOG_PATTERNS = [
  // dashboards.test.ts stores a dashboard whose `widgets` is null.
  /getDashboard failed .* Cannot read properties of null \(reading 'some'\)/,
  // invitations.test.ts stops the mail server.
  /SMTP delivery failed Error: connect ECONNREFUSED/,
  // syncCalendar.test.ts makes the provider fail.
  /Calendar request failed: Page 2 has HTTP status 500/,
  // voice.test.ts sends audio without a transcriber.
  /transcribeAudio failed: TRANSCRIPTION_BASE_URL and TRANSCRIPTION_MODEL must be set/,
];
