import type { ScreenGroup } from './screenGroup';

export const teamScreens: ScreenGroup = { stack: {} };
