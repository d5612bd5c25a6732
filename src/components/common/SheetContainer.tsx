import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** The sibling of every screen, so VoiceOver stays inside the sheet. A nested view would not do. */
export function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/** Hides the screens from TalkBack while a sheet is open, since Android has no modal views. */
export function ScreensBehindSheets({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.screens}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  screens: { flex: 1 },
});
