import { z } from 'zod';
import { DOCUMENT_TYPES, VERIFICATION_METHODS, type DocumentType } from '../../../constants/enums';
import type { MessageKey } from '../../../i18n/resources';
import type { VerificationFields } from '../../../types/purchase';
import { cleanText } from '../../../utils/cleanText';
import { shortTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';
import { getDayStart, toJapanDate } from '../../../utils/japanTime';

const STORED_CHARACTER_COUNT = 4;

/** `docNumberLast4` is the text as typed. */
export type VerificationFormValues = Omit<VerificationFields, 'docNumberLast4'> & { docNumberLast4: string };

/** The law bans collecting a My Number or a health insurance number, which `other` may be. */
export function allowsDocumentNumber(docType: DocumentType): boolean {
  return docType !== 'my_number' && docType !== 'other';
}

function normalizeDocumentNumber(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

function findDocumentNumberIssue({ docType, docNumberLast4 }: VerificationFormValues): MessageKey | null {
  if (!allowsDocumentNumber(docType)) return null;
  const characters = normalizeDocumentNumber(docNumberLast4);
  if (characters.length > STORED_CHARACTER_COUNT) return 'customerStep.identity.numberTooLong';
  const isValid = characters.length === STORED_CHARACTER_COUNT && /^[0-9A-Z]+$/.test(characters);
  return isValid ? null : 'customerStep.identity.numberInvalid';
}

/** Returns the storable form of `values`. A forbidden, overlong or otherwise invalid number becomes null. */
export function toVerificationFields(values: VerificationFormValues): VerificationFields {
  const hasNumber = allowsDocumentNumber(values.docType) && !findDocumentNumberIssue(values);
  return {
    ...values,
    docNumberLast4: hasNumber ? normalizeDocumentNumber(values.docNumberLast4) : null,
    verifiedBy: cleanText(values.verifiedBy),
  };
}

export function toVerificationFormValues(
  draft: VerificationFields | null,
  now: Date,
  defaultDocType: DocumentType = 'driver_license',
): VerificationFormValues {
  return {
    method: 'in_person_document',
    docType: defaultDocType,
    verifiedBy: '',
    verifiedAt: now.toISOString(),
    ...draft,
    docNumberLast4: draft?.docNumberLast4 ?? '',
  };
}

/** A check on another day than today has no known time, so it takes the start of that day in Japan. */
export function toVerificationInstant(date: string, now: Date): string {
  return date === toJapanDate(now) ? now.toISOString() : getDayStart(date);
}

export function hasVerificationTime(verifiedAt: string): boolean {
  return verifiedAt !== getDayStart(toJapanDate(verifiedAt));
}

export function createVerificationSchema(
  today: string,
): z.ZodType<VerificationFields, VerificationFormValues> {
  return z
    .object({
      method: z.enum(VERIFICATION_METHODS),
      docType: z.enum(DOCUMENT_TYPES),
      docNumberLast4: z.string(),
      verifiedBy: shortTextSchema.min(1, toIssueMessage('customerStep.identity.verifiedByRequired')),
      verifiedAt: z
        .string()
        .refine(
          (instant) => toJapanDate(instant) <= today,
          toIssueMessage('customerStep.identity.futureDate'),
        ),
    })
    .superRefine((values, context) => {
      const message = findDocumentNumberIssue(values);
      if (message) context.addIssue({ code: 'custom', message, path: ['docNumberLast4'] });
    })
    .transform(toVerificationFields);
}
