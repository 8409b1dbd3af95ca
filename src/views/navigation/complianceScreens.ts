import type { ScreenGroup } from './screenGroup';

export const complianceScreens: ScreenGroup = { stack: {} };
