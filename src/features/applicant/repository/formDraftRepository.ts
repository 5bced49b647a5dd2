/** The seller's unsubmitted form, as typed. It is never synced, and is erased when applicant mode ends. */
import type { Services } from '../../../services/types';
import type { CustomerFormValues } from '../../customers/rules/customerForm';

const STORAGE_KEY = 'applicantFormDraft';

interface FormDraft {
  appraisalId: string;
  values: CustomerFormValues;
}

export async function findFormDraft(
  { settingsStorage }: Services,
  appraisalId: string,
): Promise<CustomerFormValues | null> {
  const draft = JSON.parse((await settingsStorage.getItem(STORAGE_KEY)) ?? 'null') as FormDraft | null;
  return draft?.appraisalId === appraisalId ? draft.values : null;
}

/** A null `draft` erases the stored one. */
export function saveFormDraft({ settingsStorage }: Services, draft: FormDraft | null): Promise<void> {
  return settingsStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
}
