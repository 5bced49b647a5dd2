import { defineMessages } from '../defineMessages';

export const customers = defineMessages({
  en: {
    new: 'New customer',
    count_one: '{{count}} customer',
    count_other: '{{count}} customers',
    warning: 'Caution',
    empty: {
      title: 'No customers yet',
      message: 'Sellers you register during a purchase appear here. You can also add one now.',
    },
    detail: {
      title: 'Customer',
      startAppraisal: 'Start an appraisal',
      history: 'Purchase history',
      noPurchases: 'No purchases from this customer yet.',
    },
    missing: {
      title: 'Customer not found',
      message: 'This customer was deleted, or hasn’t reached this device yet.',
    },
    edit: {
      title: 'Edit customer',
      inputLanguage: 'Input language',
      inputLanguageHint: 'Used when you hand the phone to this customer',
      paymentSection: 'Payment and tax',
      staffSection: 'For staff only',
      staffNote: 'Staff note',
      staffNoteHint: 'Never shown to the customer or printed',
      warning: 'Mark for caution',
      warningHint: 'Flags this customer in lists and searches',
    },
    delete: {
      action: 'Delete customer',
      title: 'Delete this customer?',
      message:
        'The personal details of {{name}} will be erased on every device. Open appraisals stay, without a customer. This can’t be undone.',
      done: 'Customer deleted',
      referencedByLedger: 'Customer is referenced by ledger',
      purchaseInProgress: 'This customer has a purchase in progress. Cancel it before deleting.',
    },
    lastVisit: 'Last visit {{date}} · {{document}}',
    duplicate: {
      title: 'Use existing?',
      message:
        '{{name}} is already registered with this name and date of birth. The new details will update that customer.',
      merge: 'Use existing customer',
      dismiss: 'This is someone else',
      notesTooLong:
        'The two staff notes together exceed 2,000 characters. Shorten one of them and try again.',
    },
  },
  ja: {
    new: '新規登録',
    count_other: '{{count}}名',
    warning: '要注意',
    empty: {
      title: 'お客様はまだいません',
      message: '買取の際に登録したお客様がここに表示されます。先に登録しておくこともできます。',
    },
    detail: {
      title: 'お客様情報',
      startAppraisal: 'このお客様の査定を始める',
      history: '買取履歴',
      noPurchases: 'このお客様からの買取はまだありません。',
    },
    missing: {
      title: 'お客様が見つかりません',
      message: '削除されたか、この端末にまだ同期されていません。',
    },
    edit: {
      title: 'お客様情報の編集',
      inputLanguage: '入力言語',
      inputLanguageHint: 'お客様に端末をお渡しするときの表示言語です',
      paymentSection: '振込先・インボイス',
      staffSection: 'スタッフ用',
      staffNote: 'スタッフメモ',
      staffNoteHint: 'お客様には表示されず、書類にも印字されません',
      warning: '要注意として表示',
      warningHint: '一覧や検索結果に「要注意」と表示します',
    },
    delete: {
      action: 'お客様を削除',
      title: 'このお客様を削除しますか？',
      message:
        '{{name}}様の個人情報をすべての端末から消去します。査定はお客様未設定のまま残ります。元に戻すことはできません。',
      done: 'お客様を削除しました',
      referencedByLedger: '古物台帳に記録があるお客様は削除できません',
      purchaseInProgress: 'このお客様は買取手続き中です。手続きを中止してから削除してください。',
    },
    lastVisit: '前回 {{date}} · {{document}}',
    duplicate: {
      title: '登録済みのお客様を使いますか？',
      message: '氏名と生年月日が同じ「{{name}}」様が登録済みです。今回の入力内容で登録情報を更新します。',
      merge: '登録済みのお客様を使う',
      dismiss: '別のお客様です',
      notesTooLong:
        '2件のスタッフメモを合わせると2,000文字を超えます。どちらかを短くして、もう一度お試しください。',
    },
  },
  'zh-Hans': {
    new: '新建客户',
    count_other: '{{count}}位客户',
    warning: '需注意',
    empty: {
      title: '还没有客户',
      message: '收购时登记的客户会显示在这里，也可以现在添加。',
    },
    detail: {
      title: '客户信息',
      startAppraisal: '为该客户估价',
      history: '收购记录',
      noPurchases: '还没有该客户的收购记录。',
    },
    missing: {
      title: '找不到该客户',
      message: '该客户已被删除，或尚未同步到本设备。',
    },
    edit: {
      title: '编辑客户',
      inputLanguage: '输入语言',
      inputLanguageHint: '将手机交给该客户时使用',
      paymentSection: '付款与税务',
      staffSection: '仅限店员',
      staffNote: '店员备注',
      staffNoteHint: '不会向客户显示，也不会打印',
      warning: '标记为需注意',
      warningHint: '在列表和搜索结果中标出该客户',
    },
    delete: {
      action: '删除客户',
      title: '要删除该客户吗？',
      message: '将从所有设备上清除{{name}}的个人信息。未完成的估价会保留，但不再关联客户。此操作无法撤销。',
      done: '客户已删除',
      referencedByLedger: '台账中有该客户的记录，无法删除',
      purchaseInProgress: '该客户有正在进行的收购，请先取消再删除。',
    },
    lastVisit: '上次到店 {{date}} · {{document}}',
    duplicate: {
      title: '使用现有客户？',
      message: '已有姓名和出生日期相同的客户“{{name}}”。本次填写的信息将更新该客户的资料。',
      merge: '使用现有客户',
      dismiss: '不是同一人',
      notesTooLong: '两条店员备注合计超过2,000个字符。请缩短其中一条后重试。',
    },
  },
  vi: {
    new: 'Khách hàng mới',
    count_other: '{{count}} khách hàng',
    warning: 'Lưu ý',
    empty: {
      title: 'Chưa có khách hàng',
      message: 'Người bán được đăng ký khi thu mua sẽ hiện ở đây. Bạn cũng có thể thêm ngay.',
    },
    detail: {
      title: 'Khách hàng',
      startAppraisal: 'Bắt đầu định giá',
      history: 'Lịch sử thu mua',
      noPurchases: 'Chưa có lần thu mua nào từ khách hàng này.',
    },
    missing: {
      title: 'Không tìm thấy khách hàng',
      message: 'Khách hàng này đã bị xóa hoặc chưa được đồng bộ về thiết bị này.',
    },
    edit: {
      title: 'Sửa khách hàng',
      inputLanguage: 'Ngôn ngữ nhập',
      inputLanguageHint: 'Dùng khi bạn đưa điện thoại cho khách hàng này',
      paymentSection: 'Thanh toán và thuế',
      staffSection: 'Chỉ dành cho nhân viên',
      staffNote: 'Ghi chú nội bộ',
      staffNoteHint: 'Không hiển thị cho khách và không được in',
      warning: 'Đánh dấu cần lưu ý',
      warningHint: 'Gắn nhãn khách hàng này trong danh sách và tìm kiếm',
    },
    delete: {
      action: 'Xóa khách hàng',
      title: 'Xóa khách hàng này?',
      message:
        'Thông tin cá nhân của {{name}} sẽ bị xóa trên mọi thiết bị. Các phiếu định giá đang mở vẫn còn nhưng không có khách hàng. Không thể hoàn tác.',
      done: 'Đã xóa khách hàng',
      referencedByLedger: 'Không thể xóa vì khách hàng đã được ghi trong sổ đồ cũ',
      purchaseInProgress: 'Khách hàng này có giao dịch đang thực hiện. Hãy hủy giao dịch trước khi xóa.',
    },
    lastVisit: 'Lần trước {{date}} · {{document}}',
    duplicate: {
      title: 'Dùng khách hàng đã có?',
      message:
        '{{name}} đã được đăng ký với cùng họ tên và ngày sinh. Thông tin mới sẽ cập nhật cho khách hàng đó.',
      merge: 'Dùng khách hàng đã có',
      dismiss: 'Đây là người khác',
      notesTooLong: 'Hai ghi chú nội bộ cộng lại vượt quá 2.000 ký tự. Hãy rút gọn một ghi chú rồi thử lại.',
    },
  },
});
