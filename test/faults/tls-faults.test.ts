import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from '../../dev/member-client';
import { createSmtpMailer } from '../../server/src/platform/mail/smtp-mailer';
import { startSmtpServer } from '../support/smtp-server';
import { startCluster } from './support/cluster';

const EMAIL = 'ada@books.example';
const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';

/** Starts an SMTP server that offers STARTTLS with a new self-signed certificate. */
async function startTlsServer() {
  const directory = await mkdtemp(join(tmpdir(), 'book-lovers-tls-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  execFileSync('openssl', CERTIFICATE_ARGUMENTS.split(' '), {
    cwd: directory,
    stdio: 'pipe',
  });
  const certificatePath = join(directory, 'cert.pem');
  const smtp = await startSmtpServer({
    key: await readFile(join(directory, 'key.pem')),
    cert: await readFile(certificatePath),
  });
  onTestFinished(() => smtp.close());
  return { smtp, certificatePath };
}

function sendWithTlsRequired(url) {
  return createSmtpMailer({
    url,
    fromAddress: 'mail@books.example',
    isTlsRequired: true,
  }).sendMail({
    to: EMAIL,
    subject: 'Hello',
    text: 'Hello',
  });
}

test('a sign-in code is sent through STARTTLS', async () => {
  const { smtp, certificatePath } = await startTlsServer();
  const server = await (
    await startCluster()
  ).startServer({
    SMTP_URL: smtp.url,
    NODE_EXTRA_CA_CERTS: certificatePath,
  });

  await createHttpClient(server.url).auth.requestCode.mutate({ email: EMAIL });

  expect(smtp.listMails(EMAIL)).toMatchObject([{ isEncrypted: true }]);
});

test('an untrusted certificate is refused', async () => {
  const { smtp } = await startTlsServer();

  await expect(sendWithTlsRequired(smtp.url)).rejects.toThrow(
    'self-signed certificate',
  );
});

test.each(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'where TLS is required, a server without it gets no mail, with the options %j',
  async (options) => {
    const smtp = await startSmtpServer();
    onTestFinished(() => smtp.close());

    await expect(sendWithTlsRequired(smtp.url + options)).rejects.toThrow(
      'STARTTLS',
    );

    expect(smtp.listMails(EMAIL)).toEqual([]);
  },
);
