/** Markup in which every interpolated value has been escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | undefined | false;

function serializeValue(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes strings, and inserts the results of other templates unchanged. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
