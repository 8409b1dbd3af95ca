import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { NumberTile } from '../../components/NumberTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  calculateVolumeGallons,
  type DimensionId,
  type DimensionTexts,
  getLengthUnitLabel,
  parseDimension,
  type PoolShape,
} from '../../utils/pools/volumeCalculator';
import type { UnitSystem } from '../../utils/records/types';
import { formatVolume } from '../../utils/units/volume';

const SHAPE_OPTIONS = [
  { value: 'rectangle', label: 'Rectangle' },
  { value: 'round', label: 'Round' },
  { value: 'oval', label: 'Oval' },
] as const;

const EMPTY_TEXTS: DimensionTexts = { length: '', width: '', shallowDepth: '', deepDepth: '' };

interface VolumeCalculatorSheetProps {
  isVisible: boolean;
  units: UnitSystem;
  onClose: () => void;
  onUse: (volumeGallons: number) => unknown;
}

export function VolumeCalculatorSheet({
  isVisible,
  units,
  onClose,
  onUse,
}: VolumeCalculatorSheetProps): ReactElement {
  const [shape, setShape] = useState<PoolShape>('rectangle');
  const [texts, setTexts] = useState(EMPTY_TEXTS);
  const volumeGallons = calculateVolumeGallons(shape, texts, units);

  function renderTile(dimensionId: DimensionId, label: string, hint?: string): ReactElement {
    return (
      <NumberTile
        label={label}
        hint={hint}
        unit={getLengthUnitLabel(units)}
        value={texts[dimensionId]}
        error={parseDimension(dimensionId, texts[dimensionId], units).error}
        onChangeText={(text) => setTexts((current) => ({ ...current, [dimensionId]: text }))}
      />
    );
  }

  function applyVolume(): void {
    if (volumeGallons !== null) {
      onUse(volumeGallons);
      onClose();
    }
  }

  return (
    <Sheet title="Work out the volume" isVisible={isVisible} onClose={onClose}>
      <HeroCard aria-live="polite">
        <Text variant="secondary" color="onHeroMuted">
          {volumeGallons === null ? 'Enter the size of the water' : 'It holds about'}
        </Text>
        <Text variant="hero" color="onHero">
          {volumeGallons === null ? '–' : formatVolume(volumeGallons, units)}
        </Text>
      </HeroCard>
      <SegmentedControl label="Shape" options={SHAPE_OPTIONS} value={shape} onChange={setShape} />
      <Row>
        {renderTile('length', shape === 'round' ? 'Diameter' : 'Length')}
        {shape !== 'round' && renderTile('width', 'Width')}
      </Row>
      <Row>
        {renderTile('shallowDepth', 'Shallow end', 'Depth of the water')}
        {renderTile('deepDepth', 'Deep end', 'Blank if level')}
      </Row>
      <Button label="Use this volume" isDisabled={volumeGallons === null} onPress={applyVolume} />
    </Sheet>
  );
}
