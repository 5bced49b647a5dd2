const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Prepares typed or pasted text for storage: NFC, trimmed, without characters that PostgreSQL refuses. */
export function cleanText(text: string): string {
  return text
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(LONE_SURROGATE_PATTERN, '')
    .normalize('NFC')
    .trim();
}
