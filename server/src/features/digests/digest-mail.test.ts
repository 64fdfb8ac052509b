import { describe, expect, test } from 'vitest';
import { startDigestFixture } from '../../../../test/support/digest-fixture';

const { server, smtp, sendDigests, createSubscriber, createReader } =
  await startDigestFixture();

async function receiveDigest(readerName = 'Ada', title = 'Emma') {
  const subscriber = await createSubscriber([title]);
  await createReader(readerName, [title]);
  await sendDigests();
  const [mail] = smtp.listMails(subscriber.email);
  const unsubscribeUrl = mail.text.match(/Unsubscribe: (\S+)/)[1];
  return {
    mail,
    unsubscribeUrl,
    localUnsubscribeUrl: server.url + new URL(unsubscribeUrl).pathname,
    async isSubscribed() {
      const member = await subscriber.api.members.getCurrentMember.query();
      return member.digest.isEnabled;
    },
  };
}

function listHeaderLines(mail) {
  return mail.headerLines.map(({ line }) => line.replace(/\s+/g, ' '));
}

describe('content', () => {
  test('markup is escaped in the HTML part', async () => {
    const { mail } = await receiveDigest('<img src=x>', '<script>A & B');

    expect(mail.html).toContain('&lt;img src=x&gt;');
    expect(mail.html).toContain('&lt;script&gt;A &amp; B');
    expect(mail.html).not.toMatch(/<img|<script/);
  });

  test('markup is literal in the text part', async () => {
    const { mail } = await receiveDigest('<b>Ada</b>', '<i>Tom & Jo</i>');

    expect(mail.text).toContain('<b>Ada</b> shelved “<i>Tom & Jo</i>”.');
  });

  test("a member's text reaches no header", async () => {
    const { mail } = await receiveDigest(
      'Bcc: a@marker.example',
      'Title\r\nBcc: b@marker.example',
    );

    expect(listHeaderLines(mail).join('\n')).not.toContain('marker');
  });

  test('the headers offer one-click unsubscription', async () => {
    const { mail, unsubscribeUrl } = await receiveDigest();

    expect(listHeaderLines(mail)).toEqual(
      expect.arrayContaining([
        `List-Unsubscribe: <${unsubscribeUrl}>`,
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
      ]),
    );
  });

  test('the HTML part links to the unsubscribe page', async () => {
    const { mail, unsubscribeUrl } = await receiveDigest();

    expect(mail.html).toContain(`<a href="${unsubscribeUrl}"`);
  });
});

describe('unsubscribe link', () => {
  test.each([
    ['URL-encoded', new URLSearchParams()],
    ['multipart', new FormData()],
  ])('a %s POST unsubscribes without a redirect', async (_encoding, body) => {
    const { localUnsubscribeUrl, isSubscribed } = await receiveDigest();
    body.set('List-Unsubscribe', 'One-Click');

    const response = await fetch(localUnsubscribeUrl, {
      method: 'POST',
      body,
      redirect: 'manual',
    });

    expect(response.status).toBe(200);
    expect(await isSubscribed()).toBe(false);
  });

  test('a GET asks for confirmation and changes nothing', async () => {
    const { localUnsubscribeUrl, isSubscribed } = await receiveDigest();

    const response = await fetch(localUnsubscribeUrl);

    expect(await response.text()).toContain('Stop your digests?');
    expect(await isSubscribed()).toBe(true);
  });

  test.each(['%00', 'ee3b8d5c-5f0a-4c53-9d51-0d5f3c3f6a11'])(
    'the unknown token %s gets a 404',
    async (token) => {
      const url = `${server.url}/unsubscribe/${token}`;

      expect((await fetch(url, { method: 'POST' })).status).toBe(404);
    },
  );
});
