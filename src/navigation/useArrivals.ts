import { useEffect } from 'react';
import { interruptedPick } from '@/device/picker';
import { hasDraft } from '@/state/drafts';
import { preparePhoto, sweepPhotos } from '@/state/photos';
import { onReminderTap, rescheduleReminders } from '@/state/reminders';
import { revealReminder } from '@/state/today';
import type { ScreenProps } from './routes';

/** Long enough to keep file work away from the first paint and the first ticks. */
const TIDY_AFTER_MS = 2000;

/** Once Today is on screen: answers reminder taps, and mends what a closed app left behind. */
export function useArrivals(navigation: ScreenProps<'Tabs'>['navigation']): void {
  useEffect(() => {
    let stopListening = (): void => {};
    const listen = setTimeout(() => {
      stopListening = onReminderTap((slot) => {
        revealReminder(slot);
        if (hasDraft()) navigation.navigate('TodayOverDraft');
        else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      });
      void rescheduleReminders();
    });

    const tidy = setTimeout(async () => {
      const image = await preparePhoto(interruptedPick);
      if (image) navigation.navigate('PhotoEditor', { source: 'today', image });
      // A sweep that fails loses nothing, and the next start repeats it.
      await sweepPhotos().catch(() => {});
    }, TIDY_AFTER_MS);

    return () => {
      clearTimeout(listen);
      clearTimeout(tidy);
      stopListening();
    };
  }, [navigation]);
}
