import { defineMessages } from '../defineMessages';

export const syncErrors = defineMessages({
  en: {
    invalidAddress:
      'Enter the address shown on the shop computer or the parent device, such as 192.168.1.20:8000',
    insecureAddress: 'An address outside the shop’s network must start with https://',
    unreachable:
      'The shop computer didn’t answer. Check the address, that the computer is on, and that this phone is on the shop’s Wi-Fi.',
    notShopServer:
      'Something answered at this address, but it isn’t a Mekiki shop server. Check the address and the Wi-Fi.',
    otherShop: 'This server holds another shop’s records, so nothing was sent to it.',
    noShop: 'This server holds no shop yet. Connect the shop’s parent device to it first.',
    invalidCode: 'This code is wrong or has expired. Check it, or get a new one.',
    wrongCodeRole:
      'This code is for the other kind of device. A parent uses the shop computer’s setup code; a child uses the code on the parent’s Devices screen.',
    notRegistered: 'Device not registered',
    notPaired: 'This phone isn’t connected to a shop server.',
    appOutdated: 'The shop server is newer than this app. Update Mekiki on this phone.',
    serverOutdated: 'This app is newer than the shop server. Update Mekiki on the shop computer.',
    tooLarge: 'The data is too large for the shop server to accept. It is still on this phone.',
    serverError:
      'The shop server reported an error ({{status}}). Try again, and restart the shop computer if it continues.',
  },
  ja: {
    invalidAddress:
      '店舗のパソコンまたは親機に表示されているアドレスを入力してください（例：192.168.1.20:8000）',
    insecureAddress: '店舗のネットワーク外のアドレスは https:// で始まる必要があります',
    unreachable:
      '店舗のパソコンから応答がありません。アドレス、パソコンの電源、この端末が店舗のWi-Fiに接続されているかを確認してください。',
    notShopServer:
      'このアドレスの機器はMekikiの店舗サーバーではありません。アドレスとWi-Fiを確認してください。',
    otherShop: 'このサーバーには別の店舗の記録があるため、何も送信していません。',
    noShop: 'このサーバーにはまだ店舗の記録がありません。先に親機を接続してください。',
    invalidCode: 'コードが違うか、有効期限が切れています。コードを確認するか、新しく発行してください。',
    wrongCodeRole:
      'コードの種類が違います。親機は店舗のパソコンのセットアップコードを、子機は親機の「端末」画面のコードを使います。',
    notRegistered: 'この端末は登録されていません',
    notPaired: 'この端末は店舗サーバーに接続されていません。',
    appOutdated: '店舗サーバーのほうが新しいバージョンです。この端末のMekikiを更新してください。',
    serverOutdated: 'このアプリのほうが新しいバージョンです。店舗のパソコンのMekikiを更新してください。',
    tooLarge: 'データが大きすぎるため、店舗サーバーが受け付けませんでした。データはこの端末に残っています。',
    serverError:
      '店舗サーバーでエラーが発生しました（{{status}}）。もう一度試し、続く場合は店舗のパソコンを再起動してください。',
  },
  'zh-Hans': {
    invalidAddress: '请输入店铺电脑或主设备上显示的地址，例如 192.168.1.20:8000',
    insecureAddress: '店铺网络以外的地址必须以 https:// 开头',
    unreachable: '店铺电脑没有响应。请检查地址、电脑是否开机，以及本机是否已连接店铺的 Wi-Fi。',
    notShopServer: '此地址上的设备不是 Mekiki 店铺服务器。请检查地址和 Wi-Fi。',
    otherShop: '此服务器保存的是其他店铺的记录，因此未发送任何内容。',
    noShop: '此服务器上还没有店铺记录。请先连接主设备。',
    invalidCode: '配对码错误或已过期。请核对或重新获取。',
    wrongCodeRole:
      '此码不适用于这类设备。主设备使用店铺电脑上的设置码，子设备使用主设备“设备”页面上的配对码。',
    notRegistered: '设备未注册',
    notPaired: '本机尚未连接店铺服务器。',
    appOutdated: '店铺服务器的版本较新。请更新本机上的 Mekiki。',
    serverOutdated: '本应用的版本较新。请更新店铺电脑上的 Mekiki。',
    tooLarge: '数据过大，店铺服务器无法接收。数据仍保存在本机。',
    serverError: '店铺服务器出错（{{status}}）。请重试；若问题持续，请重启店铺电脑。',
  },
  vi: {
    invalidAddress: 'Nhập địa chỉ hiển thị trên máy tính cửa hàng hoặc máy chính, ví dụ 192.168.1.20:8000',
    insecureAddress: 'Địa chỉ ngoài mạng của cửa hàng phải bắt đầu bằng https://',
    unreachable:
      'Máy tính cửa hàng không phản hồi. Hãy kiểm tra địa chỉ, máy tính đã bật chưa và điện thoại có dùng Wi-Fi của cửa hàng không.',
    notShopServer:
      'Thiết bị ở địa chỉ này không phải máy chủ cửa hàng Mekiki. Hãy kiểm tra địa chỉ và Wi-Fi.',
    otherShop: 'Máy chủ này lưu dữ liệu của cửa hàng khác nên chưa có gì được gửi đi.',
    noShop: 'Máy chủ này chưa có cửa hàng nào. Hãy kết nối máy chính trước.',
    invalidCode: 'Mã không đúng hoặc đã hết hạn. Hãy kiểm tra lại hoặc lấy mã mới.',
    wrongCodeRole:
      'Mã này dành cho loại thiết bị khác. Máy chính dùng mã thiết lập trên máy tính cửa hàng; máy phụ dùng mã ở màn hình Thiết bị của máy chính.',
    notRegistered: 'Thiết bị chưa được đăng ký',
    notPaired: 'Điện thoại này chưa kết nối với máy chủ cửa hàng.',
    appOutdated: 'Máy chủ cửa hàng mới hơn ứng dụng này. Hãy cập nhật Mekiki trên điện thoại.',
    serverOutdated: 'Ứng dụng này mới hơn máy chủ cửa hàng. Hãy cập nhật Mekiki trên máy tính cửa hàng.',
    tooLarge: 'Dữ liệu quá lớn nên máy chủ cửa hàng không nhận. Dữ liệu vẫn còn trên điện thoại này.',
    serverError:
      'Máy chủ cửa hàng báo lỗi ({{status}}). Hãy thử lại; nếu vẫn lỗi, hãy khởi động lại máy tính cửa hàng.',
  },
});
