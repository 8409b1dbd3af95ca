import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { fillInputs, pressControl } from '../../support/formActions';
import { openEntry, saveForm } from './openEntry';

const INPUT_LABELS = [
  'Free chlorine',
  'pH',
  'Combined chlorine',
  'Temperature',
  'Alkalinity',
  'TDS',
  'Note',
  'Initials',
];

it.each([
  ['chlorine', 'Free chlorine'],
  ['bromine', 'Bromine'],
] as const)('opens a %s pool with the decimal keypad on %s', async (sanitizer, label) => {
  await openEntry({ pool: { sanitizer } });

  expect(screen.getByLabelText(label).props).toMatchObject({ autoFocus: true, keyboardType: 'decimal-pad' });
});

it('shows only the fields that the owner chose', async () => {
  await openEntry({ pool: { fields: ['fc', 'ph', 'salt'] } });

  expect(screen.getByLabelText('Salt')).toBeVisible();
  expect(screen.queryByLabelText('Alkalinity')).toBeNull();
});

it('shows the previous value as a hint and leaves the field empty', async () => {
  await openEntry({ readings: [{ fc: 2.5 }] });

  expect(screen.getByLabelText('Free chlorine')).toHaveDisplayValue('');
  expect(screen.getByHintText('ppm · last 2.5')).toBeVisible();
});

it.each([
  ['7.1', 'Low'],
  ['7.8', 'On target'],
  ['7.9', 'High'],
])('marks pH %s as %s while it is typed', async (pH, status) => {
  await openEntry();

  await fillInputs({ pH });

  expect(screen.getByRole('img', { name: status })).toBeVisible();
});

it('shows no error for a value that is still being typed', async () => {
  await openEntry();
  fireEvent(screen.getByLabelText('Temperature'), 'focus');

  await fillInputs({ Temperature: '8' });

  expect(screen.queryByRole('alert')).toBeNull();
});

it('warns of corrosive water when the alkalinity is too low for an index', async () => {
  await openEntry();

  await fillInputs({ pH: '6.7', Alkalinity: '18', Stabilizer: '75', Calcium: '65' });

  expect(
    screen.getByRole('img', { name: 'Saturation index, Corrosive, Alkalinity too low to calculate' }),
  ).toBeVisible();
});

it('renders only the typed field and the gauge on a keystroke', async () => {
  await openEntry();
  await fillInputs({ Temperature: '82', Alkalinity: '100', Calcium: '300', TDS: '1000', pH: '7.4' });
  // Each render gives an input new event handlers.
  const getHandler = (label: string) => screen.getByLabelText(label).props.onChangeText;
  const previousHandlers = INPUT_LABELS.map(getHandler);

  await fillInputs({ pH: '7.5' });

  expect(INPUT_LABELS.filter((label, index) => getHandler(label) !== previousHandlers[index])).toEqual([
    'pH',
  ]);
  expect(screen.getByRole('img', { name: 'Saturation index, +0.04, Balanced' })).toBeVisible();
});

it('disables the inputs and Save for a viewer', async () => {
  await openEntry({ role: 'viewer' });

  INPUT_LABELS.forEach((label) => expect(screen.getByLabelText(label)).toBeDisabled());
  expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
});

describe('with the keyboard open', () => {
  const mockKeyboardState = jest.mocked(useKeyboardState);
  const selectClosedState = mockKeyboardState.getMockImplementation();
  beforeEach(() => void mockKeyboardState.mockImplementation((select) => select({ isVisible: true })));
  afterEach(() => void mockKeyboardState.mockImplementation(selectClosedState));

  it('has Previous, Next and Save in place of the initials', async () => {
    await openEntry();

    fireEvent(screen.getByLabelText('pH'), 'focus');

    ['Previous', 'Next', 'Save reading'].forEach((name) =>
      expect(screen.getByRole('button', { name })).toBeEnabled(),
    );
    expect(screen.queryByLabelText('Initials')).toBeNull();
  });

  it('applies a test-kit bound to the field that Next moved to', async () => {
    const device = await openEntry();
    fireEvent(screen.getByLabelText('Free chlorine'), 'focus');

    await pressControl('Next');
    await pressControl('Above the kit’s range', 'checkbox');
    await fillInputs({ pH: '8.2' });

    expect(await saveForm(device)).toMatchObject([{ ph: 8.2, bounds: { ph: 'above' } }]);
  });
});
