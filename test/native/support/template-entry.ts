// Jest cannot load the server's ES modules, so this runs in a child process.
import createTemplateDatabase from '../../support/global-setup';

const dropTemplateDatabase = await createTemplateDatabase();
process.on('disconnect', dropTemplateDatabase);
process.send(process.env.TEST_TEMPLATE_DATABASE);
