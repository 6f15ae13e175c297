import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { copy } from '@/copy';
import type { NewEntry } from '@/domain/records';
import { Button } from '../Button';
import { common, Row } from '../layout';

export function AddButtons({ source, day }: NewEntry): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Row wrap gap="md">
      <Button
        icon="create-outline"
        label={copy.journal.addNote}
        style={common.grow}
        onPress={() => navigate('NoteEditor', { source, day })}
      />
      <Button
        icon="camera-outline"
        label={copy.journal.addPhoto}
        style={common.grow}
        onPress={() => navigate('PhotoEditor', { source, day })}
      />
    </Row>
  );
}
