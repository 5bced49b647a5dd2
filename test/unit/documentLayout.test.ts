import { html } from '../../src/features/documents/rules/html';
import { paginateSections } from '../../src/features/documents/rules/paginate';

const createBlock = (text: string, height: number) => ({ markup: html`${text}`, height });
const readPages = (pages: ReturnType<typeof paginateSections>) =>
  pages.map((page) => html`${page}`.source.replace(/<[^>]+>|\s/g, ''));

test('a value in nested templates is escaped once', () => {
  expect(html`${[html`${`<a href="x">O'Neil &amp;`}`]}`.source).toBe(
    '&lt;a href=&quot;x&quot;&gt;O&#39;Neil &amp;amp;',
  );
});

test('zero is inserted, and null, undefined and false are omitted', () => {
  expect(html`${0}${null}${undefined}${false}`.source).toBe('0');
});

test('a table repeats its header on each page', () => {
  const table = { header: createBlock('H', 10), rows: ['1', '2', '3'].map((text) => createBlock(text, 40)) };

  expect(readPages(paginateSections([table], 100))).toEqual(['H12', 'H3']);
});

test('a table header stays with the first row', () => {
  const table = { header: createBlock('H', 10), rows: [createBlock('1', 40)] };

  expect(readPages(paginateSections([createBlock('A', 60), table], 100))).toEqual(['A', 'H1']);
});

test('a block taller than the page produces no empty page', () => {
  expect(readPages(paginateSections([createBlock('A', 250), createBlock('B', 10)], 100))).toEqual(['A', 'B']);
});
