import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../ports';

/** iOS draws its picker inline, so this adds the sheet and the buttons. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, valueMs, maximumMs, onConfirm, onCancel } = props;
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const [chosenMs, setChosenMs] = useState(valueMs);
  // The keyboard is a window above every modal, and would cover the wheel.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        onPress={onCancel}
      />
      <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Button contentStyle={styles.button} onPress={onCancel}>
            Cancel
          </Button>
          <Text role="heading" variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          <Button contentStyle={styles.button} onPress={() => onConfirm(chosenMs)}>
            Done
          </Button>
        </View>
        <NativePicker
          mode={mode}
          display="spinner"
          themeVariant={dark ? 'dark' : 'light'}
          value={new Date(chosenMs)}
          maximumDate={maximumMs === undefined ? undefined : new Date(maximumMs)}
          onValueChange={(_event, date) => setChosenMs(date.getTime())}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  sheet: { marginTop: 'auto', borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: 44 },
  picker: { alignSelf: 'center' },
});
