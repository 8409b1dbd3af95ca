import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewerProps } from '../ports';

export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // The library opens an address outside this list in the browser, so all pass here and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // The page is the printed layout: users pinch to zoom, and the system's text size must not reflow it.
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
    />
  );
}
