import { escapeMarkup } from '../utils/markup';

/** HTML or XML source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

type Content = Markup | string | number | false | null | undefined | Content[];

/** XML 1.0 forbids these characters, even as character references. */
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

function serializeContent(content: Content): string {
  if (typeof content === 'string') {
    return escapeMarkup(content.replace(FORBIDDEN_CHARACTERS, ''));
  }
  if (typeof content === 'number') {
    return String(content);
  }
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  return content ? content.source : '';
}

/**
 * Template tag for HTML and XML. It escapes strings, inserts nested `markup`
 * unchanged, concatenates arrays, and omits false, null and undefined.
 */
export const markup = (
  literals: TemplateStringsArray,
  ...contents: Content[]
): Markup => ({
  source: literals
    .map((literal, index) => literal + serializeContent(contents[index]))
    .join(''),
});
