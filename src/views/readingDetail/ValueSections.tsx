import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { PoolContext } from '../../hooks/usePoolContext';
import { formatCheck } from '../../utils/readings/readingChanges';
import { CHECK_IDS, CHECK_LABELS } from '../../utils/records/parameters';
import type { Reading } from '../../utils/records/types';
import { type EvaluatedValue, evaluateReading, isOutOfTarget } from '../../utils/targets/targetStatus';
import { ValueRow } from './ValueRow';

export function ValueSections({
  reading,
  context,
}: {
  reading: Reading;
  context: PoolContext;
}): ReactElement {
  const { ranges, units } = context;
  const values = evaluateReading(reading, ranges, units);
  const renderRow = (value: EvaluatedValue) => (
    <ValueRow key={value.parameterId} {...value} range={ranges[value.parameterId]} units={units} />
  );
  const flaggedRows = values.filter(({ status }) => isOutOfTarget(status)).map(renderRow);
  const onTargetRows = values.filter(({ status }) => status === 'onTarget').map(renderRow);
  const checkRows = CHECK_IDS.flatMap((checkId) => {
    const answer = reading[checkId];
    return answer === null ? (
      []
    ) : (
      <ListRow
        key={checkId}
        title={CHECK_LABELS[checkId]}
        trailing={<Text variant="cardTitle">{formatCheck(answer)}</Text>}
      />
    );
  });
  const otherRows = [...values.filter(({ status }) => status === 'unknown').map(renderRow), ...checkRows];
  const sections = [
    { title: `${flaggedRows.length} out of target`, titleColor: 'danger', rows: flaggedRows },
    { title: 'On target', titleColor: 'textMuted', rows: onTargetRows },
    { title: 'Also recorded', titleColor: 'textMuted', rows: otherRows },
  ] as const;
  return (
    <>
      {sections
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, titleColor, rows }) => (
          <Section key={title} title={title} titleColor={titleColor}>
            <ListGroup>{rows}</ListGroup>
          </Section>
        ))}
    </>
  );
}
