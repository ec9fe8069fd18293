import type { SignInBrowser } from '@/lib/device/types';

const POPUP_NAME = 'rivetlog-sign-in';
const CLOSE_POLL_INTERVAL_MS = 300;

interface Credentials {
  email: string;
  password: string;
}

function submitCredentials(url: string, { email, password }: Credentials): void {
  const form = Object.assign(document.createElement('form'), {
    action: url,
    method: 'post',
    target: POPUP_NAME,
    hidden: true,
  });
  for (const [name, value] of Object.entries({ email, password })) {
    form.append(Object.assign(document.createElement('input'), { name, value }));
  }
  document.body.append(form);
  form.submit();
  form.remove();
}

/** Opens the server's sign-in page in a popup, and fills it in if `credentials` are given. */
export function createSignInBrowser(credentials?: Credentials): SignInBrowser {
  return {
    redirectUri: `${location.origin}/auth-callback.html`,

    open: (url) =>
      new Promise((resolve) => {
        const popup = window.open(credentials ? '' : url, POPUP_NAME, 'width=420,height=720');
        const channel = new BroadcastChannel(POPUP_NAME);
        const timer = setInterval(
          () => popup?.closed !== false && finish(null),
          CLOSE_POLL_INTERVAL_MS,
        );

        function finish(callbackUrl: string | null): void {
          clearInterval(timer);
          channel.close();
          popup?.close();
          resolve(callbackUrl);
        }

        channel.onmessage = (event: MessageEvent<string>) => finish(event.data);
        if (credentials) submitCredentials(url, credentials);
      }),
  };
}
