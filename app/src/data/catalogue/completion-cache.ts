import type { Completions } from '@book-lovers/core/search/near-query';

const MAX_ENTRY_COUNT = 20_000;

type CompletePrefixes = (prefixes: string[]) => Promise<Completions>;

/** Caches `completePrefixes`. Most answers follow from those of the previous keystroke. */
export function cacheCompletions(
  completePrefixes: CompletePrefixes,
): CompletePrefixes {
  /** Null for a prefix that starts no token. */
  const cache = new Map<string, string | null>();

  /** Returns undefined if the index must be asked. */
  function inferToken(prefix: string): string | null | undefined {
    const cachedToken = cache.get(prefix);
    if (cachedToken !== undefined) {
      return cachedToken;
    }
    const token = cache.get(prefix.slice(0, -1));
    return token === null || token?.startsWith(prefix) ? token : undefined;
  }

  return async (prefixes) => {
    const inferredTokens = prefixes.map(inferToken);
    const newPrefixes = prefixes.filter(
      (_, index) => inferredTokens[index] === undefined,
    );
    const completions = new Map(
      newPrefixes.length > 0 ? await completePrefixes(newPrefixes) : [],
    );
    if (cache.size > MAX_ENTRY_COUNT) {
      cache.clear();
    }
    prefixes.forEach((prefix, index) => {
      const token = inferredTokens[index] ?? completions.get(prefix) ?? null;
      cache.set(prefix, token);
      if (token !== null) {
        completions.set(prefix, token);
      }
    });
    return completions;
  };
}
