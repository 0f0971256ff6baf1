import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './waitUntil';

export function extractSignInCode(message) {
  return /code=([\w-]+)/.exec(message.text)?.[1];
}

/**
 * A real SMTP server that keeps what it accepts in `messages`: {to, from, subject, text, html,
 * headers}. `mode` is 'accept', 'refuse' (421 at connection) or 'stall' (no reply to a message until
 * `resume()`). Recipients in `refusedRecipients` get 550.
 */
export async function startSmtpSink() {
  const stalledDeliveries = new Map();
  const createReply = (responseCode, text) => Object.assign(new Error(text), { responseCode });

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) =>
      callback(sink.mode === 'refuse' ? createReply(421, 'Service unavailable') : null),
    onRcptTo: ({ address }, _session, callback) =>
      callback(sink.refusedRecipients.has(address) ? createReply(550, `No ${address}`) : null),
    onClose: (session) => stalledDeliveries.delete(session.id),
    async onData(stream, session, callback) {
      const { from, subject, text, html, headers } = await simpleParser(stream);
      const to = session.envelope.rcptTo.map(({ address }) => address).join();
      const acceptMessage = () => {
        sink.messages.push({ to, from: from.text, subject, text, html, headers });
        callback();
      };
      if (sink.mode === 'stall') stalledDeliveries.set(session.id, { to, acceptMessage });
      else acceptMessage();
    },
  });
  // A killed client resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const sink = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mode: 'accept',
    messages: [],
    refusedRecipients: new Set(),
    listMessages: (to) => sink.messages.filter((message) => message.to === to),
    /** Resolves with the newest message to `to` whose subject matches. */
    waitForMessage: (to, subjectPattern = /./) =>
      waitUntil(
        () => sink.listMessages(to).findLast(({ subject }) => subjectPattern.test(subject)),
        {
          timeoutMs: 60_000,
        },
      ),
    waitForStalledMessage: (to) =>
      waitUntil(() => [...stalledDeliveries.values()].some((delivery) => delivery.to === to)),
    /** Returns to 'accept', and accepts the stalled messages whose senders are still connected. */
    resume() {
      sink.mode = 'accept';
      for (const { acceptMessage } of stalledDeliveries.values()) acceptMessage();
      stalledDeliveries.clear();
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return sink;
}
