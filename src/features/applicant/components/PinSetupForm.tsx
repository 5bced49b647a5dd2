import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitBoxes } from '../../../components/forms/DigitBoxes';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { AppError } from '../../../utils/AppError';
import { savePin } from '../repository/pinRepository';
import { PIN_DIGIT_COUNT } from '../rules/pinPolicy';

/** Asks for a new PIN twice and stores it. */
export function PinSetupForm({ onSaved }: { onSaved: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [value, setValue] = useState('');
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  const submission = useAction(async (pin: string) => {
    setValue('');
    setFirstEntry(firstEntry === null ? pin : null);
    if (firstEntry === null) return;
    if (pin !== firstEntry) throw new AppError('The two PIN entries differ', 'pin.setup.mismatch');
    await savePin(services, pin);
    await onSaved();
  }, 'inline');

  return (
    <>
      <Text color="secondary">{t('pin.setup.message')}</Text>
      <DigitBoxes
        label={t(firstEntry === null ? 'pin.setup.newPin' : 'pin.setup.repeatPin')}
        digitCount={PIN_DIGIT_COUNT}
        value={value}
        onChange={setValue}
        onComplete={submission.run}
        error={value ? null : submission.errorMessage}
        isSecure
        autoFocus
      />
    </>
  );
}
