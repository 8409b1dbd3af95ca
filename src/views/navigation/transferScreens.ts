import type { ScreenGroup } from './screenGroup';

export const transferScreens: ScreenGroup = { stack: {} };
