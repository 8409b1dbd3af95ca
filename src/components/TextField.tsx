import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFocusState } from '../hooks/useFocusState';
import { FieldError } from './FieldError';
import { Column } from './Stack';
import { getMaxFontScale, Text } from './Text';
import { INPUT_TEXT_STYLES, OPACITY, RADII, SIZES, SPACING } from './theme/tokens';
import { createThemedStyles, useColors } from './theme/useTheme';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** A unit, shown inside the field. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,

  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, focusHandlers] = useFocusState(props);
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" color="textMuted" style={styles.note}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          props.editable === false && styles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-disabled={props.editable === false}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.water}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          // On iOS this adds a Done bar to the numeric keypads, which have no return key.
          returnKeyType={props.multiline ? 'default' : 'done'}

          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
          {...focusHandlers}
        />
        {suffix !== undefined && (
          <Text color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textMuted" style={styles.note}>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  disabled: { opacity: OPACITY.disabled },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 4,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    ...INPUT_TEXT_STYLES.text,
    color: colors.text,
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { paddingRight: 14 },
}));
