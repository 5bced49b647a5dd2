import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { LedgerListItem } from '../repository/ledgerRepository';
import { LedgerEntryFields } from './LedgerEntryFields';

interface LedgerEntryCardProps {
  entry: LedgerListItem;
  onPress: () => unknown;
}

export function LedgerEntryCard({ entry, onPress }: LedgerEntryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <LedgerEntryFields entry={entry} descriptionLineCount={4} />
      {entry.latestCorrectionText !== null && (
        <Column gap="none">
          <Text variant="captionStrong" color="warning">
            {t('ledgerEntry.correction')}
          </Text>
          <Text variant="small" numberOfLines={3}>
            {entry.latestCorrectionText}
          </Text>
        </Column>
      )}
    </Card>
  );
}
