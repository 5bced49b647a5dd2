import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../components/layout/Stack';
import { Amount } from '../../../../components/ui/Amount';
import { IconTile } from '../../../../components/ui/IconTile';
import { Text } from '../../../../components/ui/Text';
import { sizes, spacing } from '../../../../config/theme';
import { CATEGORY_ICONS } from '../../../../constants/categoryIcons';
import { useLanguage } from '../../../../hooks/useLanguage';
import { formatYen } from '../../../../utils/formatYen';
import { calculateLineTotal } from '../../../../utils/totals';
import { Thumbnail } from '../../../photos/components/Thumbnail';
import type { LineFields } from '../../repository/lineRepository';

export function LineSummary({ values }: { values: LineFields }): ReactElement {
  const { t } = useTranslation();
  const unitPrice = formatYen(values.unitPrice, useLanguage());
  const [firstHash] = values.photoUris;
  return (
    <Row gap="md">
      {firstHash ? (
        <Thumbnail hash={firstHash} size={sizes.touchTarget} />
      ) : (
        <IconTile name={CATEGORY_ICONS[values.category]} />
      )}
      <Column gap="none" isFlexible>
        <Text
          variant="bodyStrong"
          color={values.name && !values.withdrawn ? 'text' : 'muted'}
          numberOfLines={2}
          style={values.withdrawn && styles.withdrawn}
        >
          {values.name || t('editor.unnamedItem')}
        </Text>
        <Row isWrapping justify="space-between" gap="none" style={styles.priceRow}>
          <Text variant="caption" color="muted">
            {values.withdrawn
              ? t('editor.withdrawn')
              : `${values.quantity} × ${unitPrice} · ${t(`terms.condition.${values.condition}`)}`}
          </Text>
          <Amount value={calculateLineTotal(values)} isVoided={values.withdrawn} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  priceRow: { columnGap: spacing.sm },
  withdrawn: { textDecorationLine: 'line-through' },
});
