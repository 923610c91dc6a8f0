import type { ComponentProps } from 'react';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  kind?: 'primary' | 'secondary' | 'destructive' | 'plain';
  /** A path from `@mdi/js`. */
  icon?: string;
}

function Icon({ path }: { path: string }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

export function Button({ kind = 'primary', icon, children, ...buttonProps }: ButtonProps) {
  return (
    <button type="button" className={`button button-${kind}`} {...buttonProps}>
      {icon && <Icon path={icon} />}
      {children}
    </button>
  );
}

/** A round button whose `label` is its tooltip and accessible name. */
export function IconButton({
  kind = 'secondary',
  icon,
  label,
  ...buttonProps
}: ButtonProps & { icon: string; label: string }) {
  return (
    <button
      type="button"
      className={`button button-${kind} button-round`}
      aria-label={label}
      title={label}
      {...buttonProps}
    >
      <Icon path={icon} />
    </button>
  );
}
