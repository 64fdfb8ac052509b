import { expect, it } from 'vitest';
import { detailsFormSchema, toDetailsForm } from './details-form';

const FACTS = {
  title: 'Why We Can’t Wait',
  authors: ['Martin Luther King, Jr.', 'Jesse Jackson'],
  series: 'King Legacy',
  seriesNumber: 4.5,
  year: -400,
  pageCount: 166,
  isbn13: '9780306406157',
};

function parseForm(fields) {
  return detailsFormSchema.safeParse({ ...toDetailsForm(FACTS), ...fields });
}

it('an unedited form gives the same facts', () => {
  expect(parseForm({}).data).toEqual(FACTS);
});

it('blank fields clear their facts', () => {
  const blanks = {
    authors: '\n',
    series: ' ',
    seriesNumber: '',
    year: '',
    pageCount: '',
    isbn13: '',
  };

  expect(parseForm(blanks).data).toEqual({
    title: 'Why We Can’t Wait',
    authors: [],
    series: null,
    seriesNumber: null,
    year: null,
    pageCount: null,
    isbn13: null,
  });
});

it('a decimal comma is read as a point', () => {
  expect(parseForm({ seriesNumber: '2,5' }).data.seriesNumber).toBe(2.5);
});

it.each([
  [{ year: 'old' }, 'Type a year, such as 1871.'],
  [{ pageCount: '0' }, 'Type a number of pages, such as 320.'],
  [{ pageCount: '1,000' }, 'Type a number of pages, such as 320.'],
  [{ series: '' }, 'Name the series, or clear its number.'],
  [
    { isbn13: '123' },
    'An ISBN has 10 digits, or 13 that start with 978 or 979.',
  ],
])('%o is refused with a reason', (fields, expectedMessage) => {
  expect(parseForm(fields).error.issues.map(({ message }) => message)).toEqual([
    expectedMessage,
  ]);
});
