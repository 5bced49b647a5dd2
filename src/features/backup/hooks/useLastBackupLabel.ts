import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDateTime } from '../../../utils/formatDate';
import { useBackupState } from './useBackupState';

/** Returns undefined until the state has loaded. */
export function useLastBackupLabel(): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const state = useBackupState().data;
  if (!state) return undefined;
  return state.lastBackupAt
    ? t('backup.last', { date: formatDateTime(state.lastBackupAt, language) })
    : t('backup.never');
}
