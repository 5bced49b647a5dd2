import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { HeadingCard } from './HeadingCard';

export function ProgressCard({ title, fraction }: { title: string; fraction: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeadingCard icon="hourglass-outline" title={title} message={t('backup.keepOpen')}>
      <Text variant="largeAmount" color="title" align="center" language="en">
        {t('backup.percent', { percent: Math.round(fraction * 100) })}
      </Text>
      <ProgressBar label={title} fraction={fraction} />
    </HeadingCard>
  );
}
