import { expect, test } from 'vitest';
import { readCsv, TODAY } from '../support/imports-csv';
import { buildHermesBundle, readCsvInHermes } from './run-hermes';

const bundle = await buildHermesBundle();

test('Hermes reads a re-saved export exactly as Node does', async () => {
  const csv = [
    '\uFEFFTitle;Author;ISBN;Date_Read;Exclusive Shelf;My Review',
    'Emma;Jane  Austen;141439580;31/3/22;read;"Two\r\nlines"',
    '채식주의자 📚;한강;;3/4/22;ＲＥＡＤ;',
    'E\u0301mile;Rousseau;;45353;wont-finish;',
  ].join('\r\n');

  const { rows } = await readCsvInHermes(bundle, csv, TODAY);

  expect(rows).toEqual(readCsv(csv).rows);
  expect(rows).toMatchObject([
    { book: { isbn13: '9780141439587' }, finishedOn: '2022-03-31' },
    { book: { title: '채식주의자 📚' }, finishedOn: '2022-04-03' },
    { book: { title: 'Émile' }, finishedOn: '2024-03-02' },
  ]);
});

test('Hermes joins spellings of one work and separates different works', async () => {
  const csv = [
    'Title,Author',
    'Les Misérables,Victor Hugo',
    'LES MISERABLES (Penguin Classics),"Hugo, Victor"',
    'Metro 2033,Dmitry Glukhovsky',
    'Metro 2034,Dmitry Glukhovsky',
    '채식주의자,한강',
    '소년이 온다,한강',
    '채식주의자,한강',
  ].join('\n');

  const { firstRowIndexes } = await readCsvInHermes(bundle, csv, TODAY);

  expect(firstRowIndexes).toEqual([0, 0, 2, 3, 4, 5, 4]);
});
