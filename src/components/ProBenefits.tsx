import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

const BENEFITS = [
  { icon: FileText, title: 'Inspector-ready PDFs', detail: 'One tap, even without a signal' },
  { icon: ListChecks, title: 'Step-by-step corrections', detail: 'pH and alkalinity worked out together' },
  { icon: FlaskConical, title: 'Every product in the calculator', detail: 'With what else each one changes' },
];

export function ProBenefits(): ReactElement {
  return (
    <Column>
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title}>
          <IconTile icon={icon} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
