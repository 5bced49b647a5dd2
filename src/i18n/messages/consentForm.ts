import { defineMessages } from '../defineMessages';

export const consentForm = defineMessages({
  en: {
    title: 'Purchase Consent Form',
    declaration: 'I agree to sell the items below to this shop on the following terms.',
    total: 'Agreed price',
    birthDateWithAge: '{{date}} (age {{age}})',
    invoiceIssuer: 'Registered invoice issuer',
    additionalTerms: 'Additional terms',
  },
  ja: {
    title: '買取同意書',
    declaration: '私は、下記の事項に同意のうえ、以下の品物を貴店に売却します。',
    total: '買取金額（税込）',
    birthDateWithAge: '{{date}}（{{age}}歳）',
    invoiceIssuer: '適格請求書発行\n事業者の登録',
    additionalTerms: '特約事項',
  },
  'zh-Hans': {
    title: '收购同意书',
    declaration: '本人同意下列条款，并将以下物品出售给贵店。',
    total: '收购金额（含税）',
    birthDateWithAge: '{{date}}（{{age}} 岁）',
    invoiceIssuer: '合格发票\n开具事业者',
    additionalTerms: '附加条款',
  },
  vi: {
    title: 'Giấy đồng ý bán hàng',
    declaration: 'Tôi đồng ý bán các mặt hàng dưới đây cho cửa hàng theo các điều khoản sau.',
    total: 'Giá đã thỏa thuận',
    birthDateWithAge: '{{date}} ({{age}} tuổi)',
    invoiceIssuer: 'Đăng ký phát hành hóa đơn',
    additionalTerms: 'Điều khoản bổ sung',
  },
});
