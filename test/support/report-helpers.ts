import type { Channel } from '@book-lovers/core/chat/channel';
import type { ReportTarget } from '@book-lovers/core/moderation/report';
import type { MemberClient } from '../../dev/member-client';
import type { ScratchServerOptions } from '../../dev/scratch-server';
import { sendMessage } from './chat-helpers';
import { createAdmin, createReader } from './people-helpers';
import { startIsolatedServer } from './test-server';
import { addBook } from './wheel-helpers';

export async function createClub(options?: ScratchServerOptions) {
  const server = await startIsolatedServer(options);
  const admin = await createAdmin(server);
  const ada = await createReader(server, 'Ada', ['Emma', 'Dune']);
  const ben = await createReader(server, 'Ben', ['Emma']);
  const { bookId } = await addBook(ben, 'Dune');
  const room: Channel = { kind: 'room', id: bookId };
  return { server, admin, ada, ben, room };
}

export async function postMessage(author: MemberClient, channel: Channel) {
  const { id } = await sendMessage(author, channel, 'Buy my pills');
  return { kind: 'message' as const, messageId: id };
}

export function sendReport(
  reporter: MemberClient,
  target: ReportTarget,
  details = 'Third time today.',
) {
  return reporter.api.moderation.createReport.mutate({
    target,
    reason: 'spam',
    details,
  });
}

export function reportMember(reporter: MemberClient, reported: MemberClient) {
  return sendReport(reporter, { kind: 'member', memberId: reported.id });
}

export async function fetchReports(
  admin: MemberClient,
  { isResolved = false } = {},
) {
  const page = await admin.api.moderation.listReports.query({ isResolved });
  return page.items;
}

export function resolveReport(admin: MemberClient, reportId: number) {
  return admin.api.moderation.setReportResolved.mutate({
    reportId,
    isResolved: true,
  });
}
