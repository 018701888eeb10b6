import type { HostMessage, PageEvent, PageMessage } from '../protocol';

declare const window: Window & { ReactNativeWebView?: { postMessage(data: string): void } };

let session = '';

export function tellHost(event: PageEvent): void {
  const data = JSON.stringify({ type: 'note', payload: { session, event } } satisfies PageMessage);
  // On the desktop the page is an iframe.
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data);
}

export function listenToHost(receive: (message: HostMessage) => void): void {
  let lastId: string | undefined;
  const listener = (event: Event): void => {
    const { id, payload } = JSON.parse((event as MessageEvent<string>).data) as {
      id?: string;
      payload: HostMessage;
    };
    // Android delivers each message twice, so tentap numbers them there.
    if (id && id === lastId) return;
    lastId = id;
    if (payload.type === 'load') session = payload.session;
    receive(payload);
  };
  // iOS and the desktop dispatch on the window, Android on the document.
  window.addEventListener('message', listener);
  document.addEventListener('message', listener);
}
