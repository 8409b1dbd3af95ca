import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LsiBand } from '../../utils/chemistry/lsi';
import type { LsiSummary } from '../../utils/readings/lsiSummary';
import { HeroCard } from '../HeroCard';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { type ColorName, RADII, SPACING } from '../theme/tokens';
import { LsiGauge } from './LsiGauge';

const BAND_COLORS: Record<LsiBand, ColorName> = {
  corrosive: 'onHeroDanger',
  balanced: 'onHeroSuccess',
  scaleForming: 'onHeroWarning',
};

const GAUGE_WIDTH_FRACTION = 0.35;
const MAX_GAUGE_WIDTH = 140;
const COMPACT_GAUGE_WIDTH = 64;
const MAX_FONT_SCALE = 1.3;
const COMPACT_MAX_FONT_SCALE = 1.2;

interface LsiHeroProps extends LsiSummary {
  /** One low row, which fits above the keyboard. */
  isCompact?: boolean;
}

/** Takes the fields of `summarizeLsi` as props, so that it renders only when one of them changes. */
export const LsiHero = memo(function LsiHero({ isCompact, ...summary }: LsiHeroProps): ReactElement {
  const { width } = useWindowDimensions();
  const { valueText, statusText, qualifier, pointerValue } = summary;
  const gaugeWidth = isCompact
    ? COMPACT_GAUGE_WIDTH
    : Math.min(MAX_GAUGE_WIDTH, width * GAUGE_WIDTH_FRACTION);
  return (
    <HeroCard
      accessible
      role="img"
      aria-label={['Saturation index', valueText, statusText, qualifier].filter(Boolean).join(', ')}
      style={isCompact ? styles.compact : styles.full}
    >
      <Row gap="sm">
        {isCompact ? <CompactText {...summary} /> : <FullText {...summary} />}
        <LsiGauge pointerValue={pointerValue} width={gaugeWidth} />
      </Row>
    </HeroCard>
  );
});

function FullText({ band, valueText, statusText, qualifier }: LsiSummary): ReactElement {
  return (
    <Column gap="none" fill>
      <Text variant="secondary" color="onHeroMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Saturation index
      </Text>
      {valueText !== null && (
        <Text variant="hero" color="onHero">
          {valueText}
        </Text>
      )}
      <View style={styles.status}>
        <Text
          variant={band && valueText === null ? 'fieldValue' : 'bodyStrong'}
          color={band ? BAND_COLORS[band] : 'onHero'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.shrink}
        >
          {statusText}
        </Text>
        {qualifier !== null && (
          <Text
            variant="caption"
            color="onHeroMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.shrink}
          >
            {qualifier}
          </Text>
        )}
      </View>
    </Column>
  );
}

function CompactText({ band, valueText, statusText, qualifier }: LsiSummary): ReactElement {
  return (
    <Row fill>
      <Text variant="value" color="onHero" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {valueText ?? 'LSI'}
      </Text>
      <Column gap="none" fill>
        <Text
          variant={band ? 'label' : 'caption'}
          color={band ? BAND_COLORS[band] : 'onHeroMuted'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {statusText}
        </Text>
        {qualifier !== null && (
          <Text
            variant="caption"
            color="onHeroMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {qualifier}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  full: { minHeight: 116, justifyContent: 'center', paddingVertical: SPACING.sm + 2 },
  compact: { paddingVertical: 6, paddingHorizontal: 14, borderRadius: RADII.field },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  shrink: { flexShrink: 1 },
});
