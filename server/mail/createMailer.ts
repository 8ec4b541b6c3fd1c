import { createTransport } from 'nodemailer';

import { SECOND_MS } from '../../core/time/durations';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      try {
        await transport.sendMail({ from: mailFrom, to: recipient, ...content });
      } catch (error) {
        // An SMTP reply can quote the recipient, and a job's error is both logged and stored.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
      }
    },
  };
}
