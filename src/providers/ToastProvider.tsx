import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../components/ui/Banner';
import { radius, readableWidth, shadows, spacing } from '../config/theme';

const DURATION_MS = { success: 2500, info: 5000, error: 8000 };

interface Toast {
  tone: keyof typeof DURATION_MS;
  message: string;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns the function that shows a toast. A toast is below any open sheet, so a sheet shows its own errors. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <View style={styles.toast}>
            <Banner tone={toast.tone} title={toast.message} />
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: { ...readableWidth, borderRadius: radius.control, boxShadow: shadows.floating },
});
