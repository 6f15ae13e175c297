import type { ReactElement, ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './Text';

/** A group under an upper-case label. */
export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="label" tone="secondary" heading={2}>
        {label}
      </Text>
      {children}
    </Stack>
  );
}
