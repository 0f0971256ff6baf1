import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { normalizeSignInCode } from '@thenabouts/domain';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from '../devApi';

const MAX_MESSAGE_COUNT = 50;

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  listMessages: () => InboxMessage[];
  stop: () => Promise<void>;
}

/** An SMTP server on loopback that keeps its latest messages in memory and delivers none. */
export async function startMailInbox(): Promise<MailInbox> {
  let messages: InboxMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = {
          id: (messages[0]?.id ?? 0) + 1,
          recipients: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          receivedAt: new Date().toISOString(),
          signInCode: /[?&]code=/.test(text) ? normalizeSignInCode(text) : null,
        };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    listMessages: () => messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
