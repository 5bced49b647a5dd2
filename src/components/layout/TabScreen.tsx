import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { HeaderPanel, type HeaderPanelProps } from './HeaderPanel';
import { Page } from './Page';

interface TabScreenProps extends Omit<HeaderPanelProps, 'children'> {
  /** A `PanelCard`. It gives its space to the results while the keyboard is open. */
  summary?: ReactNode;
  /** Banners, search and filters, fixed above the list. */
  controls?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ summary, controls, children, ...panelProps }: TabScreenProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Page layout="fill" header={<HeaderPanel {...panelProps}>{!isKeyboardVisible && summary}</HeaderPanel>}>
      {controls && <View style={styles.controls}>{controls}</View>}
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
