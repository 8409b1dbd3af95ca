import type { ReactElement } from 'react';
import { DeviceControls } from './DeviceControls';
import { TestLogins } from './TestLogins';
import './shell.css';

/** The page on a wide window. The app runs in a frame of its own, so that it measures a phone's screen. */
export function Shell(): ReactElement {
  return (
    <main className="shell">
      <iframe className="phone" title="Clearwell" src="/" />
      <aside>
        <h1>Clearwell preview</h1>
        <TestLogins />
        <DeviceControls />
      </aside>
    </main>
  );
}
