export const MAIL_SERVER_HOST = '127.0.0.1';
export const MAIL_SERVER_PORT = 2525;

/** Sends the functions' mail to the server in mailServer.ts. */
export const LOCAL_MAIL_SETTINGS = {
  smtpUrl: `smtp://${MAIL_SERVER_HOST}:${MAIL_SERVER_PORT}`,
  sender: 'Daystint <no-reply@daystint.test>',
};
