import { type ReactElement, useState } from 'react';
import { NoPoolsState } from '../../components/NoPoolsState';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAllPools, selectProperties } from '../../store/records/selectors';
import type { RootScreenProps } from '../navigation/routes';
import { ExportForm } from './ExportForm';

export function CsvExportScreen({ route }: RootScreenProps<'CsvExport'>): ReactElement {
  const pools = useAppSelector(selectAllPools);
  const properties = useAppSelector(selectProperties).filter(({ id }) =>
    pools.some(({ propertyId }) => propertyId === id),
  );
  const [propertyId, setPropertyId] = useState(route.params.propertyId);
  const property = properties.find(({ id }) => id === propertyId) ?? properties[0];
  if (!property) {
    return (
      <Screen title="Export readings">
        <NoPoolsState message="Add a pool and log a few readings. Then you can export them." />
      </Screen>
    );
  }
  return <ExportForm property={property} properties={properties} onChangeProperty={setPropertyId} />;
}
