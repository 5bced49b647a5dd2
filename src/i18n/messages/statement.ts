import { defineMessages } from '../defineMessages';

export const statement = defineMessages({
  en: {
    title: 'Purchase Statement',
    greeting: 'Thank you for selling to us. We have purchased the following items.',
    total: 'Total paid',
    paymentDate: 'Payment date',
    tax: {
      category: 'Tax category',
      total: 'Total (tax included)',
      amount: 'Consumption tax included',
      taxable: 'Taxable at {{rate}}%',
      exempt: 'Non-taxable',
    },
    exception: {
      title: 'Secondhand dealer exception (古物商特例)',
      note: 'The seller has declared that they are not a registered invoice issuer. This purchase falls under the secondhand dealer exception to Japan’s qualified invoice system.',
    },
    confirmation: {
      title: 'Seller’s confirmation (仕入明細書)',
      note: 'This statement serves as the purchase record under Japan’s qualified invoice system. Unless you tell us of an error within {{dayCount}} days of receiving it, it counts as confirmed by you.',
    },
  },
  ja: {
    title: '買取明細書',
    greeting: 'このたびはご利用いただき、誠にありがとうございます。\n下記のとおり買い取りいたしました。',
    total: 'お支払金額（税込）',
    paymentDate: 'お支払日',
    tax: {
      category: '税区分',
      total: '対象金額（税込）',
      amount: 'うち消費税額',
      taxable: '{{rate}}%対象',
      exempt: '非課税',
    },
    exception: {
      title: '古物商特例の適用',
      note: 'お客様が適格請求書発行事業者でない旨のご申告に基づく、古物商特例の対象となる取引です。',
    },
    confirmation: {
      title: '仕入明細書としてのご確認',
      note: '本書は適格請求書等保存方式における仕入明細書を兼ねます。お受け取り後{{dayCount}}日以内に誤りのある旨のご連絡がない場合は、記載内容のとおりご確認いただいたものといたします。',
    },
  },
  'zh-Hans': {
    title: '收购明细单',
    greeting: '感谢您的惠顾。本店已收购以下物品。',
    total: '支付金额（含税）',
    paymentDate: '支付日期',
    tax: {
      category: '税务类别',
      total: '金额（含税）',
      amount: '其中消费税',
      taxable: '适用 {{rate}}% 税率',
      exempt: '非应税',
    },
    exception: {
      title: '适用古物商特例',
      note: '卖方已声明其不是合格发票开具事业者，本次交易适用日本合格发票制度的古物商特例。',
    },
    confirmation: {
      title: '卖方确认（仕入明細書）',
      note: '本单兼作日本合格发票制度下的进货明细单。如您在收到后 {{dayCount}} 日内未告知有误，即视为已确认所载内容。',
    },
  },
  vi: {
    title: 'Bảng kê thu mua',
    greeting: 'Cảm ơn Quý khách. Chúng tôi đã thu mua các mặt hàng dưới đây.',
    total: 'Số tiền thanh toán',
    paymentDate: 'Ngày thanh toán',
    tax: {
      category: 'Loại thuế',
      total: 'Số tiền (gồm thuế)',
      amount: 'Trong đó thuế tiêu dùng',
      taxable: 'Chịu thuế {{rate}}%',
      exempt: 'Không chịu thuế',
    },
    exception: {
      title: 'Ngoại lệ cho cơ sở kinh doanh đồ cũ (古物商特例)',
      note: 'Người bán đã khai không phải là đơn vị đăng ký phát hành hóa đơn. Giao dịch này thuộc diện ngoại lệ cho cơ sở kinh doanh đồ cũ theo chế độ hóa đơn của Nhật Bản.',
    },
    confirmation: {
      title: 'Xác nhận của người bán (仕入明細書)',
      note: 'Bảng kê này đồng thời là chứng từ mua vào theo chế độ hóa đơn của Nhật Bản. Nếu Quý khách không báo sai sót trong {{dayCount}} ngày kể từ khi nhận, nội dung được coi là đã xác nhận.',
    },
  },
});
