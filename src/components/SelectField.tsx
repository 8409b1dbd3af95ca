import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { SelectTrigger, type SelectVariant } from './SelectTrigger';
import { Sheet } from './Sheet';
import { INPUT_TEXT_STYLES, OPACITY } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  /** Replaces `label` while the picker is closed. */
  shortLabel?: string;
}

interface SelectFieldProps<Value extends string> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: SelectVariant;
  isDisabled?: boolean;
}

/** Opens the platform's picker: a wheel in a sheet on iOS, and a list on Android. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, options, value, variant = 'row' } = props;
  const selected = options.find((option) => option.value === value);
  const valueLabel = selected?.shortLabel ?? selected?.label ?? '';
  const trigger = <SelectTrigger variant={variant} label={label} valueLabel={valueLabel} />;
  return Platform.OS === 'ios' ? (
    <WheelSelect {...props} trigger={trigger} valueLabel={valueLabel} />
  ) : (
    <DropdownSelect {...props} trigger={trigger} />
  );
}

/** A service company has hundreds of pools, which must not render again with every keystroke in a form. */
function usePickerItems(options: readonly SelectOption<string>[]): ReactElement[] {
  return useMemo(
    () => options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />),
    [options],
  );
}

function WheelSelect<Value extends string>(
  props: SelectFieldProps<Value> & { trigger: ReactElement; valueLabel: string },
): ReactElement {
  const { label, options, value, onChange, isDisabled, trigger, valueLabel } = props;
  const styles = useStyles();
  const items = usePickerItems(options);
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  function openSheet(): void {
    setDraftValue(value);
    setIsOpen(true);
  }

  function confirmDraft(): void {
    setIsOpen(false);
    if (draftValue !== value) {
      onChange(draftValue);
    }
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={valueLabel}
        // VoiceOver has no trait for this role.
        accessibilityHint="Opens a list of choices"
        disabled={isDisabled}
        onPress={openSheet}
        style={styles.container}
      >
        {trigger}
      </Touchable>
      <Sheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Picker selectedValue={draftValue} onValueChange={setDraftValue} itemStyle={styles.wheelItem}>
          {items}
        </Picker>
        <Button label="Done" onPress={confirmDraft} />
      </Sheet>
    </>
  );
}

function DropdownSelect<Value extends string>(
  props: SelectFieldProps<Value> & { trigger: ReactElement },
): ReactElement {
  const { label, options, value, onChange, isDisabled, trigger } = props;
  const styles = useStyles();
  const items = usePickerItems(options);
  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <View aria-hidden>{trigger}</View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          enabled={!isDisabled}
          selectedValue={value}
          onValueChange={(newValue) => onChange(newValue)}
          style={styles.dropdown}
        >
          {items}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexShrink: 1, minWidth: 0 },
  disabled: { opacity: OPACITY.disabled },
  wheelItem: { ...INPUT_TEXT_STYLES.pickerItem, color: colors.text },
  // The picker lies over the trigger and takes its taps. TalkBack skips a view whose opacity is 0.
  overlay: { opacity: 0.005, overflow: 'hidden' },
  dropdown: { width: '100%', height: '100%' },
}));
