import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DaySpanFields } from '../../components/DaySpanFields';
import { FirstSyncNotice } from '../../components/FirstSyncNotice';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { HeroProgress } from '../../components/transfer/HeroProgress';
import { TransferHero } from '../../components/transfer/TransferHero';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeContext } from '../../hooks/useTimeContext';
import { selectPools } from '../../store/records/selectors';
import type { ExportContent } from '../../store/transfer/exportThunks';
import type { Property } from '../../utils/records/types';
import { formatCount } from '../../utils/text';
import { formatSpan, getRecentSpan } from '../../utils/time/daySpan';
import { getLocalDay } from '../../utils/time/localTime';
import { useCsvExport } from './useCsvExport';

const ALL_POOLS = 'all';
const PRESET_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: '30', label: '30 days' },
  { value: '365', label: '1 year' },
  { value: 'custom', label: 'Custom' },
] as const;

type Preset = (typeof PRESET_OPTIONS)[number]['value'];

interface ExportFormProps {
  property: Property;
  properties: Property[];
  onChangeProperty: (propertyId: string) => void;
}

export function ExportForm({ property, properties, onChangeProperty }: ExportFormProps): ReactElement {
  const pools = useAppSelector((state) => selectPools(state, property.id));
  const today = getLocalDay(useTimeContext().now);
  const [poolId, setPoolId] = useState(ALL_POOLS);
  const [preset, setPreset] = useState<Preset>('all');
  const [customSpan, setCustomSpan] = useState(() => getRecentSpan(today, 90));
  const span = useMemo(() => {
    if (preset === 'all') {
      return null;
    }
    return preset === 'custom' ? customSpan : getRecentSpan(today, Number(preset));
  }, [preset, customSpan, today]);
  const pool = pools.find(({ id }) => id === poolId);
  const { content, hasReadFailed, retryRead, share, shareProgress, hasShareFailed } = useCsvExport(
    property,
    pool,
    span,
  );

  if (hasReadFailed) {
    return (
      <Screen title="Export readings">
        <ReadErrorState onRetry={retryRead} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Export readings"
      subtitle="As a CSV file"
      footer={
        <>
          {hasShareFailed && (
            <Notice
              tone="danger"
              message="Couldn’t share the file. Check that this phone has free storage, and try again."
            />
          )}
          <Button
            label="Export CSV"
            icon={Share}
            isLoading={shareProgress !== null}
            isDisabled={!content?.span}
            onPress={share}
          />
        </>
      }
    >
      <TransferHero
        label={`From ${pool?.name ?? property.name}`}
        count={content?.entries.length ?? null}
        noun="reading"
        caption={describeContent(content, preset)}
      >
        {shareProgress === null ? (
          <ContentBadges content={content} property={property} />
        ) : (
          <HeroProgress label="Writing the file" progress={shareProgress} />
        )}
      </TransferHero>
      <FirstSyncNotice />
      <ListGroup>
        <SelectField
          label="Property"
          options={properties.map(createOption)}
          value={property.id}
          onChange={onChangeProperty}
        />
        <SelectField
          label="Pool"
          options={[{ value: ALL_POOLS, label: 'All pools' }, ...pools.map(createOption)]}
          value={pool?.id ?? ALL_POOLS}
          onChange={setPoolId}
        />
      </ListGroup>
      <Section title="Dates">
        <SegmentedControl label="Dates" options={PRESET_OPTIONS} value={preset} onChange={setPreset} />
        {preset === 'custom' && <DaySpanFields span={customSpan} onChange={setCustomSpan} />}
      </Section>
      <Footnote>
        Each reading is one row, with its initials, notes and the chemicals added. Open the file in a
        spreadsheet, or import it into Clearwell again.
      </Footnote>
    </Screen>
  );
}

function ContentBadges({
  content,
  property,
}: {
  content: ExportContent | null;
  property: Property;
}): ReactElement {
  const additionCount = content?.entries.reduce((sum, { additions }) => sum + additions.length, 0) ?? 0;
  return (
    <>
      <Badge tone="onHero" label={property.units === 'metric' ? 'Metric units' : 'US units'} />
      {additionCount > 0 && <Badge tone="onHero" label={formatCount(additionCount, 'chemical addition')} />}
    </>
  );
}

function describeContent(content: ExportContent | null, preset: Preset): string {
  if (!content) {
    return 'Counting…';
  }
  if (content.span) {
    return formatSpan(content.span);
  }
  return preset === 'all' ? 'Log a reading to have one to export' : 'Choose other dates';
}

function createOption({ id, name }: { id: string; name: string }): { value: string; label: string } {
  return { value: id, label: name };
}
