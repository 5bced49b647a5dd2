import { defineMessages } from '../defineMessages';

export const ledger = defineMessages({
  en: {
    title: 'Ledger',
    search: 'Item, serial or seller',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    allDates: 'All dates',
    entryCount_one: '{{count}} entry',
    entryCount_other: '{{count}} entries',
    serialNumber: 'No. {{serialNumber}}',
    counterparty: 'Seller',
    empty: {
      title: 'No entries this month',
      message: 'Each item is recorded here when you complete a purchase.',
    },
  },
  ja: {
    title: '古物台帳',
    search: '品名・製造番号・氏名',
    previousMonth: '前の月',
    nextMonth: '次の月',
    allDates: 'すべての期間',
    entryCount_other: '{{count}}件',
    serialNumber: 'No. {{serialNumber}}',
    counterparty: '相手方',
    empty: {
      title: 'この月の記録はありません',
      message: '買取を完了すると、品物ごとに自動で記帳されます。',
    },
  },
  'zh-Hans': {
    title: '旧货台账',
    search: '物品、序列号或卖方',
    previousMonth: '上个月',
    nextMonth: '下个月',
    allDates: '全部日期',
    entryCount_other: '{{count}}条',
    serialNumber: '序列号 {{serialNumber}}',
    counterparty: '卖方',
    empty: {
      title: '本月没有记录',
      message: '完成收购后，每件物品都会自动记入台账。',
    },
  },
  vi: {
    title: 'Sổ đồ cũ',
    search: 'Hàng, sê-ri, người bán',
    previousMonth: 'Tháng trước',
    nextMonth: 'Tháng sau',
    allDates: 'Mọi thời điểm',
    entryCount_other: '{{count}} mục',
    serialNumber: 'Sê-ri {{serialNumber}}',
    counterparty: 'Người bán',
    empty: {
      title: 'Tháng này chưa có mục nào',
      message: 'Mỗi món hàng sẽ được ghi vào đây khi bạn hoàn tất giao dịch.',
    },
  },
});
