import escapeHtml from 'escape-html';

/** Markup that is safe to insert unescaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | null | Html | Html[];

/** A template tag that escapes every interpolated value except other `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

function toMarkup(value: HtmlValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}
