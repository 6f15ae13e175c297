import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/copy';
import { unlock, useJournalAccess, useLock } from '@/state/app/lock';
import { Button } from './Button';
import { common } from './layout';
import { EmptyState } from './Notice';
import { Screen } from './Screen';

interface Props {
  /** The way out of the locked screen, and a question that it may raise. */
  top?: ReactNode;
  sheet?: ReactNode;
  /** What can be done here without unlocking. */
  otherwise?: ReactNode;
  children: ReactNode;
}

function Locked({ top, sheet, otherwise }: Omit<Props, 'children'>): ReactElement {
  const focused = useIsFocused();
  const due = useLock(({ locked, away, prompted }) => locked && !away && !prompted);
  useEffect(() => {
    if (focused && due) void unlock();
  }, [focused, due]);

  return (
    <Screen top={top} sheet={sheet}>
      <EmptyState heading={1} title={copy.lock.title} body={copy.lock.body}>
        <Button kind="primary" label={copy.lock.unlock} onPress={unlock} />
        {otherwise}
      </EmptyState>
    </Screen>
  );
}

/**
 * Mounts its screen only while the journal is unlocked, so state that must survive belongs above
 * it. In the background it is hidden but keeps its place, and no frame of it shows on return.
 */
export function Guarded({ children, ...frame }: Props): ReactElement {
  const access = useJournalAccess();
  if (access === 'locked') return <Locked {...frame} />;
  const hidden = access === 'hidden';
  return (
    <View collapsable={false} aria-hidden={hidden} style={[common.fill, hidden && common.unseen]}>
      {children}
    </View>
  );
}
