export interface ArticleBlock {
  type: 'heading' | 'paragraph' | 'list';
  lines: string[];
}

/** Parses plain text with blank-line paragraphs, `## ` headings and `- ` bullets. */
export function parseArticleBody(body: string): ArticleBlock[] {
  const blocks: ArticleBlock[] = [];
  let isAfterBlankLine = false;
  for (const line of body.split('\n').map((text) => text.trim())) {
    const lastBlock = blocks.at(-1);
    if (line.startsWith('## ')) {
      blocks.push({ type: 'heading', lines: [line.slice(3)] });
    } else if (line.startsWith('- ')) {
      if (lastBlock?.type === 'list') lastBlock.lines.push(line.slice(2));
      else blocks.push({ type: 'list', lines: [line.slice(2)] });
    } else if (line) {
      if (lastBlock?.type === 'paragraph' && !isAfterBlankLine) lastBlock.lines.push(line);
      else blocks.push({ type: 'paragraph', lines: [line] });
    }
    isAfterBlankLine = !line;
  }
  return blocks;
}

export function getExcerpt(body: string): string {
  return parseArticleBody(body).find((block) => block.type !== 'heading')?.lines[0] ?? '';
}
