import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../../../components/forms/Field';
import { Row } from '../../../../components/layout/Stack';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { TotalRow } from '../../../../components/ui/TotalRow';
import { spacing } from '../../../../config/theme';
import { describeError } from '../../../../utils/describeError';
import { useEditor, useEditorState } from '../../hooks/useEditor';
import type { EditorCommand } from '../../hooks/useEditorCommands';
import { getActiveValues, isOverTotalCap } from '../../rules/appraisalDraft';

interface EditorFooterProps {
  canEdit: boolean;
  isDeclined: boolean;
  onCommand: (command: EditorCommand) => unknown;
}

export function EditorFooter({ canEdit, isDeclined, onCommand }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { autosave } = useEditor();
  const saveError = useEditorState((state) => state.saveError);
  const lines = useEditorState((state) => state.lines);
  return (
    <>
      {saveError && (
        <Banner
          tone="error"
          title={t('editor.saveFailed')}
          message={describeError(saveError, t)}
          action={{ label: t('common.retry'), onPress: autosave.flush }}
        />
      )}
      <TotalRow lines={getActiveValues(lines)} testID="editor-total" />
      {isOverTotalCap(lines) && <FieldMessage error={t('errors.totalTooLarge')} />}
      {canEdit && (
        <Row align="stretch">
          <Button
            label={t('editor.saveDraft')}
            variant="secondary"
            onPress={() => onCommand('saveDraft')}
            style={styles.button}
          />
          <Button
            label={t('editor.issueQuote')}
            onPress={() => onCommand('issueQuote')}
            style={[styles.button, styles.primary]}
          />
        </Row>
      )}
      {isDeclined && <Button label={t('editor.reopen')} icon="refresh" onPress={() => onCommand('reopen')} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  primary: { flexGrow: 4 },
});
