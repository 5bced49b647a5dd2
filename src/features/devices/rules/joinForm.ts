import { z } from 'zod';
import type { MessageKey } from '../../../i18n/resources';
import { shortTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';

export const PAIRING_CODE_LENGTH = 6;

export const joinFormSchema = z.object({
  address: shortTextSchema.min(1, toIssueMessage('join.addressRequired')),
  code: z.string().normalize('NFKC').length(PAIRING_CODE_LENGTH, toIssueMessage('join.codeIncomplete')),
  deviceName: shortTextSchema.min(1, toIssueMessage('join.deviceNameRequired')),
});
export type JoinFormValues = z.infer<typeof joinFormSchema>;

/** The field that shows each pairing refusal. */
export const REFUSED_FIELDS: Partial<Record<MessageKey, keyof JoinFormValues>> = {
  'syncErrors.invalidAddress': 'address',
  'syncErrors.insecureAddress': 'address',
  'syncErrors.unreachable': 'address',
  'syncErrors.notShopServer': 'address',
  'syncErrors.otherShop': 'address',
  'syncErrors.noShop': 'address',
  'syncErrors.appOutdated': 'address',
  'syncErrors.serverOutdated': 'address',
  'syncErrors.invalidCode': 'code',
  'syncErrors.wrongCodeRole': 'code',
};
