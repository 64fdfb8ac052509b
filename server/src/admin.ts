import { runAdminCommand } from './features/members/admin-commands';
import { closeContext } from './platform/context';
import { runEntryPoint } from './platform/process';

await runEntryPoint(async (context) => {
  console.log(await runAdminCommand(context, process.argv.slice(2)));
  await closeContext(context);
});
