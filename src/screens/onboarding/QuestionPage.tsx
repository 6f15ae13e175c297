import type { ReactElement, ReactNode } from 'react';
import { Animated, I18nManager, View } from 'react-native';
import { Button } from '@/components/Button';
import { common, Row, Stack } from '@/components/layout';
import { useSpring } from '@/components/motion';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { themed } from '@/theme/colors';
import { radius, size, space } from '@/theme/measures';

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
  const styles = useStyles();
  const scaleX = useSpring(page / PAGES, (page - 1) / PAGES);
  const label = copy.onboarding.progress(page, PAGES);
  return (
    <Stack
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={PAGES}
      aria-valuenow={page}
      style={common.fill}
    >
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, { transform: [{ scaleX }] }]} />
      </View>
    </Stack>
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

const useStyles = themed((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: {
    height: size.thin,
    transformOrigin: I18nManager.isRTL ? 'right' : 'left',
    backgroundColor: colors.accent,
  },
}));
