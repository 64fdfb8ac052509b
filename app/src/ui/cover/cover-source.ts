import { BUNDLED_COVERS } from './bundled-covers';

const BUNDLED_PREFIX = 'bundled:';

/** Returns an image asset, a URL on the app's own server, or null for no image. */
export function getCoverSource(
  coverUrl: string | null,
  serverUrl: string,
): number | string | null {
  if (coverUrl?.startsWith(BUNDLED_PREFIX)) {
    return BUNDLED_COVERS[coverUrl.slice(BUNDLED_PREFIX.length)] ?? null;
  }
  return coverUrl?.startsWith('/') ? serverUrl + coverUrl : null;
}
