/** Markup that is already escaped. Only the `html` tag creates it. */
export interface Html {
  readonly source: string;
}

type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value === 'object') return 'source' in value ? value.source : value.map(serializeValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Escapes each string once and inserts nested `Html` as it is. Null, undefined and false insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { source: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}
