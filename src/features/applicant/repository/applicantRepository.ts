import type { Language } from '../../../constants/languages';
import type { WriteContext } from '../../../db/database';
import { getAppraisal, updateAppraisal } from '../../appraisals/repository/appraisalRepository';
import { createCustomer, findCustomer, updateCustomer } from '../../customers/repository/customerRepository';
import type { CustomerDetails } from '../../customers/rules/customerForm';

/** Updates the appraisal's customer, or creates one and attaches it. */
export async function saveApplicantDetails(
  context: WriteContext,
  appraisalId: string,
  details: CustomerDetails,
  inputLang: Language,
): Promise<void> {
  const appraisal = await getAppraisal(context.db, appraisalId);
  const customer = await findCustomer(context.db, appraisal.customerId);
  const fields = { ...details, inputLang };
  if (customer) await updateCustomer(context, customer.id, fields);
  else await updateAppraisal(context, appraisalId, { customerId: await createCustomer(context, fields) });
}
