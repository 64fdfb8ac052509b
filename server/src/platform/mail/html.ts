import escapeHtml from 'escape-html';

/** Markup in which every interpolated string has been escaped. */
export interface SafeHtml {
  readonly markup: string;
}

type HtmlValue = string | SafeHtml | SafeHtml[];

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') {
    return escapeHtml(value);
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes strings and nests its own results unchanged. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): SafeHtml {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
