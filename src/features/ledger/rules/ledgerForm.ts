/** The wording and columns of 別記様式第15号. The statutory form is Japanese in every document language. */
import type { DisposalKind } from '../../../constants/enums';

export const FORM_TEXT = {
  title: '古物台帳',
  period: '期間',
  acquisition: '受入れ',
  disposal: '払出し',
  purchase: '買受け',
  voided: '取消',
  correction: '訂正',
  continuation: '（続き）',
  overflow: '下欄に記載',
  total: '代価合計（取消を除く）',
} as const;

export const DISPOSAL_KIND_LABELS: Record<DisposalKind, string> = { sale: '売却', return: '返還' };

/** `width` is in points; the widths and the outer rules fill the content width of landscape A4. */
export const FORM_COLUMNS = [
  { key: 'transactionNumber', group: null, label: '取引番号', width: 50, align: 'left' },
  { key: 'date', group: 'acquisition', label: '年月日', width: 45, align: 'center' },
  { key: 'kind', group: 'acquisition', label: '区別', width: 28, align: 'center' },
  { key: 'item', group: 'acquisition', label: '品目', width: 64, align: 'left' },
  { key: 'features', group: 'acquisition', label: '特徴', width: 82, align: 'left' },
  { key: 'quantity', group: 'acquisition', label: '数量', width: 21, align: 'right' },
  { key: 'price', group: 'acquisition', label: '代価', width: 44, align: 'right' },
  { key: 'verification', group: 'acquisition', label: '確認の方法', width: 42, align: 'left' },
  { key: 'address', group: 'acquisition', label: '住所', width: 65, align: 'left' },
  { key: 'name', group: 'acquisition', label: '氏名', width: 43, align: 'left' },
  { key: 'occupation', group: 'acquisition', label: '職業', width: 35, align: 'left' },
  { key: 'age', group: 'acquisition', label: '年齢', width: 20, align: 'right' },
  { key: 'disposalDate', group: 'disposal', label: '年月日', width: 45, align: 'center' },
  { key: 'disposalKind', group: 'disposal', label: '区別', width: 20, align: 'center' },
  { key: 'disposalQuantity', group: 'disposal', label: '数量', width: 21, align: 'right' },
  { key: 'buyerAddress', group: 'disposal', label: '住所', width: 56, align: 'left' },
  { key: 'buyerName', group: 'disposal', label: '氏名', width: 39, align: 'left' },
  { key: 'buyerOccupation', group: 'disposal', label: '職業', width: 28, align: 'left' },
  { key: 'buyerAge', group: 'disposal', label: '年齢', width: 20, align: 'right' },
] as const;

export type FormColumn = (typeof FORM_COLUMNS)[number];

/** Prefixes the label with its group, because both groups have columns of the same name. */
export function formatColumnLabel({ group, label }: FormColumn): string {
  return group ? `${FORM_TEXT[group]} ${label}` : label;
}
