import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { OptionCard } from '../../components/OptionCard';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPeriod, getPlanName } from '../../utils/billing/planLabels';
import { findPlan } from '../../utils/billing/plans';
import type { Offer } from '../../utils/platform/ports';

interface OfferCardProps {
  offer: Offer;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, isCurrent, isSelected, onPress }: OfferCardProps): ReactElement {
  const seatCount = findPlan(offer.productId)?.seatCount ?? 0;
  return (
    <OptionCard
      title={getPlanName(seatCount)}
      subtitle={seatCount === 0 ? 'Just you' : `You and ${seatCount} on each property`}
      isSelected={isSelected}
      onPress={onPress}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
            {offer.price}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            per {formatPeriod(offer.period)}
          </Text>
          {isCurrent && <Badge label="Current" tone="success" />}
        </Column>
      }
    />
  );
}
