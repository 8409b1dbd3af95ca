import { DeletedReadingsScreen } from '../deletedReadings/DeletedReadingsScreen';
import { PoolDetailScreen } from '../poolDetail/PoolDetailScreen';
import { PoolFieldsScreen } from '../poolFields/PoolFieldsScreen';
import { PoolFormScreen } from '../poolForm/PoolFormScreen';
import { PoolSettingsScreen } from '../poolSettings/PoolSettingsScreen';
import { ReadingDetailScreen } from '../readingDetail/ReadingDetailScreen';
import { ReadingEntryScreen } from '../readingEntry/ReadingEntryScreen';
import { ReadingHistoryScreen } from '../readingHistory/ReadingHistoryScreen';
import { TargetsScreen } from '../targets/TargetsScreen';
import type { ScreenGroup } from './screenGroup';

export const readingsScreens: ScreenGroup = {
  stack: {
    PoolDetail: PoolDetailScreen,
    PoolForm: PoolFormScreen,
    PoolSettings: PoolSettingsScreen,
    PoolFields: PoolFieldsScreen,
    Targets: TargetsScreen,
    ReadingEntry: ReadingEntryScreen,
    ReadingDetail: ReadingDetailScreen,
    ReadingHistory: ReadingHistoryScreen,
    DeletedReadings: DeletedReadingsScreen,
  },
};
