import { initializeApp } from 'firebase-admin/app';

import { createModelProvider } from './ai/createModelProvider';
import { refusingReceiptVerifier } from './billing/receiptVerifier';
import { LIVE_PROVIDER_ADDRESSES } from './calendars/calendarSettings';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/mailer';
import { createTranscriber } from './voice/transcriber';

initializeApp();

module.exports = createFunctions({
  mailer: createSmtpMailer({ smtpUrl: process.env.SMTP_URL, sender: process.env.MAIL_FROM }),
  receiptVerifier: refusingReceiptVerifier,
  calendarSettings: {
    addresses: LIVE_PROVIDER_ADDRESSES,
    googleWebClient: {
      id: process.env.GOOGLE_WEB_CLIENT_ID,
      secret: process.env.GOOGLE_WEB_CLIENT_SECRET,
    },
  },
  getAiProvider: () => createModelProvider(process.env),
  transcriber: createTranscriber(process.env),
});
