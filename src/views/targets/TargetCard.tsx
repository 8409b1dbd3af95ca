import type { FormikErrors } from 'formik';
import { memo, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { RANGE_KEYS, type RangeKey, type RangeTexts } from '../../utils/pools/targetsForm';
import { PARAMETERS } from '../../utils/records/parameters';
import type { ParameterId, UnitSystem } from '../../utils/records/types';
import { getUnitLabel } from '../../utils/units/parameterUnits';

const RANGE_LABELS: Record<RangeKey, string> = { min: 'Min', ideal: 'Ideal', max: 'Max' };

interface TargetCardProps {
  parameterId: ParameterId;
  units: UnitSystem;
  texts: RangeTexts;
  errors: FormikErrors<RangeTexts> | undefined;
  /** `path` is `<parameter>.<min|ideal|max>`. */
  onChange: (path: string, text: string) => unknown;
  registerInput: (path: string, input: TextInput | null) => void;
}

export const TargetCard = memo(function TargetCard(props: TargetCardProps): ReactElement {
  const { parameterId, units, texts, errors, onChange, registerInput } = props;
  const { label } = PARAMETERS[parameterId];
  const error = RANGE_KEYS.map((key) => errors?.[key]).find(Boolean);
  return (
    <Card>
      <Row gap="sm" align="baseline" wrap>
        <Text role="heading" variant="cardTitle">
          {label}
        </Text>
        <Text variant="secondary" color="textMuted">
          {getUnitLabel(parameterId, units)}
        </Text>
      </Row>
      <Row gap="sm">
        {RANGE_KEYS.map((key) => (
          <Column key={key} fill>
            <TextField
              ref={(input) => registerInput(`${parameterId}.${key}`, input)}
              label={RANGE_LABELS[key]}
              aria-label={`${label} ${RANGE_LABELS[key].toLowerCase()}`}
              value={texts[key]}
              placeholder="–"
              keyboardType="decimal-pad"
              maxLength={10}
              maxFontSizeMultiplier={1.3}
              selectTextOnFocus
              onChangeText={(text) => onChange(`${parameterId}.${key}`, text)}
            />
          </Column>
        ))}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
});
