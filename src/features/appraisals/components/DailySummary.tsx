import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelCard } from '../../../components/layout/HeaderPanel';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Text } from '../../../components/ui/Text';
import { FreeUsageMeter } from '../../billing/components/FreeUsageMeter';
import { useDailyTotal } from '../hooks/useAppraisalList';

export function DailySummary({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useDailyTotal(today);
  return (
    <PanelCard>
      <Row justify="space-between" isWrapping>
        {data && !error ? (
          <Column gap="none">
            <Text variant="caption" color="onPanelMuted">
              {t('appraisals.today', { purchases: t('common.purchaseCount', { count: data.purchaseCount }) })}
            </Text>
            <Amount value={data.total} variant="largeAmount" color="onPanel" />
          </Column>
        ) : (
          <Column gap="none">
            <Text variant="caption" color="onPanelMuted">
              {t(error ? 'common.loadFailed' : 'common.loading')}
            </Text>
            <Text variant="largeAmount" color="onPanelMuted" aria-hidden>
              –
            </Text>
          </Column>
        )}
        <FreeUsageMeter />
      </Row>
    </PanelCard>
  );
}
