import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { Column } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useSettings } from '../../../providers/RuntimeContext';
import { listMatchingCustomers, mergeCustomer } from '../repository/duplicateRepository';
import { CustomerSummary } from './CustomerSummary';
import { StaffNoteBanner } from './StaffNoteBanner';

interface DuplicatePromptProps {
  customerId: string;
  onMerged?: (existingId: string) => void;
}

/** Offers each earlier customer who matches a new one. For staff screens only. */
export function DuplicatePrompt({ customerId, onMerged }: DuplicatePromptProps): ReactElement | null {
  const { t } = useTranslation();
  const defaultLanguage = useSettings((settings) => settings.defaultApplicantLanguage);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const matches = useDatabaseQuery(['matchingCustomers', customerId], (db) =>
    listMatchingCustomers(db, customerId),
  );
  const writeMerge = useDatabaseWrite(mergeCustomer);
  const merge = useAction(async (existingId: string) => {
    await writeMerge(customerId, existingId, defaultLanguage);
    onMerged?.(existingId);
  });
  const existing = matches.data?.find(({ id }) => !dismissedIds.includes(id));
  if (!existing) return null;

  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="button" color="title">
          {t('customers.duplicate.title')}
        </Text>
        <Text variant="small" color="secondary">
          {t('customers.duplicate.message', { name: existing.name })}
        </Text>
      </Column>
      <Divider />
      <CustomerSummary customer={existing} />
      {existing.hasStaffWarning && <StaffNoteBanner customer={existing} />}
      <Button
        label={t('customers.duplicate.merge')}
        variant="secondary"
        isLoading={merge.isRunning}
        onPress={() => merge.run(existing.id)}
      />
      <Button
        label={t('customers.duplicate.dismiss')}
        variant="link"
        isCompact
        onPress={() => setDismissedIds([...dismissedIds, existing.id])}
      />
    </Card>
  );
}
