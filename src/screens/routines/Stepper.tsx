import type { ReactElement } from 'react';
import { useAnnouncement } from '@/components/announce';
import { IconButton } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { common, Row } from '@/components/layout';
import { Text } from '@/components/Text';

interface Way {
  icon: IconName;
  label: string;
}

interface Props {
  text: string;
  value: number;
  least: number;
  most: number;
  less: Way;
  more: Way;
  onChange: (value: number) => void;
}

/** A number that goes up and down by one. The buttons stay where they are if the text wraps. */
export function Stepper({ text, value, least, most, less, more, onChange }: Props): ReactElement {
  return (
    <Row>
      <Text {...useAnnouncement(text)} style={common.fill}>
        {text}
      </Text>
      <Row style={common.start}>
        <IconButton {...less} disabled={value <= least} onPress={() => onChange(value - 1)} />
        <IconButton {...more} disabled={value >= most} onPress={() => onChange(value + 1)} />
      </Row>
    </Row>
  );
}
