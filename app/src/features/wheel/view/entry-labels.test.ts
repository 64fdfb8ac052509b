import { describe, expect, it } from 'vitest';
import {
  createContents,
  createDisplayedEntry,
} from '../../../../../test/support/wheel-contents';
import { formatEntryLabel } from './entry-labels';

describe('formatEntryLabel', () => {
  it('gives the rank and the turn of a pile book', () => {
    const entry = createDisplayedEntry('Emma', 'pile', {
      authors: ['Jane Austen'],
    });
    const contents = createContents([
      createDisplayedEntry('Beloved', 'reading'),
      createDisplayedEntry('Circe', 'pile'),
      entry,
    ]);

    expect(formatEntryLabel(contents, entry, 1)).toBe(
      'Emma by Jane Austen, pile 2 of 2, in about 6 weeks',
    );
  });

  it('describes a shelf book with no author and no date', () => {
    const entry = createDisplayedEntry('Beowulf', 'shelf');

    expect(formatEntryLabel(createContents([entry]), entry)).toBe(
      'Beowulf, read long ago',
    );
  });

  it('names every mark that the cover shows', () => {
    const entry = createDisplayedEntry('Emma', 'reading', { fiveSlot: 2 });
    const contents = {
      ...createContents([entry]),
      sharedBookIds: new Set(['Emma']),
      pendingEntryIds: new Set(['Emma']),
    };

    expect(formatEntryLabel(contents, entry)).toBe(
      'Emma, reading now, in the five, shared, pending',
    );
  });
});
