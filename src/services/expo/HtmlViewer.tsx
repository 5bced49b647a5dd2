import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewerProps } from '../types';

/** iOS reports the load of `source.html` as a navigation to this URL. */
const INLINE_DOCUMENT_URL = 'about:blank';

export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist opens in the system browser, so every URL must reach the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
    />
  );
}
