import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { AdditionsErrorNotice } from '../../components/dosing/AdditionsErrorNotice';
import { LogAdditionSheet, type LogRequest } from '../../components/dosing/LogAdditionSheet';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSheetState } from '../../hooks/useSheetState';
import { useTimeContext } from '../../hooks/useTimeContext';
import { findDoseCautions, summarizeCautions } from '../../utils/dosing/calculatorCautions';
import { describeDilution } from '../../utils/dosing/describeDose';
import { formatVolume } from '../../utils/units/volume';
import type { TabScreenProps } from '../navigation/routes';
import { CalculatorInputs } from './CalculatorInputs';
import { DoseDetails } from './DoseDetails';
import { HeroMessage } from './HeroMessage';
import { HeroResult } from './HeroResult';
import { useCalculatorForm } from './useCalculatorForm';
import { useCalculatorGate } from './useCalculatorGate';
import { useCalculatorWater } from './useCalculatorWater';

export function CalculatorScreen({ route }: TabScreenProps<'Calculator'>): ReactElement {
  const timeContext = useTimeContext();
  const water = useCalculatorWater(route.params);
  const form = useCalculatorForm(water);
  const gateMessage = useCalculatorGate(form, water);
  const logSheet = useSheetState<LogRequest>();
  const { poolContext } = water;
  const { context, parameterId } = form;

  const adjustment = gateMessage ? null : form.adjustment;
  const dose = adjustment?.kind === 'dose' ? adjustment.dose : null;
  const cautions = dose && findDoseCautions(context, dose, parameterId);
  const readingId = poolContext?.role === 'viewer' ? undefined : poolContext?.summary.latestReading?.id;
  const volume = formatVolume(context.pool.volumeGallons, context.units);

  return (
    <Screen kind="tab" title="Calculator">
      <HeroCard aria-live="polite" style={styles.hero}>
        {gateMessage && <HeroMessage {...gateMessage} />}
        {(adjustment?.kind === 'dose' || adjustment?.kind === 'dilution') && (
          <HeroResult
            adjustment={adjustment}
            form={form}
            waterLabel={poolContext ? `${poolContext.pool.name} · ${volume}` : volume}
            cautionTexts={cautions ? summarizeCautions(cautions, timeContext) : []}
          />
        )}
      </HeroCard>
      {water.hasFailed && <AdditionsErrorNotice onRetry={water.retry} />}
      <CalculatorInputs form={form} water={water} />
      {adjustment?.kind === 'dilution' && (
        <Notice tone="warning" message={describeDilution(adjustment.dilution, context)} />
      )}
      {dose && cautions && <DoseDetails dose={dose} cautions={cautions} form={form} />}
      {dose && cautions && readingId && (
        <Button
          label="Log as added"
          variant="tonal"
          onPress={() => logSheet.open({ dose, wait: cautions.runningWait })}
        />
      )}
      {poolContext && readingId && (
        <LogAdditionSheet
          sheet={logSheet}
          pool={poolContext.pool}
          readingId={readingId}
          units={context.units}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A result and a message are about this high, so the fields below stay in place while the user types.
  hero: { minHeight: 166, justifyContent: 'center' },
});
