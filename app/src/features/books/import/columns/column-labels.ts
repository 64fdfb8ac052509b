import type { ImportField } from '@book-lovers/core/imports/import-formats';

/** The fields that a member can give a column, in the order of the menu. */
const FIELD_LABELS: Partial<Record<ImportField, string>> = {
  title: 'Title',
  authors: 'Author',
  status: 'Status',
  isRead: 'Read? (yes or no)',
  finishDate: 'Date finished',
  startDate: 'Date started',
  rating: 'Rating',
  review: 'Review',
  note: 'Private note',
  tags: 'Tags',
  isbn: 'ISBN',
  subtitle: 'Subtitle',
  volume: 'Volume',
  series: 'Series',
  seriesNumber: 'Number in series',
  pageCount: 'Pages',
  year: 'Year published',
  readCount: 'Times read',
  authorGivenName: "Author's first name",
  authorSurname: "Author's surname",
  isPrivate: 'Private? (yes or no)',
};

export function getFieldLabel(field: ImportField | null): string {
  return field === null ? 'Leave out' : (FIELD_LABELS[field] ?? 'Recognised');
}

export const FIELD_OPTIONS = [
  null,
  ...(Object.keys(FIELD_LABELS) as ImportField[]),
].map((field) => ({ value: field, label: getFieldLabel(field) }));
