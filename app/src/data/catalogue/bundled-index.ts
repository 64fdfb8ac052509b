import type { Book } from '@book-lovers/core/books/book';
import type { Completions } from '@book-lovers/core/search/near-query';
import {
  MAX_EXACT_MATCH_COUNT,
  SEARCH_PAGE_SIZE,
  type SearchIndex,
} from '@book-lovers/core/search/search-index';
import {
  listKeyTokens,
  matchesClause,
  type Clause,
  type SearchQuery,
  type Term,
} from '@book-lovers/core/search/search-query';
import type { CatalogueDatabase } from '../../devices/devices';
import {
  selectCommonPrefixes,
  selectCompletions,
  selectFirstWorksByPrefix,
  selectWorksByClause,
  selectWorksByTokens,
  type BundledWork,
} from './bundled-queries';
import { cacheCompletions } from './completion-cache';

/** From this many works on, a scan in rank order is faster than sorting them. */
const MIN_SCAN_WORK_COUNT = 5000;
/** The estimate for a prefix that `common_prefix` does not list. */
const RARE_PREFIX_WORK_COUNT = 20;
const MAX_CACHED_RESULT_COUNT = 16;
/** SQLite's value of LIMIT for all rows. */
const NO_LIMIT = -1;

/** All the matches of a clause. */
interface CompleteResult {
  clause: Clause;
  works: BundledWork[];
}

/**
 * The bundled file as a search index. A keystroke usually narrows the previous
 * query, so once a result is complete, later ones are filtered from it.
 */
export class BundledIndex implements SearchIndex<Book> {
  private readonly completeResults: CompleteResult[] = [];

  readonly completePrefixes = cacheCompletions((prefixes) =>
    selectCompletions(this.database, prefixes),
  );

  private constructor(
    readonly database: CatalogueDatabase,
    private readonly workCountByPrefix: Map<string, number>,
  ) {}

  static async open(database: CatalogueDatabase): Promise<BundledIndex> {
    return new BundledIndex(database, await selectCommonPrefixes(database));
  }

  async findMatches(query: SearchQuery, limit: number): Promise<BundledWork[]> {
    const [exactWorks = [], ...workLists] = await Promise.all([
      this.findKeyMatches(query),
      ...query.clauses.map((clause) => this.findClauseMatches(clause, limit)),
    ]);
    return mergeByRank([exactWorks, mergeByRank(workLists).slice(0, limit)]);
  }

  private async findKeyMatches(query: SearchQuery): Promise<BundledWork[]> {
    const keyTokens = listKeyTokens(query);
    const completions = await this.completePrefixes(keyTokens);
    const tokens = keyTokens.filter(
      (token) => completions.get(token) === token,
    );
    return tokens.length === 0
      ? []
      : selectWorksByTokens(this.database, tokens, MAX_EXACT_MATCH_COUNT);
  }

  private async findClauseMatches(
    clause: Clause,
    limit: number,
  ): Promise<BundledWork[]> {
    const broaderResult = this.completeResults.find((result) =>
      isNarrower(clause, result.clause),
    );
    const works =
      broaderResult?.works ?? (await this.loadCandidates(clause, limit));
    return works.filter(({ tokens }) => matchesClause(clause, tokens));
  }

  /** Loads every work of a rare prefix if `clause` has one, and else its first matches. */
  private loadCandidates(
    clause: Clause,
    limit: number,
  ): Promise<BundledWork[]> {
    const rareTerm = clause.find(
      ([prefix = '', ...others]) =>
        others.length === 0 && !this.workCountByPrefix.has(prefix),
    );
    return rareTerm
      ? this.loadMatches([rareTerm], NO_LIMIT)
      : this.loadMatches(clause, limit);
  }

  private async loadMatches(
    clause: Clause,
    limit: number,
  ): Promise<BundledWork[]> {
    const works = await this.selectClauseMatches(clause, limit);
    if (works.length !== limit) {
      this.completeResults.unshift({ clause, works });
      this.completeResults.splice(MAX_CACHED_RESULT_COUNT);
    }
    return works;
  }

  private selectClauseMatches(
    clause: Clause,
    limit: number,
  ): Promise<BundledWork[]> {
    const [prefix = '', ...otherPrefixes] = clause.flat();
    const isPrecomputed =
      otherPrefixes.length === 0 &&
      limit === SEARCH_PAGE_SIZE + 1 &&
      this.workCountByPrefix.has(prefix);
    if (isPrecomputed) {
      return selectFirstWorksByPrefix(this.database, prefix);
    }
    const indexTerm = this.findRarestTerm(clause);
    return selectWorksByClause(this.database, { clause, indexTerm }, limit);
  }

  /** Returns null when a scan is faster than the index of any term. */
  private findRarestTerm(clause: Clause): Term | null {
    const workCounts = clause.map((term) =>
      term.reduce(
        (sum, prefix) =>
          sum + (this.workCountByPrefix.get(prefix) ?? RARE_PREFIX_WORK_COUNT),
        0,
      ),
    );
    const minWorkCount = Math.min(...workCounts);
    return minWorkCount < MIN_SCAN_WORK_COUNT
      ? (clause[workCounts.indexOf(minWorkCount)] ?? null)
      : null;
  }
}

/** Whether every match of `clause` also matches `broaderClause`. */
function isNarrower(clause: Clause, broaderClause: Clause): boolean {
  return broaderClause.every((broaderTerm) =>
    clause.some((term) =>
      term.every((prefix) => matchesClause([broaderTerm], [prefix])),
    ),
  );
}

function mergeByRank(workLists: BundledWork[][]): BundledWork[] {
  return workLists
    .flat()
    .sort((a, b) => a.popularityRank - b.popularityRank)
    .filter(
      (work, index, works) =>
        work.popularityRank !== works[index - 1]?.popularityRank,
    );
}
