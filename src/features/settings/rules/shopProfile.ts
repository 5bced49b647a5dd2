import { z } from 'zod';
import { LANGUAGES } from '../../../constants/languages';
import {
  longTextSchema,
  optionalPhoneSchema,
  shortTextSchema,
  toIssueMessage,
} from '../../../utils/fieldSchemas';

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
