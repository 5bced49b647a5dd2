import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { CustomerSnapshot, ShopSnapshot } from '../../../types/purchase';
import { formatYen } from '../../../utils/formatYen';
import { formatPhone } from '../../../utils/phone';
import { html } from './html';
import { BOX_PADDING, CELL_PADDING, PORTRAIT_WIDTH, RULE_WIDTH, toCssLength } from './pageGeometry';
import { renderParagraphs, TEXT_STYLES, type Block, type Paragraph } from './paragraphs';

export const SHOP_COLUMN_WIDTH = 200;
export const SELLER_COLUMN_WIDTH = 296;
const TITLE_RULE_WIDTH = 2;

export type Addressee = Pick<CustomerSnapshot, 'name' | 'inputLang'>;

/** Returns the language that selects the Han glyph forms of the customer's name. */
export function getNameLanguage({ inputLang }: Addressee): Language {
  return inputLang === 'zh-Hans' ? 'zh-Hans' : 'ja';
}

/** `details` are the number and dates, which stand at the right of `title`. */
export function renderTitleBlock(
  title: string,
  details: { label: string; value: string }[],
  language: Language,
): Block {
  const t = getTranslator(language);
  const detailColumn = renderParagraphs(
    details.map((detail) => ({ text: t('documents.labeledValue', detail) })),
    SHOP_COLUMN_WIDTH,
  );
  return {
    markup: html`<header class="title-block row bottom">
      <h1 class="title">${title}</h1>
      <div class="right">${detailColumn.markup}</div>
    </header>`,
    height: Math.max(TEXT_STYLES.title.lineHeight, detailColumn.height) + CELL_PADDING + TITLE_RULE_WIDTH,
  };
}

export function renderShopColumn(shop: ShopSnapshot, language: Language): Block {
  const t = getTranslator(language);
  return renderParagraphs(
    [
      { text: shop.name, style: 'heading', language: 'ja' },
      { text: shop.address, language: 'ja' },
      { text: shop.phone && t('documents.phone', { phone: formatPhone(shop.phone) }) },
      { text: t('documents.license'), style: 'small' },
      { text: `${shop.licenseAuthority} ${shop.licenseNo}`.trim(), style: 'small', language: 'ja' },
    ],
    SHOP_COLUMN_WIDTH,
  );
}

/** Renders the addressee and `greeting` at the left, and the shop with its licence at the right. */
export function renderPartiesBlock(
  { shop, addressee, greeting }: { shop: ShopSnapshot; addressee: Addressee | null; greeting: string },
  language: Language,
): Block {
  const t = getTranslator(language);
  const salutation: Paragraph = addressee
    ? {
        text: t('documents.addressee', { name: addressee.name }),
        language: getNameLanguage(addressee),
      }
    : { text: t('documents.unnamedAddressee') };
  const name = renderParagraphs([{ ...salutation, style: 'heading' }], SELLER_COLUMN_WIDTH);
  const message = renderParagraphs([{ text: greeting, style: 'small' }], SELLER_COLUMN_WIDTH);
  const shopColumn = renderShopColumn(shop, language);
  return {
    markup: html`<div class="row">
      <div style="width: ${toCssLength(SELLER_COLUMN_WIDTH)}">
        <div class="addressee">${name.markup}</div>
        ${message.markup}
      </div>
      <div style="width: ${toCssLength(SHOP_COLUMN_WIDTH)}">${shopColumn.markup}</div>
    </div>`,
    height: Math.max(name.height + RULE_WIDTH + BOX_PADDING + message.height, shopColumn.height),
  };
}

export function renderTotalBox(label: string, total: number, language: Language): Block {
  return {
    markup: html`<div class="box total row middle" style="width: ${toCssLength(SELLER_COLUMN_WIDTH)}">
      <p class="strong">${label}</p>
      <p class="amount">${formatYen(total, language)}</p>
    </div>`,
    height: TEXT_STYLES.amount.lineHeight + 2 * BOX_PADDING + 3 * RULE_WIDTH,
  };
}

/** Renders a framed list of notes under `title`, across a portrait page. */
export function renderNoteBox(title: string, notes: string[]): Block {
  const { markup, height } = renderParagraphs(
    [{ text: title, style: 'strong' }, ...notes.map((text): Paragraph => ({ text, style: 'small' }))],
    PORTRAIT_WIDTH - 2 * (BOX_PADDING + RULE_WIDTH),
  );
  return { markup: html`<div class="box">${markup}</div>`, height: height + 2 * (BOX_PADDING + RULE_WIDTH) };
}
