import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SIZES } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import type { Bound } from '../../utils/records/types';
import { BOUND_SYMBOLS } from '../../utils/units/parameterUnits';
import type { InputId } from './useInputFocus';

const BOUND_LABELS: [Bound, string][] = [
  ['below', 'Below the kit’s range'],
  ['above', 'Above the kit’s range'],
];

interface KeyboardToolbarProps {
  previousInputId: InputId | undefined;
  nextInputId: InputId | undefined;
  focusInput: (inputId: InputId) => void;
  bound: Bound | null;
  /** Absent for an input that is not a test result. */
  onToggleBound?: (bound: Bound) => void;
  /** Takes the remaining width. Without it, Next has room for its label. */
  saveButton?: ReactNode;
}

/** Supplies what a numeric keypad lacks: a way to the next field, and "<" and ">". */
export function KeyboardToolbar(props: KeyboardToolbarProps): ReactElement {
  const { previousInputId, nextInputId, focusInput, bound, onToggleBound, saveButton } = props;
  const styles = useStyles();
  const next = {
    icon: ChevronDown,
    label: 'Next',
    variant: 'tonal',
    isDisabled: !nextInputId,
    onPress: () => nextInputId && focusInput(nextInputId),
  } as const;
  return (
    <Row gap="xs" role="toolbar" aria-label="Keyboard">
      {onToggleBound &&
        BOUND_LABELS.map(([option, label]) => (
          <Touchable
            key={option}
            role="checkbox"
            aria-label={label}
            aria-checked={bound === option}
            onPress={() => onToggleBound(option)}
            style={[styles.bound, bound === option && styles.selectedBound]}
          >
            <Text variant="value" color={bound === option ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
              {BOUND_SYMBOLS[option]}
            </Text>
          </Touchable>
        ))}
      {!saveButton && <View style={styles.spacer} />}
      <IconButton
        icon={ChevronUp}
        label="Previous"
        variant="tonal"
        isDisabled={!previousInputId}
        onPress={() => previousInputId && focusInput(previousInputId)}
      />
      {saveButton ? <IconButton {...next} /> : <Button {...next} size="pill" />}
      {saveButton}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bound: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.small,
  },
  selectedBound: { borderColor: colors.primary, backgroundColor: colors.primary },
  spacer: { flex: 1 },
}));
