import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { RADII, SIZES } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import type { Bound } from '../../utils/records/types';
import { BOUND_SYMBOLS } from '../../utils/units/parameterUnits';
import type { InputId } from './useInputFocus';

const BOUND_WORDS: Record<Bound, string> = { below: 'Below', above: 'Above' };

interface ToolbarKeysProps {
  previousInputId: InputId | undefined;
  nextInputId: InputId | undefined;
  focusInput: (inputId: InputId) => void;
  bound: Bound | null;
  /** Absent for an input that is not a test result. */
  onToggleBound?: (bound: Bound) => void;
  /** Leaves the rest of the row free for Save. */
  isCompact: boolean;
}

/** Supplies what a numeric keypad lacks: a way to the next field, and "<" and ">". Put it in a `Row`. */
export const ToolbarKeys = memo(function ToolbarKeys(props: ToolbarKeysProps): ReactElement {
  const { previousInputId, nextInputId, focusInput, bound, onToggleBound, isCompact } = props;
  const styles = useStyles();
  const next = {
    icon: ChevronDown,
    label: 'Next',
    variant: 'tonal',
    isDisabled: !nextInputId,
    onPress: () => nextInputId && focusInput(nextInputId),
  } as const;
  return (
    <>
      {onToggleBound && (
        <>
          <BoundKey bound="below" isSelected={bound === 'below'} onToggle={onToggleBound} />
          <BoundKey bound="above" isSelected={bound === 'above'} onToggle={onToggleBound} />
        </>
      )}
      {!isCompact && <View style={styles.spacer} />}
      <IconButton
        icon={ChevronUp}
        label="Previous"
        variant="tonal"
        isDisabled={!previousInputId}
        onPress={() => previousInputId && focusInput(previousInputId)}
      />
      {isCompact ? <IconButton {...next} /> : <Button {...next} size="pill" />}
    </>
  );
});

interface BoundKeyProps {
  bound: Bound;
  isSelected: boolean;
  onToggle: (bound: Bound) => void;
}

/** Has a word below its symbol, which alone would look like Previous or Next. */
function BoundKey({ bound, isSelected, onToggle }: BoundKeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${BOUND_WORDS[bound]} the kit’s range`}
      aria-checked={isSelected}
      onPress={() => onToggle(bound)}
      style={[styles.bound, isSelected && styles.selectedBound]}
    >
      <Text
        variant="cardTitle"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1}
        style={styles.symbol}
      >
        {BOUND_SYMBOLS[bound]}
      </Text>
      <Text variant="tab" color={isSelected ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={1}>
        {BOUND_WORDS[bound]}
      </Text>
    </Touchable>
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
  symbol: { marginVertical: -3 },
  spacer: { flex: 1 },
}));
