import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SIZES, SPACING } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import type { MemberList } from '../../utils/api/types';
import { hasLargerPlan } from '../../utils/billing/plans';

type Seats = Omit<MemberList, 'members'>;

function describeSeats({ seatLimit, usedSeatCount }: Seats): string | null {
  if (usedSeatCount < seatLimit) {
    return null;
  }
  if (usedSeatCount === 0) {
    return 'Each person you invite takes one seat.';
  }
  return usedSeatCount > seatLimit
    ? 'Everyone here keeps their access. New invites need a free seat.'
    : 'Removing a member or cancelling an invite frees a seat.';
}

export function SeatMeter({ seatLimit, usedSeatCount }: Seats): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const explanation = describeSeats({ seatLimit, usedSeatCount });
  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap="none" wrap style={styles.heading}>
        <Text variant="bodyStrong">
          {seatLimit === 0 ? 'Your plan has no seats' : `${usedSeatCount} of ${seatLimit} seats used`}
        </Text>
        {hasLargerPlan(seatLimit) && (
          <Button
            label="Add seats"
            variant="text"
            size="small"
            style={styles.link}
            onPress={() => navigation.navigate('Upgrade', { reason: 'seats' })}
          />
        )}
      </Row>
      {seatLimit > 0 && (
        <Row gap="xs" aria-hidden>
          {Array.from({ length: seatLimit }, (_, index) => (
            <View key={index} style={[styles.seat, index < usedSeatCount && styles.usedSeat]} />
          ))}
        </Row>
      )}
      {explanation !== null && (
        <Text variant="secondary" color="textMuted">
          {explanation}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  heading: { minHeight: SIZES.touchTarget },
  link: { paddingHorizontal: 0 },
  seat: { flex: 1, height: 8, borderRadius: RADII.pill, backgroundColor: colors.border },
  usedSeat: { backgroundColor: colors.primary },
}));
