import { defineMessages } from '../defineMessages';

export const consentClauses = defineMessages({
  en: {
    ownership: 'The goods are my own property, and are neither stolen nor counterfeit.',
    age: 'I am 18 or older, and the details I have given are true.',
    price: 'I agree to sell the goods at the price shown.',
    transfer:
      'Ownership passes to the shop when the purchase is completed, and I cannot ask for the goods back afterwards.',
    personalData:
      'The shop uses my details for this purchase, identity verification and its legal ledger, and may disclose them to the police as the law requires.',
  },
  ja: {
    ownership: '売却する品物は私の所有物であり、盗品や模倣品ではありません。',
    age: '私は18歳以上であり、申告した内容に相違ありません。',
    price: '表示された金額で売却することに同意します。',
    transfer: '買取の完了により所有権は店舗に移転し、以後は返還を求めません。',
    personalData:
      '私の個人情報が、本取引、本人確認および古物台帳への記録に利用され、法令に基づき警察に提供される場合があることに同意します。',
  },
  'zh-Hans': {
    ownership: '所售物品为本人所有，并非赃物或仿冒品。',
    age: '本人已年满18周岁，所填信息属实。',
    price: '本人同意按所示金额出售。',
    transfer: '收购完成后所有权转移至店铺，此后不得要求退还。',
    personalData: '本人的个人信息将用于本次交易、身份核验及法定台账记录，并可能依法提供给警方。',
  },
  vi: {
    ownership: 'Hàng hóa thuộc sở hữu của tôi, không phải đồ trộm cắp hay hàng giả.',
    age: 'Tôi từ 18 tuổi trở lên và các thông tin đã khai là đúng sự thật.',
    price: 'Tôi đồng ý bán hàng hóa với mức giá đã nêu.',
    transfer:
      'Quyền sở hữu chuyển sang cửa hàng khi giao dịch hoàn tất, và sau đó tôi không thể đòi lại hàng.',
    personalData:
      'Cửa hàng dùng thông tin của tôi cho giao dịch này, xác minh danh tính và ghi sổ theo luật, và có thể cung cấp cho cảnh sát theo quy định pháp luật.',
  },
});
