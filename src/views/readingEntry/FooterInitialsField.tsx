import { memo, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { INPUT_TEXT_STYLES, RADII, SIZES, SPACING } from '../../components/theme/tokens';
import { createThemedStyles, useColors } from '../../components/theme/useTheme';
import type { InputControls } from './useInputFocus';

const MAX_FONT_SCALE = 1.2;

interface FooterInitialsFieldProps extends Omit<InputControls, 'focusInput'> {
  label: string;
  text: string;
  isActive: boolean;
  isInvalid: boolean;
  isEditable: boolean;
  onChange: (inputId: 'initials', text: string) => unknown;
}

/** The input fills the box and the label lies over it, so the whole box is the touch target. */
export const FooterInitialsField = memo(function FooterInitialsField(
  props: FooterInitialsFieldProps,
): ReactElement {
  const { label, text, isActive, isInvalid, isEditable, onChange, registerInput, onInputFocus } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, isActive && styles.active, isInvalid && styles.invalid]}>
      <TextInput
        ref={(input) => registerInput('initials', input)}
        aria-label={label}
        aria-disabled={!isEditable}
        value={text}
        editable={isEditable}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        selectionColor={colors.water}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => onInputFocus('initials')}
        onChangeText={(typed) => onChange('initials', typed)}
        style={styles.input}
      />
      <View aria-hidden style={styles.label}>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  box: { width: 88, borderWidth: 1, borderColor: colors.border, borderRadius: RADII.field },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  label: { position: 'absolute', top: 5, left: SPACING.md, pointerEvents: 'none' },
  input: {
    ...INPUT_TEXT_STYLES.initials,
    flexGrow: 1,
    minHeight: SIZES.button - 2,
    paddingTop: 22,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    color: colors.text,
  },
}));
