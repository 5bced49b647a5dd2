import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, radius, sizes, spacing } from '../../../../config/theme';
import { useLanguage } from '../../../../hooks/useLanguage';
import { formatYen } from '../../../../utils/formatYen';
import { usePriceHistory } from '../../hooks/useItemHistory';

interface LastPriceButtonProps {
  itemName: string;
  onSelect: (unitPrice: number) => void;
}

export function LastPriceButton({ itemName, onSelect }: LastPriceButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const history = usePriceHistory(itemName);
  if (!history) return null;
  const price = formatYen(history.lastPrice, language);
  const minimum = formatYen(history.minimumPrice, language);
  const maximum = formatYen(history.maximumPrice, language);
  const label =
    minimum === maximum
      ? t('editor.lastPaid', { price })
      : t('editor.lastPaidWithRange', { price, minimum, maximum });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('editor.useLastPrice')}
      onPress={() => onSelect(history.lastPrice)}
      style={styles.button}
    >
      <Icon name="trending-up" size={16} color="info" />
      <Text variant="small" color="info" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  label: { flex: 1 },
});
