import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../../../components/forms/Field';
import { Row } from '../../../../components/layout/Stack';
import { Amount } from '../../../../components/ui/Amount';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { Text } from '../../../../components/ui/Text';
import { spacing } from '../../../../config/theme';
import { describeError } from '../../../../utils/describeError';
import { calculateTotal, countItems } from '../../../../utils/totals';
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
  const activeValues = getActiveValues(lines);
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
      <Row justify="space-between" gap="none" isWrapping>
        <Text variant="small" color="secondary">
          {`${t('common.total')} · ${t('common.itemCount', { count: countItems(activeValues) })}`}
        </Text>
        <Amount testID="editor-total" variant="largeAmount" value={calculateTotal(activeValues)} />
      </Row>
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
