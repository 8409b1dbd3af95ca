import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useFocusState } from '../hooks/useFocusState';
import { FieldError } from './FieldError';
import { Row } from './Stack';
import { getMaxFontScale, Text } from './Text';
import { INPUT_TEXT_STYLES, RADII, SPACING } from './theme/tokens';
import { createThemedStyles, useColors } from './theme/useTheme';

/** Gives an empty line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

interface NumberTileProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  unit?: string;
  /** Shown before the value: the "<" or ">" of a test-kit bound. */
  prefix?: string;
  tone?: 'neutral' | 'success' | 'danger';
  /** Shown to the right of the label. */
  status?: ReactNode;
  /** A string, which `error` replaces, or a control such as a link. */
  hint?: ReactNode;
  error?: string | null;
  ref?: Ref<TextInput | null>;
}

/** A large numeric input. It fills its share of a `Row`, and a tap anywhere on it focuses the input. */
export function NumberTile(props: NumberTileProps): ReactElement {
  const {
    label,
    value,
    unit,
    prefix,
    tone = 'neutral',
    status,
    hint,
    error,
    placeholder = '–',
    ref,

    ...inputProps
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, focusHandlers] = useFocusState(inputProps);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.tile, styles[tone], isFocused && styles.focused, !!error && styles.invalid]}
    >
      <Row gap="xs" justify="space-between" wrap>
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
        {status}
      </Row>
      <Row gap="none">
        {prefix !== undefined && <Text variant="fieldValue">{prefix}</Text>}
        <View style={[styles.inputArea, !value && !placeholder && !isFocused && styles.blankInputArea]}>
          {/* An invisible copy of the value positions the unit, because an input cannot size itself to its text. */}
          <Text aria-hidden variant="fieldValue" color="transparent" numberOfLines={1}>
            {value || placeholder || ZERO_WIDTH_SPACE}
          </Text>
          <Text aria-hidden variant="secondary" color="textMuted" numberOfLines={1}>
            {unit}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-disabled={inputProps.editable === false}
            accessibilityHint={unit}
            value={value}
            keyboardType="decimal-pad"
            returnKeyType="done"
            maxLength={10}
            selectTextOnFocus
            placeholder={isFocused ? '' : placeholder}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.water}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={getMaxFontScale('fieldValue')}

            style={[StyleSheet.absoluteFill, styles.input]}
            {...inputProps}
            {...focusHandlers}
          />
        </View>
      </Row>
      {!!error && <FieldError message={error} style={styles.error} />}
      {typeof hint !== 'string' && hint}
      {typeof hint === 'string' && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  neutral: { backgroundColor: colors.surface, borderColor: colors.border },
  success: { backgroundColor: colors.successContainer, borderColor: colors.successContainer },
  danger: { backgroundColor: colors.dangerContainer, borderColor: colors.dangerContainer },
  focused: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 2, borderColor: colors.primary },
  invalid: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 2, borderColor: colors.danger },
  label: { flexShrink: 1 },
  error: { paddingHorizontal: 0 },
  blankInputArea: { gap: 0 },
  inputArea: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs, overflow: 'hidden' },
  input: { ...INPUT_TEXT_STYLES.number, width: '100%', padding: 0, color: colors.text },
}));
