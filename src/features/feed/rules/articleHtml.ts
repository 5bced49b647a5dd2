import { colors, spacing, typography } from '../../../config/theme';
import type { Language } from '../../../constants/languages';
import { formatDate } from '../../../utils/formatDate';
import { toJapanDate } from '../../../utils/japanTime';
import { html, type Html } from '../../documents/rules/html';
import { parseArticleBody, type ArticleBlock } from './articleBody';
import type { FeedContent } from './feedItem';

function renderBlock({ type, lines }: ArticleBlock): Html {
  if (type === 'heading') return html`<h2>${lines}</h2>`;
  if (type === 'paragraph') return html`<p>${lines.join('\n')}</p>`;
  return html`<ul>
    ${lines.map((line) => html`<li>${line}</li>`)}
  </ul>`;
}

/** Returns a complete document in which all of `item`'s text is escaped, and which loads no resource. */
export function renderArticle(item: FeedContent, language: Language): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <style>
          html {
            font-size: ${typography.input.size}px;
            font: -apple-system-body;
            background: ${colors.surface};
          }
          body {
            margin: 0;
            padding: ${spacing.xl}px ${spacing.lg}px 64px;
            color: ${colors.text};
            font-family: system-ui, sans-serif;
            line-height: 1.7;
            overflow-wrap: anywhere;
          }
          h1,
          h2 {
            color: ${colors.title};
            line-height: 1.35;
          }
          h1 {
            margin: 0 0 ${spacing.sm}px;
            font-size: 1.4rem;
          }
          h2 {
            margin: ${spacing.xl}px 0 ${spacing.sm}px;
            font-size: 1.1rem;
          }
          time {
            color: ${colors.muted};
            font-size: 0.85rem;
          }
          p,
          ul {
            margin: ${spacing.md}px 0;
          }
          p {
            white-space: pre-line;
          }
          ul {
            padding-left: 1.25rem;
          }
          li + li {
            margin-top: ${spacing.xs}px;
          }
          li::marker {
            color: ${colors.link};
          }
        </style>
      </head>
      <body>
        <h1>${item.title}</h1>
        <time>${formatDate(toJapanDate(item.publishedAt), language)}</time>
        ${parseArticleBody(item.body).map(renderBlock)}
      </body>
    </html>`.source;
}
