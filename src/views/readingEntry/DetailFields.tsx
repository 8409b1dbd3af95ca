import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../components/theme/tokens';
import { formatCheck } from '../../utils/readings/readingChanges';
import { CHECK_LABELS } from '../../utils/records/parameters';
import type { CheckId } from '../../utils/records/types';
import type { InputControls } from './useInputFocus';

interface CheckFieldProps {
  checkId: CheckId;
  value: boolean | null;
  isEditable: boolean;
  onChange: (checkId: CheckId, value: boolean | null) => unknown;
}

/** Starts unanswered, because "No" for the main drain closes the pool. A second tap clears the answer. */
export const CheckField = memo(function CheckField({
  checkId,
  value,
  isEditable,
  onChange,
}: CheckFieldProps): ReactElement {
  return (
    <Row gap="sm" role="radiogroup" aria-label={CHECK_LABELS[checkId]} style={styles.check}>
      <Text variant="bodyMedium" style={styles.checkLabel}>
        {CHECK_LABELS[checkId]}
      </Text>
      {[true, false].map((answer) => (
        <Chip
          key={String(answer)}
          label={formatCheck(answer)}
          isSelected={value === answer}
          isDisabled={!isEditable}
          onPress={() => onChange(checkId, value === answer ? null : answer)}
        />
      ))}
    </Row>
  );
});

const TEXT_INPUT_PROPS = {
  note: { label: 'Note', placeholder: 'Water clarity, weather, anything unusual', multiline: true },
  testerInitials: { label: 'Tested by', autoCapitalize: 'characters', autoCorrect: false },
} as const;

interface ReadingTextFieldProps extends Omit<InputControls, 'focusInput'> {
  inputId: keyof typeof TEXT_INPUT_PROPS;
  text: string;
  error: string | undefined;
  isEditable: boolean;
  onChange: (inputId: string, text: string) => unknown;
}

export const ReadingTextField = memo(function ReadingTextField(props: ReadingTextFieldProps): ReactElement {
  const { inputId, text, error, isEditable, onChange, registerInput, onInputFocus } = props;
  return (
    <TextField
      {...TEXT_INPUT_PROPS[inputId]}
      ref={(input) => registerInput(inputId, input)}
      value={text}
      error={error}
      editable={isEditable}
      onFocus={() => onInputFocus(inputId)}
      onChangeText={(typed) => onChange(inputId, typed)}
    />
  );
});

const styles = StyleSheet.create({
  check: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  checkLabel: { flex: 1 },
});
