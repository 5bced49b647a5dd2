import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Screens stay mounted behind others, so only the focused one sets the status bar. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
