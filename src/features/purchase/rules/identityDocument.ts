import type { DocumentType } from '../../../constants/enums';

/** The law bans collecting a My Number or a health insurance number, which `other` may be. */
export function allowsDocumentNumber(docType: DocumentType): boolean {
  return docType !== 'my_number' && docType !== 'other';
}
