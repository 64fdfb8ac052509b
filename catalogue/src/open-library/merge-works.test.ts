import { expect, test } from 'vitest';
import { createWork } from '../../../test/support/catalogue-fixtures';
import { mergeDuplicateWorks } from './merge-works';

test("the first record keeps its fields and gains its duplicate's ISBNs", () => {
  const works = [
    createWork('Salt Road', {
      coverFile: 'salt.webp',
      isbns: ['9791000000015'],
    }),
    createWork('The salt road', { isbns: ['9791000000015', '9791000000022'] }),
  ];

  expect(mergeDuplicateWorks(works)).toMatchObject([
    {
      workKey: 'Salt Road',
      coverFile: 'salt.webp',
      isbns: ['9791000000015', '9791000000022'],
    },
  ]);
});

test('a record under an alternative title is a duplicate', () => {
  const works = [
    createWork('Salt Road', { alternativeTitles: ['Saltvägen'] }),
    createWork('Saltvägen'),
  ];

  expect(mergeDuplicateWorks(works)).toHaveLength(1);
});

test('a record that its editions retitled is still a duplicate', () => {
  const works = [
    createWork('Salt Road'),
    { ...createWork('Travels in Brine'), recordTitle: 'Salt Road' },
  ];

  expect(mergeDuplicateWorks(works)).toHaveLength(1);
});

test('the same title by another author is a different work', () => {
  const works = [
    createWork('Salt Road'),
    createWork('Salt Road', { workKey: 'OL2W', authors: ['Bo Ek'] }),
  ];

  expect(mergeDuplicateWorks(works)).toHaveLength(2);
});
