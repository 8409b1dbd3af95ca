import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import {
  formatAssignment,
  getColumnName,
  listAssignmentChoices,
  listSampleCells,
} from '../../utils/csv/describeColumns';
import type { ColumnAssignment, CsvTable } from '../../utils/csv/types';

interface ColumnListProps {
  table: CsvTable;
  assignments: ColumnAssignment[];
  onChange: (columnIndex: number, assignment: ColumnAssignment) => void;
}

/** Memoized, because its pickers would otherwise render at each progress step and keystroke. */
export const ColumnList = memo(function ColumnList({
  table,
  assignments,
  onChange,
}: ColumnListProps): ReactElement {
  const usedCount = assignments.filter(({ field }) => field !== null).length;
  return (
    <Section
      title={`Columns · ${usedCount} of ${assignments.length} imported`}
      footnote="Tap a column’s meaning to change it."
    >
      <ListGroup>
        {assignments.map((assignment, index) => (
          <ColumnRow
            key={index}
            name={getColumnName(table, index)}
            samples={listSampleCells(table, index)}
            assignment={assignment}
            onChange={(newAssignment) => onChange(index, newAssignment)}
          />
        ))}
      </ListGroup>
    </Section>
  );
});

interface ColumnRowProps {
  name: string;
  samples: string[];
  assignment: ColumnAssignment;
  onChange: (assignment: ColumnAssignment) => void;
}

function ColumnRow({ name, samples, assignment, onChange }: ColumnRowProps): ReactElement {
  const choices = listAssignmentChoices(assignment);
  return (
    <Row style={styles.row}>
      <Column gap="none" fill>
        <Text variant="bodyMedium" color={assignment.field ? 'text' : 'textMuted'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {samples.join(' · ') || 'Empty'}
        </Text>
      </Column>
      <View style={styles.select}>
        <SelectField
          variant={assignment.field ? 'link' : 'pill'}
          label={`Meaning of ${name}`}
          options={[...choices.keys()].map((label) => ({ value: label, label }))}
          value={formatAssignment(assignment)}
          onChange={(label) => onChange(choices.get(label) ?? assignment)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  select: { maxWidth: '58%' },
});
