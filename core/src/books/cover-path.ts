export const COVER_ROUTE = '/covers/:coverId';

/** Returns the server-relative URL of an Open Library cover. */
export function toCoverPath(coverId: number): string {
  return COVER_ROUTE.replace(':coverId', String(coverId));
}

/** Returns a catalogue work's `coverUrl`. The app's own artwork takes precedence. */
export function toCoverUrl(
  coverFile: string | null,
  coverId: number | null,
): string | null {
  if (coverFile !== null) {
    return `bundled:${coverFile}`;
  }
  return coverId === null ? null : toCoverPath(coverId);
}
