const FORMULA_OR_APOSTROPHE = /^[=+\-@＝＋－＠\t\r']/;
/** "1984", "11/22/63", "9:15", "1E3", "$100". */
const NUMBER_OR_DATE = /^[$£€(.]?\d[\d /.,:%)e+-]*$/i;
/** "August 1914", "4 July". */
const DATE_WITH_MONTH_NAME =
  /^(?=.*\d)[\d -]{0,5}(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[\d ,-]*$/i;
const BOOLEAN = /^(true|false)$/i;
/** What people and spreadsheets write for "no value". It can be a real title. */
export const PLACEHOLDER = /^(?:[-–—]+|\?|#?n\/a|null)$/i;

/** Text that a spreadsheet evaluates or converts when it opens a CSV file. */
const CONVERTED_PATTERNS = [
  FORMULA_OR_APOSTROPHE,
  NUMBER_OR_DATE,
  DATE_WITH_MONTH_NAME,
  BOOLEAN,
  PLACEHOLDER,
];

function isConvertedBySpreadsheet(text: string): boolean {
  return CONVERTED_PATTERNS.some((pattern) => pattern.test(text));
}

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function escapeCell(text: string): string {
  return isConvertedBySpreadsheet(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. */
export function unescapeCell(cell: string): string {
  const text = cell.slice(1);
  return cell.startsWith("'") && isConvertedBySpreadsheet(text) ? text : cell;
}

type ListSeparator = ',' | ';';

const LIST_ITEM_PATTERNS: Record<ListSeparator, RegExp> = {
  ',': / *"((?:[^"]|"")*)"(?=,|$)|[^,]+/g,
  ';': / *"((?:[^"]|"")*)"(?=;|$)|[^;]+/g,
};

/** Joins `items` for one cell, and quotes an item that `parseList` would split. */
export function formatList(items: string[], separator: ListSeparator): string {
  return items
    .map((item) =>
      item.includes(separator) || item.startsWith('"')
        ? `"${item.replace(/"/g, '""')}"`
        : item,
    )
    .join(`${separator} `);
}

/** The inverse of `formatList`. */
export function parseList(text: string, separator: ListSeparator): string[] {
  return Array.from(
    text.matchAll(LIST_ITEM_PATTERNS[separator]),
    ([item, quotedItem]) => (quotedItem?.replace(/""/g, '"') ?? item).trim(),
  ).filter((item) => item !== '');
}
