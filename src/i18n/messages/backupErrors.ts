import { defineMessages } from '../defineMessages';

export const backupErrors = defineMessages({
  en: {
    wrongKey: 'This recovery key does not open this backup. Check the key and try again.',
    truncated: 'This backup file is incomplete. Download or copy it again, or choose another backup.',
    altered: 'This backup file is damaged or has been altered. Choose another copy.',
    newerVersion: 'This backup was made by a newer Mekiki. Update the app, then try again.',
    notBackup: 'This file is not a Mekiki backup. Choose a file whose name ends in .mekiki.',
    deviceInUse: 'This phone already has a shop or is joining one. Restore on a phone with no records.',
  },
  ja: {
    wrongKey: 'この復元キーではこのバックアップを開けません。キーを確認して、もう一度お試しください。',
    truncated:
      'バックアップファイルが途中で切れています。もう一度ダウンロードまたはコピーするか、別のバックアップを選んでください。',
    altered: 'バックアップファイルが破損しているか、書き換えられています。別のコピーを選んでください。',
    newerVersion:
      'このバックアップは新しいバージョンのMekikiで作成されています。アプリを更新してからお試しください。',
    notBackup:
      'このファイルはMekikiのバックアップではありません。名前が「.mekiki」で終わるファイルを選んでください。',
    deviceInUse:
      'この端末にはすでに店舗が登録されているか、店舗への参加中です。記録のない端末で復元してください。',
  },
  'zh-Hans': {
    wrongKey: '此恢复密钥无法打开该备份。请核对密钥后重试。',
    truncated: '备份文件不完整。请重新下载或复制，或选择其他备份。',
    altered: '备份文件已损坏或被修改。请选择其他副本。',
    newerVersion: '此备份由更新版本的 Mekiki 创建。请更新应用后重试。',
    notBackup: '此文件不是 Mekiki 备份。请选择以 .mekiki 结尾的文件。',
    deviceInUse: '此手机已有店铺或正在加入店铺。请在没有记录的手机上恢复。',
  },
  vi: {
    wrongKey: 'Khóa khôi phục này không mở được bản sao lưu. Hãy kiểm tra khóa rồi thử lại.',
    truncated: 'Tệp sao lưu không đầy đủ. Hãy tải hoặc sao chép lại, hoặc chọn bản sao lưu khác.',
    altered: 'Tệp sao lưu bị hỏng hoặc đã bị sửa đổi. Hãy chọn bản khác.',
    newerVersion:
      'Bản sao lưu này được tạo bằng phiên bản Mekiki mới hơn. Hãy cập nhật ứng dụng rồi thử lại.',
    notBackup: 'Tệp này không phải bản sao lưu Mekiki. Hãy chọn tệp có đuôi .mekiki.',
    deviceInUse:
      'Điện thoại này đã có cửa hàng hoặc đang tham gia một cửa hàng. Hãy khôi phục trên máy chưa có dữ liệu.',
  },
});
