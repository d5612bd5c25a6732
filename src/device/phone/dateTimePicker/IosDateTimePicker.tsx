import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS } from '@/theme/colors';
import type { DateTimePickerProps } from '../../adapters';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** The iOS picker is a view without buttons, so this puts it in a dialog. */
export function IosDateTimePicker({
  mode,
  value,
  labels,
  colorScheme,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [draftDate, setDraftDate] = useState(() => parsePickerValue(mode, value));
  const colors = COLORS[colorScheme];

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          onAccessibilityEscape={onDismiss}
        >
          <Text role="heading" style={[styles.title, { color: colors.heading }]}>
            {labels.title}
          </Text>
          <NativePicker
            mode={mode}
            value={draftDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
          <View style={styles.actions}>
            <Button title={labels.cancel} color={colors.heading} onPress={onDismiss} />
            <Button
              title={labels.confirm}
              color={colors.accent}
              onPress={() => onConfirm(formatPickerValue(mode, draftDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: { borderRadius: 24, padding: 12 },
  title: { padding: 8, fontSize: 17, fontWeight: '600' },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: 4 },
});
