import { Dimensions, type ScaledSize } from 'react-native';
import { readSetting, subscribeToSetting } from './deviceSettings';

function writeFontScale(size: ScaledSize): void {
  size.fontScale = readSetting('fontScale');
}

/**
 * Reports the `fontScale` setting through `Dimensions`, where react-native-web always reports 1, so that
 * layouts for large text can be seen. It must run before the first render, to be the first listener.
 */
export function applyFontScale(): void {
  writeFontScale(Dimensions.get('window'));
  Dimensions.addEventListener('change', (dimensions) => writeFontScale(dimensions.window));
  subscribeToSetting('fontScale', () => window.visualViewport?.dispatchEvent(new Event('resize')));
}
