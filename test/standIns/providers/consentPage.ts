import { colors } from '@bikeskilog/core/look';

/** The form posts back to its own URL, which keeps the OAuth query. */
export const renderConsentPage = (providerLabel: string): string => `<!doctype html>
<html lang="en">
  <title>${providerLabel} stand-in</title>
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <style>
    body { max-width: 320px; margin: 48px auto; background: ${colors.canvas}; color: ${colors.text}; font: 16px/1.4 sans-serif }
    form, label { display: grid; gap: 12px }
    input, button { padding: 14px; border: 1px solid ${colors.hairline}; border-radius: 99px; background: ${colors.raised}; color: inherit; font: inherit }
    button[value='allow'] { background: ${colors.action}; color: ${colors.canvas} }
  </style>
  <h1>${providerLabel} stand-in</h1>
  <p>Allow Bike Ski Log to read this account's sample activities?</p>
  <form method="post">
    <label>Account ID (blank for a new one) <input name="accountId" /></label>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</html>`;
