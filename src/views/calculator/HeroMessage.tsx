import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon, type IconSource } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export interface HeroMessageProps {
  icon: IconSource;
  title: string;
  message?: string;
  isWarning?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Takes the place of the dose in the hero card. */
export function HeroMessage({ icon, title, message, isWarning, action }: HeroMessageProps): ReactElement {
  const color = isWarning ? 'onHeroWarning' : 'onHero';
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon source={icon} size={22} color={color} />
        <Column fill>
          <Text variant="cardTitle" color={color}>
            {title}
          </Text>
        </Column>
      </Row>
      {message !== undefined && (
        <Text variant="secondary" color="onHeroMuted">
          {message}
        </Text>
      )}
      {action && (
        <Row>
          <Button variant="onHero" size="small" {...action} />
        </Row>
      )}
    </Column>
  );
}
