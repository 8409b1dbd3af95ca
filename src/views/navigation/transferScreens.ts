import { CsvExportScreen } from '../csvExport/CsvExportScreen';
import { CsvImportScreen } from '../csvImport/CsvImportScreen';
import { TransferScreen } from '../transfer/TransferScreen';
import type { ScreenGroup } from './screenGroup';

export const transferScreens: ScreenGroup = {
  stack: { Transfer: TransferScreen, CsvImport: CsvImportScreen, CsvExport: CsvExportScreen },
};
