import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { common } from './layout';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
  children: ReactNode;
}

/** The row that opens and closes what follows it. */
export function Disclosure({ label, open, onChange, children }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      aria-expanded={open}
      style={[common.row, common.spread]}
      onPress={() => onChange(!open)}
    >
      {children}
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size="button" tone="secondary" />
    </Tappable>
  );
}
