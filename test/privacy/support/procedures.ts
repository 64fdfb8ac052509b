import { createRequestHeaders } from '@book-lovers/core/protocol-version';
import { createAppRouter } from '../../../server/src/router';

/** Every procedure of the real router, as `feature.name`. */
export const PROCEDURE_NAMES = Object.keys(
  createAppRouter({ externalCatalogues: [], peopleIndex: null })._def
    .procedures,
).sort();

export async function postBody(
  serverUrl: string,
  procedureName: string,
  token: string | null,
  body: string,
) {
  const response = await fetch(`${serverUrl}/trpc/${procedureName}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...createRequestHeaders(token),
    },
    body,
  });
  return { status: response.status, text: await response.text() };
}
