import type { ServerContext } from '../../../platform/context';

export type ExternalCatalogue = object;

export function createExternalCatalogues(
  _context: ServerContext,
): ExternalCatalogue[] {
  return [];
}
