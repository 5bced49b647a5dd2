import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useReissue } from '../hooks/useReissue';

interface ReissueCardProps {
  transactionId: string;
  hasOpenAppraisal: boolean;
}

export function ReissueCard({ transactionId, hasOpenAppraisal }: ReissueCardProps): ReactElement {
  const { t } = useTranslation();
  const reissue = useReissue(transactionId);
  const state = hasOpenAppraisal ? 'resume' : 'start';
  return (
    <Card>
      <Text variant="small" color="secondary">
        {t(`transactionDetail.reissue.${state}Hint`)}
      </Text>
      <Button
        variant="secondary"
        icon="refresh-outline"
        label={t(`transactionDetail.reissue.${state}`)}
        isLoading={reissue.isRunning}
        onPress={reissue.run}
      />
    </Card>
  );
}
