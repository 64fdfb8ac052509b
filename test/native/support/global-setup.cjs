const { fork } = require('node:child_process');
const { once } = require('node:events');
const process = require('node:process');

/** Creates the template database in a child process, which drops it when Jest exits. */
module.exports = async function startTemplateProcess() {
  const child = fork(`${__dirname}/template-entry.ts`, {
    execArgv: ['--import', 'tsx'],
  });
  const failure = once(child, 'exit').then(([exitCode]) => {
    throw new Error(`template-entry.ts exited with code ${exitCode}`);
  });
  const [templateName] = await Promise.race([once(child, 'message'), failure]);
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  child.unref();
  child.channel.unref();
};
