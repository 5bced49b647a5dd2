import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSettings } from '../../../providers/RuntimeContext';
import { ApplicantMode } from './ApplicantMode';

/** Shows applicant mode instead of `children` while the lock is set. `children` stay mounted and keep their state. */
export function ApplicantGate({ children }: { children: ReactNode }): ReactElement {
  const lock = useSettings((settings) => settings.applicantLock);
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={lock !== null} style={lock ? styles.hidden : styles.fill}>
        {children}
      </View>
      {lock && <ApplicantMode lock={lock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select<ViewStyle>({
    // On iOS, `display: 'none'` unmounts the native views, and with them the stack's view controllers.
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
