import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useImportablePools } from '../../hooks/useImportablePools';
import { usePoolOptions } from '../../hooks/usePoolOptions';
import { selectSelectedPoolId } from '../../store/preferences/selectors';
import { selectProperty } from '../../store/records/selectors';
import type { RootScreenProps } from '../navigation/routes';
import { FileStep } from './FileStep';
import { ReviewStep } from './ReviewStep';
import { useCsvFile } from './useCsvFile';

export function CsvImportScreen({ route }: RootScreenProps<'CsvImport'>): ReactElement {
  const pools = useImportablePools();
  // The full label stays visible, because two properties can each have a pool of the same name.
  const poolOptions = usePoolOptions()
    .filter(({ value }) => pools.some(({ id }) => id === value))
    .map(({ value, label }) => ({ value, label }));
  const selectedPoolId = useAppSelector(selectSelectedPoolId);
  const [poolId, setPoolId] = useState(
    () => route.params.poolId ?? (pools.find(({ id }) => id === selectedPoolId) ?? pools[0])?.id,
  );
  // A pool that disappears is never replaced by another, which would receive the readings unnoticed.
  const pool = pools.find(({ id }) => id === poolId);
  const property = useAppSelector((state) => pool && selectProperty(state, pool.propertyId));
  const picker = useCsvFile();

  if (pools.length === 0) {
    return (
      <Screen title="Import readings">
        <EmptyState
          icon={Lock}
          title="For owners only"
          message="Readings can be imported only into a pool of a property that you own."
        />
      </Screen>
    );
  }
  if (!pool || !property) {
    return <UnavailableScreen recordName="pool" />;
  }

  const poolField = (
    <SelectField label="Into pool" options={poolOptions} value={pool.id} onChange={setPoolId} />
  );
  return picker.file ? (
    <ReviewStep
      file={picker.file}
      pool={pool}
      units={property.units}
      poolField={poolField}
      onChangeFile={picker.pickFile}
    />
  ) : (
    <FileStep picker={picker} poolField={poolField} />
  );
}
