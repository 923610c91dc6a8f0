import { useEffect, useState } from 'react';
import { LINK_CODE_LIFETIME_MIN, linkCodeReply, type ShopLink } from '@bikeskilog/core/api';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

/** The rider waits at the counter while the shop enters the code. */
const POLL_INTERVAL_MS = 4000;

interface IssuedCode {
  code: string;
  /** By this phone's clock, which may differ from the server's. */
  expiresAtMs: number;
  priorLinkIds: string[];
}

/** Requests a link code for one gear item. `code` returns to null when it expires or a new link arrives. */
export function useLinkCode(gearId: string, links: readonly ShopLink[]) {
  const { api, clock, sync } = useAccount();
  const [issued, setIssued] = useState<IssuedCode | null>(null);
  if (issued && links.some((link) => !issued.priorLinkIds.includes(link.id))) setIssued(null);

  const requestCode = useAction(async () => {
    // Gear that was added offline must reach the server first.
    await sync.now();
    const expiresAtMs = clock.now() + LINK_CODE_LIFETIME_MIN * 60_000;
    const { code } = await api.json(linkCodeReply, 'POST', `/gear/${gearId}/link-code`);
    setIssued({ code, expiresAtMs, priorLinkIds: links.map((link) => link.id) });
  });

  useEffect(() => {
    if (!issued) return;
    const timer = setInterval(() => {
      if (clock.now() >= issued.expiresAtMs) setIssued(null);
      else sync.soon();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [issued, clock, sync]);

  return { code: issued?.code ?? null, requestCode };
}
