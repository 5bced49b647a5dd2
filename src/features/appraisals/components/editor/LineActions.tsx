import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../../components/layout/Stack';
import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { spacing } from '../../../../config/theme';
import { MAX_LINE_COUNT } from '../../../../constants/limits';
import { useAction } from '../../../../hooks/useAction';
import { useEditorActions, useEditorState } from '../../hooks/useEditor';
import { isBlankLine, type LineDraft } from '../../rules/appraisalDraft';

export function LineActions({ line }: { line: LineDraft }): ReactElement {
  const { t } = useTranslation();
  const { duplicateLine, removeLine, withdrawLine } = useEditorActions();
  const isFull = useEditorState((state) => state.lines.length >= MAX_LINE_COUNT);
  const removal = useAction(async () => removeLine(line.key));
  const withdrawal = useAction(async () => withdrawLine(line.key));
  const isBlank = isBlankLine(line);
  return (
    <Row gap="none" style={styles.row}>
      <IconButton icon="trash-outline" color="error" label={t('editor.removeItem')} onPress={removal.run} />
      <IconButton
        icon="copy-outline"
        label={t('editor.duplicateItem')}
        isDisabled={isBlank || isFull}
        onPress={() => duplicateLine(line.key)}
      />
      {!isBlank && !line.values.withdrawn && (
        <Button
          label={t('editor.withdraw')}
          variant="link"
          isCompact
          onPress={withdrawal.run}
          style={styles.withdraw}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, marginLeft: -spacing.md },
  withdraw: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
