import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PackedLists } from './packed-lists';

const LIST_COUNT = 5;

const operationArbitrary = fc.record({
  name: fc.constantFrom('add', 'set', 'remove'),
  listIndex: fc.nat(LIST_COUNT - 1),
  values: fc.array(fc.nat(20)),
});

test('packed lists behave like separate arrays', () => {
  const property = fc.property(
    fc.array(operationArbitrary, { minLength: 50 }),
    (operations) => {
      const lists = new PackedLists();
      const arrays = Array.from({ length: LIST_COUNT }, (): number[] => []);

      for (const { name, listIndex, values } of operations) {
        const array = arrays[listIndex] as number[];
        if (name === 'set') {
          lists.setValues(listIndex, new Int32Array(values));
          arrays[listIndex] = [...values];
          continue;
        }
        for (const value of values) {
          if (name === 'add') {
            lists.addValue(listIndex, value);
            array.push(value);
          } else if (array.includes(value)) {
            lists.removeValue(listIndex, value);
            array.splice(array.indexOf(value), 1);
          }
        }
      }

      expect(arrays.map((_, index) => [...lists.getValues(index)])).toEqual(
        arrays,
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
