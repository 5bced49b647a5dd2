import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, readableWidth, spacing } from '../../config/theme';
import { Text } from '../ui/Text';

const STEPS = ['quote', 'customer', 'consent', 'complete'] as const;
export type PurchaseStep = (typeof STEPS)[number];

export function StepProgress({ step }: { step: PurchaseStep }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(step);
  const label = t('common.steps.position', { step: currentIndex + 1, name: t(`common.steps.${step}`) });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View
            style={[styles.bar, index < currentIndex && styles.finished, name === step && styles.current]}
          />
          <Text
            variant={name === step ? 'captionStrong' : 'caption'}
            color={name === step ? 'title' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.1}
          >
            {t(`common.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...readableWidth,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  finished: { backgroundColor: colors.primary },
  current: { backgroundColor: colors.title },
});
