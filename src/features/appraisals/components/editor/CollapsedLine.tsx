import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../../../components/forms/Field';
import { Column, Row } from '../../../../components/layout/Stack';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { spacing } from '../../../../config/theme';
import { useEditorActions } from '../../hooks/useEditor';
import type { LineDraft } from '../../rules/appraisalDraft';
import { hasInvalidText } from '../../rules/fieldDraft';
import { LineSummary } from './LineSummary';

export const CollapsedLine = memo(function CollapsedLine({ line }: { line: LineDraft }): ReactElement {
  const { t } = useTranslation();
  const { expandLine } = useEditorActions();
  return (
    <Card onPress={() => expandLine(line.key)} style={styles.card}>
      <Row>
        <Column isFlexible>
          <LineSummary values={line.values} />
        </Column>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Row>
      {hasInvalidText(line) && <FieldMessage error={t('editor.needsCorrection')} />}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.md } });
