import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { copy } from '@/copy';
import type { Source } from '@/domain/records';
import { Button } from '../Button';
import { common, Row } from '../layout';

export function AddButtons({ source }: { source: Source }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Row wrap gap="md">
      <Button
        icon="create-outline"
        label={copy.journal.addNote}
        style={common.grow}
        onPress={() => navigate('NoteEditor', { source })}
      />
      <Button
        icon="camera-outline"
        label={copy.journal.addPhoto}
        style={common.grow}
        onPress={() => navigate('PhotoEditor', { source })}
      />
    </Row>
  );
}
