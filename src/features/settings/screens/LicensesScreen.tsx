import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import licenseNotices from '../licenses.generated.json';

function LicenseCard({ notice }: { notice: (typeof licenseNotices)[number] }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{notice.name}</Text>
      <Row isWrapping>
        <Badge label={notice.license} tone="info" />
        <Text variant="small" color="secondary">
          {notice.version}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {notice.copyright}
      </Text>
    </Card>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen title={t('settings.licenses.title')} layout="fill">
      <FlashList
        data={licenseNotices}
        keyExtractor={(notice) => notice.name}
        renderItem={({ item }) => <LicenseCard notice={item} />}
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: insets.bottom + spacing.sm }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
