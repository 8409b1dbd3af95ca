import Building from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RoleBadge } from '../../components/RoleBadge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRole } from '../../store/records/selectors';
import { getPoolCondition, type PoolCondition, type PoolState } from '../../utils/compliance/poolCondition';
import type { Property } from '../../utils/records/types';
import { formatCount } from '../../utils/text';

function describePoolCounts(poolStates: PoolState[]): string {
  const parts = (['pool', 'spa'] as const).flatMap((kind) => {
    const count = poolStates.filter(({ pool }) => pool.kind === kind).length;
    return count > 0 ? [formatCount(count, kind)] : [];
  });
  return parts.join(' · ') || 'No pools yet';
}

function getConditionBadges(poolStates: PoolState[]): ComponentProps<typeof Badge>[] {
  const conditions = poolStates.map(getPoolCondition);
  const countPools = (condition: PoolCondition): number =>
    conditions.filter((other) => other === condition).length;
  if (conditions.length > 0 && countPools('onTarget') === conditions.length) {
    return [{ label: 'On target', tone: 'success', icon: Check }];
  }
  const attentionCount = countPools('outOfTarget');
  const badges = [
    { count: countPools('unsafe'), text: 'unsafe', tone: 'danger', icon: OctagonAlert },
    { count: countPools('closed'), text: 'closed', tone: 'warning', icon: DoorClosed },
    {
      count: attentionCount,
      text: attentionCount === 1 ? 'needs attention' : 'need attention',
      tone: 'danger',
      icon: TriangleAlert,
    },
    { count: countPools('onTarget'), text: 'on target', tone: 'success', icon: Check },
    { count: countPools('untested'), text: 'not tested yet', tone: 'neutral', icon: undefined },
  ] as const;
  return badges
    .filter(({ count }) => count > 0)
    .map(({ count, text, tone, icon }) => ({ label: `${count} ${text}`, tone, icon }));
}

interface PropertyCardProps {
  property: Property;
  poolStates: PoolState[];
  onPress: () => void;
}

export function PropertyCard({ property, poolStates, onPress }: PropertyCardProps): ReactElement {
  const role = useAppSelector((state) => selectRole(state, property.id));
  const badges = getConditionBadges(poolStates);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon={Building} />
        <Column gap="none" fill>
          <Text variant="cardTitle" numberOfLines={3}>
            {property.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {describePoolCounts(poolStates)}
          </Text>
        </Column>
        <RoleBadge role={role} />
      </Row>
      {badges.length > 0 && (
        <Row>
          <Row gap="sm" wrap fill>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
          <Icon source={ChevronRight} size={18} color="textMuted" />
        </Row>
      )}
    </Card>
  );
}
