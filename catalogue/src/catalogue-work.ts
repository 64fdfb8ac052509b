export interface CatalogueWork {
  /** A starter key such as `austen-emma`, or an Open Library work key. */
  workKey: string;
  title: string;
  alternativeTitles: string[];
  authors: string[];
  /** Year of first publication. Negative years are BCE. */
  year: number | null;
  /** ISBN-13s of the work's editions. */
  isbns: string[];
  /** File name in app/assets/covers. */
  coverFile: string | null;
}

export interface RankedWork extends CatalogueWork {
  /** Unique within a catalogue. 1 is the best-known work. */
  popularityRank: number;
}
