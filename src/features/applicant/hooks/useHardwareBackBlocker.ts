import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button and back gesture while the caller is mounted. */
export function useHardwareBackBlocker(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
