import { initializeApp } from 'firebase-admin/app';

import { createModelProvider } from './ai/createModelProvider';
import { refusingReceiptVerifier } from './billing/receiptVerifier';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/mailer';

initializeApp();

module.exports = createFunctions({
  mailer: createSmtpMailer({ smtpUrl: process.env.SMTP_URL, sender: process.env.MAIL_FROM }),
  receiptVerifier: refusingReceiptVerifier,
  getAiProvider: () => createModelProvider(process.env),
});
