import { logger } from 'firebase-functions';
import { createTransport } from 'nodemailer';

import { createFailure } from '../platform/failures';

/** A plain-text message, so that user text in it is never interpreted as markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a callable failure: `notConfigured`, or `unavailable` when delivery fails. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(settings: { smtpUrl?: string; sender?: string }): Mailer {
  const { smtpUrl, sender } = settings;
  return {
    async sendMail(message) {
      if (!smtpUrl || !sender) {
        throw createFailure('notConfigured', 'SMTP_URL and MAIL_FROM must both be set');
      }
      try {
        await createTransport(smtpUrl).sendMail({ ...message, from: sender });
      } catch (error) {
        logger.error('SMTP delivery failed', error);
        throw createFailure('unavailable', 'The server at SMTP_URL did not accept the message');
      }
    },
  };
}
