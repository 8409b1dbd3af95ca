import type { ScreenGroup } from './screenGroup';

export const dosingScreens: ScreenGroup = { stack: {} };
