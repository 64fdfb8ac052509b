import { expect, test } from 'vitest';
import { startDigestFixture } from '../../../../test/support/digest-fixture';
import {
  sendMessage,
  toConversationChannel,
} from '../../../../test/support/chat-helpers';

const { smtp, sendDigests, createSubscriber, createReader } =
  await startDigestFixture();

async function createSubscriberWithUnreadMessage() {
  const ada = await createReader('Ada', ['Emma', 'Dune']);
  const subscriber = await createSubscriber(['Emma', 'Dune']);
  await sendMessage(ada, toConversationChannel(subscriber), 'Confidential');
  return subscriber;
}

test('a digest counts unread messages without their text', async () => {
  const subscriber = await createSubscriberWithUnreadMessage();
  await createReader('Bea', ['Emma']);

  await sendDigests();

  const [mail] = smtp.listMails(subscriber.email);
  expect(mail.text).toContain('You have 1 unread message.');
  expect(mail.text + mail.html).not.toContain('Confidential');
});

test('an unread message alone causes one digest', async () => {
  const subscriber = await createSubscriberWithUnreadMessage();

  await sendDigests({ ignoreSchedule: true });
  await sendDigests({ ignoreSchedule: true });

  const subjects = smtp.listMails(subscriber.email).map((mail) => mail.subject);
  expect(subjects).toEqual(['You have 1 unread message']);
});
