import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type LsiInput, summarizeLsi } from '../../utils/readings/lsiSummary';
import { Badge } from '../Badge';

const BAND_BADGES = {
  corrosive: { tone: 'danger', icon: ArrowDown },
  balanced: { tone: 'success', icon: Check },
  scaleForming: { tone: 'warning', icon: ArrowUp },
} as const;

/** Renders nothing if `water` lacks an input of the saturation index. */
export function LsiChip({ water }: { water: LsiInput }): ReactElement | null {
  const { band, valueText, statusText } = summarizeLsi(water);
  if (band === null) {
    return null;
  }
  const label = valueText === null ? statusText : `LSI ${valueText}`;
  const accessibilityLabel = valueText === null ? statusText : `${label}, ${statusText}`;
  return <Badge {...BAND_BADGES[band]} label={label} accessibilityLabel={accessibilityLabel} />;
}
