import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import { getContentSize } from '../../documents/rules/pageGeometry';
import { renderParagraphs } from '../../documents/rules/paragraphs';
import { renderNoteBox, renderTitleBlock } from '../../documents/rules/blocks';
import { renderDocument, type PrintableDocument } from '../../documents/rules/renderDocument';

export function renderRecoveryKeyDocument(recoveryKey: string, language: Language): PrintableDocument {
  const t = getTranslator(language);
  const name = t('backup.key.documentTitle');
  return renderDocument({
    language,
    orientation: 'portrait',
    name,
    fileName: 'recovery-key.pdf',
    sections: [
      renderTitleBlock(name, [], language),
      renderParagraphs(
        [{ text: recoveryKey, style: 'amount', language: 'en' }],
        getContentSize('portrait').width,
      ),
      renderNoteBox(t('backup.key.warning'), [
        t('backup.key.documentStorage'),
        t('backup.key.documentSteps', { action: t('backup.restore.title') }),
      ]),
    ],
  });
}
