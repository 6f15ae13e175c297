import { useEffect } from 'react';
import { afterPaint } from '@/device/clock';
import { logError } from '@/device/log';
import { interruptedPick } from '@/device/picker';
import { clearLeftovers } from '@/state/app/leftovers';
import { preparePhoto, sweepPhotos } from '@/state/records/photos';
import {
  onReminderTap,
  rescheduleReminders,
  showRemindersWhileInFront,
} from '@/state/records/reminders';
import { showReminded } from '@/state/view/today';
import { hasUnsavedWork } from '@/state/view/unsavedWork';
import type { ScreenProps } from './routes';

type Navigation = ScreenProps<'Tabs'>['navigation'];

function answerReminderTaps(navigation: Navigation): () => void {
  return onReminderTap((slot) => {
    showReminded(slot);
    if (hasUnsavedWork()) navigation.navigate('TodayOverWork');
    else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  });
}

async function reopenInterruptedPick(navigation: Navigation): Promise<void> {
  const source = await interruptedPick();
  const picked = source && (await preparePhoto(async () => source));
  if (picked) navigation.navigate('PhotoEditor', { source: 'today', picked });
}

/** What follows Today's first paint. A job that fails loses nothing: the next start repeats it. */
export function useStartUpJobs(navigation: Navigation): void {
  useEffect(() => {
    let mounted = true;
    let stopListening: (() => void) | undefined;

    // In this order: a tapped reminder waits for nothing, a staged backup goes before the user can
    // make another, and the sweep would clear a picked file.
    const jobs = [
      afterPaint,
      async () => void (stopListening = answerReminderTaps(navigation)),
      async () => showRemindersWhileInFront(),
      clearLeftovers,
      () => reopenInterruptedPick(navigation),
      rescheduleReminders,
      sweepPhotos,
    ];
    const runJobs = async (): Promise<void> => {
      for (const job of jobs) if (mounted) await job().catch(logError);
    };
    void runJobs();

    return () => {
      mounted = false;
      stopListening?.();
    };
  }, [navigation]);
}
