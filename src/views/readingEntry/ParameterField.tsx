import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberTile } from '../../components/NumberTile';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { splitBound } from '../../utils/readings/readingInput';
import { PARAMETERS } from '../../utils/records/parameters';
import type { ParameterId } from '../../utils/records/types';
import type { TargetStatus } from '../../utils/targets/targetStatus';
import { BOUND_SYMBOLS } from '../../utils/units/parameterUnits';
import type { InputControls, InputId } from './useInputFocus';

const STATUS_TONES = { low: 'danger', high: 'danger', onTarget: 'success', unknown: 'neutral' } as const;

interface ParameterFieldProps extends InputControls {
  parameterId: ParameterId;
  text: string;
  /** The unit, and what else belongs beside the value. */
  unitText: string;
  targetText: string;
  status: TargetStatus;
  error: string | null;
  nextInputId: InputId;
  /** False except for `cc`. */
  isTotalChlorine: boolean;
  hasStatusLabel: boolean;
  hasAutoFocus: boolean;
  /** Selects the value on focus, so that typing replaces it. */
  isEdit: boolean;
  isEditable: boolean;
  onChange: (parameterId: ParameterId, text: string) => void;
  onToggleTotalChlorine: () => void;
}

function getLabels(
  parameterId: ParameterId,
  isTotalChlorine: boolean,
): { label: string; 'aria-label': string } {
  const { label, shortLabel } = PARAMETERS[parameterId];
  if (isTotalChlorine) {
    return { label: 'Total chlorine', 'aria-label': 'Total chlorine' };
  }
  return { label: parameterId === 'cc' ? shortLabel : label, 'aria-label': label };
}

/** Every prop is a primitive or a stable function, so a keystroke in another field does not render this one. */
export const ParameterField = memo(function ParameterField(props: ParameterFieldProps): ReactElement {
  const { parameterId, text, status, error, isTotalChlorine, isEditable, onChange } = props;
  const { bound, numberText } = splitBound(text);
  const prefix = bound ? BOUND_SYMBOLS[bound] : undefined;
  const totalChlorineLink = parameterId === 'cc' && isEditable && (
    <Touchable onPress={props.onToggleTotalChlorine} style={styles.link}>
      <Text variant="captionStrong" color="primary">
        {isTotalChlorine ? 'Enter combined instead' : 'Enter total instead'}
      </Text>
    </Touchable>
  );
  return (
    <NumberTile
      {...getLabels(parameterId, isTotalChlorine)}
      ref={(input) => props.registerInput(parameterId, input)}
      value={numberText}
      prefix={prefix}
      // A dash would run into the previous value, and read as its minus sign.
      placeholder=""
      unit={props.unitText}
      tone={STATUS_TONES[status]}
      status={<StatusIcon status={status} hasLabel={props.hasStatusLabel} />}
      hint={totalChlorineLink || props.targetText}
      error={error}
      editable={isEditable}
      autoFocus={props.hasAutoFocus}
      selectTextOnFocus={props.isEdit}
      keyboardType={parameterId === 'batherCount' ? 'number-pad' : 'decimal-pad'}
      // Any other return key makes iOS add its own bar above the keypad, below the form's toolbar.
      returnKeyType="default"
      submitBehavior="submit"
      onSubmitEditing={() => props.focusInput(props.nextInputId)}
      onFocus={() => props.onInputFocus(parameterId)}
      onChangeText={(typed) =>
        onChange(parameterId, splitBound(typed).bound ? typed : (prefix ?? '') + typed)
      }
      onKeyPress={({ nativeEvent }) => {
        if (nativeEvent.key === 'Backspace' && text === prefix) {
          onChange(parameterId, '');
        }
      }}
    />
  );
});

const styles = StyleSheet.create({
  // The padding makes the link 44 points high, and the margins keep the tile as high as its neighbor.
  link: { alignSelf: 'flex-start', paddingTop: 7, paddingBottom: 20, marginTop: -7, marginBottom: -20 },
});
