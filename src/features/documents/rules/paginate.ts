import { html, type Html } from './html';
import { SECTION_GAP } from './pageGeometry';
import type { Block } from './paragraphs';
import type { Table } from './table';

export type Section = Block | Table;

/**
 * Distributes `sections` over pages of `pageHeight` points, and returns each page's markup. WebKit neither repeats
 * a table's header nor keeps a row whole in print, so each page gets a table of its own. A block taller than
 * `pageHeight` starts a page and flows on to the next sheet.
 */
export function paginateSections(sections: readonly Section[], pageHeight: number): Html[][] {
  let page: Html[] = [];
  const pages = [page];
  let usedHeight = 0;

  function breakPageUnlessFitting(height: number): void {
    if (page.length === 0 || usedHeight + height <= pageHeight) return;
    page = [];
    pages.push(page);
    usedHeight = 0;
  }

  function appendBlock({ markup, height }: Block): void {
    breakPageUnlessFitting(height);
    page.push(html`<div class="section">${markup}</div>`);
    usedHeight += height + SECTION_GAP;
  }

  function appendTable({ columnGroup, header, rows }: Table): void {
    let pageRows: Html[] = [];
    rows.forEach((row, index) => {
      if (pageRows.length === 0) {
        breakPageUnlessFitting(header.height + row.height);
        usedHeight += header.height;
      }
      pageRows.push(row.markup);
      usedHeight += row.height;
      const nextRow = rows[index + 1];
      if (nextRow && usedHeight + nextRow.height <= pageHeight) return;
      page.push(
        html`<table class="section">
          ${columnGroup}
          <thead>
            ${header.markup}
          </thead>
          <tbody>
            ${pageRows}
          </tbody>
        </table>`,
      );
      usedHeight += SECTION_GAP;
      pageRows = [];
    });
  }

  for (const section of sections) {
    if ('rows' in section) appendTable(section);
    else appendBlock(section);
  }
  return pages;
}
