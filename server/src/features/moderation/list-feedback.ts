import type { NotNull } from 'kysely';
import type { Database } from '../../platform/database/database';
import { ADMIN_PAGE_SIZE, toAdminPage, type AdminPage } from './admin-page';

interface Feedback {
  id: number;
  authorName: string;
  body: string;
  createdAt: string;
}

export async function listFeedback(
  database: Database,
  cursor: number,
): Promise<AdminPage<Feedback>> {
  const rows = await database
    .selectFrom('feedback')
    .innerJoin('member', 'member.id', 'feedback.member_id')
    .select([
      'feedback.id',
      'member.display_name as authorName',
      'body',
      'feedback.created_at as createdAt',
    ])
    .where('feedback.id', '<', cursor)
    .orderBy('feedback.id', 'desc')
    .limit(ADMIN_PAGE_SIZE + 1)
    .$narrowType<{ authorName: NotNull }>()
    .execute();
  return toAdminPage(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
  );
}
