import { Platform } from 'react-native';

const MIN_DESKTOP_WIDTH = 600;

const FRAME_STYLES = `
  body { display: grid; place-items: center; background: #8b958f }
  iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #171a19;
    border-radius: 36px;
    box-shadow: 0 24px 64px #0005;
  }`;

/** Reports whether the bundle runs in a browser window that is wider than a phone. */
export function isDesktopBrowser() {
  return Platform.OS === 'web' && window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Replaces the page with an iframe of itself, in which the app measures a phone-sized window. */
export function showPhoneFrame() {
  const style = Object.assign(document.createElement('style'), { textContent: FRAME_STYLES });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Sepal', src: location.href });

  // Mirrors the frame's URL in the address bar, so that a reload stays on the same screen.
  frame.addEventListener('load', () => {
    frame.contentWindow.navigation?.addEventListener('currententrychange', () =>
      history.replaceState(null, '', frame.contentWindow.location.href),
    );
  });
  document.body.replaceChildren(style, frame);
}
