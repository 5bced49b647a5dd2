import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { colors, radius, spacing } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../providers/RuntimeContext';
import { renderRecoveryKeyDocument } from '../rules/recoveryKeyDocument';

export function RecoveryKeyDetails({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { printer } = useServices();
  const printing = useAction(() => printer.print(renderRecoveryKeyDocument(recoveryKey, language)), 'inline');
  return (
    <>
      <Text variant="small" color="secondary" align="center">
        {t('backup.key.instruction')}
      </Text>
      <Row testID="recovery-key" justify="center" isWrapping style={styles.key}>
        {recoveryKey.split('-').map((group, index, groups) => (
          <Text key={index} variant="amount" color="title" align="center" language="en" style={styles.group}>
            {index < groups.length - 1 ? `${group} -` : group}
          </Text>
        ))}
      </Row>
      <Banner tone="warning" message={t('backup.key.warning')} />
      {printing.errorMessage && <Banner tone="error" message={printing.errorMessage} />}
      <Button
        label={t('common.print')}
        icon="print-outline"
        variant="secondary"
        isLoading={printing.isRunning}
        onPress={printing.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  key: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.background },
  group: { letterSpacing: 1.5 },
});
