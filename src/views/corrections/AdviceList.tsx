import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FillWaterFields } from '../../components/dosing/FillWaterFields';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeAdvice, describeAdviceTitle } from '../../utils/dosing/plan/describeAdvice';
import type { EditablePlan } from './usePlan';

/** The out-of-target values that have no step, each with the reason. */
export function AdviceList({ editablePlan }: { editablePlan: EditablePlan }): ReactElement | null {
  const { plan, context, edit, fillWater, setFillWater } = editablePlan;
  const timeContext = useTimeContext();
  if (plan.advice.length === 0) {
    return null;
  }
  return (
    <Section title={plan.steps.length > 0 ? 'Also' : 'What to do'}>
      {plan.advice.map((advice) => {
        const { parameterId, reason } = advice;
        return (
          <Card key={parameterId}>
            <Column gap="none">
              <Text variant="bodyStrong">{describeAdviceTitle(advice, context)}</Text>
              <Text variant="secondary" color="textMuted">
                {describeAdvice(advice, context, timeContext)}
              </Text>
            </Column>
            {reason === 'chlorineWillFall' && (
              <Button
                label="Lower it now with a neutralizer"
                variant="tonal"
                size="small"
                onPress={() => edit({ type: 'productRequested', purpose: 'lowerFc' })}
              />
            )}
            {reason === 'fillWaterTooHigh' && (parameterId === 'ch' || parameterId === 'tds') && (
              <FillWaterFields parameterIds={[parameterId]} value={fillWater} onChange={setFillWater} />
            )}
          </Card>
        );
      })}
    </Section>
  );
}
