import { BookIndex } from '@book-lovers/core/books/book-index';
import type { CatalogueWork } from '../catalogue-work';

export interface MergeableWork extends CatalogueWork {
  /** The title of the Open Library work, which an edition's title may have replaced. */
  recordTitle?: string;
}

/** Keeps the first record of each work, and gives it the ISBNs and cover of its duplicates. */
export function mergeDuplicateWorks(works: MergeableWork[]): CatalogueWork[] {
  const mergedWorks: CatalogueWork[] = [];
  const index = new BookIndex<CatalogueWork>();
  for (const { recordTitle, ...work } of works) {
    const original =
      index.find({ ...work, title: recordTitle ?? work.title }) ??
      index.find(work);
    if (original) {
      original.isbns = [...new Set([...original.isbns, ...work.isbns])];
      original.coverId ??= work.coverId;
      continue;
    }
    const copy = { ...work };
    mergedWorks.push(copy);
    for (const title of [work.title, ...work.alternativeTitles]) {
      index.add({ title, authors: work.authors, workKey: work.workKey }, copy);
    }
  }
  return mergedWorks;
}
