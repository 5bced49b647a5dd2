import { z } from 'zod';
import { longTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';

export const correctionFormSchema = z.object({
  text: longTextSchema.min(1, toIssueMessage('ledgerEntry.correctionRequired')),
});
export type CorrectionForm = z.infer<typeof correctionFormSchema>;
