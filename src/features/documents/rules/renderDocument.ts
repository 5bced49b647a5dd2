import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { PrintJob } from '../../../services/types';
import { html } from './html';
import { getContentSize, RUNNING_HEADER_HEIGHT, type Orientation } from './pageGeometry';
import { paginateSections, type Section } from './paginate';
import { renderStylesheet } from './stylesheet';

export interface PrintableDocument extends PrintJob {
  /** Includes the `.pdf` extension. */
  fileName: string;
}

interface DocumentContent {
  language: Language;
  orientation: Orientation;
  /** Identifies the document at the top of each page when there are several. */
  name: string;
  fileName: string;
  sections: Section[];
  /** Marks every page as void. */
  isVoided?: boolean;
  /** Numbers the page even when it is the only one. */
  showsSinglePageNumber?: boolean;
}

/** Renders the one HTML document that the preview, the PDF and the printer all use. */
export function renderDocument({
  language,
  orientation,
  name,
  fileName,
  sections,
  isVoided = false,
  showsSinglePageNumber = false,
}: DocumentContent): PrintableDocument {
  const t = getTranslator(language);
  const pages = paginateSections(sections, getContentSize(orientation).height - RUNNING_HEADER_HEIGHT);
  const hasRunningHeader = isVoided || showsSinglePageNumber || pages.length > 1;
  const pageElements = pages.map((content, index) => {
    const runningHeader = html`<div class="running-header row">
      <p class="small">${name}</p>
      ${isVoided && html`<p class="strong void-mark">${t('documents.voidMark')}</p>`}
      <p class="small">${t('documents.pageNumber', { page: index + 1, pageCount: pages.length })}</p>
    </div>`;
    return html`<section class="page">${hasRunningHeader && runningHeader}${content}</section>`;
  });
  const root = html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>${name}</title>
        ${renderStylesheet(orientation)}
      </head>
      <body>
        ${pageElements}
      </body>
    </html>`;
  return { html: root.source, orientation, fileName };
}
