import type { ReactElement } from 'react';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCountdown, getHoldEndMs, type HoldPhase } from '../../utils/compliance/contamination';
import type { Incident } from '../../utils/records/types';
import { formatDuration, formatEpochTime, type TimeContext } from '../../utils/time/formatTime';
import { MINUTE_MS } from '../../utils/time/localTime';

interface HoldHeroProps {
  incident: Incident;
  phase: HoldPhase;
  timeContext: TimeContext;
}

/** Returns null for a hold that has yet to start, or to start again. */
function getValidEndMs({ incident, phase }: HoldHeroProps): number | null {
  return phase === 'interrupted' ? null : getHoldEndMs(incident);
}

function describeHold(props: HoldHeroProps): Record<'caption' | 'value' | 'detail', string> {
  const { incident, phase, timeContext } = props;
  const endMs = getValidEndMs(props);
  const durationText = formatDuration(incident.holdMinutes);
  if (endMs === null) {
    return {
      caption: 'Hold free chlorine at',
      value: `${incident.holdPpm} ppm`,
      detail: `for ${durationText}`,
    };
  }
  if (phase === 'complete') {
    return {
      caption: `${incident.holdPpm} ppm for ${durationText}`,
      value: 'Complete',
      detail: 'Retest, then reopen',
    };
  }
  return {
    caption: `Keep ${incident.holdPpm} ppm for another`,
    value: formatCountdown(endMs - timeContext.now.at),
    detail: `Ends ${formatEpochTime(endMs, timeContext)}`,
  };
}

export function HoldHero(props: HoldHeroProps): ReactElement {
  const { incident, timeContext } = props;
  const { caption, value, detail } = describeHold(props);
  const endMs = getValidEndMs(props);
  return (
    <HeroCard>
      <Column gap="sm">
        <Text variant="secondary" color="onHeroMuted">
          {caption}
        </Text>
        <Text variant="heroLarge" color="onHero" isTabular>
          {value}
        </Text>
        <Text variant="button" color="onHero">
          {detail}
        </Text>
        {endMs !== null && (
          <ProgressBar
            label="Hold"
            isOnHero
            progress={1 - (endMs - timeContext.now.at) / (incident.holdMinutes * MINUTE_MS)}
          />
        )}
      </Column>
    </HeroCard>
  );
}
