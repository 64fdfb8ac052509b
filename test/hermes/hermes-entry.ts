// Runs inside the Hermes VM. `run-hermes.ts` bundles it and defines `input`.
import { BookIndex } from '@book-lovers/core/books/book-index';
import { readRows } from '@book-lovers/core/imports/read-rows';
import { readTable } from '@book-lovers/core/imports/read-table';
// On a phone, Expo's runtime installs this UTF-8-only decoder as the global.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

declare const input: { byteString: string; today: string };
declare function print(text: string): void;

Object.assign(globalThis, { TextDecoder });

const bytes = Uint8Array.from(input.byteString, (char) => char.charCodeAt(0));
const startMs = Date.now();
const { rows } = readRows(readTable(bytes), {
  today: input.today,
  dateOrder: null,
});
const readDurationMs = Date.now() - startMs;

const bookIndex = new BookIndex<number>();
const firstRowIndexes = rows.map(({ book }, rowIndex) => {
  const firstRowIndex = bookIndex.find(book) ?? rowIndex;
  bookIndex.add(book, firstRowIndex);
  return firstRowIndex;
});

print(JSON.stringify({ rows, firstRowIndexes, readDurationMs }));
