import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

/** Chooses an option of a `SelectField` as an iOS user does: opens it, turns the wheel and confirms. */
export async function selectOption(fieldLabel: string, optionLabel: string | RegExp) {
  fireEvent.press(await screen.findByRole('combobox', { name: fieldLabel }));
  const doneButtons = await screen.findAllByRole('button', { name: 'Done' });
  const picker = screen.UNSAFE_getAllByType(Picker).at(-1);
  const option = picker.props.children.find(({ props }) =>
    typeof optionLabel === 'string' ? props.label === optionLabel : optionLabel.test(props.label),
  );
  fireEvent(picker, 'valueChange', option.props.value);
  fireEvent.press(doneButtons.at(-1));
}
