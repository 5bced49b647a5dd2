import { defineMessages } from '../defineMessages';

export const feed = defineMessages({
  en: {
    groupTitle: 'News and guides',
    title: {
      update: 'Update notices',
      related: 'Related info',
    },
    unread: 'Unread',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    allRead: 'All read',
    markAllRead: 'Mark all read',
    offline: 'Offline – showing saved items',
    notFound: {
      title: 'Article not available',
      message: 'It has been removed. Go back to see the current list.',
    },
  },
  ja: {
    groupTitle: 'お知らせ・ガイド',
    title: {
      update: '更新のお知らせ',
      related: '関連情報',
    },
    unread: '未読',
    unreadCount_other: '未読{{count}}件',
    allRead: 'すべて既読',
    markAllRead: 'すべて既読にする',
    offline: 'オフライン – 保存済みの項目を表示しています',
    notFound: {
      title: 'この記事は表示できません',
      message: '記事は削除されました。戻って最新の一覧をご確認ください。',
    },
  },
  'zh-Hans': {
    groupTitle: '通知与资讯',
    title: {
      update: '更新通知',
      related: '相关资讯',
    },
    unread: '未读',
    unreadCount_other: '{{count}}条未读',
    allRead: '全部已读',
    markAllRead: '全部标为已读',
    offline: '离线 – 正在显示已保存的内容',
    notFound: {
      title: '无法显示此文章',
      message: '文章已被删除。请返回查看最新列表。',
    },
  },
  vi: {
    groupTitle: 'Tin tức và hướng dẫn',
    title: {
      update: 'Thông báo cập nhật',
      related: 'Thông tin liên quan',
    },
    unread: 'Chưa đọc',
    unreadCount_other: '{{count}} chưa đọc',
    allRead: 'Đã đọc hết',
    markAllRead: 'Đánh dấu đã đọc hết',
    offline: 'Ngoại tuyến – đang hiển thị mục đã lưu',
    notFound: {
      title: 'Không có bài viết này',
      message: 'Bài viết đã bị xóa. Hãy quay lại để xem danh sách hiện tại.',
    },
  },
});
