import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ExportPdfButton } from '../../components/logbook/ExportPdfButton';
import { NoPoolsState } from '../../components/NoPoolsState';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { Row } from '../../components/Stack';
import { usePoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getPoolToday } from '../../utils/pools/poolCalendar';
import type { TabScreenProps } from '../navigation/routes';
import { PoolLogbook } from './PoolLogbook';
import { useLogbookSelection } from './useLogbookSelection';

export function LogbookScreen({ route, navigation }: TabScreenProps<'Logbook'>): ReactElement {
  const { properties, propertyId, pools, poolId, selectPool } = useLogbookSelection(route.params);
  const context = usePoolContext(poolId);
  const { now } = useTimeContext();
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const propertySelect = propertyId !== undefined && (
    <SelectField
      variant="pill"
      label="Property"
      options={properties.map(({ id, name }) => ({ value: id, label: name }))}
      value={propertyId}
      onChange={(newPropertyId) => navigation.setParams({ propertyId: newPropertyId, poolId: undefined })}
    />
  );

  if (!context) {
    return (
      <Screen kind="tab" title="Logbook" headerAction={propertySelect}>
        <NoPoolsState message="Add a pool, and every reading goes into a monthly logbook for your inspector." />
      </Screen>
    );
  }

  const today = getPoolToday(context.summary, now);
  const month = chosenMonth ?? today.slice(0, 7);
  const monthParams = { propertyId: context.property.id, month };
  const actions = (
    <Row gap="sm" wrap align="stretch">
      <Button
        label="Preview"
        variant="outline"
        icon={FileText}
        onPress={() => navigation.navigate('LogbookPreview', monthParams)}
        style={styles.preview}
      />
      <ExportPdfButton {...monthParams} style={styles.export} />
    </Row>
  );
  return (
    <Screen kind="tab" title="Logbook" headerAction={propertySelect} footer={actions} isScrollable={false}>
      <PoolLogbook
        context={context}
        pools={pools}
        month={month}
        today={today}
        onMonthChange={setChosenMonth}
        onPoolChange={selectPool}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1 },
  export: { flexGrow: 12 },
});
