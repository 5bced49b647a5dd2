import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/layout/Stack';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { useConfirm } from '../../../providers/ConfirmProvider';
import type { Disposal } from '../../../types/records';
import { formatDate } from '../../../utils/formatDate';
import { voidDisposal } from '../repository/disposalRepository';
import { joinDetails } from '../rules/describeCounterparty';
import { CounterpartyValue } from './CounterpartyValue';

export function DisposalCard({ disposal }: { disposal: Disposal }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();
  const saveVoid = useDatabaseWrite(voidDisposal);
  const voidAction = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('ledgerEntry.voidTitle'),
      message: t('ledgerEntry.voidMessage'),
      confirmLabel: t('ledgerEntry.voidDisposal'),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (isConfirmed) await saveVoid(disposal.id);
  });
  const { kind, voided, counterpartySnapshot } = disposal;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          name={kind === 'sale' ? 'pricetag-outline' : 'arrow-undo-outline'}
          tone={voided ? 'neutral' : 'info'}
        />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" color={voided ? 'muted' : 'text'}>
            {joinDetails(t(`ledgerEntry.kind.${kind}`), t('common.itemCount', { count: disposal.quantity }))}
          </Text>
          <Text variant="caption" color="muted">
            {formatDate(disposal.date, language)}
          </Text>
        </Column>
        {voided && <Badge tone="error" label={t('terms.transactionStatus.voided')} />}
      </Row>
      <CounterpartyValue label={t('ledgerEntry.recipient')} counterparty={counterpartySnapshot} />
      {counterpartySnapshot.address !== '' && (
        <LabeledValue label={t('terms.field.address')} value={counterpartySnapshot.address} language="ja" />
      )}
      {!voided && (
        <Button
          isCompact
          variant="dangerLink"
          label={t('ledgerEntry.voidDisposal')}
          onPress={voidAction.run}
        />
      )}
    </Card>
  );
}
