import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../functions/src/mail/mailer';
import { MAIL_SERVER_HOST, MAIL_SERVER_PORT } from './mailSettings';

/**
 * Starts an SMTP server on loopback that passes each message to `onMessage` and delivers nothing.
 * Resolves to a function that stops it.
 */
export async function startMailServer(
  onMessage: (message: MailMessage) => void,
): Promise<() => Promise<void>> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => onMessage({ to: address, subject, text }));
        callback();
      }, callback);
    },
  });
  await once(server.listen(MAIL_SERVER_PORT, MAIL_SERVER_HOST), 'listening');
  return () => new Promise((resolve) => server.close(resolve));
}

export function printMessage({ to, subject, text }: MailMessage): void {
  console.log(`\nMail to ${to}\nSubject: ${subject}\n\n${text}`);
}
