import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SECOND_MS } from '../../core/time/durations';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Every URL in `text`, in order. */
  links: string[];
}

export interface MailInbox {
  /** The value for the server's `SMTP_URL`. */
  url: string;
  /** Oldest first. */
  messages: readonly MailMessage[];
  /** Resolves with the oldest message to `address` that no earlier call has returned. */
  waitForMessage: (address: string) => Promise<MailMessage>;
  close: () => Promise<void>;
}

const DELIVERY_TIMEOUT_MS = 20 * SECOND_MS;

function createMessage(to: string, { subject = '', text = '', html }: ParsedMail): MailMessage {
  return { to, subject, text, html: html || '', links: text.match(/\b[a-z]+:\/\/\S+/g) ?? [] };
}

/** Starts an SMTP server on loopback that keeps every message in memory and relays none. */
export async function startMailInbox({ port = 0 } = {}): Promise<MailInbox> {
  const messages: MailMessage[] = [];
  const returnedMessages = new Set<MailMessage>();
  const deliveries = new EventEmitter();

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then((mail) => {
        messages.push(...envelope.rcptTo.map(({ address }) => createMessage(address, mail)));
        deliveries.emit('message');
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-session resets its connection, which is not an inbox failure.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  async function waitForMessage(address: string): Promise<MailMessage> {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    for (;;) {
      const message = messages.find((item) => item.to === address && !returnedMessages.has(item));
      if (message) {
        returnedMessages.add(message);
        return message;
      }
      await once(deliveries, 'message', { signal }).catch(() => {
        throw new Error(`No message to ${address} within ${DELIVERY_TIMEOUT_MS} ms`);
      });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    waitForMessage,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
