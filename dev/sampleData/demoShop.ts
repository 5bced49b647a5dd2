import type { WriteContext } from '../../src/db/database';
import { changeAppraisalStatus } from '../../src/features/appraisals/repository/appraisalRepository';
import type { LineFields } from '../../src/features/appraisals/repository/lineRepository';
import type { CustomerChanges } from '../../src/features/customers/repository/customerRepository';
import { seedAppraisal, seedCustomer, seedPurchase, seedShop, seedUnfinishedPurchase } from './builders';

const HOUR_MS = 60 * 60 * 1000;
const PURCHASE_COUNT = 36;
const HOURS_BETWEEN_PURCHASES = [1, 1.5, 22, 2, 21, 25, 0.5, 23, 24, 47];

const CUSTOMERS: CustomerChanges[] = [
  {},
  {
    name: '王 小明',
    kana: 'オウ ショウメイ',
    birthDate: '1992-09-30',
    occupation: 'self_employed',
    address: '東京都新宿区百人町0-7-1',
    phone: '+818000005678',
    inputLang: 'zh-Hans',
  },
  {
    name: 'Nguyễn Thị Lan',
    kana: null,
    birthDate: '1996-03-08',
    occupation: 'student',
    address: '東京都中野区本町0-1-2',
    phone: '+84912345678',
    inputLang: 'vi',
  },
  {
    name: 'Alex Carter',
    kana: null,
    birthDate: '1979-11-21',
    occupation: 'English teacher',
    address: '東京都世田谷区北沢0-9-3',
    phone: '',
    inputLang: 'en',
  },
  {
    name: '渡邊 健一',
    kana: 'ワタナベ ケンイチ',
    birthDate: '1950-07-15',
    occupation: 'pensioner',
    address: '東京都練馬区豊玉北0-2-8',
    phone: '+81355550142',
  },
];

const ITEMS: Partial<LineFields>[] = [
  {
    category: 'watches_jewelry',
    name: 'ダイバーズ腕時計',
    features: '黒文字盤、箱・保証書付き',
    serialNumber: '7K0412',
    unitPrice: 48_000,
  },
  { quantity: 3 },
  {
    category: 'cameras',
    name: 'ミラーレスカメラ',
    features: '標準ズーム付き、底面に擦れ',
    serialNumber: '3082117',
    unitPrice: 42_000,
  },
  {
    category: 'leather_rubber',
    name: '革のトートバッグ',
    features: '茶、角に擦れ',
    condition: 'fair',
    unitPrice: 12_000,
  },
  {
    category: 'office_equipment',
    name: 'ノートパソコン 13型',
    features: '初期化済み、充電器付き',
    serialNumber: 'C02X1',
    unitPrice: 56_000,
  },
  {
    category: 'vouchers',
    name: '百貨店商品券 1,000円',
    features: '',
    condition: 'new',
    quantity: 10,
    unitPrice: 950,
    taxExempt: true,
  },
  {
    category: 'household_goods',
    name: 'アコースティックギター',
    features: 'ハードケース付き',
    unitPrice: 23_000,
  },
];

function selectItems(firstIndex: number, lineCount: number): Partial<LineFields>[] {
  return Array.from({ length: lineCount }, (_value, offset) => {
    const index = firstIndex + offset;
    const item = ITEMS[index % ITEMS.length];
    return { quantity: 1, ...item, serialNumber: item?.serialNumber ? `${item.serialNumber}${index}` : '' };
  });
}

function moveBack(context: WriteContext, hourCount: number): WriteContext {
  return { ...context, now: new Date(context.now.getTime() - hourCount * HOUR_MS) };
}

/** A Pro shop with a month of purchases and an appraisal in each state. */
export async function seedDemoShop(context: WriteContext): Promise<void> {
  await seedShop(context, { pro: true });
  const customerIds: string[] = [];
  for (const [index, customer] of CUSTOMERS.entries()) {
    customerIds.push(await seedCustomer(moveBack(context, 800 + index), customer));
  }

  const intervals = Array.from(
    { length: PURCHASE_COUNT },
    (_value, index) => HOURS_BETWEEN_PURCHASES[index % 10] ?? 0,
  );
  let hoursAgo = intervals.reduce((sum, interval) => sum + interval);
  for (let index = PURCHASE_COUNT - 1; index >= 0; index--) {
    await seedPurchase(moveBack(context, hoursAgo), {
      customerId: customerIds[index % customerIds.length],
      lines: selectItems(index, 2 - (index % 2)),
      paymentMethod: index % 4 === 1 ? 'transfer' : 'cash',
      voidReason: index === 3 ? '金額の入力誤り' : undefined,
    });
    hoursAgo -= intervals[index] ?? 0;
  }

  const [yamadaId, wangId, nguyenId, carterId, watanabeId] = customerIds;
  await changeAppraisalStatus(
    context,
    await seedAppraisal(moveBack(context, 240), { customerId: carterId, lines: selectItems(41, 1) }),
    'declined',
  );
  await seedAppraisal(moveBack(context, 216), { customerId: nguyenId, isQuoted: true });
  await seedUnfinishedPurchase(moveBack(context, 0.8), 'consented', {
    customerId: watanabeId,
    lines: selectItems(48, 1),
  });
  await seedUnfinishedPurchase(moveBack(context, 0.6), 'consenting', {
    customerId: wangId,
    lines: selectItems(45, 2),
  });
  await seedAppraisal(moveBack(context, 0.4), { lines: selectItems(44, 1) });
  await seedAppraisal(moveBack(context, 0.2), {
    customerId: yamadaId,
    lines: selectItems(42, 2),
    isQuoted: true,
  });
}
