import { type ReactElement, useMemo } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { OptionCard } from '../../components/OptionCard';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import {
  describeDateOrders,
  describeTemperatureUnits,
  type ExampleMeanings,
} from '../../utils/csv/describeQuestions';
import type { ImportPreview } from '../../utils/csv/previewImport';
import type { CsvTable } from '../../utils/csv/types';
import { formatCount } from '../../utils/text';
import type { Answers } from './useImportPreview';

interface FormatQuestionsProps {
  table: CsvTable;
  preview: ImportPreview;
  answers: Answers;
  onChange: (changes: Answers) => void;
}

/**
 * A question stays after it is answered, so that the answer can be changed. The temperature question can follow
 * from the answer about dates, so it stands above that one, where it is seen without scrolling.
 */
export function FormatQuestions({ table, preview, answers, onChange }: FormatQuestionsProps): ReactElement {
  const { assignments, openQuestions, fillableDateCount } = preview;
  const isDateAsked = openQuestions.includes('dateOrder') || answers.dateOrder !== undefined;
  const isTemperatureAsked =
    openQuestions.includes('temperatureUnit') || answers.temperatureUnit !== undefined;
  const dateMeanings = useMemo(
    () => (isDateAsked ? describeDateOrders(table, assignments) : null),
    [isDateAsked, table, assignments],
  );
  const temperatureMeanings = useMemo(
    () => (isTemperatureAsked ? describeTemperatureUnits(table, assignments) : null),
    [isTemperatureAsked, table, assignments],
  );
  return (
    <>
      {temperatureMeanings && (
        <ChoiceQuestion
          title="Which unit are the temperatures in?"
          options={[
            { value: 'fahrenheit', label: 'Fahrenheit' },
            { value: 'celsius', label: 'Celsius' },
          ]}
          meanings={temperatureMeanings}
          value={answers.temperatureUnit}
          onChange={(temperatureUnit) => onChange({ temperatureUnit })}
        />
      )}
      {dateMeanings && (
        <ChoiceQuestion
          title="Which comes first in the dates?"
          options={[
            { value: 'monthFirst', label: 'Month first' },
            { value: 'dayFirst', label: 'Day first' },
          ]}
          meanings={dateMeanings}
          value={answers.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {fillableDateCount > 0 && (
        <ListGroup>
          <SwitchRow
            title="Use the date of the row above"
            subtitle={`For ${formatCount(fillableDateCount, 'row')} with a time but no date`}
            value={answers.shouldFillDates ?? false}
            onChange={(shouldFillDates) => onChange({ shouldFillDates })}
          />
        </ListGroup>
      )}
    </>
  );
}

interface ChoiceQuestionProps<Choice extends string> {
  title: string;
  options: { value: Choice; label: string }[];
  meanings: ExampleMeanings<Choice>;
  value: Choice | undefined;
  onChange: (value: Choice) => void;
}

function ChoiceQuestion<Choice extends string>(props: ChoiceQuestionProps<Choice>): ReactElement {
  const { title, options, meanings, value, onChange } = props;
  return (
    <Section title={title} titleColor={value ? 'textMuted' : 'warning'}>
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionCard
            key={option.value}
            title={option.label}
            subtitle={meanings[option.value]}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
    </Section>
  );
}
