import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/units/numbers';
import { HeroCard } from '../HeroCard';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

interface TransferHeroProps {
  label: string;
  /** Null while it is being counted. */
  count: number | null;
  /** What `count` counts, in the singular. */
  noun: string;
  caption: string;
  /** Badges or a progress bar. */
  children?: ReactNode;
}

export function TransferHero({ label, count, noun, caption, children }: TransferHeroProps): ReactElement {
  const countText = count === null ? '…' : formatNumber(count, { maxDecimals: 0, hasGrouping: true });
  return (
    <HeroCard>
      <Text variant="secondary" color="onHeroMuted" numberOfLines={2}>
        {label}
      </Text>
      <Text variant="hero" color="onHero" aria-live="polite">
        {countText}
        <Text variant="value" color="onHero">{` ${noun}${count === 1 ? '' : 's'}`}</Text>
      </Text>
      <Column gap="sm">
        <Text variant="bodyMedium" color="onHero">
          {caption}
        </Text>
        {children ? (
          <Row wrap gap="sm" style={styles.details}>
            {children}
          </Row>
        ) : null}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // As high as a badge, so that the card keeps its height while a progress bar replaces them.
  details: { minHeight: 25, alignContent: 'center', marginTop: SPACING.xs },
});
