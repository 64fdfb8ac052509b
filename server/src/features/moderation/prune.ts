import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../../platform/context';

const RESOLVED_REPORT_RETENTION_DAYS = 90;

export async function pruneResolvedReports({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('report')
    .where(
      'resolved_at',
      '<=',
      subDays(clock.now(), RESOLVED_REPORT_RETENTION_DAYS),
    )
    .execute();
}
