import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableWidth, spacing } from '../../config/theme';
import { FormScrollView } from './FormScrollView';

export interface PageProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** `scroll` adds gutters and gaps. `fill` leaves both, and scrolling, to the children. */
  layout?: 'scroll' | 'fill';
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen: a header, a body that avoids the keyboard, and a sticky footer. */
export function Page({ header, children, footer, layout = 'scroll', scrollRef }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header}
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <FormScrollView
          ref={scrollRef}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </FormScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { ...readableWidth, flex: 1 },
  content: { ...readableWidth, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { ...readableWidth, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
