import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform as NativePlatform } from 'react-native';
import type { Platform } from '../ports';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createNativeBilling } from './billing';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { filePicker } from './filePicker';
import { HtmlViewer } from './HtmlViewer';
import { createHttp } from './http';
import { ids } from './ids';
import { IosDateTimePicker } from './IosDateTimePicker';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { pdfExporter } from './pdfExporter';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { singleSignOn } from './singleSignOn';

export function createNativePlatform(apiUrl: string): Platform {
  // Holds what the adapters know about this installation. Uninstalling the app removes it.
  const installation = createAsyncStorage('installation');
  return {
    secureStorage: createSecureStorage(installation),
    keyValueStorage: { openDatabase: createAsyncStorage },
    http: createHttp(apiUrl),
    connectivity: createConnectivity(apiUrl),
    lifecycle,
    clock,
    ids,
    locale,
    billing: createNativeBilling(),
    pdfExporter,
    sharing,
    singleSignOn,
    notifications: createNotifications(installation),
    filePicker,
    HtmlViewer,
    DateTimePicker: NativePlatform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
