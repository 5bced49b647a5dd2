import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { AppError } from '../../../utils/AppError';
import { useCountdown } from '../hooks/useCountdown';
import { usePinState } from '../hooks/usePinState';
import { startResetDelay } from '../repository/pinRepository';
import { formatCountdown, RESET_DELAY_MINUTES } from '../rules/pinPolicy';

interface PinRecoveryProps {
  onAuthorized: () => void;
}

function ScreenLockRecovery({ onAuthorized }: PinRecoveryProps): ReactElement {
  const { t } = useTranslation();
  const { screenLock } = useServices();
  const authentication = useAction(async () => {
    const isAuthenticated = await screenLock.authenticate(t('pin.reset.title'));
    if (!isAuthenticated) throw new AppError('Screen lock authentication failed', 'pin.reset.notConfirmed');
    onAuthorized();
  }, 'inline');

  return (
    <>
      <Text color="secondary">{t('pin.reset.screenLockMessage')}</Text>
      {authentication.errorMessage && <Banner tone="error" message={authentication.errorMessage} />}
      <Button label={t('pin.reset.useScreenLock')} icon="finger-print" onPress={authentication.run} />
    </>
  );
}

function DelayedRecovery({ onAuthorized }: PinRecoveryProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const pinState = usePinState();
  const remainingSeconds = useCountdown(pinState.data?.resetDelay ?? null);
  const request = useAction(async () => {
    await startResetDelay(services);
    await pinState.refetch();
  }, 'inline');

  if (!pinState.data) return <QueryFallback query={pinState} />;
  return (
    <>
      <Text color="secondary">{t('pin.reset.delayMessage', { minutes: RESET_DELAY_MINUTES })}</Text>
      {request.errorMessage && <Banner tone="error" message={request.errorMessage} />}
      {remainingSeconds === null && (
        <Button label={t('pin.reset.startDelay')} icon="time-outline" onPress={request.run} />
      )}
      {remainingSeconds !== null && remainingSeconds > 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          message={t('pin.reset.remaining', { time: formatCountdown(remainingSeconds) })}
        />
      )}
      {remainingSeconds === 0 && <Button label={t('pin.reset.chooseNewPin')} onPress={onAuthorized} />}
    </>
  );
}

/** Authorizes a PIN reset with the phone's screen lock, or after a delay on a phone without one. */
export function PinRecovery(props: PinRecoveryProps): ReactElement {
  const { screenLock } = useServices();
  const isScreenLockEnabled = useQuery({
    queryKey: ['isScreenLockEnabled'],
    queryFn: () => screenLock.isEnabled(),
  });
  if (isScreenLockEnabled.data === undefined) return <QueryFallback query={isScreenLockEnabled} />;
  return isScreenLockEnabled.data ? <ScreenLockRecovery {...props} /> : <DelayedRecovery {...props} />;
}
