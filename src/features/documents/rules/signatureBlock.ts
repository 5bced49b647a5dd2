import { getTranslator } from '../../../i18n';
import type { Purchase } from '../../../types/purchase';
import { formatDateTime } from '../../../utils/formatDate';
import { getNameLanguage, SELLER_COLUMN_WIDTH } from './blocks';
import { html } from './html';
import { BOX_PADDING, RULE_WIDTH, toCssLength } from './pageGeometry';
import { renderParagraphs, type Block } from './paragraphs';

const SIGNATURE_WIDTH = 180;
const SIGNATURE_HEIGHT = 60;

/** Renders the time of consent, beside the signature or the reason that it was skipped. */
export function renderSignatureBlock(purchase: Purchase): Block {
  const { docLang, signaturePng, signatureSkipReason, snapshot } = purchase;
  const t = getTranslator(docLang);
  const time = formatDateTime(purchase.consentedAt, docLang);
  const caption = renderParagraphs(
    [
      { text: t('documents.sellerConsent'), style: 'strong' },
      { text: snapshot.customer.name, language: getNameLanguage(snapshot.customer) },
      {
        text: t('documents.labeledValue', { label: t('documents.consentedAt'), value: time }),
        style: 'small',
      },
    ],
    SELLER_COLUMN_WIDTH,
  );
  const size = `width: ${toCssLength(SIGNATURE_WIDTH)}; height: ${toCssLength(SIGNATURE_HEIGHT)}`;
  const signature: Block = signaturePng
    ? {
        markup: html`<img
          class="signature"
          style="${size}"
          alt="${t('terms.field.signature')}"
          src="data:image/png;base64,${signaturePng}"
        />`,
        height: SIGNATURE_HEIGHT,
      }
    : renderParagraphs(
        [
          { text: t('documents.signatureSkipped'), style: 'small' },
          { text: t(`terms.skipReason.${signatureSkipReason ?? 'none'}`), style: 'strong' },
        ],
        SIGNATURE_WIDTH,
      );
  return {
    markup: html`<div class="box row middle">
      <div style="width: ${toCssLength(SELLER_COLUMN_WIDTH)}">${caption.markup}</div>
      <div class="center" style="width: ${toCssLength(SIGNATURE_WIDTH)}">${signature.markup}</div>
    </div>`,
    height: Math.max(caption.height, signature.height) + 2 * (BOX_PADDING + RULE_WIDTH),
  };
}
