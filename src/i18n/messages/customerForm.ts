import { defineMessages } from '../defineMessages';

export const customerForm = defineMessages({
  en: {
    year: 'Birth year',
    month: 'Month',
    day: 'Day',
    yearPlaceholder: '1980 or S55',
    occupationPlaceholder: 'Choose below, or type',
    required: {
      name: 'Enter a name',
      birthDate: 'Enter the date of birth',
      address: 'Enter an address',
      occupation: 'Enter an occupation',
    },
    birthDate: {
      incomplete: 'Enter the year, month and day',
      ambiguousYear: 'Enter four digits (1950) or include the era (S25)',
      outsideEra: 'That date is outside the era',
      invalidDate: 'That date doesn’t exist',
      future: 'The date of birth is in the future',
    },
  },
  ja: {
    year: '生まれ年',
    month: '月',
    day: '日',
    yearPlaceholder: '1980・昭和55',
    occupationPlaceholder: '下から選ぶか入力',
    required: {
      name: '氏名を入力してください',
      birthDate: '生年月日を入力してください',
      address: '住所を入力してください',
      occupation: '職業を入力してください',
    },
    birthDate: {
      incomplete: '年・月・日をすべて入力してください',
      ambiguousYear: '年は西暦4桁（1950）か、元号付き（昭和25）で入力してください',
      outsideEra: 'その元号にはない日付です',
      invalidDate: '存在しない日付です',
      future: '未来の日付になっています',
    },
  },
  'zh-Hans': {
    year: '出生年',
    month: '月',
    day: '日',
    yearPlaceholder: '1980或S55',
    occupationPlaceholder: '从下方选择或输入',
    required: {
      name: '请输入姓名',
      birthDate: '请输入出生日期',
      address: '请输入住址',
      occupation: '请输入职业',
    },
    birthDate: {
      incomplete: '请填写完整的年、月、日',
      ambiguousYear: '请输入四位年份（1950）或带年号（S25）',
      outsideEra: '该日期不在此年号范围内',
      invalidDate: '该日期不存在',
      future: '出生日期不能晚于今天',
    },
  },
  vi: {
    year: 'Năm sinh',
    month: 'Tháng',
    day: 'Ngày',
    yearPlaceholder: '1980',
    occupationPlaceholder: 'Chọn bên dưới hoặc nhập',
    required: {
      name: 'Vui lòng nhập họ và tên',
      birthDate: 'Vui lòng nhập ngày sinh',
      address: 'Vui lòng nhập địa chỉ',
      occupation: 'Vui lòng nhập nghề nghiệp',
    },
    birthDate: {
      incomplete: 'Vui lòng nhập đủ năm, tháng và ngày',
      ambiguousYear: 'Nhập năm gồm bốn chữ số (1950) hoặc kèm niên hiệu (S25)',
      outsideEra: 'Ngày này không thuộc niên hiệu đó',
      invalidDate: 'Ngày này không tồn tại',
      future: 'Ngày sinh không thể ở tương lai',
    },
  },
});
