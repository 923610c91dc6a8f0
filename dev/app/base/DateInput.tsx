import { colors, fonts, radius, touch } from '@bikeskilog/mobile/src/constants/theme';
import type { DateInputProps } from '@bikeskilog/mobile/src/lib/services/base';

const style = {
  minHeight: touch.button,
  padding: '0 14px',
  border: `1px solid ${colors.hairline}`,
  borderRadius: radius.tile,
  background: colors.card,
  color: colors.text,
  font: `17px ${fonts.regular}`,
};

export function DateInput({ label, onChange, ...range }: DateInputProps) {
  return (
    <input
      {...range}
      type="date"
      required
      aria-label={label}
      style={style}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
