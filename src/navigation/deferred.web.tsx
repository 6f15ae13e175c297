import { createElement, type ComponentType, type ReactElement } from 'react';
import { LoadFailed } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { useQuery } from '@/state/useQuery';
import type * as Screens from './gestureScreens';

const load = (): Promise<typeof Screens> => import('./gestureScreens');

/** A screen whose code the browser fetches when it is first opened. */
function deferred<Props extends object>(
  pick: (screens: typeof Screens) => ComponentType<Props>,
): ComponentType<Props> {
  return function Deferred(props: Props): ReactElement | null {
    const { data, failed, retry } = useQuery(load, null);
    if (failed) {
      return (
        <Screen top={<BackButton />}>
          <LoadFailed retry={retry} />
        </Screen>
      );
    }
    return data ? createElement(pick(data), props) : null;
  };
}

export const PhotoViewer = deferred((screens) => screens.PhotoViewer);
export const RoutinesScreen = deferred((screens) => screens.RoutinesScreen);
