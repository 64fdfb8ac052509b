// Jest cannot load the server's ES modules, so this runs in a child process.
import createTemplateDatabase from '../../support/global-setup';

const dropTemplateDatabase = await createTemplateDatabase();
process.on('disconnect', dropTemplateDatabase);
// Ctrl-C also ends Jest, which disconnects.
process.on('SIGINT', () => {});
process.send(process.env.TEST_TEMPLATE_DATABASE);
