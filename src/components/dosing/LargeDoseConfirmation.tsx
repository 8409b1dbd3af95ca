import { type ReactElement, type ReactNode, useState } from 'react';
import { describeLargeDose } from '../../utils/dosing/describeDose';
import type { DosingContext } from '../../utils/dosing/types';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface LargeDoseConfirmationProps {
  /** Null for a dose that needs no confirmation. */
  ceilingMultiple: number | null;
  context: DosingContext;
  children: ReactNode;
}

/** Hides a large dose until the user has checked its inputs. A dose that has grown since asks again. */
export function LargeDoseConfirmation({
  ceilingMultiple,
  context,
  children,
}: LargeDoseConfirmationProps): ReactElement {
  const [confirmedMultiple, setConfirmedMultiple] = useState(0);
  if (ceilingMultiple === null || ceilingMultiple <= confirmedMultiple) {
    return <>{children}</>;
  }
  return (
    <Notice tone="warning" title="This is a large dose" message={describeLargeDose(ceilingMultiple, context)}>
      <Button
        label="I checked, show the dose"
        variant="outline"
        size="small"
        onPress={() => setConfirmedMultiple(ceilingMultiple)}
      />
    </Notice>
  );
}
