import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useLastBackupLabel } from '../hooks/useLastBackupLabel';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <SettingsRow
      icon="archive-outline"
      label={t('backup.title')}
      detail={lastBackupLabel}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
