import type { Language } from '../../../constants/languages';
import { memoize } from '../../../utils/memoize';
import { html, type Html } from './html';

/** In points. The stylesheet and the height estimates both derive from these values. */
export const TEXT_STYLES = {
  title: { size: 24, lineHeight: 34, weight: 700 },
  amount: { size: 22, lineHeight: 30, weight: 700 },
  heading: { size: 14, lineHeight: 21, weight: 700 },
  strong: { size: 10, lineHeight: 15, weight: 700 },
  body: { size: 10, lineHeight: 15, weight: 400 },
  small: { size: 9, lineHeight: 13, weight: 400 },
  dense: { size: 7, lineHeight: 10, weight: 400 },
} as const;

export interface Paragraph {
  /** An empty paragraph is omitted. */
  text: string;
  style?: keyof typeof TEXT_STYLES;
  /** Selects Han glyph forms when the text is not in the document's language. Shop records are `ja`. */
  language?: Language;
}

/** Markup that stays on one page, with an upper estimate of its printed height in points. */
export interface Block {
  markup: Html;
  height: number;
}

/** Matches a run of Latin or Vietnamese letters, which wraps as a unit, or any other single character. */
const WORD_PATTERN = /[!-\u024f\u1e00-\u1eff]+|[^]/gu;
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ .,:;'!ijlI]/, 0.3],
  [/[MWmw@%]/, 0.96],
  [/[A-Z&]/, 0.74],
  [/[!-\u024f\u1e00-\u1eff]/, 0.6],
];

const getCharacterWidthEm = memoize(
  (character: string) => CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? 1.04,
);

function estimateWidthEm(word: string): number {
  let width = 0;
  for (const character of word) width += getCharacterWidthEm(character);
  return width;
}

function estimateLineCount(text: string, maxWidthEm: number): number {
  let lineCount = 1;
  let offset = 0;
  for (const word of text.match(WORD_PATTERN) ?? []) {
    const width = word === '\n' ? 0 : estimateWidthEm(word);
    if (word === '\n' || (offset > 0 && offset + width > maxWidthEm)) {
      lineCount++;
      offset = 0;
    }
    lineCount += Math.floor((offset + width) / maxWidthEm);
    offset = (offset + width) % maxWidthEm;
  }
  return lineCount;
}

/** Stacks `paragraphs` in a column that is `width` points wide. */
export function renderParagraphs(paragraphs: readonly Paragraph[], width: number): Block {
  let height = 0;
  const elements = paragraphs
    .filter(({ text }) => text !== '')
    .map(({ text, style = 'body', language }) => {
      const { size, lineHeight } = TEXT_STYLES[style];
      height += estimateLineCount(text, width / size) * lineHeight;
      return html`<p class="${style}" ${language && html`lang="${language}"`}>${text}</p>`;
    });
  return { markup: html`${elements}`, height };
}
