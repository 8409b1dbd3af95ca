import type { ScreenGroup } from './screenGroup';

export const logbookScreens: ScreenGroup = { stack: {} };
