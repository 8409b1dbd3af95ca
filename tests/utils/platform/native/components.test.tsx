import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { AndroidDateTimePicker } from '../../../../src/utils/platform/native/AndroidDateTimePicker';
import { HtmlViewer } from '../../../../src/utils/platform/native/HtmlViewer';
import { IosDateTimePicker } from '../../../../src/utils/platform/native/IosDateTimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const MARCH_10 = Date.parse('2027-03-10T09:00Z');
const MARCH_12 = Date.parse('2027-03-12T09:00Z');
const MARCH_12_EVENING = Date.parse('2027-03-12T18:00Z');

function buildProps(overrides = {}) {
  return {
    title: 'Time',
    mode: 'datetime',
    valueMs: MARCH_10,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  } as const;
}

describe('AndroidDateTimePicker', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open');
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss');
  const choose = (epochMs: number) =>
    act(async () => open.mock.lastCall![0].onValueChange!({} as never, new Date(epochMs)));

  beforeEach(() => {
    open.mockReset().mockImplementation(() => undefined);
    dismiss.mockReset().mockResolvedValue(true);
  });

  it('asks for the date, and then for the time on that date', async () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    await choose(MARCH_12);
    await choose(MARCH_12_EVENING);

    expect(open.mock.calls.map(([{ mode, value }]) => [mode, value.getTime()])).toEqual([
      ['date', MARCH_10],
      ['time', MARCH_12],
    ]);
    expect(props.onConfirm).toHaveBeenCalledWith(MARCH_12_EVENING);
  });

  it('limits a time to the maximum', async () => {
    const props = buildProps({ mode: 'time', maximumMs: MARCH_12 });
    render(<AndroidDateTimePicker {...props} />);

    await choose(MARCH_12_EVENING);

    expect(props.onConfirm).toHaveBeenCalledWith(MARCH_12);
  });

  it('cancels when the first dialog is dismissed', async () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    await act(async () => open.mock.lastCall![0].onDismiss!());

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a render', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps({ maximumMs: MARCH_12 })} />);

    expect(open).toHaveBeenCalledTimes(1);
  });
});

describe('IosDateTimePicker', () => {
  function renderAndTurnWheel() {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);
    const wheel = screen.UNSAFE_getByType(NativePicker).findByType('RNDateTimePicker' as never);
    fireEvent(wheel, 'change', { nativeEvent: { timestamp: MARCH_12 } });
    return props;
  }

  it('closes the keyboard', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    render(<IosDateTimePicker {...buildProps()} />);

    expect(dismiss).toHaveBeenCalled();
  });

  it('confirms the chosen time on Done', () => {
    const props = renderAndTurnWheel();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[MARCH_12]]);
  });

  it('discards the chosen time on Cancel', () => {
    const props = renderAndTurnWheel();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('HtmlViewer', () => {
  function renderViewer() {
    render(<HtmlViewer html="<p>March</p>" accessibilityLabel="Logbook" />);
    return screen.getByLabelText('Logbook').props;
  }

  it('runs no scripts', () => {
    expect(renderViewer().javaScriptEnabled).toBe(false);
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
  ])('answers a navigation to %s with %s', (url, expected) => {
    expect(renderViewer().onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});
