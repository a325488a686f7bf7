/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | false | undefined | Markup | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === false || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}
