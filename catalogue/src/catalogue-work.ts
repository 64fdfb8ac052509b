export interface CatalogueWork {
  /** A starter key such as `austen-emma`, or an Open Library work key. */
  workKey: string;
  title: string;
  alternativeTitles: string[];
  authors: string[];
  /** The authors' names in other scripts and spellings. */
  alternativeAuthors: string[];
  series: string | null;
  seriesNumber: number | null;
  /** A file name in catalogue/works, such as `fantasy`. */
  genre: string | null;
  /** Year of first publication. Negative years are BCE. */
  year: number | null;
  /** ISBN-13s of the work's editions. */
  isbns: string[];
  /** File name in app/assets/covers. */
  coverFile: string | null;
  /** Open Library's cover id. */
  coverId: number | null;
}

export interface RankedWork extends CatalogueWork {
  /** Unique within a catalogue. 1 is the best-known work. */
  popularityRank: number;
}

/** Starter keys are lower case. */
export function isOpenLibraryWork({ workKey }: CatalogueWork): boolean {
  return workKey.startsWith('OL');
}
