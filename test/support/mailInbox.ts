import { startMailServer } from '../../dev/mailServer';
import type { MailMessage } from '../../functions/src/mail/mailer';

/** Receives the dev functions' mail between `start` and `stop`. Only one inbox can run at a time. */
export function createMailInbox() {
  const messages: MailMessage[] = [];
  let stopServer: () => Promise<void>;

  function listMessages(email: string): MailMessage[] {
    return messages.filter((message) => message.to === email);
  }

  return {
    async start() {
      stopServer = await startMailServer((message) => messages.push(message));
    },
    stop: () => stopServer(),
    listMessages,
    readLatestCode(email: string): string {
      const code = listMessages(email)
        .at(-1)
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was sent to ${email}`);
      return code;
    },
  };
}
