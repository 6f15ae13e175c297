import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { common, Row, Stack } from '@/components/layout';
import { useSpring } from '@/components/motion';
import { Meter } from '@/components/Meter';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { space } from '@/theme/measures';

const PAGES = 3;

interface Props {
  page: number;
  question: string;
  hint: string;
  action: string;
  onAction: () => void;
  children: ReactNode;
}

function Progress({ page }: { page: number }): ReactElement {
  return (
    <Meter
      label={copy.onboarding.progress(page, PAGES)}
      value={page}
      most={PAGES}
      animated={useSpring(page / PAGES, (page - 1) / PAGES)}
      style={common.fill}
    />
  );
}

export function QuestionPage(props: Props): ReactElement {
  return (
    <Screen
      gutter={space.wide}
      top={
        <Row gap="md">
          <BackButton />
          <Progress page={props.page} />
        </Row>
      }
      footer={<Button kind="ink" label={props.action} onPress={props.onAction} />}
    >
      <Stack gap="sm">
        <Text variant="question" heading={1}>
          {props.question}
        </Text>
        <Text tone="secondary">{props.hint}</Text>
      </Stack>
      {props.children}
    </Screen>
  );
}
