import { z } from 'zod';
import { shortTextSchema } from '../../../utils/fieldSchemas';

/** The bank account is hidden for cash, so it is validated for a transfer only. */
export const paymentSchema = z.discriminatedUnion('paymentMethod', [
  z.object({ paymentMethod: z.literal('cash'), bankAccount: z.string().transform(() => null) }),
  z.object({
    paymentMethod: z.literal('transfer'),
    bankAccount: shortTextSchema.transform((bankAccount) => bankAccount || null),
  }),
]);

export type PaymentFormValues = z.input<typeof paymentSchema>;
