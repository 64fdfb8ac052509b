import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/src/platform/mail/smtp-mailer';

/** Starts a real SMTP server on loopback. With a certificate, it offers STARTTLS. */
export async function startSmtpServer(certificate?: {
  key: Buffer;
  cert: Buffer;
}) {
  const acceptedMails = [];
  const refusedAddresses = new Set<string>();
  const deferredAddresses = new Set<string>();
  const pausedTransfers: (() => void)[] = [];
  let isPaused = false;

  const smtpServer = new SMTPServer({
    ...certificate,
    disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      if (refusedAddresses.has(address)) {
        callback(new Error('Mailbox unavailable'));
      } else if (deferredAddresses.has(address)) {
        callback(Object.assign(new Error('Try later'), { responseCode: 451 }));
      } else if (isPaused) {
        pausedTransfers.push(callback);
      } else {
        callback();
      }
    },
    async onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      acceptedMails.push({
        recipients,
        isEncrypted: secure,
        ...(await simpleParser(stream)),
      });
      callback();
    },
  });
  // A client that is killed or times out resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const { port } = smtpServer.server.address() as AddressInfo;
  const url = `smtp://127.0.0.1:${port}`;
  return {
    url,
    mailer: createSmtpMailer({ url, fromAddress: 'mail@books.example' }),
    /** These recipients get a 550 reply. */
    refusedAddresses,
    /** These recipients get a 451 reply. */
    deferredAddresses,
    /** The parsed mails to `address`, oldest first. */
    listMails: (address: string) =>
      acceptedMails.filter(({ recipients }) => recipients.includes(address)),
    countPausedTransfers: () => pausedTransfers.length,
    /** Leaves each transfer unanswered until `resumeTransfers`. */
    pauseTransfers() {
      isPaused = true;
    },
    resumeTransfers() {
      isPaused = false;
      pausedTransfers.splice(0).forEach((resume) => resume());
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
