export const COVER_ROUTE = '/covers/:coverId';

/** Returns the server-relative URL of an Open Library cover. */
export function toCoverPath(coverId: number): string {
  return COVER_ROUTE.replace(':coverId', String(coverId));
}
