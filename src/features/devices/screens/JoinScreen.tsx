import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceRole } from '../../../hooks/useDeviceRole';
import type { ScreenProps } from '../../../navigation/types';
import { useToast } from '../../../providers/ToastProvider';
import { useSyncState } from '../../sync/hooks/useSyncEngine';
import { JoinForm } from '../components/JoinForm';
import { JoinProgress } from '../components/JoinProgress';
import { useStartOverGuard } from '../hooks/useStartOverGuard';

/** During onboarding, the engine sets the device role after the first download, which replaces this stack. */
export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnboarded = Boolean(useDeviceRole().data);
  const status = useSyncState((state) => state.status);
  const hasPartialDownload = !isOnboarded && status !== 'unpaired';
  const [step, setStep] = useState<'form' | 'progress'>(hasPartialDownload ? 'progress' : 'form');
  useStartOverGuard(hasPartialDownload);

  const isDone = isOnboarded && step === 'progress' && status === 'synced';
  useEffect(() => {
    if (!isDone) return;
    showToast({ tone: 'success', message: t('join.connected') });
    navigation.goBack();
  }, [isDone, navigation, showToast, t]);

  const title = isOnboarded ? t('join.connectTitle') : t(`join.title.${role}`);
  if (step === 'progress') return <JoinProgress title={title} onPairAgain={() => setStep('form')} />;
  return (
    <JoinForm
      title={title}
      role={role}
      isReplacingParent={role === 'parent' && (!isOnboarded || status === 'notRegistered')}
      onPaired={() => setStep('progress')}
    />
  );
}
