import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { copy } from '@/copy';
import { openSystemSettings } from '@/device/system';
import { isDamage, type Answer } from '@/state/core/queries';
import { notify } from '@/state/core/toast';
import { themed } from '@/theme/colors';
import { radius, size, space } from '@/theme/measures';
import { useAnnouncement } from './announce';
import { Button } from './Button';
import { common, Stack } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  /** Information rather than a caution. */
  calm?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ text, calm, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      gap="xs"
      {...useAnnouncement(text, true)}
      style={[styles.box, calm && styles.calm, action && styles.tight]}
    >
      <Text tone={calm ? 'onWash' : 'notice'}>{text}</Text>
      {action && <Button kind="quiet" style={styles.action} {...action} />}
    </Stack>
  );
}

/** Explains a refused permission, with a link to where it can be allowed. */
export function PermissionNotice({ text }: { text: string }): ReactElement {
  const onPress = (): void => {
    if (!openSystemSettings()) notify({ text: copy.siteSettings });
  };
  return <Notice text={text} action={{ label: copy.openSettings, onPress }} />;
}

export function LoadFailed({ error, retry }: Omit<Answer<unknown>, 'data'>): ReactElement | null {
  const { navigate } = useNavigation();
  if (!error) return null;
  return isDamage(error) ? (
    <Notice
      text={copy.damaged}
      action={{ label: copy.seeOptions, onPress: () => navigate('Recovery') }}
    />
  ) : (
    <Notice text={copy.loadFailed} action={{ label: copy.tryAgain, onPress: retry }} />
  );
}

interface EmptyProps {
  title: string;
  body?: string;
  /** Set where the empty state is the whole screen. */
  heading?: 1;
  children?: ReactNode;
}

export function EmptyState({ title, body, heading, children }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="md" style={styles.empty}>
      <Text variant="sheet" heading={heading} style={common.centerText}>
        {title}
      </Text>
      {body && (
        <Text tone="secondary" style={styles.body}>
          {body}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  box: {
    paddingHorizontal: space.block,
    paddingVertical: space.md,
    borderRadius: radius.choice,
    backgroundColor: colors.noticeWash,
  },
  calm: { backgroundColor: colors.wash },
  tight: { gap: 0, paddingBottom: 0 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  body: {
    alignSelf: 'center',
    maxWidth: size.line.hint,
    marginBottom: space.xs,
    textAlign: 'center',
  },
  empty: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.gutter },
}));
