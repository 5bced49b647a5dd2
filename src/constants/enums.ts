/** The 13 statutory classes, in the order of 古物営業法施行規則 article 2. */
export const CATEGORIES = [
  'art',
  'clothing',
  'watches_jewelry',
  'automobiles',
  'motorcycles',
  'bicycles',
  'cameras',
  'office_equipment',
  'machinery_tools',
  'household_goods',
  'leather_rubber',
  'books',
  'vouchers',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CONDITIONS = ['new', 'good', 'fair', 'poor'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const APPRAISAL_STATUSES = ['draft', 'quoted', 'declined', 'converted'] as const;
export type AppraisalStatus = (typeof APPRAISAL_STATUSES)[number];

export const TRANSACTION_STATUSES = ['consenting', 'consented', 'completed', 'voided'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const PAYMENT_METHODS = ['cash', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const VERIFICATION_METHODS = ['in_person_document', 'postal', 'other'] as const;
export type VerificationMethod = (typeof VERIFICATION_METHODS)[number];

export const DOCUMENT_TYPES = ['driver_license', 'my_number', 'passport', 'residence_card', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const SIGNATURE_SKIP_REASONS = ['verbal', 'none'] as const;
export type SignatureSkipReason = (typeof SIGNATURE_SKIP_REASONS)[number];

export const DEVICE_ROLES = ['parent', 'child'] as const;
export type DeviceRole = (typeof DEVICE_ROLES)[number];

export const DISPOSAL_KINDS = ['sale', 'return'] as const;
export type DisposalKind = (typeof DISPOSAL_KINDS)[number];

export const FEED_KINDS = ['update', 'related'] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

/** `Customer.occupation` holds one of these keys, or free text. */
export const OCCUPATION_PRESETS = [
  'company_employee',
  'self_employed',
  'public_servant',
  'part_time',
  'student',
  'homemaker',
  'pensioner',
  'unemployed',
] as const;
export type OccupationPreset = (typeof OCCUPATION_PRESETS)[number];
