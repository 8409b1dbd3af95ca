import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../ports';
import { locale } from './locale';

type DialogMode = 'date' | 'time';

/** Resolves with the chosen instant, or with null if the dialog is dismissed or cannot open. */
function openDialog(
  mode: DialogMode,
  valueMs: number,
  maximumMs: number | undefined,
): Promise<number | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(valueMs),
      maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
      is24Hour: locale.uses24HourClock(),
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no dialog for both, so `datetime` asks for the date and then for the time. */
async function chooseInstant({ mode, valueMs, maximumMs }: DateTimePickerProps): Promise<number | null> {
  const dateMs = mode === 'time' ? valueMs : await openDialog('date', valueMs, maximumMs);
  const chosenMs = mode === 'date' || dateMs === null ? dateMs : await openDialog('time', dateMs, maximumMs);
  // The time dialog does not enforce `maximumDate`.
  return chosenMs === null ? null : Math.min(chosenMs, maximumMs ?? Infinity);
}

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const start = useEffectEvent(() => chooseInstant(props));
  const finish = useEffectEvent((chosenMs: number | null) =>
    chosenMs === null ? props.onCancel() : props.onConfirm(chosenMs),
  );

  // The dialog opens once: opening it again on a render would reset the user's choice.
  useEffect(() => {
    let isMounted = true;
    void start().then((chosenMs) => isMounted && finish(chosenMs));
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
