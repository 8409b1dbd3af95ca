import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { quoteCell } from '../../utils/csv/cells';
import { type ImportPreview, isSamePoolName } from '../../utils/csv/previewImport';
import { formatCount } from '../../utils/text';
import type { Answers } from './useImportPreview';

interface SourcePoolQuestionProps {
  preview: ImportPreview;
  /** The pool that receives the readings. */
  poolName: string;
  onChange: (changes: Answers) => void;
}

export function SourcePoolQuestion({
  preview,
  poolName,
  onChange,
}: SourcePoolQuestionProps): ReactElement | null {
  const { poolNames, sourcePoolName } = preview;
  if (poolNames.length <= 1) {
    const [name] = poolNames;
    return name && !isSamePoolName(name, poolName) ? (
      <Notice
        tone="warning"
        message={`The file says that these readings are from ${quoteCell(name)}. They will be added to ${poolName}.`}
      />
    ) : null;
  }
  const choices = [
    ...(sourcePoolName === undefined ? [{ name: undefined, label: 'Choose a pool' }] : []),
    ...poolNames.map((name) => ({ name, label: name || 'Rows without a pool' })),
    { name: null, label: 'All of them together' },
  ];
  return (
    <Section
      title="Which pool’s rows?"
      titleColor={sourcePoolName === undefined ? 'warning' : 'textMuted'}
      footnote={`This file has rows of ${formatCount(poolNames.length, 'pool')}. Import it once for each.`}
    >
      <ListGroup>
        <SelectField
          label="Rows of"
          options={choices.map(({ label }, index) => ({ value: String(index), label }))}
          value={String(choices.findIndex(({ name }) => name === sourcePoolName))}
          onChange={(index) => onChange({ sourcePoolName: choices[Number(index)]?.name })}
        />
      </ListGroup>
    </Section>
  );
}
