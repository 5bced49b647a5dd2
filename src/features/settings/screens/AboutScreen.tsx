import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { Column, Row } from '../../../components/layout/Stack';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { MekikiLogo } from '../../../components/ui/MekikiLogo';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { colors, radius, spacing } from '../../../config/theme';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../providers/RuntimeContext';

function NoticeCard({ icon, title, body }: { icon: IconName; title: string; body: string }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} size={40} />
        <Text role="heading" variant="bodyStrong" style={styles.noticeTitle}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="secondary">
        {body}
      </Text>
    </Card>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen title={t('settings.about.title')}>
      <Column gap="xs" align="center" style={styles.identity}>
        <MekikiLogo size={72} />
        <Text variant="tabTitle" color="onPanel">
          {t('common.appName')}
        </Text>
        <Text variant="small" color="onPanelMuted">
          {t('settings.about.version', { version: system.appVersion })}
        </Text>
      </Column>
      <NoticeCard
        icon="shield-checkmark-outline"
        title={t('settings.about.privacyTitle')}
        body={t('settings.about.privacy')}
      />
      <NoticeCard
        icon="language-outline"
        title={t('settings.about.translationsTitle')}
        body={t('settings.about.translations')}
      />
      <SettingsGroup>
        <SettingsRow
          icon="code-slash-outline"
          label={t('settings.licenses.title')}
          detail={t('settings.licenses.hint')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { padding: spacing.xl, borderRadius: radius.sheet, backgroundColor: colors.panel },
  noticeTitle: { flex: 1 },
});
