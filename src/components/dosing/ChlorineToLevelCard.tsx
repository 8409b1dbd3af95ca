import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDosingContext } from '../../hooks/useDosingContext';
import { usePoolContext } from '../../hooks/usePoolContext';
import { useSheetState } from '../../hooks/useSheetState';
import { productChosen } from '../../store/preferences/slice';
import { calculateChlorineToLevel, describeChlorineToLevel } from '../../utils/dosing/chlorineToLevel';
import { formatProductAmount } from '../../utils/dosing/describeDose';
import { PURPOSES } from '../../utils/dosing/purposes';
import { formatValueWithUnit } from '../../utils/units/parameterUnits';
import { formatVolume } from '../../utils/units/volume';
import { Button } from '../Button';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { AdditionsErrorNotice } from './AdditionsErrorNotice';
import { DoseRow } from './DoseRow';
import { LargeDoseConfirmation } from './LargeDoseConfirmation';
import { LogAdditionSheet, type LogRequest } from './LogAdditionSheet';
import { ProductSelect } from './ProductSelect';
import { type ProductStrength, StrengthSheet } from './StrengthSheet';
import { WaitNotice } from './WaitNotice';

interface ChlorineToLevelCardProps {
  poolId: string;
  levelPpm: number;
  /** Explains `levelPpm`. */
  reason?: string;
}

/** The unsplit dose of unstabilized chlorine that reaches `levelPpm`. It is a safety feature, so it is free. */
export function ChlorineToLevelCard({ poolId, levelPpm, reason }: ChlorineToLevelCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const poolContext = usePoolContext(poolId);
  const { context, hasFailed, retry } = useDosingContext(poolContext);
  const logSheet = useSheetState<LogRequest>();
  const strengthSheet = useSheetState<ProductStrength>();
  if (!poolContext || !context) {
    return hasFailed ? <AdditionsErrorNotice onRetry={retry} /> : <Skeleton cardCount={1} />;
  }
  const { pool, units, role, summary } = poolContext;
  const result = calculateChlorineToLevel(context, levelPpm);
  const { dose, wait, ceilingMultiple } = result;
  const readingId = role === 'viewer' ? undefined : summary.latestReading?.id;
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {dose
          ? `Bring chlorine to ${formatValueWithUnit('fc', levelPpm, units)}`
          : 'No more chlorine is needed for now'}
      </Text>
      {dose && reason !== undefined && (
        <Text variant="secondary" color="textMuted">
          {reason}
        </Text>
      )}
      <WaitNotice wait={wait} units={units} />
      {dose && (
        <LargeDoseConfirmation
          ceilingMultiple={ceilingMultiple > 1 ? ceilingMultiple : null}
          context={context}
        >
          <DoseRow
            amount={formatProductAmount(dose, units)}
            volume={`For ${formatVolume(pool.volumeGallons, units)}`}
            product={
              <ProductSelect
                label="Chlorine product"
                variant="link"
                productIds={PURPOSES.breakpoint.productIds}
                value={dose.productId}
                strengths={context.strengths}
                onChange={(productId) =>
                  dispatch(productChosen({ poolId, purpose: 'breakpoint', productId }))
                }
              />
            }
            action={
              readingId && (
                <Button label="Log as added" size="small" onPress={() => logSheet.open({ dose, wait })} />
              )
            }
          />
        </LargeDoseConfirmation>
      )}
      <Text variant="secondary" color="textMuted">
        {describeChlorineToLevel(result)}
      </Text>
      {dose && (
        <Button
          label="Change strength"
          variant="text"
          size="small"
          onPress={() => strengthSheet.open(dose)}
        />
      )}
      {readingId && <LogAdditionSheet sheet={logSheet} pool={pool} readingId={readingId} units={units} />}
      <StrengthSheet sheet={strengthSheet} poolId={poolId} />
    </Card>
  );
}
