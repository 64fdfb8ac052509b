import { randomUUID } from 'node:crypto';
import { createImportRequest } from '../../../support/imports-helpers';

export function createImportsExamples({ text }) {
  return {
    'imports.findBooksByIsbn': { isbns: ['9780141439587'] },
    'imports.importBooks': createImportRequest([text], {
      state: 'shelf',
      finishedOn: '2020-02',
    }),
    'imports.listImports': {},
    'imports.undoImport': { importId: randomUUID() },
  };
}
