import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { findExcessDisposalEntry } from '../repository/disposalRepository';

export function ExcessDisposalBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useDatabaseQuery(['excessDisposalEntry'], findExcessDisposalEntry).data;
  if (!entry) return null;
  return (
    <Banner
      tone="warning"
      title={t('ledgerEntry.excessTitle')}
      message={t('ledgerEntry.excessPrompt', { name: entry.name })}
      onPress={() => navigation.navigate('LedgerEntry', { ledgerEntryId: entry.id })}
    />
  );
}
