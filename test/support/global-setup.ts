import { ensureStarterCatalogue } from '@book-lovers/catalogue/starter-catalogue';
import { createScratchDatabase } from '../../dev/database/scratch-database';
import { createFakeMailer } from '../../dev/fakes/fake-mailer';
import { createLocalConfig } from '../../dev/local-config';
import { loadCatalogue } from '../../server/src/features/catalogue/loading/load-catalogue';
import { systemClock } from '../../server/src/platform/clock';
import { closeContext, openContext } from '../../server/src/platform/context';
import { createLogger } from '../../server/src/platform/logger';

/** Migrates one database for the tests to clone. Returns the teardown. */
export default async function createTemplateDatabase() {
  await ensureStarterCatalogue();
  const template = await createScratchDatabase();
  const context = await openContext({
    config: createLocalConfig(template.url),
    clock: systemClock,
    mailer: createFakeMailer(),
    logger: createLogger('error'),
  });
  await loadCatalogue(context);
  await closeContext(context);

  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return () => template.drop();
}
