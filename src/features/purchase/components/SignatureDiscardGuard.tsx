import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../providers/ConfirmProvider';

/** The purchase flow itself leaves the screen by replacing or resetting it, which needs no question. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back discards a drawn signature. */
export function SignatureDiscardGuard({ isSigned }: { isSigned: boolean }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isSigned, async ({ data: { action } }) => {
    const canLeave =
      !BACK_ACTION_TYPES.includes(action.type) ||
      (await confirm({
        title: t('customerStep.discardSignature.title'),
        message: t('customerStep.discardSignature.message'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
  return null;
}
