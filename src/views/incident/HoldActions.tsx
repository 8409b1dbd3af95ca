import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import type { HoldPhase } from '../../utils/compliance/contamination';
import type { HoldUpdates } from './useHoldUpdates';

interface HoldActionsProps {
  poolId: string;
  phase: HoldPhase;
  canStart: boolean;
  updates: HoldUpdates;
}

function MainAction({ poolId, phase, canStart, updates }: HoldActionsProps): ReactElement {
  const navigation = useNavigation();
  if (phase === 'complete') {
    return <Button label="Finish the response" isLoading={updates.isSaving} onPress={updates.finish} />;
  }
  if (canStart) {
    const label = phase === 'interrupted' ? 'Start the hold again' : 'Start the hold';
    return <Button label={label} icon={Timer} isLoading={updates.isSaving} onPress={updates.start} />;
  }
  return (
    <Button
      label="Log a reading"
      icon={Plus}
      onPress={() => navigation.navigate('ReadingEntry', { poolId })}
    />
  );
}

export function HoldActions(props: HoldActionsProps): ReactElement {
  return (
    <>
      {props.updates.hasFailed && <SaveFailedNotice />}
      <MainAction {...props} />
    </>
  );
}
