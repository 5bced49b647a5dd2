import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, type BannerProps } from '../../../components/ui/Banner';
import { spacing } from '../../../config/theme';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useStatusPresentation } from '../hooks/useStatusPresentation';
import { useSyncState } from '../hooks/useSyncEngine';
import { useSyncOverview } from '../hooks/useSyncOverview';

/** In a shorter window, measured at the user's text size, hints appear only on the status screen. */
const MIN_HEIGHT_FOR_HINTS = 700;

/** The most urgent sync notice, if there is one. It gives its space to the list while the keyboard is open. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isFailure, tone, icon, title, hint, action } = useStatusPresentation();
  const isClockWrong = useSyncState((state) => state.isClockWrong);
  const overview = useSyncOverview().data;
  const openStatus = (): void => navigation.navigate('SyncStatus');

  function selectNotice(): (BannerProps & { hint: string }) | null {
    const review = { label: t('sync.review'), onPress: openStatus };
    if (isFailure) {
      const count = overview?.pendingCount;
      const message = count ? t('sync.pendingCount', { count }) : undefined;
      const label = action.isRunning ? t('sync.status.syncing') : action.label;
      return { tone, icon, title, message, hint, action: { label, onPress: action.onPress } };
    }
    if (overview?.duplicateGroups.length) {
      return {
        tone: 'error',
        title: t('sync.duplicates.title'),
        hint: t('sync.duplicates.hint'),
        action: review,
      };
    }
    if (overview?.cancellationCount) {
      return {
        tone: 'warning',
        title: t('sync.problems.cancellationCount', { count: overview.cancellationCount }),
        hint: t('sync.problems.cancellationHint'),
        action: review,
      };
    }
    if (overview?.refusalCount) {
      const problemTitle = t('sync.problems.count', { count: overview.refusalCount });
      return { tone: 'warning', title: problemTitle, hint: t('sync.problems.hint'), action: review };
    }
    if (!isClockWrong) return null;
    return {
      tone: 'warning',
      icon: 'time-outline',
      title: t('sync.clock.title'),
      hint: t('sync.clock.hint'),
    };
  }

  const notice = selectNotice();
  if (!notice || isKeyboardVisible) return null;
  const { hint: noticeHint, message, ...bannerProps } = notice;
  const lines = height / fontScale >= MIN_HEIGHT_FOR_HINTS ? [message, noticeHint] : [message];
  return (
    <View aria-live="polite" style={styles.container}>
      <Banner {...bannerProps} message={lines.filter(Boolean).join('\n') || undefined} onPress={openStatus} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
