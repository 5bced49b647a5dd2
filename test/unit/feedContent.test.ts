import { LANGUAGES } from '../../src/constants/languages';
import { parseArticleBody } from '../../src/features/feed/rules/articleBody';
import { renderArticle } from '../../src/features/feed/rules/articleHtml';
import { BUNDLED_IMAGES, listBundledContent } from '../../src/features/feed/rules/bundledContent';

const getOutline = (body: string) => parseArticleBody(body).map(({ type, lines }) => [type, lines.length]);

test.each(LANGUAGES)('each bundled item has the English outline in %s', (language) => {
  expect(listBundledContent(language).map((item) => getOutline(item.body))).toEqual(
    listBundledContent('en').map((item) => getOutline(item.body)),
  );
});

test('each bundled article has its own bundled image', () => {
  const articles = listBundledContent('en').filter((item) => item.kind === 'related');
  expect(articles.map((item) => item.imageUrl).sort()).toEqual(Object.keys(BUNDLED_IMAGES).sort());
});

test('a body with CRLF line endings is parsed into paragraphs, headings and lists', () => {
  expect(parseArticleBody('a\r\nb\r\n\r\nc\r\n## d\r\n- e\r\n\r\n- f\r\ng')).toEqual([
    { type: 'paragraph', lines: ['a', 'b'] },
    { type: 'paragraph', lines: ['c'] },
    { type: 'heading', lines: ['d'] },
    { type: 'list', lines: ['e', 'f'] },
    { type: 'paragraph', lines: ['g'] },
  ]);
});

test('markup in the title and in every block is escaped', () => {
  const item = { ...listBundledContent('en')[0]!, title: '<b>', body: '<b>\n## <b>\n- <b>' };
  expect(renderArticle(item, 'en').match(/&lt;b&gt;/g)).toHaveLength(4);
});
