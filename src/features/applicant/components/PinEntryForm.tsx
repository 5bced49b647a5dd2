import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitBoxes } from '../../../components/forms/DigitBoxes';
import { Banner } from '../../../components/ui/Banner';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { AppError } from '../../../utils/AppError';
import { useCountdown } from '../hooks/useCountdown';
import { usePinState } from '../hooks/usePinState';
import { verifyPin } from '../repository/pinRepository';
import { formatCountdown, PIN_DIGIT_COUNT } from '../rules/pinPolicy';

export function PinEntryForm({ onVerified }: { onVerified: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const pinState = usePinState();
  const remainingSeconds = useCountdown(pinState.data?.retryDelay ?? null);
  const [value, setValue] = useState('');

  const verification = useAction(async (pin: string) => {
    try {
      const isVerified = await verifyPin(services, pin);
      await pinState.refetch();
      if (!isVerified) throw new AppError('PIN verification failed', 'pin.incorrect');
      await onVerified();
    } finally {
      setValue('');
    }
  }, 'inline');

  if (remainingSeconds) {
    const time = formatCountdown(remainingSeconds);
    return <Banner tone="warning" icon="time-outline" message={t('pin.delayed', { time })} />;
  }
  return (
    <DigitBoxes
      label={t('pin.label')}
      digitCount={PIN_DIGIT_COUNT}
      value={value}
      onChange={setValue}
      onComplete={verification.run}
      error={value ? null : verification.errorMessage}
      isSecure
      autoFocus
    />
  );
}
