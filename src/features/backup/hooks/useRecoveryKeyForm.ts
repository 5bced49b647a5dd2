import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { toIssueMessage } from '../../../utils/fieldSchemas';
import { normalizeRecoveryKey } from '../format/recoveryKey';

export type RecoveryKeyForm = UseFormReturn<{ recoveryKey: string }>;

/** Submits the normalized key. With `expectedKey`, any other key is a field error. */
export function useRecoveryKeyForm(expectedKey?: string): RecoveryKeyForm {
  const recoveryKey = z
    .string()
    .transform((text) => normalizeRecoveryKey(text) ?? '')
    .refine((key) => key !== '', toIssueMessage('backup.key.invalid'))
    .refine((key) => !expectedKey || key === expectedKey, toIssueMessage('backup.key.mismatch'));
  return useForm({ resolver: zodResolver(z.object({ recoveryKey })), defaultValues: { recoveryKey: '' } });
}
