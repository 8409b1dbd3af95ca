import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewPlatform } from './createPreviewPlatform';
import { applyFontScale } from './fontScale';
import { Shell } from './shell/Shell';
import './preview.css';

const SHELL_MIN_WIDTH_PX = 760;

const root = createRoot(document.getElementById('root') as HTMLElement);

// A phone has its fonts before the first frame, and also while it is offline.
await Promise.all([...document.fonts].map((font) => font.load()));

if (window.innerWidth >= SHELL_MIN_WIDTH_PX) {
  root.render(<Shell />);
} else {
  applyFontScale();
  root.render(<App platform={createPreviewPlatform()} />);
}
