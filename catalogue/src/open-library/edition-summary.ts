import { Counter } from './counter';
import type { EditionRecord } from './dump-records';

const MAX_ISBN_COUNT = 10;
const MAX_ALTERNATIVE_TITLE_COUNT = 5;

/** A title that only one edition has is often a misfiled book or an omnibus. */
const MIN_EDITIONS_PER_ALTERNATIVE_TITLE = 2;

const MIN_EDITIONS_TO_CONFIRM_YEAR = 3;
const MIN_TYPO_DISTANCE_YEARS = 3;
const MAX_TYPO_DISTANCE_YEARS = 10;

/** Aggregates the editions of one work without retaining them. */
export class EditionSummary {
  private readonly titles = new Counter<string>();
  private readonly englishTitles = new Counter<string>();
  private readonly years = new Counter<number>();
  private isbns: { isbn13: string; isEnglish: boolean; year: number }[] = [];
  private cover: { id: number; isEnglish: boolean } | null = null;

  addEdition(edition: EditionRecord): void {
    const { title, year, isEnglish, coverId } = edition;
    if (title !== null) {
      this.titles.add(title);
    }
    if (title !== null && isEnglish) {
      this.englishTitles.add(title);
    }
    if (year !== null) {
      this.years.add(year);
    }
    if (
      coverId !== null &&
      (!this.cover || (isEnglish && !this.cover.isEnglish))
    ) {
      this.cover = { id: coverId, isEnglish };
    }
    this.addIsbns(edition);
  }

  /** Prefers the cover of an English edition. */
  getCoverId(): number | null {
    return this.cover?.id ?? null;
  }

  /** English editions first, then the newest: the likeliest to be scanned. */
  listIsbns(): string[] {
    return this.isbns.map(({ isbn13 }) => isbn13);
  }

  /** `workTitle` is often in the original language, so an English title takes precedence. */
  selectTitles(workTitle: string): {
    title: string;
    alternativeTitles: string[];
  } {
    const title = this.englishTitles.listKeys()[0] ?? workTitle;
    const commonTitles = this.titles
      .listKeys()
      .filter(
        (key) =>
          this.titles.getCount(key) >= MIN_EDITIONS_PER_ALTERNATIVE_TITLE,
      );
    const alternativeTitles = [...new Set([workTitle, ...commonTitles])]
      .filter((other) => other.toLowerCase() !== title.toLowerCase())
      .slice(0, MAX_ALTERNATIVE_TITLE_COUNT);
    return { title, alternativeTitles };
  }

  estimateFirstYear(workYear: number | null): number | null {
    const years = [workYear, this.findEarliestYear()].filter(
      (year) => year !== null,
    );
    return years.length === 0 ? null : Math.min(...years);
  }

  /** Skips a single edition that is dated a few years before a cluster of editions. */
  private findEarliestYear(): number | null {
    const [first, second] = this.years.listKeys().sort((a, b) => a - b);
    if (first === undefined || second === undefined) {
      return first ?? null;
    }
    const isLikelyTypo =
      this.years.getCount(first) === 1 &&
      this.years.getCount(second) >= MIN_EDITIONS_TO_CONFIRM_YEAR &&
      second - first >= MIN_TYPO_DISTANCE_YEARS &&
      second - first <= MAX_TYPO_DISTANCE_YEARS;
    return isLikelyTypo ? second : first;
  }

  private addIsbns({ isbns, isEnglish, year }: EditionRecord): void {
    for (const isbn13 of isbns) {
      if (!this.listIsbns().includes(isbn13)) {
        this.isbns.push({ isbn13, isEnglish, year: year ?? 0 });
      }
    }
    this.isbns = this.isbns
      .sort(
        (a, b) => Number(b.isEnglish) - Number(a.isEnglish) || b.year - a.year,
      )
      .slice(0, MAX_ISBN_COUNT);
  }
}
