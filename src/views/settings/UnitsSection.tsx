import type { ReactElement } from 'react';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Section } from '../../components/Section';
import { UnitSystemControl } from '../../components/UnitSystemControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { selectUnitSystem } from '../../store/preferences/selectors';
import { unitSystemChanged } from '../../store/preferences/slice';
import { saveProperty } from '../../store/records/propertyThunks';
import { selectProperties } from '../../store/records/selectors';
import { selectUser } from '../../store/session/selectors';
import { runSync } from '../../store/sync/thunks';
import type { UnitSystem } from '../../utils/records/types';
import { formatCount, formatList } from '../../utils/text';

const MAX_NAMED_PROPERTIES = 3;

export function UnitsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unitSystem = useAppSelector(selectUnitSystem);
  const properties = useAppSelector(selectProperties);
  const userId = useAppSelector(selectUser)?.id;

  const changeUnits = useAsyncAction(async (units: UnitSystem) => {
    dispatch(unitSystemChanged(units));
    void dispatch(runSync());
    const ownProperties = properties.filter(
      (property) => property.ownerId === userId && property.units !== units,
    );
    if (ownProperties.length === 0) {
      return;
    }
    const names =
      ownProperties.length > MAX_NAMED_PROPERTIES
        ? `your ${formatCount(ownProperties.length, 'property', 'properties')}`
        : formatList(ownProperties.map((property) => property.name));
    const isConfirmed = await confirm({
      title: `Use ${units === 'metric' ? 'metric' : 'US'} units for your properties too?`,
      message: `The Calculator and new properties use them now. Switching ${names} changes what the whole team sees, and the PDF.`,
      confirmLabel: 'Switch properties',
      cancelLabel: 'Keep as they are',
    });
    if (isConfirmed) {
      for (const property of ownProperties) {
        await dispatch(saveProperty({ ...property, units }));
      }
    }
  });

  return (
    <Section title="Units">
      <UnitSystemControl value={unitSystem} onChange={changeUnits.run} />
      {changeUnits.error !== null && <SaveFailedNotice />}
    </Section>
  );
}
