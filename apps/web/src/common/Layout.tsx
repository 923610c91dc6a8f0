import type { PropsWithChildren, ReactNode } from 'react';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section className="stack" aria-label={title}>
      <h2 className="label">{title}</h2>
      {children}
    </section>
  );
}

export function Stat({ label, value, unit }: { label: string; value: string; unit?: string }) {
  return (
    <div className="stat" role="group" aria-label={label}>
      <p className="figure">
        {value}
        {unit && <small> {unit}</small>}
      </p>
      <p className="label">{label}</p>
    </div>
  );
}

interface RowTextProps {
  title: string;
  detail: string;
}

export function RowText({ title, detail }: RowTextProps) {
  return (
    <span className="row-text">
      <strong>{title}</strong>
      <span className="detail">{detail}</span>
    </span>
  );
}

interface SelectableRowProps extends RowTextProps {
  trailing?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

/** An item of a `ul.group` that opens a record. */
export function SelectableRow({ trailing, isSelected, onSelect, ...text }: SelectableRowProps) {
  return (
    <li>
      <button type="button" className="row spread" aria-current={isSelected} onClick={onSelect}>
        <RowText {...text} />
        {trailing}
      </button>
    </li>
  );
}
