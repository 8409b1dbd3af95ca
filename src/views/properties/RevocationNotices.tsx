import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectRevocations } from '../../store/sync/selectors';
import { dismissRevocation } from '../../store/sync/thunks';

export function RevocationNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const revocations = useAppSelector(selectRevocations);
  const dismiss = useAsyncAction((propertyId: string) => dispatch(dismissRevocation(propertyId)));
  return (
    <>
      {revocations.map(({ propertyId, propertyName }) => (
        <Notice
          key={propertyId}
          tone="warning"
          title={`You no longer have access to ${propertyName}`}
          message="Its logbook was removed from this phone."
        >
          <Button label="Got it" variant="outline" size="small" onPress={() => dismiss.run(propertyId)} />
        </Notice>
      ))}
    </>
  );
}
