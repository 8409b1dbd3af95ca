import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from '../../src/components/TextField';

it('announces an error to screen readers', () => {
  render(<TextField label="Name" />);

  screen.rerender(<TextField label="Name" error="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
