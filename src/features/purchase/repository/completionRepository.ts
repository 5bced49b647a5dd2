import type { WriteContext } from '../../../db/database';
import { issueNumber } from '../../../db/installation';
import { writePurchase } from '../../../db/purchases';
import { AppError } from '../../../utils/AppError';
import { toJapanDate } from '../../../utils/japanTime';
import { calculateTotal } from '../../../utils/totals';
import { assertPurchasable, assertTotalWithinCap } from '../../appraisals/rules/appraisalStatus';
import { updateCustomer } from '../../customers/repository/customerRepository';
import { buildCustomerSnapshot, isConsentCurrent, toLineContent } from '../rules/completionChecks';
import type { Payment } from '../rules/paymentForm';
import { buildPreciousMetalsRecord } from '../rules/preciousMetals';
import { getUnfinishedPurchase } from './transactionRepository';

/** Runs the completion checks, then stores the snapshot and the ledger entries. Returns the transaction's id. */
export async function completePurchase(
  context: WriteContext,
  appraisalId: string,
  payment: Payment,
): Promise<string> {
  const { appraisal, activeLines, customer, shop, transaction, verification } = await getUnfinishedPurchase(
    context.db,
    appraisalId,
  );
  const { consent, consentedAt } = transaction;
  const total = calculateTotal(activeLines);
  assertPurchasable(activeLines);
  assertTotalWithinCap(total);
  const customerSnapshot = buildCustomerSnapshot(customer, toJapanDate(context.now));
  if (!consentedAt || !isConsentCurrent(consent, customer.id, activeLines)) {
    throw new AppError(
      `Transaction ${transaction.id} has no consent for its current lines`,
      'errors.consentOutdated',
    );
  }
  const { transactionPurpose, verifiedAt } = buildPreciousMetalsRecord(
    activeLines,
    verification.verifiedAt,
    payment,
  );

  const isTransfer = payment.paymentMethod === 'transfer';
  const bankAccount = isTransfer ? payment.bankAccount : null;
  if (isTransfer) await updateCustomer(context, customer.id, { bankAccount });
  const { name, licenseNo, licenseAuthority, address, phone } = shop;
  const { transactionId: _transactionId, ...verificationFields } = verification;
  await writePurchase(context, {
    id: transaction.id,
    number: await issueNumber(context, 'T'),
    appraisalId,
    customerId: customer.id,
    docLang: transaction.docLang,
    paymentMethod: payment.paymentMethod,
    total,
    signaturePng: transaction.signaturePng,
    signatureSkipped: transaction.signatureSkipped,
    signatureSkipReason: transaction.signatureSkipReason,
    consentedAt,
    completedAt: context.now.toISOString(),
    transactionPurpose,
    replacesTransactionId: transaction.replacesTransactionId,
    verification: { ...verificationFields, verifiedAt },
    snapshot: {
      appraisalNumber: appraisal.number,
      shop: { name, licenseNo, licenseAuthority, address, phone },
      customer: { ...customerSnapshot, invoiceNumber: consent.invoiceNumber, bankAccount },
      lines: activeLines.map((line) => ({
        ...toLineContent(line),
        itemLineId: line.id,
        ledgerEntryId: context.generateId(),
        photoUris: line.photoUris,
      })),
      consent: consent.text,
    },
  });
  return transaction.id;
}
