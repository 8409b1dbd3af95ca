import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<unknown>('react-native-keyboard-controller/jest'),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The preset's `Modal` never calls `onDismiss`, which iOS does after the native dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class Modal extends PresetModal {
    componentDidUpdate(previousProps: { visible: boolean }) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

// A native animation ends on a timer, and the stack navigator then updates its state.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation((_id, _tag, _config, onEnd) => {
  setTimeout(() => act(() => onEnd({ finished: true })), 16);
});
