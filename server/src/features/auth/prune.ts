import type { ServerContext } from '../../platform/context';

const EXPIRING_TABLES = [
  'sign_in_code',
  'reviewer_code',
  'email_change_notice',
  'session',
  'deleted_account_session',
  'rate_limit_counter',
] as const;

export async function pruneAuthRows({
  database,
  clock,
}: ServerContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expires_at', '<=', clock.now())
      .execute();
  }
}
