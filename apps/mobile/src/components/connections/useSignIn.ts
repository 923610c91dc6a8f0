import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { authorizationReply, connectionInput, type CloudProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { ShownError } from '../../lib/errorText';
import { useToast } from '../common';

/** The server calls the provider before it answers. */
const CONNECT_TIMEOUT_MS = 45_000;

/** Returns a function that submits the parameters that a provider's sign-in returned with. */
function useCompleteSignIn() {
  const { api, sync } = useAccount();
  const showToast = useToast();
  return async (parameters: object): Promise<void> => {
    const input = connectionInput.safeParse(parameters).data;
    if (!input) throw new ShownError('Access was not allowed, so nothing was connected');
    await api.send('POST', '/connections', { json: input, timeoutMs: CONNECT_TIMEOUT_MS });
    await sync.now();
    showToast(`${SOURCE_LABELS[input.provider]} is connected`);
  };
}

export function useSignIn(provider: CloudProviderName) {
  const { api } = useAccount();
  const { browser } = useServices();
  const completeSignIn = useCompleteSignIn();
  return useAction(async () => {
    const json = { returnUrl: browser.returnUrl };
    const reply = await api.json(authorizationReply, 'POST', `/connections/${provider}/authorize`, { json });
    const resultUrl = await browser.signIn(reply.authorizationUrl);
    if (resultUrl) await completeSignIn(Object.fromEntries(new URL(resultUrl).searchParams));
  });
}

/** Completes a sign-in whose return link launched the app. See `redirectSignInReturn`. */
export function useSignInFromLaunchLink(): void {
  const parameters = useLocalSearchParams();
  const completeSignIn = useCompleteSignIn();
  const { run } = useAction(() =>
    completeSignIn(parameters).finally(() => router.setParams({ state: undefined, code: undefined })),
  );
  const submitParameters = useEffectEvent(run);

  useEffect(() => {
    if (parameters.state) submitParameters();
  }, [parameters.state]);
}
