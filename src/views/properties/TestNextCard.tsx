import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/usePlatform';
import type { PropertyPoolState } from '../../hooks/usePoolStates';
import { useTimeContext } from '../../hooks/useTimeContext';
import { buildTestQueue, describeQueuedTest } from '../../utils/compliance/testQueue';
import { formatCount } from '../../utils/text';

export const TestNextCard = memo(function TestNextCard({
  poolStates,
}: {
  poolStates: PropertyPoolState[];
}): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const timeContext = useTimeContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const { tests, hiddenDueCount } = buildTestQueue(
    poolStates.filter((state) => state.canLog),
    { nowMs: timeContext.now.at, zone: clock },
    isExpanded ? Infinity : undefined,
  );
  if (tests.length === 0) {
    return null;
  }
  return (
    <HeroCard>
      <Column>
        <Row gap="sm">
          <Icon source={Clock} size={16} color="onHeroMuted" />
          <Text role="heading" variant="label" color="onHeroMuted">
            Test next
          </Text>
        </Row>
        {tests.map((test) => {
          const { pool, property } = test.state;
          return (
            <Row key={pool.id}>
              <Column gap="none" fill>
                <Row gap="sm" wrap>
                  <Text variant="button" color="onHero" numberOfLines={2}>
                    {pool.name}
                  </Text>
                  {test.status.kind === 'due' && <Badge label="Due" tone="warning" />}
                </Row>
                <Text variant="caption" color="onHeroMuted">
                  {property.name} · {describeQueuedTest(test, timeContext)}
                </Text>
              </Column>
              <Button
                label="Log"
                accessibilityLabel={`Log ${pool.name}, ${property.name}`}
                icon={Plus}
                variant="onHero"
                size="small"
                onPress={() => navigation.navigate('ReadingEntry', { poolId: pool.id })}
              />
            </Row>
          );
        })}
        {hiddenDueCount > 0 && (
          <Button
            label={`Show ${formatCount(hiddenDueCount, 'more due test')}`}
            variant="onHeroTonal"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </HeroCard>
  );
});
