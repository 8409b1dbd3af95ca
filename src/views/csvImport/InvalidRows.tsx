import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { CsvError } from '../../utils/csv/types';
import { formatCount } from '../../utils/text';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

export function InvalidRows({ errors }: { errors: CsvError[] }): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (errors.length === 0) {
    return null;
  }
  const nextCount = Math.min(errors.length - visibleCount, PAGE_SIZE);
  return (
    <Section
      title={`${formatCount(errors.length, 'invalid row')}, left out`}
      titleColor="danger"
      footnote="You can fix them in the file and import it again. The other rows won’t be added twice."
    >
      <ListGroup>
        {errors.slice(0, visibleCount).map(({ line, message }) => (
          <ListRow key={line} title={`Line ${line}`} subtitle={message} />
        ))}
        {nextCount > 0 && (
          <Button
            label={`Show ${nextCount} more`}
            variant="text"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
