import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Tabs and stacked screens stay mounted, so only the focused one may set the style. */
export function ScreenStatusBar({ isOverDarkHeader = false }: { isOverDarkHeader?: boolean }) {
  return useIsFocused() ? <StatusBar style={isOverDarkHeader ? 'light' : 'auto'} /> : null;
}
