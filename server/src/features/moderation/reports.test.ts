import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { inviteToRead } from '../../../../test/support/activity-helpers';
import {
  fetchBodies,
  sendMessage,
} from '../../../../test/support/chat-helpers';
import { blockMember } from '../../../../test/support/people-helpers';
import {
  createClub,
  fetchReports,
  postMessage,
  reportMember,
  resolveReport,
  sendReport,
} from '../../../../test/support/report-helpers';
import { pruneResolvedReports } from './prune';

test('a report on a member keeps their name and bio as they were', async () => {
  const { admin, ada, ben } = await createClub();
  await ben.api.members.updateProfile.mutate({
    displayName: 'Ben',
    bio: 'Buy my pills',
  });

  await reportMember(ada, ben);
  await ben.api.members.updateProfile.mutate({
    displayName: 'Benjamin',
    bio: '',
  });

  expect(await fetchReports(admin)).toMatchObject([
    {
      subject: 'member',
      reportedText: 'Ben\nBuy my pills',
      reportedMember: { id: ben.id, displayName: 'Benjamin' },
      reporterName: 'Ada',
      reason: 'spam',
      details: 'Third time today.',
    },
  ]);
});

test('a report keeps the text of a message that its author deletes', async () => {
  const { admin, ada, ben, room } = await createClub();
  const target = await postMessage(ben, room);

  await sendReport(ada, target);
  await ben.api.chat.deleteMessage.mutate({ messageId: target.messageId });

  expect(await fetchReports(admin)).toMatchObject([
    {
      subject: 'roomMessage',
      reportedText: 'Buy my pills',
      canRemoveMessage: false,
    },
  ]);
});

test('a direct message stays reportable after its author blocks the recipient', async () => {
  const { admin, ada, ben } = await createClub();
  const target = await postMessage(ben, { kind: 'conversation', id: ada.id });
  await blockMember(ben, ada);

  await sendReport(ada, target);

  expect(await fetchReports(admin)).toMatchObject([
    { subject: 'directMessage' },
  ]);
});

test("even an admin cannot report a message in others' thread", async () => {
  const { admin, ada, ben } = await createClub();
  const target = await postMessage(ben, { kind: 'conversation', id: ada.id });

  await expect(sendReport(admin, target)).rejects.toThrow(
    "This message isn't available.",
  );
});

test('a report on a room message names the room', async () => {
  const { admin, ada, ben, room } = await createClub();

  await sendReport(ada, await postMessage(ben, room));

  expect(await fetchReports(admin)).toMatchObject([{ bookTitle: 'Dune' }]);
});

test('an admin removes a reported message from a group that they are not in', async () => {
  const { admin, ada, ben, room } = await createClub();
  const group = await inviteToRead(ada, ben, room.id);
  await ben.api.chat.joinGroup.mutate({ groupId: group.id });
  await sendReport(ada, await postMessage(ben, group));

  await admin.api.moderation.removeReportedMessage.mutate({ reportId: 1 });

  expect(await fetchReports(admin)).toMatchObject([
    { subject: 'groupMessage', bookTitle: 'Dune' },
  ]);
  expect(await fetchBodies(ada, group)).toEqual([]);
});

test('nobody outside a group can report its message', async () => {
  const { admin, ada, ben, room } = await createClub();
  const target = await postMessage(ben, await inviteToRead(ben, ada, room.id));

  await expect(sendReport(admin, target)).rejects.toThrow(
    "This message isn't available.",
  );
});

test('suspending a member hides their group messages', async () => {
  const { admin, ada, ben, room } = await createClub();
  const group = await inviteToRead(ada, ben, room.id);
  await ben.api.chat.joinGroup.mutate({ groupId: group.id });
  await postMessage(ben, group);

  await admin.api.moderation.suspendMember.mutate({ memberId: ben.id });

  expect(await fetchBodies(ada, group)).toEqual([]);
});

test('a report that is sent twice at once is listed once', async () => {
  const { admin, ada, ben, room } = await createClub();
  const target = await postMessage(ben, room);

  await Promise.all([sendReport(ada, target), sendReport(ada, target)]);

  expect(await fetchReports(admin)).toMatchObject([
    { details: 'Third time today.' },
  ]);
});

test('a repeated report adds its new details to the first', async () => {
  const { admin, ada, ben } = await createClub();
  await reportMember(ada, ben);

  await sendReport(ada, { kind: 'member', memberId: ben.id }, 'And again.');

  expect(await fetchReports(admin)).toMatchObject([
    { details: 'Third time today.\n\nAnd again.' },
  ]);
});

