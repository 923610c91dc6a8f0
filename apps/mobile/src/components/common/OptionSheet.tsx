import { useRef, useState } from 'react';
import type { Tone } from '../../constants/theme';
import { IconButton } from './Button';
import { Group } from './Group';
import { Icon, IconTile, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

interface Entry {
  title: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
}

export type Option<T> = Entry & { value: T };

interface ChoiceProps<T> {
  options: Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

/** A sheet for choosing one of several. */
export function OptionSheet<T>({ options, value, onChange, ...sheet }: SheetProps & ChoiceProps<T>) {
  return (
    <Sheet {...sheet}>
      <Group role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.title}
            detail={option.detail}
            leading={<IconTile name={option.icon} tone={option.tone} size={44} />}
            trailing={option.value === value ? <Icon name="check" tone="action" /> : null}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}

/** A card that shows the chosen option, or `unset` when none is, and opens a sheet of them all. */
export function Picker<T>({ label, unset, ...choice }: ChoiceProps<T> & { label: string; unset: Entry }) {
  const [open, setOpen] = useState(false);
  const shown = choice.options.find((option) => option.value === choice.value) ?? unset;
  return (
    <>
      <Group>
        <Row
          aria-label={`${label}: ${shown.title}`}
          title={shown.title}
          detail={shown.detail}
          leading={<IconTile name={shown.icon} tone={shown.tone} />}
          trailing={<Icon name="chevron-down" tone="secondary" />}
          onPress={() => setOpen(true)}
        />
      </Group>
      <OptionSheet {...choice} title={label} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export type MenuItem = Entry & { onPress(): void; disabled?: boolean };

/** The "…" button of a title bar, with its sheet of actions. */
export function Menu({ title, items }: { title: string; items: MenuItem[] }) {
  const [open, setOpen] = useState(false);
  const selectedAction = useRef<(() => void) | null>(null);

  function runSelectedAction() {
    selectedAction.current?.();
    selectedAction.current = null;
  }

  return (
    <>
      <IconButton label="More actions" icon="dots-horizontal" onPress={() => setOpen(true)} />
      <Sheet title={title} open={open} onClose={() => setOpen(false)} onDismiss={runSelectedAction}>
        <Group>
          {items.map(({ icon, onPress, ...row }) => (
            <Row
              key={row.title}
              {...row}
              leading={<Icon name={icon} tone={row.tone ?? 'secondary'} />}
              trailing={null}
              onPress={() => {
                selectedAction.current = onPress;
                setOpen(false);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
