import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import type { HtmlViewerProps } from '../../../src/utils/platform/ports';

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="width=(\d+)/;

/** Scales the page's declared viewport to fit, as a phone does. The sandbox blocks scripts, forms and popups. */
export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const viewportWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? layout?.width);
  const scale = layout?.width ? layout.width / viewportWidth : null;

  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && scale && (
        <iframe
          className="html-viewer"
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{ width: viewportWidth, height: layout.height / scale, scale: String(scale) }}
        />
      )}
    </View>
  );
}
