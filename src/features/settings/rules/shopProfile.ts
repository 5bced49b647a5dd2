import { z } from 'zod';
import { LANGUAGES } from '../../../constants/languages';
import {
  longTextSchema,
  optionalPhoneSchema,
  shortTextSchema,
  toIssueMessage,
} from '../../../utils/fieldSchemas';
import { formatPhone } from '../../../utils/phone';

export const shopProfileSchema = z.object({
  name: shortTextSchema.min(1, toIssueMessage('shop.nameRequired')),
  licenseAuthority: shortTextSchema,
  licenseNo: shortTextSchema.min(1, toIssueMessage('shop.licenseNoRequired')),
  address: longTextSchema.min(1, toIssueMessage('shop.addressRequired')),
  phone: optionalPhoneSchema,
  docLang: z.enum(LANGUAGES),
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;

export function isUnusualLicenseNumber(licenseNo: string): boolean {
  return licenseNo.trim() !== '' && licenseNo.normalize('NFKC').replace(/\D/g, '').length !== 12;
}

/** Returns the form values of a stored profile. */
export function toShopProfileInput(shop: ShopProfile): ShopProfile {
  const { name, licenseAuthority, licenseNo, address, phone, docLang } = shop;
  return { name, licenseAuthority, licenseNo, address, phone: phone && formatPhone(phone), docLang };
}

/** Omits unedited fields, so that a save cannot revert a value that changed while the form was open. */
export function pickDirtyFields(
  profile: ShopProfile,
  dirtyFields: Partial<Record<keyof ShopProfile, boolean>>,
): Partial<ShopProfile> {
  return Object.fromEntries(
    Object.entries(profile).filter(([field]) => dirtyFields[field as keyof ShopProfile]),
  );
}
