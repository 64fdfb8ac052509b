import type { ServerContext } from '../../platform/context';

export async function loadCatalogue(_context: ServerContext): Promise<void> {}
