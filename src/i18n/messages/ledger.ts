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
    undisposed: {
      filter: 'Sale record needed',
      title: 'No goods are waiting',
      message:
        'Art, watches, jewelry and automobiles from ¥10,000, and all motorcycles, stay here until you record their sale or return.',
    },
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
    undisposed: {
      filter: '未払出し（要記録）',
      title: '未払出しの品物はありません',
      message:
        '1万円以上の美術品類、時計・宝飾品類、自動車と、すべての自動二輪車・原付が、払出しを記録するまでここに表示されます。',
    },
    empty: {
      title: 'この月の記録はありません',
      message: '買取の完了時に自動で記帳されます。',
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
    undisposed: {
      filter: '待记录出库',
      title: '没有待记录的物品',
      message: '1万日元以上的美术品、钟表珠宝、汽车及所有摩托车，在记录售出或退还前会显示在这里。',
    },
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
    undisposed: {
      filter: 'Cần ghi xuất kho',
      title: 'Không có hàng đang chờ',
      message:
        'Mỹ thuật, đồng hồ, trang sức, ô tô từ 10.000 yên và mọi xe máy sẽ ở đây đến khi bạn ghi bán hoặc trả lại.',
    },
    empty: {
      title: 'Tháng này chưa có mục nào',
      message: 'Mỗi món hàng sẽ được ghi vào đây khi bạn hoàn tất giao dịch.',
    },
  },
});
