import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import AnimatedModal from 'react-native-modal';
import { ActionSheet } from '../../src/components/ActionSheet';

// The opening animation would otherwise update the sheet after the test has ended.
jest.useFakeTimers();

it('runs an action only after iOS has dismissed the sheet', () => {
  const onPress = jest.fn();
  render(
    <ActionSheet title="Member" actions={[{ title: 'Remove', onPress }]} isVisible onClose={() => {}} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  screen.UNSAFE_getByType(AnimatedModal).instance.props.onModalHide();
  expect(onPress).not.toHaveBeenCalled();
  screen.UNSAFE_getByType(Modal).props.onDismiss();

  expect(onPress).toHaveBeenCalledTimes(1);
});
