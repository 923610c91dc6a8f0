import { useEffect, useState } from 'react';
import { useObservable } from '@bikeskilog/mobile/src/hooks/useObservable';
import { DEMO_RIDER, DEMO_SHOP_STAFF } from '../../logins';
import { airplaneMode } from './network';

const INBOX_URL = process.env.EXPO_PUBLIC_INBOX_URL;

export function BasePanel({ apiUrl }: { apiUrl: string }) {
  const [last, setLast] = useState<{ to: string; code: string } | null>(null);
  const airplane = useObservable(airplaneMode);

  useEffect(() => {
    if (!INBOX_URL) return;
    const inbox = new EventSource(INBOX_URL);
    inbox.onmessage = (event: MessageEvent<string>) => setLast(JSON.parse(event.data) as typeof last);
    return () => inbox.close();
  }, []);

  return (
    <>
      <fieldset>
        <legend>Last sign-in code</legend>
        {last && <output>{last.code}</output>}
        <p>
          {last
            ? `Sent to ${last.to}`
            : `None yet. Use ${DEMO_RIDER} for a season of data, or any other address for a new account.`}
        </p>
      </fieldset>
      <fieldset>
        <legend>Web pages</legend>
        <button onClick={() => window.open(`${apiUrl}/builder`)}>Route builder</button>
        <button onClick={() => window.open(`${apiUrl}/portal`)}>Shop portal ({DEMO_SHOP_STAFF})</button>
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <label>
          Airplane mode
          <input type="checkbox" checked={airplane} onChange={({ target }) => airplaneMode.set(target.checked)} />
        </label>
      </fieldset>
    </>
  );
}
