import type { ScreenGroup } from './screenGroup';

export const readingsScreens: ScreenGroup = { stack: {} };
