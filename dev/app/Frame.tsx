import { Fragment, useState, type PropsWithChildren, type ReactNode } from 'react';
import { colors, fonts } from '@bikeskilog/mobile/src/constants/theme';

const CSS = `
  body { background: #050606; color-scheme: dark; }
  /* As on a phone: text wraps to its parent's width, and a covered screen keeps its layout and scroll position. */
  :where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100%; }
  .dev-phone [aria-hidden=true][style*='display: none'] { display: flex !important; visibility: hidden; }
  .dev-desk { display: flex; flex: 1; min-width: 0; align-items: center; justify-content: center; }
  .dev-phone { display: flex; flex-direction: column; position: relative; width: 100%; height: 100%; overflow: hidden; background: ${colors.canvas}; }
  .dev-controls { display: none; position: fixed; inset: 0 0 0 auto; z-index: 1; width: 270px; padding: 20px; overflow: auto;
    background: ${colors.card}; color: ${colors.text}; font: 15px ${fonts.regular}, sans-serif; }
  .dev-controls[data-open=true] { display: block; }
  .dev-controls h2 { margin: 0; font: 20px ${fonts.semibold}; }
  .dev-controls fieldset { display: grid; gap: 10px; min-width: 0; margin: 20px 0 0; padding: 0; border: 0; }
  .dev-controls legend { margin-bottom: 10px; padding: 0; font: 11px ${fonts.semibold}; letter-spacing: 1.1px; text-transform: uppercase; color: ${colors.secondary}; }
  .dev-controls label { display: flex; gap: 8px; align-items: center; justify-content: space-between; }
  .dev-controls p { margin: 0; color: ${colors.secondary}; overflow-wrap: anywhere; }
  .dev-controls output { font: 28px ${fonts.figures}; letter-spacing: 4px; user-select: all; }
  .dev-controls input { min-width: 0; max-width: 100%; accent-color: ${colors.action}; }
  .dev-controls :is(button, select), .dev-controls ::file-selector-button { min-width: 0; padding: 8px 14px; border: 1px solid ${colors.hairline};
    border-radius: 999px; background: ${colors.raised}; color: inherit; font: inherit; cursor: pointer; }
  .dev-handle { position: fixed; top: 0; left: calc(50% - 24px); z-index: 2; width: 48px; padding: 0; border: 0; border-radius: 0 0 6px 6px;
    background: ${colors.raised}; color: ${colors.secondary}; font: 9px/12px ${fonts.semibold}; cursor: pointer; }
  @media (min-width: 500px) {
    .dev-phone { width: 390px; max-height: 844px; border: 1px solid ${colors.hairline}; border-radius: 24px; }
    /* Confines sheets and dialogs to the phone. */
    body > div:has([aria-modal]) { position: fixed; inset: 0; width: 390px; max-height: 844px; margin: auto; border-radius: 24px; contain: paint; }
  }
  @media (min-width: 1020px) { .dev-controls { display: block; } .dev-handle { display: none; } }
`;

/** Shows the app at phone width, with the dev controls beside it or, in a narrow window, behind a handle. */
export function createFrame(panels: ReactNode[]) {
  return function Frame({ children }: PropsWithChildren) {
    const [open, setOpen] = useState(false);
    return (
      <div className="dev-desk">
        <style>{CSS}</style>
        <main className="dev-phone">{children}</main>
        <button className="dev-handle" aria-expanded={open} onClick={() => setOpen(!open)}>
          DEV
        </button>
        <aside className="dev-controls" data-open={open}>
          <h2>Dev controls</h2>
          {panels.map((panel, index) => (
            <Fragment key={index}>{panel}</Fragment>
          ))}
        </aside>
      </div>
    );
  };
}
