import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Column } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { formatDate } from '../../../utils/formatDate';
import { PhotoThumbnails } from '../../photos/components/PhotoThumbnails';
import { VoidNotice } from '../../transactions/components/VoidNotice';
import { CorrectionSection } from '../components/CorrectionSection';
import { DisposalButton } from '../components/DisposalButton';
import { DisposalSection } from '../components/DisposalSection';
import { LedgerEntryFields } from '../components/LedgerEntryFields';
import { getLedgerEntryDetail } from '../repository/entryDetailRepository';
import { getRemainingQuantity } from '../rules/disposalRules';

export function LedgerEntryScreen({ route }: ScreenProps<'LedgerEntry'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { ledgerEntryId } = route.params;
  const query = useDatabaseQuery(['ledgerEntryDetail', ledgerEntryId], (db) =>
    getLedgerEntryDetail(db, ledgerEntryId),
  );
  if (!query.data || query.error) return <PendingScreen title={t('ledgerEntry.title')} query={query} />;

  const { entry, photoHashes, purchaseVoid, disposals, corrections } = query.data;
  return (
    <Screen
      title={t('ledgerEntry.title')}
      footer={getRemainingQuantity(entry) > 0 && <DisposalButton entry={entry} />}
    >
      {purchaseVoid && <VoidNotice {...purchaseVoid} />}
      <Card>
        <LedgerEntryFields entry={entry} />
        <Column gap="xs">
          <LabeledValue label={t('terms.field.date')} value={formatDate(entry.date, language)} />
          <LabeledValue label={t('ledgerEntry.transactionNumber')} value={entry.transactionNumber} />
        </Column>
        {photoHashes.length > 0 && <PhotoThumbnails hashes={photoHashes} />}
        <Button
          isCompact
          variant="secondary"
          icon="receipt-outline"
          label={t('ledgerEntry.viewTransaction')}
          onPress={() => navigation.navigate('TransactionDetail', { transactionId: entry.transactionId })}
        />
      </Card>
      <DisposalSection entry={entry} disposals={disposals} />
      <CorrectionSection ledgerEntryId={entry.id} corrections={corrections} />
    </Screen>
  );
}
