import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { HeaderPanel, type HeaderPanelProps } from './HeaderPanel';
import { Page } from './Page';

export interface TabScreenProps extends Omit<HeaderPanelProps, 'children'> {
  /** A `PanelCard`. It gives its space to the results while the keyboard is open. */
  summary?: ReactNode;
  /** A notice directly below the panel. */
  banner?: ReactNode;
  /** Search and filters, fixed above the list. */
  controls?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  summary,
  banner,
  controls,
  children,
  ...panelProps
}: TabScreenProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Page layout="fill" header={<HeaderPanel {...panelProps}>{!isKeyboardVisible && summary}</HeaderPanel>}>
      {banner}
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
