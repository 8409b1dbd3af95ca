import { LogbookScreen } from '../logbook/LogbookScreen';
import { LogbookPreviewScreen } from '../logbookPreview/LogbookPreviewScreen';
import { TrendsScreen } from '../trends/TrendsScreen';
import type { ScreenGroup } from './screenGroup';

export const logbookScreens: ScreenGroup = {
  stack: { LogbookPreview: LogbookPreviewScreen },
  tabs: { Trends: TrendsScreen, Logbook: LogbookScreen },
};
