import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useToast } from '../../../providers/ToastProvider';
import { AppError } from '../../../utils/AppError';
import { calculateTotal } from '../../../utils/totals';
import { changeAppraisalStatus, issueQuote } from '../repository/appraisalRepository';
import { getActiveValues, hasInvalidInput, hasUnsavedInput, isBlankLine } from '../rules/appraisalDraft';
import { assertPurchasable, assertTotalWithinCap } from '../rules/appraisalStatus';
import { hasInvalidText } from '../rules/fieldDraft';
import { useEditor, useEditorState } from './useEditor';

export type EditorCommand = 'saveDraft' | 'issueQuote' | 'decline' | 'reopen' | 'delete';

/** Runs one command at a time, and saves before the screen closes, asking when some input cannot be saved. */
export function useEditorCommands(scrollToExpandedLine: () => void): Action<[command: EditorCommand]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const { store, autosave } = useEditor();
  const { actions } = store.getState();
  const writeQuote = useDatabaseWrite(issueQuote);
  const writeStatus = useDatabaseWrite(changeAppraisalStatus);
  const isDeletedRef = useRef(false);
  const isLeavingRef = useRef(false);

  usePreventRemove(useEditorState(hasUnsavedInput), async ({ data }) => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    const isSaved = (await autosave.flush()) && !hasInvalidInput(store.getState());
    actions.revealAllErrors();
    const canLeave = isSaved || isDeletedRef.current || (await confirmDiscard());
    isLeavingRef.current = false;
    if (canLeave) navigation.dispatch(data.action);
  });

  function showLine(lineKey: string): void {
    actions.expandLine(lineKey);
    scrollToExpandedLine();
  }

  /** Saves, and throws on invalid input. Returns false when the save failed, which the footer shows. */
  async function saveValidInput(): Promise<boolean> {
    Keyboard.dismiss();
    const isSaved = await autosave.flush();
    actions.revealAllErrors();
    const { header, lines } = store.getState();
    const invalidLine = lines.find(hasInvalidText);
    if (invalidLine) showLine(invalidLine.key);
    if (invalidLine || hasInvalidText(header))
      throw new AppError('The draft has invalid text', 'editor.fixFields');
    assertTotalWithinCap(calculateTotal(getActiveValues(lines)));
    return isSaved;
  }

  const handlers: Record<EditorCommand, () => Promise<void>> = {
    async saveDraft() {
      if (!(await saveValidInput())) return;
      const isStored = store.getState().appraisalId !== null;
      showToast(
        isStored
          ? { tone: 'success', message: t('editor.draftSaved') }
          : { tone: 'info', message: t('editor.nothingToSave') },
      );
      navigation.goBack();
    },
    async issueQuote() {
      if (!(await saveValidInput())) return;
      const { appraisalId, lines } = store.getState();
      const unnamedLine = lines.find(
        (line) => !isBlankLine(line) && !line.values.withdrawn && !line.values.name,
      );
      if (unnamedLine) {
        actions.requireNames();
        showLine(unnamedLine.key);
      }
      assertPurchasable(getActiveValues(lines));
      if (!appraisalId) return;
      await writeQuote(appraisalId);
      navigation.navigate('Quote', { appraisalId });
    },
    async decline() {
      const { appraisalId } = store.getState();
      if (appraisalId && (await saveValidInput())) await writeStatus(appraisalId, 'declined');
    },
    async reopen() {
      const { appraisalId } = store.getState();
      if (appraisalId) await writeStatus(appraisalId, 'draft');
    },
    async delete() {
      const isConfirmed = await confirm({
        title: t('appraisals.delete.title'),
        message: t('editor.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await autosave.deleteAppraisal();
      isDeletedRef.current = true;
      navigation.goBack();
    },
  };

  return useAction((command: EditorCommand) => handlers[command]());
}
