import { compile } from 'html-to-text';

import { cleanMultilineText, cleanSingleLineText, truncateText } from '../values/cleanText';
import { unescapeText } from './icsComponents';

// Only known tags count as HTML, so "Ann <ann@example.org>" and "grades <9" stay as written.
const HTML_TAG_PATTERN =
  /<\/?(a|b|i|u|p|br|hr|em|strong|span|div|font|ul|ol|li|h[1-6]|table|img|html|html-blob|body|script|style)(\s[^<>]*)?\/?>/i;
const HTML_ENTITY_PATTERN = /&(#\d+|#x[\da-f]+|[a-z]+);/gi;
const MAX_HTML_LENGTH = 200_000;

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'td', format: 'block' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

function convertToPlainText(value: string): string {
  const text = unescapeText(value.slice(0, MAX_HTML_LENGTH));
  if (HTML_TAG_PATTERN.test(text)) return convertHtmlToText(text);
  return text.replace(HTML_ENTITY_PATTERN, (entity) => convertHtmlToText(entity));
}

export function readMultilineText(value: string, maxLength: number): string {
  const text = cleanMultilineText(convertToPlainText(value))
    .replaceAll('\u00a0', ' ')
    .replace(/\n{3,}/g, '\n\n');
  return truncateText(text, maxLength);
}

export function readSingleLineText(value: string, maxLength: number): string {
  return truncateText(cleanSingleLineText(convertToPlainText(value)), maxLength);
}
