import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { useJournalAccounts } from '../hooks/useJournalAccounts';
import { JOURNAL_TYPES, type JournalType } from '../rules/journalFormats';
import { JournalAccountsEditor } from './JournalAccountsEditor';

interface JournalOptionsProps {
  type: JournalType;
  onSelectType: (type: JournalType) => void;
}

export function JournalOptions({ type, onSelectType }: JournalOptionsProps): ReactElement {
  const { t } = useTranslation();
  const accounts = useJournalAccounts();
  return (
    <Column gap="sm">
      <SectionTitle title={t('exports.software')} />
      <ChipGroup
        options={JOURNAL_TYPES.map((value) => ({ value, label: t(`exports.products.${value}`) }))}
        value={type}
        onChange={onSelectType}
      />
      {accounts.data ? (
        <JournalAccountsEditor accounts={accounts.data} />
      ) : (
        <QueryFallback query={accounts} />
      )}
    </Column>
  );
}
