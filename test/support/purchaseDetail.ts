import type { PreviewApp } from './previewApp';

/** Opens the detail of the only purchase in `scenario`. */
export async function openPurchaseDetail({ open, press, t }: PreviewApp, scenario: string) {
  await open(scenario);
  await press(t('common.tabs.ledger'), 'tab');
  await press(/シルクスカーフ/);
  await press(t('ledgerEntry.viewTransaction'));
}
