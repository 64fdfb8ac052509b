import { expect, test } from 'vitest';
import { parseIsbn } from './isbn';

test.each([
  ['an ISBN-13', '9780306406157', '9780306406157'],
  ['hyphens and spaces', ' 978-0-306 40615-7 ', '9780306406157'],
  ['an ISBN-10', '0-306-40615-2', '9780306406157'],
  ['a lower-case check character', '080442957x', '9780804429573'],
  ['a label', 'ISBN-13: 978-0-306-40615-7', '9780306406157'],
  [
    'direction marks',
    'ISBN-13 \u200F : \u200E 978-0306406157',
    '9780306406157',
  ],
  ['the 979 prefix', '9791090636071', '9791090636071'],
  ['full-width digits', '９７８０３０６４０６１５７', '9780306406157'],
])('parseIsbn accepts %s', (_, text, isbn13) => {
  expect(parseIsbn(text)).toEqual({ status: 'valid', isbn13 });
});

test.each(['9780306406158', '0306406153'])(
  'parseIsbn reports the wrong check digit of %s',
  (text) => {
    expect(parseIsbn(text)).toEqual({ status: 'wrong-check-digit' });
  },
);

test.each(['', '1984', 'B00ABCDEFG', '5012345678900', '9.78E+12'])(
  '"%s" is not an ISBN',
  (text) => {
    expect(parseIsbn(text)).toEqual({ status: 'not-isbn' });
  },
);
