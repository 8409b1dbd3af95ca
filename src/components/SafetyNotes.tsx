import Brush from 'lucide-react-native/icons/brush-cleaning';
import Fan from 'lucide-react-native/icons/fan';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

const SAFETY_NOTES = [
  {
    icon: ShieldAlert,
    tone: 'warning',
    title: 'Never mix chemicals',
    text: 'Acid and chlorine release toxic gas, and two kinds of chlorine can catch fire. Add chemical to water, never water to chemical.',
  },
  {
    icon: FileText,
    title: 'Follow the product label',
    text: 'If the label and the app disagree, the label wins. Wear gloves and eye protection.',
  },
  {
    icon: Fan,
    title: 'Keep the pump running',
    text: 'Add one product at a time, with circulation on and swimmers out.',
  },
  { icon: Brush, title: 'Brush after adding', text: 'Granules that settle can bleach or etch the surface.' },
  {
    icon: TestTube,
    title: 'Retest',
    text: 'Every dose is an estimate. Wait, then test again before you add more.',
  },
  {
    icon: Scale,
    title: 'Use your judgment',
    text: 'Clearwell supports, and does not replace, professional judgment and your local code.',
  },
] as const;

export function SafetyNotes(): ReactElement {
  return (
    <ListGroup>
      {SAFETY_NOTES.map((note) => (
        <ListRow
          key={note.title}
          title={note.title}
          subtitle={note.text}
          leading={<IconTile icon={note.icon} tone={'tone' in note ? note.tone : 'primary'} />}
        />
      ))}
    </ListGroup>
  );
}
