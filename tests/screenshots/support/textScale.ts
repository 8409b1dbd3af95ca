import type { Device } from '../../e2e/support/device';

/** Runs in the page. react-native-web drops the props that limit scaling, so it reads them from React's tree. */
function scaleText(scale: number) {
  function getScaleLimit(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea, select')) {
    element.style.setProperty('text-size-adjust', `${Math.min(scale, getScaleLimit(element)) * 100}%`);
  }
}

/** Emulates the system's text size on what the device shows now. */
export async function setTextScale(device: Device, scale: number) {
  await device.setSetting('fontScale', scale);
  // The app first renders its layout for the new `fontScale`.
  await device.page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
  );
  await device.page.evaluate(scaleText, scale);
}
