import nodemailer from 'nodemailer';

/** Below the app's 15 s request timeout, so that a silent server yields a 503 that the user sees. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the server has accepted `message`; else rejects with `MailDeliveryError`. */
  sendMail: (message: MailMessage) => Promise<void>;
}

export class MailDeliveryError extends Error {}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async (message) => {
      try {
        await transport.sendMail({
          ...message,
          from,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        // The text of a server's reply can quote the recipient, so only its status is kept.
        const { code, command, responseCode, message: description } = error as SmtpError;
        throw new MailDeliveryError(
          `SMTP delivery failed: code=${code}, command=${command}, reply=${responseCode ?? description}`,
        );
      }
    },
  };
}
