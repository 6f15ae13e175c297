import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { copy } from '@/copy';
import { unlock, useIsOpen, useLock } from '@/state/lock';
import { Button } from './Button';
import { EmptyState } from './Notice';
import { Screen } from './Screen';

interface Props {
  /** The way out of the locked screen, and a question that it may raise. */
  top?: ReactNode;
  sheet?: ReactNode;
  children: ReactNode;
}

function Locked({ top, sheet }: Omit<Props, 'children'>): ReactElement {
  const focused = useIsFocused();
  const due = useLock(({ locked, away, prompted }) => locked && !away && !prompted);
  useEffect(() => {
    if (focused && due) void unlock();
  }, [focused, due]);

  return (
    <Screen top={top} sheet={sheet}>
      <EmptyState heading={1} title={copy.lock.title} body={copy.lock.body}>
        <Button kind="primary" label={copy.lock.unlock} onPress={unlock} />
      </EmptyState>
    </Screen>
  );
}

/** Mounts its screen only while the journal is open. State that must survive belongs above it. */
export function Guarded({ children, ...frame }: Props): ReactNode {
  return useIsOpen() ? children : <Locked {...frame} />;
}
