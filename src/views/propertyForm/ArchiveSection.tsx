import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useHasPro } from '../../hooks/useHasPro';

interface ArchiveSectionProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function ArchiveSection({ isEnabled, onChange }: ArchiveSectionProps): ReactElement {
  const navigation = useNavigation();
  const hasPro = useHasPro(null);
  return (
    <Section
      title="Monthly archive"
      footnote="Early each month, last month’s logbook is emailed to you as a PDF."
    >
      <ListGroup>
        <SwitchRow
          title="Email me each month"
          subtitle={hasPro ? undefined : 'Needs Pro'}
          icon={Mail}
          value={isEnabled}
          onChange={(shouldEnable) =>
            shouldEnable && !hasPro
              ? navigation.navigate('Upgrade', { reason: 'archive' })
              : onChange(shouldEnable)
          }
        />
      </ListGroup>
    </Section>
  );
}
