import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import {
  MINIMUM_AGE,
  PAGE_NAMES,
  PAGE_TITLES,
  type PageName,
} from '@book-lovers/core/members/terms';
import type { FastifyInstance } from 'fastify';
import MarkdownIt from 'markdown-it';
import type { ServerConfig } from '../../platform/config';
import type { ServerContext } from '../../platform/context';
import { html } from '../../platform/mail/html';
import { renderDocument, STYLES } from '../../platform/mail/layout';
import { registerAssociationRoutes } from './association-routes';

const require = createRequire(import.meta.url);
const markdown = new MarkdownIt();

const FILE_NAMES = PAGE_NAMES.map((name) => `${name}.md`);

const STYLE_SHEET = {
  markup: `<style>
    article, nav { ${STYLES.body} }
    h2 { ${STYLES.heading} }
    li { margin-bottom: 8px }
    a { ${STYLES.link} }
    nav a { display: inline-block; margin-right: 16px; padding: 10px 0 }
  </style>`,
};

/** Maps file names to the operator's files. A misnamed one would go unnoticed. */
async function findReplacements(
  pagesDirectory: string | null,
): Promise<Map<string, string>> {
  if (pagesDirectory === null) {
    return new Map();
  }
  const entries = await readdir(pagesDirectory).catch((cause: Error) => {
    throw new Error(`PAGES_DIRECTORY cannot be read: ${cause.message}`, {
      cause,
    });
  });
  const fileNames = entries.filter((name) => !name.startsWith('.'));
  const unknownName = fileNames.find((name) => !FILE_NAMES.includes(name));
  if (unknownName) {
    throw new Error(
      `PAGES_DIRECTORY holds ${unknownName}, but may hold only ${FILE_NAMES.join(', ')}.`,
    );
  }
  return new Map(fileNames.map((name) => [name, join(pagesDirectory, name)]));
}

/** Drops a byte order mark, and refuses any encoding but UTF-8. */
async function readMarkdown(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${filePath} must be saved as UTF-8.`, { cause });
  }
}

function renderPage(
  { operatorName, contactEmail }: ServerConfig,
  name: PageName,
  source: string,
): string {
  const text = source.replaceAll('{{minimumAge}}', String(MINIMUM_AGE));
  const links = PAGE_NAMES.filter((otherName) => otherName !== name).map(
    (otherName) => html`<a href="/${otherName}">${PAGE_TITLES[otherName]}</a>`,
  );
  return renderDocument(
    PAGE_TITLES[name],
    html`
      ${STYLE_SHEET}
      <article>
        <p>
          This Book Lovers Social community is run by ${operatorName}. Write to
          us at <a href="mailto:${contactEmail}">${contactEmail}</a>.
        </p>
        ${{ markup: markdown.render(text) }}
      </article>
      <nav>${links}</nav>
    `,
  );
}

/** Serves what the stores require without a sign-in. The texts are read once. */
export async function registerPageRoutes(
  app: FastifyInstance,
  { config }: ServerContext,
): Promise<void> {
  const replacements = await findReplacements(config.pagesDirectory);
  for (const name of PAGE_NAMES) {
    const filePath =
      replacements.get(`${name}.md`) ??
      require.resolve(`@book-lovers/server/pages/${name}.md`);
    const page = renderPage(config, name, await readMarkdown(filePath));
    app.get(`/${name}`, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(page),
    );
  }
  registerAssociationRoutes(app, config);
}
