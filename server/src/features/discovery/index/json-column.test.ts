import fc from 'fast-check';
import { expect, test } from 'vitest';
import { JsonColumn } from './json-column';

test('an index that was never written has no value', () => {
  const column = new JsonColumn<string>();
  column.setValue(3, 'Emma');

  expect(column.findValue(1)).toBeUndefined();
});

test('each index holds the latest text written to it', () => {
  const writeArbitrary = fc.tuple(fc.nat(5), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(fc.array(writeArbitrary, { minLength: 1 }), (writes) => {
      const column = new JsonColumn<string>();
      for (const [index, text] of writes) {
        column.setValue(index, text);
      }

      for (const [index, expectedText] of new Map(writes)) {
        expect(column.findValue(index)).toBe(expectedText);
      }
    }),
    { seed: 1 },
  );
});
