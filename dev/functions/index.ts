import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/mailer';
import { createTranscriber } from '../../functions/src/voice/transcriber';
import { selectAiProvider } from '../ai/selectAiProvider';
import { getLocalCalendarSettings } from '../calendars/calendarServerSettings';
import { fakeReceiptVerifier } from '../fakeReceipts';
import { LOCAL_MAIL_SETTINGS } from '../mailSettings';

initializeApp();

module.exports = createFunctions({
  mailer: createSmtpMailer(LOCAL_MAIL_SETTINGS),
  receiptVerifier: fakeReceiptVerifier,
  calendarSettings: getLocalCalendarSettings(),
  getAiProvider: () => selectAiProvider(process.env),
  transcriber: createTranscriber(process.env),
});
