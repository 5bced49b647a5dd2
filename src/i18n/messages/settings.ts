import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    groups: {
      shop: 'Shop',
      languages: 'Languages',
      security: 'Security',
      information: 'Information',
    },
    interfaceLanguage: {
      label: 'Interface language',
      hint: 'The language that staff see on this phone.',
    },
    documentLanguage: {
      hint: 'The default for new quotes, statements and consent forms. Completed purchases keep their language.',
      setOnParent: '{{language}} · Set on the parent device',
    },
    applicantLanguage: {
      label: 'Default applicant language',
      hint: 'What a new seller sees first when you hand over this phone. They can choose another language.',
    },
    pin: {
      notSet: 'Not set',
      change: 'Set · Tap to change',
      enterCurrent: 'Enter the current PIN to choose a new one.',
      saved: 'Staff PIN saved',
    },
    plan: {
      title: 'Plan',
      free: 'Free plan',
      pro: 'Pro plan',
      unlimited: 'Unlimited appraisals',
      restore: 'Restore purchases',
      restoreHint: 'If you have bought Pro before',
    },
    profile: {
      documentsHint:
        'Changes appear on new documents. Completed purchases keep the details they were made with.',
      parentOnly: 'The shop profile is edited on the parent device.',
    },
    about: {
      title: 'About Mekiki',
      version: 'Version {{version}}',
      privacyTitle: 'Privacy',
      privacy:
        'Mekiki collects no user data. Your records stay on your shop’s own devices. The app contacts only the shop server that you pair it with, and the app store for the Pro plan.',
      translationsTitle: 'Translations',
      translations:
        'The translations were written by an AI language model. Have the consent wording checked before you use it with sellers.',
    },
    licenses: {
      title: 'Open-source licenses',
      hint: 'The libraries and fonts that Mekiki is built with',
    },
  },
  ja: {
    groups: {
      shop: '店舗',
      languages: '言語',
      security: 'セキュリティ',
      information: '情報',
    },
    interfaceLanguage: {
      label: '表示言語',
      hint: 'この端末でスタッフが見る画面の言語です。',
    },
    documentLanguage: {
      hint: '新しく作る見積書・明細書・同意書の標準の言語です。完了済みの取引の書類は変わりません。',
      setOnParent: '{{language}} · 親機で設定します',
    },
    applicantLanguage: {
      label: 'お客様の標準入力言語',
      hint: '初めてのお客様に端末を渡したとき、最初に表示される言語です。お客様ご自身で切り替えられます。',
    },
    pin: {
      notSet: '未設定',
      change: '設定済み · タップして変更',
      enterCurrent: '変更するには、現在のPINを入力してください。',
      saved: 'スタッフPINを保存しました',
    },
    plan: {
      title: 'プラン',
      free: '無料プラン',
      pro: 'Proプラン',
      unlimited: '査定は無制限',
      restore: '購入を復元',
      restoreHint: '以前Proを購入した場合',
    },
    profile: {
      documentsHint: '変更は今後の書類に反映されます。完了済みの取引の書類は、当時の内容のままです。',
      parentOnly: '店舗情報は親機で編集します。',
    },
    about: {
      title: 'Mekikiについて',
      version: 'バージョン {{version}}',
      privacyTitle: 'プライバシー',
      privacy:
        'Mekikiは利用者のデータを収集しません。記録は店舗の機器にのみ保存されます。通信先は、ペアリングした店舗サーバーと、Proプランのためのアプリストアだけです。',
      translationsTitle: '翻訳について',
      translations:
        '各言語の文章はAIの言語モデルが作成したものです。同意書の文面は、お客様に使う前に内容をご確認ください。',
    },
    licenses: {
      title: 'オープンソースライセンス',
      hint: '使用ライブラリとフォント',
    },
  },
  'zh-Hans': {
    groups: {
      shop: '店铺',
      languages: '语言',
      security: '安全',
      information: '信息',
    },
    interfaceLanguage: {
      label: '界面语言',
      hint: '店员在本机上看到的界面语言。',
    },
    documentLanguage: {
      hint: '新报价单、明细单和同意书的默认语言。已完成交易的单据不受影响。',
      setOnParent: '{{language}} · 在主设备上设置',
    },
    applicantLanguage: {
      label: '客户默认输入语言',
      hint: '把本机交给新客户时首先显示的语言，客户可以自行切换。',
    },
    pin: {
      notSet: '未设置',
      change: '已设置 · 点按可更改',
      enterCurrent: '请先输入当前 PIN，再设置新的 PIN。',
      saved: '店员PIN码已保存',
    },
    plan: {
      title: '方案',
      free: '免费方案',
      pro: 'Pro 方案',
      unlimited: '估价不限次数',
      restore: '恢复购买',
      restoreHint: '如果您曾购买过 Pro',
    },
    profile: {
      documentsHint: '更改将用于今后的单据，已完成的交易仍保留当时的信息。',
      parentOnly: '店铺信息需在主设备上编辑。',
    },
    about: {
      title: '关于 Mekiki',
      version: '版本 {{version}}',
      privacyTitle: '隐私',
      privacy:
        'Mekiki 不收集任何用户数据，记录只保存在店铺自己的设备上。本应用只连接已配对的店铺服务器，以及用于 Pro 方案的应用商店。',
      translationsTitle: '关于翻译',
      translations: '各语言的译文由 AI 语言模型撰写。向客户出示同意书前，请先核对其措辞。',
    },
    licenses: {
      title: '开源许可',
      hint: 'Mekiki 使用的程序库和字体',
    },
  },
  vi: {
    groups: {
      shop: 'Cửa hàng',
      languages: 'Ngôn ngữ',
      security: 'Bảo mật',
      information: 'Thông tin',
    },
    interfaceLanguage: {
      label: 'Ngôn ngữ giao diện',
      hint: 'Ngôn ngữ mà nhân viên thấy trên máy này.',
    },
    documentLanguage: {
      hint: 'Ngôn ngữ mặc định cho báo giá, bảng kê và giấy đồng ý mới. Giao dịch đã hoàn tất vẫn giữ ngôn ngữ cũ.',
      setOnParent: '{{language}} · Đặt trên máy chính',
    },
    applicantLanguage: {
      label: 'Ngôn ngữ mặc định của người bán',
      hint: 'Ngôn ngữ hiện ra đầu tiên khi bạn đưa máy cho người bán mới. Họ có thể chọn ngôn ngữ khác.',
    },
    pin: {
      notSet: 'Chưa đặt',
      change: 'Đã đặt · Chạm để đổi',
      enterCurrent: 'Nhập mã PIN hiện tại để chọn mã mới.',
      saved: 'Đã lưu mã PIN nhân viên',
    },
    plan: {
      title: 'Gói dịch vụ',
      free: 'Gói miễn phí',
      pro: 'Gói Pro',
      unlimited: 'Định giá không giới hạn',
      restore: 'Khôi phục gói đã mua',
      restoreHint: 'Nếu bạn đã từng mua Pro',
    },
    profile: {
      documentsHint: 'Thay đổi chỉ áp dụng cho chứng từ mới. Giao dịch đã hoàn tất vẫn giữ thông tin lúc đó.',
      parentOnly: 'Thông tin cửa hàng được sửa trên máy chính.',
    },
    about: {
      title: 'Giới thiệu Mekiki',
      version: 'Phiên bản {{version}}',
      privacyTitle: 'Quyền riêng tư',
      privacy:
        'Mekiki không thu thập dữ liệu người dùng. Hồ sơ chỉ lưu trên thiết bị của cửa hàng. Ứng dụng chỉ kết nối với máy chủ cửa hàng đã ghép nối và với kho ứng dụng cho gói Pro.',
      translationsTitle: 'Bản dịch',
      translations:
        'Các bản dịch do mô hình ngôn ngữ AI viết. Hãy nhờ kiểm tra nội dung giấy đồng ý trước khi dùng với người bán.',
    },
    licenses: {
      title: 'Giấy phép nguồn mở',
      hint: 'Thư viện và phông chữ mà Mekiki sử dụng',
    },
  },
});
