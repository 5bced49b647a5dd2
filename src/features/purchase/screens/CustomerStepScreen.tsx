import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../../components/layout/Screen';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../../navigation/types';
import { CustomerChoiceView } from '../components/CustomerChoiceView';
import { CustomerEditorView } from '../components/CustomerEditorView';
import { IdentityCheckView } from '../components/IdentityCheckView';
import { getCustomerStep } from '../repository/customerStepRepository';

export function CustomerStepScreen({ route }: ScreenProps<'CustomerStep'>): ReactElement {
  const { appraisalId } = route.params;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const query = useDatabaseQuery(['customerStep', appraisalId], (db) => getCustomerStep(db, appraisalId));
  if (!query.data || query.error) {
    return <PendingScreen title={t('customerStep.title')} step="customer" query={query} />;
  }

  const { customer, recentSellers } = query.data;
  const openEditor = (): void => setIsEditing(true);
  const closeEditor = async (): Promise<void> => {
    // Stale data has no customer yet, and would show the choice view between the two forms.
    await query.refetch();
    setIsEditing(false);
  };
  if (isEditing) {
    return <CustomerEditorView appraisalId={appraisalId} customer={customer} onClose={closeEditor} />;
  }
  if (!customer)
    return (
      <CustomerChoiceView appraisalId={appraisalId} recentSellers={recentSellers} onCreate={openEditor} />
    );
  return (
    <IdentityCheckView
      {...query.data}
      key={customer.id}
      appraisalId={appraisalId}
      customer={customer}
      onEdit={openEditor}
    />
  );
}
