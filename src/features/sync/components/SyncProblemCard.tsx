import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { formatDateTime } from '../../../utils/formatDate';
import { dismissSyncProblem, retrySyncProblem, type SyncProblem } from '../repository/syncProblemRepository';
import { describeRefusal, hasUnsentChange, listReadableFields } from '../rules/describeProblem';

export function SyncProblemCard({ problem }: { problem: SyncProblem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();
  const retry = useAction(useDatabaseWrite(retrySyncProblem));
  const dismissProblem = useDatabaseWrite(dismissSyncProblem);
  const isUnsent = hasUnsentChange(problem);
  const dismissal = useAction(async () => {
    if (!isUnsent) return dismissProblem(problem.id);
    const isConfirmed = await confirm({
      title: t('sync.problems.dismissTitle'),
      message: t('sync.problems.dismissMessage'),
      confirmLabel: t('sync.problems.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await dismissProblem(problem.id);
  });
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong" color="title">
          {t(`sync.problems.entity.${problem.entity}`)}
        </Text>
        <Text variant="caption" color="muted">
          {formatDateTime(problem.refusedAt, language)}
        </Text>
      </Row>
      <Banner tone="warning" message={describeRefusal(problem, t)} />
      <Column gap="xs">
        {listReadableFields(problem.entity, problem.change.fields, language).map(
          ({ field, labelKey, value }) => (
            <LabeledValue key={field} label={t(labelKey)} value={value} />
          ),
        )}
      </Column>
      <Row justify="flex-end" isWrapping>
        <Button isCompact variant="dangerLink" label={t('sync.problems.dismiss')} onPress={dismissal.run} />
        {isUnsent && (
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('sync.problems.retry')}
            onPress={() => retry.run(problem.id)}
          />
        )}
      </Row>
    </Card>
  );
}
