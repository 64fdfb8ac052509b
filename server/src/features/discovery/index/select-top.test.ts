import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectTopIndexes } from './select-top';

/** Few distinct scores, so that most limits fall inside a tie. */
const itemsArbitrary = fc.uniqueArray(
  fc.record({ id: fc.uuid(), score: fc.integer({ min: -1, max: 4 }) }),
  { selector: ({ id }) => id, maxLength: 80, size: 'max' },
);

function listAllPages(items, limit: number) {
  const scores = Float32Array.from(items, ({ score }) => score);
  const ids = items.map(({ id }) => id);
  const listedItems = [];
  let page;
  do {
    page = selectTopIndexes(scores, ids, { limit, after: listedItems.at(-1) });
    listedItems.push(...page.map((index) => items[index]));
  } while (page.length === limit);
  return listedItems;
}

test('the pages equal a full sort of the positive scores', () => {
  const property = fc.property(
    itemsArbitrary,
    fc.integer({ min: 1, max: 8 }),
    (items, limit) => {
      const expectedItems = items
        .filter(({ score }) => score > 0)
        .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1));

      expect(listAllPages(items, limit)).toEqual(expectedItems);
    },
  );
  fc.assert(property, { seed: 1 });
});
