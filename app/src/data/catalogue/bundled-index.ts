import type { Book } from '@book-lovers/core/books/book';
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

interface ClauseResult {
  clause: Clause;
  /** The first matches, in rank order. */
  works: BundledWork[];
  isComplete: boolean;
}

/**
 * The bundled file as a search index. A keystroke usually narrows the previous
 * query, so its matches can often be filtered from a recent result.
 */
export class BundledIndex implements SearchIndex<Book> {
  private readonly recentResults: ClauseResult[] = [];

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
    const isMatch = ({ tokens }: BundledWork): boolean =>
      matchesClause(clause, tokens);
    const broaderResult = this.recentResults.find((result) =>
      isNarrower(clause, result.clause),
    );
    const knownWorks = broaderResult?.works.filter(isMatch) ?? [];
    return broaderResult?.isComplete || knownWorks.length >= limit
      ? knownWorks
      : (await this.loadCandidates(clause, limit)).filter(isMatch);
  }

  /** Loads every work of a rare prefix if `clause` has one, and else its first matches. */
  private loadCandidates(
    clause: Clause,
    limit: number,
  ): Promise<BundledWork[]> {
    const rareTerm = clause.find(
      ([prefix = '', ...others]) =>
        others.length === 0 && !this.workCountByPrefix.has(prefix.trimEnd()),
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
    this.recentResults.unshift({
      clause,
      works,
      isComplete: works.length !== limit,
    });
    this.recentResults.splice(MAX_CACHED_RESULT_COUNT);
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
          sum +
          (this.workCountByPrefix.get(prefix.trimEnd()) ??
            RARE_PREFIX_WORK_COUNT),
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
      term.every((prefix) =>
        broaderTerm.some((broaderPrefix) => prefix.startsWith(broaderPrefix)),
      ),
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
