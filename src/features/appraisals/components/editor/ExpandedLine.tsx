import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from '../../../../components/layout/Divider';
import { Row } from '../../../../components/layout/Stack';
import { Amount } from '../../../../components/ui/Amount';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { colors, spacing } from '../../../../config/theme';
import { useConfirm } from '../../../../providers/ConfirmProvider';
import { calculateLineTotal } from '../../../../utils/totals';
import { useEditorActions } from '../../hooks/useEditor';
import { isBlankLine, type LineDraft } from '../../rules/appraisalDraft';
import { LineDescriptionFields } from './LineDescriptionFields';
import { LinePhotos } from './LinePhotos';
import { LinePriceFields } from './LinePriceFields';

interface ExpandedLineProps extends Pick<ViewProps, 'onLayout'> {
  line: LineDraft;
}

export const ExpandedLine = memo(function ExpandedLine({ line, onLayout }: ExpandedLineProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { removeLine } = useEditorActions();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      isBlankLine(line) ||
      (await confirm({
        title: t('editor.removeTitle'),
        message: t('editor.removeMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) removeLine(line.key);
  }

  return (
    <View onLayout={onLayout}>
      <Card style={styles.card}>
        <LineDescriptionFields line={line} />
        <LinePriceFields line={line} />
        <LinePhotos line={line} />
        <Divider />
        <Row justify="space-between" isWrapping>
          <Button
            label={t('editor.removeItem')}
            icon="trash-outline"
            variant="dangerLink"
            isCompact
            onPress={confirmRemoval}
            style={styles.remove}
          />
          <Amount value={calculateLineTotal(line.values)} isVoided={line.values.withdrawn} />
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderColor: colors.title, paddingBottom: spacing.sm },
  remove: { paddingHorizontal: 0 },
});
