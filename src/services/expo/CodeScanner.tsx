import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { colors, radius } from '../../config/theme';

/** Requests camera access on mount, and calls `onScan` once for each different QR code in view. */
export function CodeScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: true });
  const previousTextRef = useRef<string | null>(null);

  // Android keeps the process alive when access is granted in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  function reportCode({ data }: { data: string }): void {
    if (data === previousTextRef.current) return;
    previousTextRef.current = data;
    onScan(data);
  }

  if (permission?.status === 'denied') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title={t('join.scanner.deniedTitle')}
        message={t('join.scanner.deniedMessage')}
      >
        <Button label={t('common.enableInSettings')} onPress={() => Linking.openSettings()} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.viewfinder}>
      {permission?.granted ? (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={reportCode}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.onPanel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
});
