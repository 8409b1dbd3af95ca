import { clock } from '../../src/utils/platform/native/clock';
import { ids } from '../../src/utils/platform/native/ids';
import { lifecycle } from '../../src/utils/platform/native/lifecycle';
import { locale } from '../../src/utils/platform/native/locale';
import type { Platform } from '../../src/utils/platform/ports';
import { billing } from './standIns/billing';
import { DateTimePicker } from './standIns/DateTimePicker';
import { filePicker, pdfExporter, sharing } from './standIns/files';
import { HtmlViewer } from './standIns/HtmlViewer';
import { connectivity, http } from './standIns/network';
import { createNotifications } from './standIns/notifications';
import { singleSignOn } from './standIns/singleSignOn';
import { keyValueStorage, secureStorage } from './standIns/storage';

/** Combines the phone's adapters that also run in a browser with stand-ins for the rest. */
export function createPreviewPlatform(): Platform {
  return {
    clock,
    ids,
    lifecycle,
    locale,
    secureStorage,
    keyValueStorage,
    http,
    connectivity,
    billing,
    pdfExporter,
    sharing,
    singleSignOn,
    notifications: createNotifications(),
    filePicker,
    HtmlViewer,
    DateTimePicker,
  };
}
