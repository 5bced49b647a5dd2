import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, shadows, spacing } from '../../config/theme';
import { Button, type ButtonProps } from './Button';

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button {...props} icon="add" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
});
