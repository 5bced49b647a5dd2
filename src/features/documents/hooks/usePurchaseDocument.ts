import type { UseQueryResult } from '@tanstack/react-query';
import { getPurchase } from '../../../db/purchases';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { StackRoutes } from '../../../navigation/types';
import { renderConsentDocument } from '../rules/consentDocument';
import type { PrintableDocument } from '../rules/renderDocument';
import { renderStatementDocument } from '../rules/statementDocument';

const RENDERERS = { statement: renderStatementDocument, consent: renderConsentDocument };

export function usePurchaseDocument({
  transactionId,
  kind,
}: StackRoutes['Document']): UseQueryResult<PrintableDocument> {
  return useDatabaseQuery(['purchaseDocument', transactionId, kind], async (db) =>
    RENDERERS[kind](await getPurchase(db, transactionId)),
  );
}
