import { useState, type ReactElement } from 'react';
import { useColors } from '@/theme/colors';
import { radius, size, space } from '@/theme/measures';
import { type } from '@/theme/type';
import type { PickerProps } from './pickerProps';

export function Picker(props: PickerProps): ReactElement {
  const { mode, label, value, earliest, latest, onChange } = props;
  const colors = useColors();
  // While a value is half typed the input reports '', which must not replace the saved one.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? value}
      min={earliest}
      max={latest}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={{
        fontFamily: type.control.style.fontFamily,
        fontSize: type.control.style.fontSize,
        boxSizing: 'border-box',
        maxWidth: '100%',
        minHeight: size.target,
        padding: `0 ${space.md}px`,
        border: 'none',
        borderRadius: radius.pill,
        backgroundColor: colors.wash,
        color: colors.onWash,
      }}
    />
  );
}
