/** Fakes of the ports that show something to the user. Each records its calls, and has settable results. */
import { createElement, type ReactElement } from 'react';
import type {
  Billing,
  DateTimePickerProps,
  FilePicker,
  HtmlViewerProps,
  LocalFile,
  NotificationPermission,
  Notifications,
  Offer,
  PdfExporter,
  PickedFile,
  PurchaseResult,
  Receipt,
  ScheduledNotification,
  Sharing,
  SingleSignOn,
  SingleSignOnResult,
  Unsubscribe,
} from '../../src/utils/platform/ports';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: Value): void {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

export class FakeBilling implements Billing {
  readonly store = 'apple';
  readonly updates = new Emitter<Receipt>();
  readonly finishedReceipts: Receipt[] = [];
  managementOpenCount = 0;
  offers: Offer[] = [
    { productId: 'app.clearwell.pro', price: '$9.99', period: 'P1M' },
    { productId: 'app.clearwell.pro.seats5', price: '$24.99', period: 'P1M' },
    { productId: 'app.clearwell.pro.seats25', price: '$79.99', period: 'P1M' },
  ];
  /** The account's active purchases. */
  receipts: Receipt[] = [];
  /** Null lets a purchase succeed. */
  purchaseResult: PurchaseResult | null = null;

  getOffers = () => Promise.resolve(this.offers);
  restore = () => Promise.resolve(this.receipts);
  currentEntitlement = () => Promise.resolve(this.receipts);
  subscribe = (listener: (receipt: Receipt) => void) => this.updates.subscribe(listener);

  purchase(productId: string): Promise<PurchaseResult> {
    if (this.purchaseResult) {
      return Promise.resolve(this.purchaseResult);
    }
    const receipt: Receipt = {
      store: this.store,
      productId,
      token: `token-${productId}`,
      transactionId: productId,
    };
    this.receipts = [receipt];
    return Promise.resolve({ status: 'purchased', receipt });
  }

  finish(receipt: Receipt): Promise<void> {
    this.finishedReceipts.push(receipt);
    return Promise.resolve();
  }

  openManagement(): Promise<void> {
    this.managementOpenCount += 1;
    return Promise.resolve();
  }
}

export class FakePdfExporter implements PdfExporter {
  readonly requests: Parameters<PdfExporter['renderPdf']>[0][] = [];

  renderPdf(request: Parameters<PdfExporter['renderPdf']>[0]): Promise<LocalFile> {
    const { fileName } = request;
    this.requests.push(request);
    return Promise.resolve({ uri: `file:///cache/${fileName}`, fileName, mimeType: 'application/pdf' });
  }
}

export class FakeSharing implements Sharing {
  readonly writtenFiles: Parameters<Sharing['writeTextFile']>[0][] = [];
  readonly sharedFiles: LocalFile[] = [];
  result: 'shared' | 'cancelled' = 'shared';

  writeTextFile(file: Parameters<Sharing['writeTextFile']>[0]): Promise<LocalFile> {
    const { fileName, mimeType } = file;
    this.writtenFiles.push(file);
    return Promise.resolve({ uri: `file:///cache/${fileName}`, fileName, mimeType });
  }

  shareFile(file: LocalFile): Promise<'shared' | 'cancelled'> {
    this.sharedFiles.push(file);
    return Promise.resolve(this.result);
  }
}

export class FakeSingleSignOn implements SingleSignOn {
  result: SingleSignOnResult = { status: 'cancelled' };

  authorize = () => Promise.resolve(this.result);
}

export class FakeFilePicker implements FilePicker {
  result: PickedFile = { status: 'cancelled' };

  pickTextFile = () => Promise.resolve(this.result);
}

export class FakeNotifications implements Notifications {
  /** Emit a pool id to tap its notification. */
  readonly taps = new Emitter<string>();
  permission: NotificationPermission = 'undetermined';
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  scheduled: ScheduledNotification[] = [];
  settingsOpenCount = 0;

  getPermission = () => Promise.resolve(this.permission);
  subscribeToTaps = (listener: (poolId: string) => void) => this.taps.subscribe(listener);

  requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return Promise.resolve(this.permission);
  }

  openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }

  replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
    return Promise.resolve();
  }
}

/** Read the document with `screen.getByLabelText(label).props.html`. */
export function FakeHtmlViewer(props: HtmlViewerProps): ReactElement {
  return createElement('HtmlViewer', props);
}

/** Choose a value with `fireEvent(screen.getByLabelText('Date picker'), 'confirm', valueMs)`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { ...props, accessibilityLabel: 'Date picker' });
}
