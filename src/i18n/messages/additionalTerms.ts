import { defineMessages } from '../defineMessages';

export const additionalTerms = defineMessages({
  en: {
    title: 'Additional consent terms',
    none: 'Standard terms only',
    introduction:
      'Your terms follow the standard consent text. Consent already given keeps the text that was agreed.',
    label: 'Terms for this language',
    missing: 'No terms in {{languages}}. Consent forms in these languages carry the standard text only.',
    preview: 'Preview',
  },
  ja: {
    title: '同意書の特約事項',
    none: '標準の同意事項のみ',
    introduction:
      '標準の同意事項のあとに表示・印刷されます。同意済みの取引には、同意した時点の文面が残ります。',
    label: 'この言語の特約事項',
    missing: '{{languages}}は未入力です。これらの言語の同意書には、標準の同意事項のみ記載されます。',
    preview: 'プレビュー',
  },
  'zh-Hans': {
    title: '同意书附加条款',
    none: '仅使用标准条款',
    introduction: '附加条款列在标准同意事项之后。已同意的交易保留当时的文本。',
    label: '该语言的条款',
    missing: '{{languages}}尚未填写。这些语言的同意书仅包含标准条款。',
    preview: '预览',
  },
  vi: {
    title: 'Điều khoản bổ sung',
    none: 'Chỉ dùng điều khoản chuẩn',
    introduction:
      'Điều khoản của cửa hàng nằm sau nội dung chuẩn. Giao dịch đã đồng ý vẫn giữ nội dung lúc đồng ý.',
    label: 'Điều khoản bằng ngôn ngữ này',
    missing: 'Chưa có bản {{languages}}. Giấy đồng ý bằng các ngôn ngữ này chỉ có nội dung chuẩn.',
    preview: 'Xem trước',
  },
});
