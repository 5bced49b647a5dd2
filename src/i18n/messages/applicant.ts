import { defineMessages } from '../defineMessages';

export const applicant = defineMessages({
  en: {
    handOver: {
      details: 'Let the seller fill it in',
      consent: 'Hand to the seller to sign',
    },
    staff: 'Staff',
    unlockMessage: 'Enter the PIN to return to the staff screens.',
    unnamedDraft: 'The seller hasn’t entered a name, so what they typed can’t be saved yet.',
    title: {
      details: 'Your details',
      consent: 'Consent',
      finished: 'All done',
    },
    quote: 'Your quote',
    purposeOfUse:
      'The shop uses your details for this sale and for the ledger that the law requires. It may disclose them to the police where the law provides.',
    finished: {
      title: 'Thank you',
      message: 'Please hand the phone back to the staff.',
    },
  },
  ja: {
    handOver: {
      details: 'お客様に入力してもらう',
      consent: 'お客様に渡して署名してもらう',
    },
    staff: 'スタッフ',
    unlockMessage: 'スタッフ画面に戻るにはPINを入力してください。',
    unnamedDraft: '氏名が未入力のため、お客様の入力内容はまだ保存できません。',
    title: {
      details: 'お客様情報',
      consent: '買取同意',
      finished: '入力完了',
    },
    quote: 'お見積り',
    purposeOfUse:
      'ご入力の情報は、本取引と法令に基づく帳簿（古物台帳）の記録に利用します。法令に基づき警察に提供する場合があります。',
    finished: {
      title: 'ありがとうございました',
      message: '端末をスタッフにお返しください。',
    },
  },
  'zh-Hans': {
    handOver: {
      details: '请客户自行填写',
      consent: '交给客户签名',
    },
    staff: '店员',
    unlockMessage: '请输入PIN码以返回店员界面。',
    unnamedDraft: '客户尚未填写姓名，已填内容暂时无法保存。',
    title: {
      details: '您的信息',
      consent: '收购同意书',
      finished: '填写完成',
    },
    quote: '您的报价',
    purposeOfUse: '本店仅将您的信息用于本次交易及法定台账记录，并可能依法向警方提供。',
    finished: {
      title: '谢谢您',
      message: '请将手机交还给店员。',
    },
  },
  vi: {
    handOver: {
      details: 'Đưa khách tự điền',
      consent: 'Đưa khách ký tên',
    },
    staff: 'Nhân viên',
    unlockMessage: 'Nhập mã PIN để quay lại màn hình nhân viên.',
    unnamedDraft: 'Khách chưa nhập họ tên nên chưa thể lưu nội dung đã điền.',
    title: {
      details: 'Thông tin',
      consent: 'Đồng ý bán',
      finished: 'Hoàn tất',
    },
    quote: 'Báo giá',
    purposeOfUse:
      'Cửa hàng dùng thông tin của bạn cho giao dịch này và sổ sách theo luật định, và có thể cung cấp cho cảnh sát theo quy định của pháp luật.',
    finished: {
      title: 'Xin cảm ơn',
      message: 'Vui lòng trả điện thoại cho nhân viên.',
    },
  },
});
