import { createRouter } from '../../platform/http/trpc';
import type { ExternalCatalogue } from './external/external-catalogues';

export function createBooksRouter(_externalCatalogues: ExternalCatalogue[]) {
  return createRouter({});
}
