import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { AdditionsErrorNotice } from '../../components/dosing/AdditionsErrorNotice';
import { EmptyState } from '../../components/EmptyState';
import { ReadingGate } from '../../components/readings/ReadingGate';
import { Skeleton } from '../../components/Skeleton';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useDosingContext } from '../../hooks/useDosingContext';
import { useHasPro } from '../../hooks/useHasPro';
import { isTooOldToUse, MAX_MEASUREMENT_AGE_DAYS } from '../../utils/dosing/waterEstimate';
import type { RootScreenProps } from '../navigation/routes';
import { CorrectionsFrame, type CorrectionsSubject } from './CorrectionsFrame';
import { PlanView } from './PlanView';
import { SafetySheet } from './SafetySheet';

export function CorrectionsScreen({ route }: RootScreenProps<'Corrections'>): ReactElement {
  return (
    <ReadingGate locator={route.params} title="Corrections">
      {({ context, reading }) =>
        reading.deletedAt === null ? (
          <>
            <Corrections key={reading.id} poolContext={context} reading={reading} />
            <SafetySheet />
          </>
        ) : (
          <UnavailableScreen recordName="reading" />
        )
      }
    </ReadingGate>
  );
}

function Corrections(subject: CorrectionsSubject): ReactElement {
  const hasPro = useHasPro(subject.poolContext.property.id);
  return hasPro ? <UnlockedCorrections {...subject} /> : <LockedCorrections {...subject} />;
}

function UnlockedCorrections(subject: CorrectionsSubject): ReactElement {
  const { context, hasFailed, retry } = useDosingContext(subject.poolContext, subject.reading);
  if (!context) {
    return (
      <CorrectionsFrame {...subject}>
        {hasFailed ? <AdditionsErrorNotice onRetry={retry} /> : <Skeleton />}
      </CorrectionsFrame>
    );
  }
  if (isTooOldToUse(subject.reading, context.nowMs)) {
    return (
      <CorrectionsFrame {...subject}>
        <EmptyState
          icon={CalendarX}
          title="No plan for this reading"
          message={`It is more than ${MAX_MEASUREMENT_AGE_DAYS} days old.`}
        />
      </CorrectionsFrame>
    );
  }
  return <PlanView {...subject} dosingContext={context} />;
}

function LockedCorrections(subject: CorrectionsSubject): ReactElement {
  const navigation = useNavigation();
  return (
    <CorrectionsFrame
      {...subject}
      footer={
        <Button label="See Pro" onPress={() => navigation.navigate('Upgrade', { reason: 'corrections' })} />
      }
    >
      <EmptyState
        icon={Lock}
        title="Guided corrections are part of Pro"
        message="Get the products, amounts and waits in the right order, with each step counting the ones before it."
      />
    </CorrectionsFrame>
  );
}
