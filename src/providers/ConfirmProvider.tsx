import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, waitForSheetDismissal } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}
type Confirm = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Returns the function that asks in a bottom sheet. iOS shows one sheet at a time, so close any other first. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  async function submitAnswer(isConfirmed: boolean): Promise<void> {
    setPending(null);
    await waitForSheetDismissal();
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <BottomSheet title={pending.title} onClose={() => submitAnswer(false)}>
          <Text color="secondary">{pending.message}</Text>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => submitAnswer(false)}
          />
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
