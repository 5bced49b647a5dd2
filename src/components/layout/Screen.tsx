import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableWidth, sizes, spacing } from '../../config/theme';
import { IconButton } from '../ui/IconButton';
import { QueryFallback, type QueryFallbackProps } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Page, type PageProps } from './Page';
import { StepProgress, type PurchaseStep } from './StepProgress';

interface ScreenHeaderProps {
  title: string;
  /** An `IconButton` at the right of the title. */
  headerAction?: ReactNode;
  step?: PurchaseStep;
  onBack?: () => unknown;
}

type ScreenProps = ScreenHeaderProps & Omit<PageProps, 'header'>;

/** The white header with Back. */
export function ScreenHeader({ title, headerAction, step, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="dark" />
      <View style={styles.bar}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
        <Text
          role="heading"
          variant="header"
          color="title"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{headerAction}</View>
      </View>
      {step && <StepProgress step={step} />}
    </View>
  );
}

/** A pushed screen: a `Page` with a `ScreenHeader`. */
export function Screen({ title, headerAction, step, onBack, ...pageProps }: ScreenProps): ReactElement {
  const header = <ScreenHeader title={title} headerAction={headerAction} step={step} onBack={onBack} />;
  return <Page {...pageProps} header={header} />;
}

/** A `Screen` whose query has no data yet, or has failed. */
export function PendingScreen({
  query,
  ...props
}: Pick<ScreenProps, 'title' | 'step' | 'headerAction'> & QueryFallbackProps): ReactElement {
  return (
    <Screen {...props}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  bar: {
    ...readableWidth,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
