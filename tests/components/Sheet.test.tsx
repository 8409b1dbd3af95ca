import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { Sheet } from '../../src/components/Sheet';

// The opening animation would otherwise update the sheet after a test has ended.
jest.useFakeTimers();

function renderSheet() {
  render(
    <Sheet title="Volume" isVisible onClose={() => {}}>
      <TextInput />
    </Sheet>,
  );
}

it('closes the keyboard of the screen below', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  renderSheet();

  expect(dismiss).toHaveBeenCalled();
});

it('scrolls to a focused input that the keyboard has pushed out of view', () => {
  const input = { measureLayout: (_content, report) => report(0, 400, 100, 40) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderSheet();
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  const [, showKeyboard] = KeyboardEvents.addListener.mock.lastCall;
  showKeyboard();

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 288 });
});
