import type { ServerContext } from '../../../platform/context';
import type { ExternalCatalogue } from './external-catalogue';
import { createIsbndb } from './isbndb';
import { createOpenLibrary } from './open-library';

/** Returns the configured catalogues, in the order in which they are queried. */
export function createExternalCatalogues({
  config,
}: ServerContext): ExternalCatalogue[] {
  return [
    config.openLibrary && createOpenLibrary(config.openLibrary),
    config.isbndb && createIsbndb(config.isbndb),
  ].filter((catalogue) => catalogue !== null);
}
