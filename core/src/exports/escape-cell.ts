const FORMULA_OR_APOSTROPHE = /^[=+\-@＝＋－＠\t\r']/;
/** "1984", "11/22/63", "9:15", "1E3", "$100". */
const NUMBER_OR_DATE = /^[$£€(.]?\d[\d /.,:%)e+-]*$/i;
/** "August 1914", "4 July". */
const DATE_WITH_MONTH_NAME =
  /^(?=.*\d)[\d -]{0,5}(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[\d ,-]*$/i;
const BOOLEAN = /^(true|false)$/i;

/** Text that a spreadsheet evaluates or converts when it opens a CSV file. */
const CONVERTED_PATTERNS = [
  FORMULA_OR_APOSTROPHE,
  NUMBER_OR_DATE,
  DATE_WITH_MONTH_NAME,
  BOOLEAN,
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
