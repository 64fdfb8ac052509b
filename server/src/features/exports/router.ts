import { formatBooksCsv } from '@book-lovers/core/exports/books-csv';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import { listWheelEntries } from '../wheel/read-entries';
import { exportMemberData } from './member-data';

export const exportsRouter = createRouter({
  exportBooks: memberProcedure.query(async ({ ctx }) =>
    formatBooksCsv(await listWheelEntries(ctx.database, ctx.memberId)),
  ),

  exportMemberData: memberProcedure.query(({ ctx }) =>
    exportMemberData(ctx, ctx.memberId),
  ),
});
