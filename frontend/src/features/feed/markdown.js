import { MarkdownIt } from 'react-native-markdown-display';

import { isWebLink } from '@/services/links';

const WORDS_PER_MINUTE = 200;

// The typographer stays off: it would rewrite clinical text such as "+-" and "(c)".
export const markdownParser = MarkdownIt({ linkify: true });
markdownParser.validateLink = isWebLink;

/** The text of the paragraphs of `markdown`, without headings, images or markup. */
export function extractPlainText(markdown) {
  return markdownParser
    .parse(markdown, {})
    .filter((token, index, tokens) => tokens[index - 1]?.type === 'paragraph_open')
    .map((paragraph) => paragraph.children.map(getTokenText).join(''))
    .join(' ')
    .trim();
}

function getTokenText({ type, content }) {
  if (type === 'image') return '';
  return type.endsWith('break') ? ' ' : content;
}

export function estimateReadingMinutes(markdown) {
  return Math.ceil(markdown.trim().split(/\s+/).length / WORDS_PER_MINUTE);
}

/** A web address is shortened to its host. */
export function formatSource(source) {
  return isWebLink(source) ? source.split(/[/?#]/)[2].replace(/^(.*@)?(www\.)?/, '') : source;
}
