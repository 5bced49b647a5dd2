/** The non-consumable product, with the same id in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'jp.mekiki.app.pro';
