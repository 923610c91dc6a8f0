import { ShownError } from '@bikeskilog/mobile/src/lib/errorText';
import type { SharedFile, WebBrowser } from '@bikeskilog/mobile/src/lib/services/base';

/** A pop-up window stands in for the phone's in-app browser. The page at `returnUrl` posts its URL to the opener. */
export const popupBrowser: WebBrowser = {
  returnUrl: `${location.origin}/connected.html`,
  open: async (url) => void window.open(url, '_blank', 'noopener'),

  signIn(url) {
    const popup = window.open(url, '_blank', 'width=420,height=640');
    if (!popup) return Promise.reject(new ShownError('Allow pop-ups for this page, then try again'));
    return new Promise((resolve) => {
      const finishSignIn = (resultUrl: string | null) => {
        clearInterval(closeCheckTimer);
        window.removeEventListener('message', handleMessage);
        popup.close();
        resolve(resultUrl);
      };
      const handleMessage = (event: MessageEvent<string>) => {
        if (event.source === popup && event.origin === location.origin) finishSignIn(event.data);
      };
      const closeCheckTimer = setInterval(() => popup.closed && finishSignIn(null), 250);
      window.addEventListener('message', handleMessage);
    });
  },
};

export async function download({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
