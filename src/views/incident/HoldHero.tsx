import type { ReactElement } from 'react';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCountdown, getHoldEndMs } from '../../utils/compliance/contamination';
import type { Incident } from '../../utils/records/types';
import { formatDuration, formatInlineDateTime, type TimeContext } from '../../utils/time/formatTime';
import { MINUTE_MS } from '../../utils/time/localTime';

function describeHold(
  incident: Incident,
  timeContext: TimeContext,
): Record<'caption' | 'value' | 'detail', string> {
  const endMs = getHoldEndMs(incident);
  const durationText = formatDuration(incident.holdMinutes);
  if (endMs === null) {
    return {
      caption: 'Hold free chlorine at',
      value: `${incident.holdPpm} ppm`,
      detail: `for ${durationText}`,
    };
  }
  if (endMs <= timeContext.now.at) {
    return {
      caption: `${incident.holdPpm} ppm for ${durationText}`,
      value: 'Complete',
      detail: 'Retest, then reopen',
    };
  }
  const endText = formatInlineDateTime(
    { at: endMs, utcOffsetMinutes: timeContext.now.utcOffsetMinutes },
    timeContext,
  );
  return {
    caption: `Keep ${incident.holdPpm} ppm for another`,
    value: formatCountdown(endMs - timeContext.now.at),
    detail: `Ends ${endText}`,
  };
}

export function HoldHero({
  incident,
  timeContext,
}: {
  incident: Incident;
  timeContext: TimeContext;
}): ReactElement {
  const { caption, value, detail } = describeHold(incident, timeContext);
  const endMs = getHoldEndMs(incident);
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
