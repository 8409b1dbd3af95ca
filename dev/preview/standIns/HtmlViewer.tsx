import type { ReactElement } from 'react';
import type { HtmlViewerProps } from '../../../src/utils/platform/ports';

/** The sandbox blocks scripts, forms and popups. */
export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps): ReactElement {
  return (
    <iframe className="html-viewer" title={accessibilityLabel} srcDoc={html} sandbox="allow-same-origin" />
  );
}
