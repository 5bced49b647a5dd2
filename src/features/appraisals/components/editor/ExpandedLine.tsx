import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from '../../../../components/layout/Divider';
import { Row } from '../../../../components/layout/Stack';
import { Amount } from '../../../../components/ui/Amount';
import { Banner } from '../../../../components/ui/Banner';
import { Card } from '../../../../components/ui/Card';
import { colors, spacing } from '../../../../config/theme';
import { calculateLineTotal } from '../../../../utils/totals';
import { useEditorActions } from '../../hooks/useEditor';
import type { LineDraft } from '../../rules/appraisalDraft';
import { LineActions } from './LineActions';
import { LineDescriptionFields } from './LineDescriptionFields';
import { LinePhotos } from './LinePhotos';
import { LinePriceFields } from './LinePriceFields';

interface ExpandedLineProps extends Pick<ViewProps, 'onLayout'> {
  line: LineDraft;
}

export const ExpandedLine = memo(function ExpandedLine({ line, onLayout }: ExpandedLineProps): ReactElement {
  const { t } = useTranslation();
  const { updateLine } = useEditorActions();
  const takeBackLine = (): void => updateLine(line.key, () => ({ withdrawn: false }));
  return (
    <View onLayout={onLayout}>
      <Card style={styles.card}>
        <LineDescriptionFields line={line} />
        <LinePriceFields line={line} />
        <LinePhotos line={line} />
        {line.values.withdrawn && (
          <Banner
            tone="neutral"
            message={t('editor.withdrawn')}
            action={{ label: t('editor.takeBack'), onPress: takeBackLine }}
          />
        )}
        <Divider />
        <Row gap="none" isWrapping>
          <LineActions line={line} />
          <View style={styles.total}>
            <Amount value={calculateLineTotal(line.values)} isVoided={line.values.withdrawn} />
          </View>
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderColor: colors.title, paddingBottom: spacing.sm },
  total: { marginLeft: 'auto' },
});
