import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useIsBackupOverdue } from '../hooks/useIsBackupOverdue';

/** Hidden while the keyboard is open, to leave room for search results. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOverdue = useIsBackupOverdue();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!isOverdue || isKeyboardVisible) return null;
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      title={t('backup.reminder.title')}
      action={{ label: t('backup.reminder.action'), onPress: () => navigation.navigate('Backup') }}
    />
  );
}
