import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { PurchaseOutcome } from '../../store/billing/thunks';

/** Explains a purchase that did not end in Pro. A cancelled one needs no explanation. */
export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome | null }): ReactElement | null {
  switch (outcome?.status) {
    case 'pending':
      return (
        <Notice
          icon={Hourglass}
          title="Waiting for approval"
          message="Pro starts by itself once the store confirms the payment."
        />
      );
    case 'unverified':
      return (
        <Notice
          tone="warning"
          title="Paid, but not confirmed yet"
          message="Clearwell keeps trying, and Pro starts by itself. You won’t be charged again."
        />
      );
    case 'offline':
      return (
        <Notice
          tone="warning"
          title="The store couldn’t be reached"
          message="Check your connection and try again."
        />
      );
    case 'refused':
      return <Notice tone="danger" message={outcome.message} />;
    default:
      return null;
  }
}
