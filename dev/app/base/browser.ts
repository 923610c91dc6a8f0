import type { SharedFile, WebBrowser } from '@bikeskilog/mobile/src/lib/services/base';

/** A pop-up window plays the phone's in-app browser. The page at `returnUrl` announces where it landed. */
export const popupBrowser: WebBrowser = {
  returnUrl: `${location.origin}/connected.html`,
  open: async (url) => void window.open(url, '_blank', 'noopener'),

  signIn: (url) =>
    new Promise((resolve) => {
      const channel = new BroadcastChannel('sign-in');
      const finish = (landedAt: string | null) => {
        channel.close();
        resolve(landedAt);
      };
      channel.onmessage = (event: MessageEvent<string>) => finish(event.data);
      const popup = window.open(url, 'sign-in', 'width=420,height=640');
      const watch = setInterval(() => {
        if (popup && !popup.closed) return;
        clearInterval(watch);
        // Our server's pages cut the link to their opener, which reads as closed just before the landing.
        setTimeout(finish, 3000, null);
      }, 250);
    }),
};

export async function download({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
