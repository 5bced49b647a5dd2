import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, readableWidth, spacing } from '../../config/theme';
import { FormScrollView } from '../layout/FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DISTANCE = 60;
const SLIDE_DURATION_MS = 160;
const DISMISSAL_DELAY_MS = 80;

/** iOS refuses to present a picker, share sheet or modal until the previous modal has gone. */
export function waitForSheetDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}

interface BottomSheetProps {
  title: string;
  onClose: () => unknown;
  children: ReactNode;
}

/** Shown while mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable accessible={false} style={styles.backdrop} onPress={onClose} />
        <Animated.View testID="sheet" style={[styles.sheet, { transform: [{ translateY }] }]}>
          <View style={styles.header}>
            <Text role="heading" variant="header" color="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
          <FormScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </FormScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    ...readableWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingTop: spacing.md },
  title: { flex: 1, paddingLeft: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
