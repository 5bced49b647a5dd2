import { defineMessages } from '../defineMessages';

export const appraisals = defineMessages({
  en: {
    new: 'New appraisal',
    search: 'Customer, number or item',
    open: 'Open',
    waitingSection: 'Drafts and quotes',
    today: 'Today · {{purchases}}',
    usage: '{{usedCount}}/{{limit}} used',
    usageLabel: 'Free appraisals used',
    noCustomer: 'No customer yet',
    moreItems: '{{name}} and more',
    expired: 'Expired',
    otherDevice: 'On another device',
    empty: {
      title: 'No appraisals yet',
      message: 'Add the items a seller brought in, then issue a quote.',
    },
    emptyFilter: {
      title: 'Nothing with this status',
      message: 'Choose another filter, or start a new appraisal.',
    },
    delete: {
      label: 'Delete {{number}}',
      title: 'Delete this appraisal?',
      message: '{{number}} and its items will be deleted. This can’t be undone.',
      noRefund: 'It still counts toward your free appraisals.',
      done: 'Appraisal deleted',
    },
    takeOver: {
      title: 'Continue on this device?',
      message:
        'This purchase was started on another device. Check that nobody is finishing it there. You’ll take the ID check and consent again.',
      confirm: 'Take over',
    },
  },
  ja: {
    new: '新規査定',
    search: 'お客様・番号・品名・製造番号',
    open: '受付中',
    waitingSection: '下書き・見積済み',
    today: '本日の買取 · {{purchases}}',
    usage: '無料枠 {{usedCount}}/{{limit}}件',
    usageLabel: '無料枠の使用状況',
    noCustomer: 'お客様未登録',
    moreItems: '{{name}} ほか',
    expired: '期限切れ',
    otherDevice: '他の端末で手続き中',
    empty: {
      title: '査定はまだありません',
      message: 'お持ち込みの品物を登録して、見積書を発行しましょう。',
    },
    emptyFilter: {
      title: 'この状態の査定はありません',
      message: '絞り込みを変えるか、新しい査定を始めてください。',
    },
    delete: {
      label: '{{number}} を削除',
      title: 'この査定を削除しますか？',
      message: '{{number}} とその品物を削除します。元には戻せません。',
      noRefund: '削除しても無料枠は戻りません。',
      done: '査定を削除しました',
    },
    takeOver: {
      title: 'この端末で引き継ぎますか？',
      message:
        'この買取は他の端末で手続き中です。そちらで進めていないことを確認してください。本人確認と同意はやり直しになります。',
      confirm: '引き継ぐ',
    },
  },
  'zh-Hans': {
    new: '新建估价',
    search: '客户、单号、物品或序列号',
    open: '受理中',
    waitingSection: '草稿和报价',
    today: '今日收购 · {{purchases}}',
    usage: '已用 {{usedCount}}/{{limit}}',
    usageLabel: '免费估价使用情况',
    noCustomer: '未登记客户',
    moreItems: '{{name}} 等',
    expired: '已过期',
    otherDevice: '其他设备办理中',
    empty: {
      title: '还没有估价',
      message: '登记客户带来的物品，然后出具报价单。',
    },
    emptyFilter: {
      title: '没有此状态的估价',
      message: '请选择其他筛选条件，或新建估价。',
    },
    delete: {
      label: '删除 {{number}}',
      title: '删除这份估价？',
      message: '将删除 {{number}} 及其物品，且无法恢复。',
      noRefund: '删除后不会返还免费次数。',
      done: '估价已删除',
    },
    takeOver: {
      title: '在本设备上继续？',
      message: '这笔收购已在其他设备上开始。请确认没有人正在办理。身份核验和同意需要重新进行。',
      confirm: '接手办理',
    },
  },
  vi: {
    new: 'Định giá mới',
    search: 'Khách, mã số, tên hàng',
    open: 'Đang mở',
    waitingSection: 'Bản nháp và báo giá',
    today: 'Hôm nay · {{purchases}}',
    usage: 'Đã dùng {{usedCount}}/{{limit}}',
    usageLabel: 'Số lượt định giá miễn phí đã dùng',
    noCustomer: 'Chưa có khách',
    moreItems: '{{name}}, v.v.',
    expired: 'Hết hạn',
    otherDevice: 'Ở máy khác',
    empty: {
      title: 'Chưa có phiếu định giá',
      message: 'Thêm các món hàng khách mang đến, rồi lập báo giá.',
    },
    emptyFilter: {
      title: 'Không có phiếu ở trạng thái này',
      message: 'Hãy chọn bộ lọc khác hoặc tạo phiếu định giá mới.',
    },
    delete: {
      label: 'Xóa {{number}}',
      title: 'Xóa phiếu định giá này?',
      message: '{{number}} và các món hàng trong phiếu sẽ bị xóa. Không thể hoàn tác.',
      noRefund: 'Lượt miễn phí đã dùng sẽ không được hoàn lại.',
      done: 'Đã xóa phiếu định giá',
    },
    takeOver: {
      title: 'Tiếp tục trên máy này?',
      message:
        'Giao dịch này đã bắt đầu trên máy khác. Hãy chắc rằng không ai đang xử lý ở đó. Bạn sẽ phải xác minh danh tính và lấy đồng ý lại.',
      confirm: 'Tiếp nhận',
    },
  },
});
