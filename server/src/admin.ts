import { runAdminCommand } from './features/members/admin-commands';
import { runEntryPoint } from './platform/process';

await runEntryPoint(async (context) => {
  console.log(await runAdminCommand(context, process.argv.slice(2)));
  await context.database.destroy();
});
