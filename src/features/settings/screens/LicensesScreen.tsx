import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { Badge } from '../../../components/ui/Badge';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import licenseData from '../licenses.generated.json';

type LicenseNotice = (typeof licenseData.notices)[number];

function LicenseCard({ notice, onPress }: { notice: LicenseNotice; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Text variant="bodyStrong" style={styles.name}>
          {notice.name}
        </Text>
        <Icon name="chevron-forward" color="muted" />
      </Row>
      <Row isWrapping>
        {notice.licenseIds.map((id) => (
          <Badge key={id} label={id} tone="info" />
        ))}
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

function LicenseSheet({ notice, onClose }: { notice: LicenseNotice; onClose: () => void }): ReactElement {
  const licenses = licenseData.licenses.filter(({ id }) => notice.licenseIds.includes(id));
  return (
    <BottomSheet title={notice.name} onClose={onClose}>
      <Text variant="small">{notice.copyright}</Text>
      {licenses.map(({ id, text }) => (
        <Fragment key={id}>
          <Text role="heading" variant="bodyStrong">
            {id}
          </Text>
          <Text variant="small" color="secondary">
            {text}
          </Text>
        </Fragment>
      ))}
    </BottomSheet>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen title={t('settings.licenses.title')} layout="fill">
      <FlashList
        data={licenseData.notices}
        keyExtractor={(notice) => notice.name}
        renderItem={({ item }) => <LicenseCard notice={item} onPress={() => setOpenNotice(item)} />}
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: insets.bottom + spacing.sm }}
      />
      {openNotice && <LicenseSheet notice={openNotice} onClose={() => setOpenNotice(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  name: { flex: 1 },
});
