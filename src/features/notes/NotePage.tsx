import { BridgeExtension, CoreBridge, RichText, useEditorBridge } from '@10play/tentap-editor';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { editorHtml } from '../../../build/note-editor';
import { usePageEvent, type PageLink } from './pageLink';
import type { HostMessage, PageMessage } from './protocol';

function bridgeTo(link: PageLink): BridgeExtension {
  return new BridgeExtension<object, object, HostMessage | PageMessage>({
    forceName: 'note',
    extendEditorInstance(send, webView) {
      link.connect((message) => {
        // An effect's cleanup may still speak after the WebView has gone.
        if (!webView?.current) return;
        // The page can take the caret only once its WebView has the focus.
        if (message.type === 'focus' || message.type === 'resume') webView.current.requestFocus();
        send(message);
      });
      return {};
    },
    onEditorMessage(message) {
      if (message.type === 'note') link.receive(message.payload);
      return false;
    },
  });
}

/** The WebView. Memoised, since tentap sends it scripts on each render. */
export const NotePage = memo(function NotePage({
  link,
  autofocus,
}: {
  link: PageLink;
  autofocus: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const bridgeExtensions = useMemo(() => [CoreBridge, bridgeTo(link)], [link]);
  const bridge = useEditorBridge({ customSource: editorHtml, bridgeExtensions, autofocus });
  const [isLoaded, setLoaded] = useState(false);
  // The system kills a WebView when memory is short. A new one asks for the note again.
  const [life, setLife] = useState(0);
  const revive = (): void => setLife(life + 1);

  usePageEvent(link, 'loaded', () => {
    // tentap loads the page twice on iOS, and it is the second that must take the focus.
    if (autofocus && (!isLoaded || Platform.OS === 'ios')) bridge.focus('end');
    setLoaded(true);
  });

  return (
    <RichText
      key={life}
      editor={bridge}
      style={{ flex: 1, backgroundColor: 'transparent', opacity: isLoaded ? 1 : 0 }}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
      // The look already includes the system's text size.
      textZoom={100}
      {...{ title: t('notes.note') }}
    />
  );
});
