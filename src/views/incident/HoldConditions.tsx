import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { HoldCondition } from '../../utils/compliance/contamination';

const STATUS_STYLES = {
  met: { source: CircleCheck, color: 'success' },
  unmet: { source: CircleX, color: 'danger' },
  untested: { source: CircleDashed, color: 'textMuted' },
} as const;

function describeCondition({ status, measuredText }: HoldCondition): string {
  if (measuredText === null) {
    return 'Not tested since it happened';
  }
  return `${status === 'met' ? 'Met' : 'Not met'}: ${measuredText}`;
}

export function HoldConditions({ conditions }: { conditions: HoldCondition[] }): ReactElement {
  return (
    <Section
      title="For the whole hold"
      footnote="Keep the filtration on, and use only liquid chlorine or cal-hypo. These are the CDC’s figures; check your local code."
    >
      <ListGroup>
        {conditions.map((condition) => (
          <ListRow
            key={condition.parameterId}
            title={condition.label}
            subtitle={describeCondition(condition)}
            leading={<Icon size={24} {...STATUS_STYLES[condition.status]} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
