import { exportCursorSchema } from '@book-lovers/core/exports/member-data';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { bulkProcedure } from '../auth/procedures';
import { getExportPage } from './member-data';

export const exportsRouter = createRouter({
  getExportPage: bulkProcedure
    .input(z.object({ cursor: exportCursorSchema.nullable() }))
    .query(({ ctx, input }) =>
      getExportPage(ctx.database, ctx.memberId, input.cursor),
    ),
});
