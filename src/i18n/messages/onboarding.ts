import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    tagline: 'From appraisal to ledger, at the counter.',
    roleQuestion: 'How will you use this phone?',
    parentHint: 'The owner’s phone. It does everything on its own, with no network.',
    childHint: 'A counter phone that joins a parent. Several phones need a shop computer.',
    privacy: 'Your records stay in your shop. Mekiki collects no data.',
    profileHint: 'These details are printed on quotes, statements and consent forms.',
    start: 'Start using Mekiki',
  },
  ja: {
    tagline: '査定から古物台帳まで、これ一台で。',
    roleQuestion: 'この端末をどう使いますか？',
    parentHint: 'オーナーの端末です。ネット接続なしで、1台ですべての機能を使えます。',
    childHint: '親機に接続して使う接客用の端末です。複数台での利用には店舗のパソコンが必要です。',
    privacy: '記録は店舗内にのみ保存されます。Mekikiはデータを収集しません。',
    profileHint: '見積書・買取明細書・買取同意書に印字されます。',
    start: '利用を開始する',
  },
  'zh-Hans': {
    tagline: '从估价到台账，一部手机完成。',
    roleQuestion: '这部手机将如何使用？',
    parentHint: '店主的手机。无需联网，一部即可使用全部功能。',
    childHint: '连接主设备的柜台手机。多部手机需要一台店内电脑。',
    privacy: '记录只保存在店内，Mekiki不收集任何数据。',
    profileHint: '这些信息将印在报价单、收购明细单和同意书上。',
    start: '开始使用',
  },
  vi: {
    tagline: 'Từ định giá đến sổ đồ cũ, ngay tại quầy.',
    roleQuestion: 'Bạn sẽ dùng điện thoại này thế nào?',
    parentHint: 'Điện thoại của chủ cửa hàng. Dùng độc lập mọi tính năng, không cần mạng.',
    childHint: 'Điện thoại tại quầy, kết nối với máy chính. Dùng nhiều máy cần có máy tính của cửa hàng.',
    privacy: 'Dữ liệu chỉ lưu tại cửa hàng. Mekiki không thu thập dữ liệu.',
    profileHint: 'Thông tin này được in trên báo giá, bảng kê và giấy đồng ý.',
    start: 'Bắt đầu sử dụng',
  },
});
