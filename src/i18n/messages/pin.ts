import { defineMessages } from '../defineMessages';

export const pin = defineMessages({
  en: {
    promptTitle: 'Staff only',
    label: 'Staff PIN',
    incorrect: 'That PIN is incorrect',
    delayed: 'Too many incorrect PINs. Try again in {{time}}.',
    forgot: 'Forgot PIN?',
    setup: {
      title: 'Set a staff PIN',
      message:
        'Choose 4 digits. You’ll need them to get back to the staff screens after a seller has used this phone.',
      newPin: 'New PIN',
      repeatPin: 'Repeat the PIN',
      mismatch: 'The PINs didn’t match. Start again.',
    },
    reset: {
      title: 'Reset the staff PIN',
      screenLockMessage: 'Confirm with this phone’s passcode, face or fingerprint, then choose a new PIN.',
      useScreenLock: 'Use screen lock',
      notConfirmed: 'The screen lock wasn’t confirmed, so the PIN is unchanged.',
      delayMessage:
        'This phone has no screen lock, so a new PIN can be set after a {{minutes}}-minute wait. Entering the current PIN cancels the wait.',
      startDelay: 'Start the wait',
      remaining: 'You can set a new PIN in {{time}}. The wait continues if you close the app.',
      chooseNewPin: 'Choose a new PIN',
    },
  },
  ja: {
    promptTitle: 'スタッフ専用',
    label: 'スタッフPIN',
    incorrect: 'PINが違います',
    delayed: 'PINを続けて間違えました。あと {{time}} で再入力できます。',
    forgot: 'PINを忘れた場合',
    setup: {
      title: 'スタッフPINの設定',
      message: '4桁の数字を決めてください。お客様に端末を渡したあと、スタッフ画面に戻るときに使います。',
      newPin: '新しいPIN',
      repeatPin: 'PINをもう一度入力',
      mismatch: 'PINが一致しません。最初から入力してください。',
    },
    reset: {
      title: 'スタッフPINの再設定',
      screenLockMessage: 'この端末のパスコード、顔認証または指紋で確認してから、新しいPINを設定します。',
      useScreenLock: '画面ロックで確認',
      notConfirmed: '画面ロックを確認できなかったため、PINは変更されていません。',
      delayMessage:
        'この端末には画面ロックがないため、{{minutes}}分待つと新しいPINを設定できます。現在のPINを入力すると取り消されます。',
      startDelay: '待ち時間を開始',
      remaining: 'あと {{time}} で新しいPINを設定できます。アプリを閉じても待ち時間は進みます。',
      chooseNewPin: '新しいPINを設定',
    },
  },
  'zh-Hans': {
    promptTitle: '仅限店员',
    label: '店员PIN码',
    incorrect: 'PIN码不正确',
    delayed: '错误次数过多，请在 {{time}} 后重试。',
    forgot: '忘记PIN码？',
    setup: {
      title: '设置店员PIN码',
      message: '请设置4位数字。客户使用本机后，需输入此码才能返回店员界面。',
      newPin: '新PIN码',
      repeatPin: '再次输入PIN码',
      mismatch: '两次输入不一致，请重新设置。',
    },
    reset: {
      title: '重置店员PIN码',
      screenLockMessage: '请先通过本机的锁屏密码、面容或指纹验证，再设置新PIN码。',
      useScreenLock: '使用锁屏验证',
      notConfirmed: '未通过锁屏验证，PIN码未更改。',
      delayMessage: '本机未设置锁屏，需等待{{minutes}}分钟才能设置新PIN码。输入当前PIN码即可取消等待。',
      startDelay: '开始等待',
      remaining: '{{time}} 后可设置新PIN码。关闭应用后仍会继续计时。',
      chooseNewPin: '设置新PIN码',
    },
  },
  vi: {
    promptTitle: 'Chỉ dành cho nhân viên',
    label: 'Mã PIN nhân viên',
    incorrect: 'Mã PIN không đúng',
    delayed: 'Nhập sai quá nhiều lần. Hãy thử lại sau {{time}}.',
    forgot: 'Quên mã PIN?',
    setup: {
      title: 'Đặt mã PIN nhân viên',
      message: 'Hãy chọn 4 chữ số. Bạn cần mã này để quay lại màn hình nhân viên sau khi khách dùng máy.',
      newPin: 'Mã PIN mới',
      repeatPin: 'Nhập lại mã PIN',
      mismatch: 'Hai mã PIN không khớp. Hãy nhập lại từ đầu.',
    },
    reset: {
      title: 'Đặt lại mã PIN nhân viên',
      screenLockMessage: 'Xác nhận bằng mật mã, khuôn mặt hoặc vân tay của máy này, rồi chọn mã PIN mới.',
      useScreenLock: 'Dùng khóa màn hình',
      notConfirmed: 'Chưa xác nhận được khóa màn hình nên mã PIN không đổi.',
      delayMessage:
        'Máy này không có khóa màn hình nên cần chờ {{minutes}} phút mới đặt được mã PIN mới. Nhập mã PIN hiện tại sẽ hủy việc chờ.',
      startDelay: 'Bắt đầu chờ',
      remaining: 'Bạn có thể đặt mã PIN mới sau {{time}}. Thời gian vẫn được tính khi đóng ứng dụng.',
      chooseNewPin: 'Chọn mã PIN mới',
    },
  },
});