test("a second member's report on the same target sends no second mail", async () => {
  const { server, admin, ada, ben } = await createClub();
  await reportMember(ada, ben);

  await reportMember(admin, ben);

  expect(server.mailer.sentMails).toHaveLength(1);
});

test('a report shows an admin the room messages of a member who blocks them, and no private ones', async () => {
  const { admin, ada, ben, room } = await createClub();
  await sendMessage(ben, { kind: 'conversation', id: ada.id }, 'Between us');
  await sendMessage(ben, await inviteToRead(ben, ada, room.id), 'In our group');
  await sendReport(ada, await postMessage(ben, room));
  await blockMember(ben, admin);

  const messages = await admin.api.moderation.listReportedMemberMessages.query({
    reportId: 1,
  });

  expect(messages).toMatchObject([{ bookTitle: 'Dune', body: 'Buy my pills' }]);
});

test('a report opens the wheel of a member who blocks the admin', async () => {
  const { admin, ada, ben } = await createClub();
  await reportMember(ada, ben);
  await blockMember(ben, admin);

  const wheel = await admin.api.people.getMemberWheel.query({
    memberId: ben.id,
  });

  expect(JSON.stringify(wheel)).toContain('Dune');
});

test('a member cannot report themselves', async () => {
  const { ada } = await createClub();

  await expect(reportMember(ada, ada)).rejects.toThrow(
    "You can't report yourself.",
  );
});

test("a member's 21st report in a day is refused", async () => {
  const { ada, ben } = await createClub();
  await Promise.all(Array.from({ length: 20 }, () => reportMember(ada, ben)));

  await expect(reportMember(ada, ben)).rejects.toMatchObject({
    data: { code: 'TOO_MANY_REQUESTS' },
  });
});

test('admins get a mail that does not quote the message', async () => {
  const { server, admin, ada, ben } = await createClub();

  await sendReport(
    ada,
    await postMessage(ben, { kind: 'conversation', id: ada.id }),
  );

  expect(server.mailer.sentMails).toEqual([
    {
      to: admin.email,
      subject: 'A new report on Book Lovers Social',
      text: expect.not.stringContaining('pills'),
    },
  ]);
});

test.each([
  ['refuses', () => Promise.reject(new Error('550 Mailbox unavailable'))],
  ['hangs', () => new Promise<void>(() => {})],
])('a report succeeds when SMTP %s', async (_, sendMail) => {
  const { admin, ada, ben } = await createClub({ mailer: { sendMail } });

  await reportMember(ada, ben);

  expect(await fetchReports(admin)).toHaveLength(1);
});

test('an admin removes a reported message from its room', async () => {
  const { admin, ada, ben, room } = await createClub();
  await sendReport(ada, await postMessage(ben, room));

  await admin.api.moderation.removeReportedMessage.mutate({ reportId: 1 });

  expect(await fetchBodies(ada, room)).toEqual([]);
});

test('a resolved report moves to the resolved list', async () => {
  const { admin, ada, ben } = await createClub();
  await reportMember(ada, ben);

  await resolveReport(admin, 1);

  expect(await fetchReports(admin)).toEqual([]);
  expect(await fetchReports(admin, { isResolved: true })).toMatchObject([
    { id: 1 },
  ]);
});

test('a report outlives both accounts and loses their ids', async () => {
  const { server, admin, ada, ben, room } = await createClub();
  await sendReport(ada, await postMessage(ben, room));

  await server.context.database
    .deleteFrom('member')
    .where('id', 'in', [ada.id, ben.id])
    .execute();

  expect(await fetchReports(admin)).toMatchObject([
    { reportedText: 'Buy my pills', reportedMember: null, reporterName: null },
  ]);
});

test('pruning deletes only the reports resolved at least 90 days ago', async () => {
  const { server, admin, ada, ben } = await createClub();
  await reportMember(ada, ben);
  await reportMember(ben, ada);
  await reportMember(admin, ben);
  await resolveReport(admin, 1);
  server.clock.advanceTime(2 * millisecondsInDay);
  await resolveReport(admin, 2);
  server.clock.advanceTime(89 * millisecondsInDay);

  await pruneResolvedReports(server.context);

  expect(await fetchReports(admin, { isResolved: true })).toMatchObject([
    { id: 2 },
  ]);
  expect(await fetchReports(admin)).toMatchObject([{ id: 3 }]);
});
