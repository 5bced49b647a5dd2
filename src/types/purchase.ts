import type {
  Category,
  Condition,
  DocumentType,
  PaymentMethod,
  SignatureSkipReason,
  VerificationMethod,
} from '../constants/enums';
import type { Language } from '../constants/languages';

export interface ShopSnapshot {
  name: string;
  licenseNo: string;
  licenseAuthority: string;
  address: string;
  phone: string;
}

export interface CustomerSnapshot {
  name: string;
  kana: string | null;
  birthDate: string;
  /** Age on the completion date. */
  age: number;
  occupation: string;
  address: string;
  phone: string;
  inputLang: Language;
  invoiceNumber: string | null;
  bankAccount: string | null;
}

/** The fields of an item line that the seller sees and agrees to. */
export interface LineContent {
  category: Category;
  name: string;
  features: string;
  serialNumber: string;
  condition: Condition;
  quantity: number;
  unitPrice: number;
  taxExempt: boolean;
}

export interface LineSnapshot extends LineContent {
  itemLineId: string;
  ledgerEntryId: string;
  photoUris: string[];
}

/** The consent wording in the transaction's document language. */
export interface ConsentText {
  clauses: string[];
  additionalTerms: string;
}

/** What the seller agreed to. Completion compares it with the current lines and customer. */
export interface ConsentRecord {
  customerId: string;
  lines: LineContent[];
  text: ConsentText;
  invoiceNumber: string | null;
}

/** The values at completion. Every later document and ledger entry derives from them. */
export interface PurchaseSnapshot {
  appraisalNumber: string;
  shop: ShopSnapshot;
  customer: CustomerSnapshot;
  lines: LineSnapshot[];
  consent: ConsentText;
}

export interface VerificationFields {
  method: VerificationMethod;
  docType: DocumentType;
  /** Always null for `my_number` and `other`. */
  docNumberLast4: string | null;
  verifiedBy: string;
  verifiedAt: string;
}

export interface CounterpartySnapshot {
  name: string;
  address: string;
  occupation: string;
  age: number;
}

/** The immutable content of a completed transaction. */
export interface Purchase {
  id: string;
  number: string;
  appraisalId: string;
  customerId: string;
  docLang: Language;
  paymentMethod: PaymentMethod;
  total: number;
  /** Base64 without a data URI prefix. */
  signaturePng: string | null;
  signatureSkipped: boolean;
  signatureSkipReason: SignatureSkipReason | null;
  consentedAt: string;
  completedAt: string;
  transactionPurpose: string | null;
  replacesTransactionId: string | null;
  verification: VerificationFields & { id: string };
  snapshot: PurchaseSnapshot;
}

export interface PurchaseVoid {
  voidReason: string;
  voidedAt: string;
}

/** A purchase with its void, which is null unless the transaction was voided. */
export interface StoredPurchase extends Purchase {
  void: PurchaseVoid | null;
}
