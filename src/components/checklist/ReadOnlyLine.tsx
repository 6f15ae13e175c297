import type { ReactElement } from 'react';
import { copy } from '@/copy';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';

/** Why a day cannot be ticked. It is ordinary history, so the line is quiet. */
export function ReadOnlyLine({ tense }: { tense: 'past' | 'future' }): ReactElement {
  return (
    <Row>
      <Icon name="lock-closed-outline" size="fine" tone="secondary" />
      <Text variant="small" tone="secondary">
        {copy.checklist.readOnly[tense]}
      </Text>
    </Row>
  );
}
