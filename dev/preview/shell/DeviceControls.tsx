import { useEffect, useState, type ReactElement } from 'react';
import {
  readSetting,
  subscribeToSetting,
  writeSetting,
  type DeviceSettings,
  type SettingName,
} from '../deviceSettings';

const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'refused'] as const;

function useSetting<Name extends SettingName>(name: Name): DeviceSettings[Name] {
  const [value, setValue] = useState(() => readSetting(name));
  useEffect(() => subscribeToSetting(name, () => setValue(readSetting(name))), [name]);
  return value;
}

export function DeviceControls(): ReactElement {
  const isAirplaneMode = useSetting('isAirplaneMode');
  const purchaseOutcome = useSetting('purchaseOutcome');
  const [nextReminder, ...laterReminders] = [...useSetting('scheduledNotifications')].sort(
    (first, second) => first.fireAtMs - second.fireAtMs,
  );

  return (
    <section>
      <h2>This phone</h2>
      <label className="row">
        Airplane mode
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={(event) => writeSetting('isAirplaneMode', event.target.checked)}
        />
      </label>
      <label className="row">
        Next purchase is
        <select
          value={purchaseOutcome}
          onChange={(event) => writeSetting('purchaseOutcome', event.target.value as typeof purchaseOutcome)}
        >
          {PURCHASE_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      {nextReminder && (
        <p className="row">
          {nextReminder.title}
          <button
            onClick={() =>
              writeSetting('scheduledNotifications', [{ ...nextReminder, fireAtMs: 0 }, ...laterReminders])
            }
          >
            Deliver now
          </button>
        </p>
      )}
    </section>
  );
}
