import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { copy } from '@/copy';
import type { Slot } from '@/domain/records';
import { Button } from './Button';

export function GuideLink({ slot }: { slot: Slot }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Button
      kind="quiet"
      icon="book-outline"
      label={copy.guide.link}
      aria-label={`${copy.guide.link}, ${slot}`}
      onPress={() => navigate('Guide', { slot })}
    />
  );
}
