import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { ProblemLine } from '@/components/Field';
import { common, Row } from '@/components/layout';
import { PermissionNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { mayUseCamera } from '@/device/camera';
import { pickFromLibrary } from '@/device/picker';
import type { PreparedPhoto, SourceImage } from '@/domain/photos';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/state/clock';
import { addPhoto, preparePhoto, type PhotoDraft } from '@/state/photos';
import { themed, useColors } from '@/theme/colors';
import { radius, size } from '@/theme/measures';
import { PhotoFields } from './PhotoFields';
import { Viewfinder } from './Viewfinder';

function Preview({ image }: { image: PreparedPhoto }): ReactElement {
  const source = { uri: `data:image/jpeg;base64,${image.full}` };
  return (
    <Image
      source={source}
      accessibilityLabel={copy.photo.newTitle}
      contentFit="contain"
      cachePolicy="none"
      style={useStyles().preview}
    />
  );
}

export function PhotoEditor({ route }: ScreenProps<'PhotoEditor'>): ReactElement {
  const { source, image = null } = route.params;
  const colors = useColors();
  const today = useToday();
  const form = useForm<PhotoDraft>(
    { image: null, date: today, caption: '', area: 'face' },
    { image },
  );
  const { draft, change, problems } = form;
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied' | 'used'>('closed');
  const [busy, setBusy] = useState(false);

  const take = async (from: () => Promise<SourceImage | undefined>): Promise<void> => {
    setBusy(true);
    const prepared = await preparePhoto(from);
    setBusy(false);
    if (!prepared) return;
    change({ image: prepared });
    setCamera(from === pickFromLibrary ? 'closed' : 'used');
  };

  return (
    <EditorFrame
      title={copy.photo.newTitle}
      form={form}
      save={(values) => addPhoto(values, source)}
    >
      {camera === 'open' ? (
        <Viewfinder busy={busy} onCapture={take} onClose={() => setCamera('closed')} />
      ) : (
        <>
          {draft.image ? (
            <Preview image={draft.image} />
          ) : (
            <Text tone="secondary">{copy.photo.privacy}</Text>
          )}
          <Row wrap gap="md">
            <Button
              icon="camera-outline"
              label={camera === 'used' ? copy.photo.retake : copy.photo.camera}
              disabled={busy}
              style={common.grow}
              onPress={async () => setCamera((await mayUseCamera()) ? 'open' : 'denied')}
            />
            <Button
              icon="images-outline"
              label={copy.photo.library}
              disabled={busy}
              style={common.grow}
              onPress={() => void take(pickFromLibrary)}
            />
          </Row>
        </>
      )}
      {busy && <ActivityIndicator aria-label={copy.photo.preparing} color={colors.accent} />}
      {camera === 'denied' && <PermissionNotice text={copy.photo.cameraDenied} />}
      <ProblemLine problem={problems.image} />
      {draft.image && camera !== 'open' && <PhotoFields {...form} />}
    </EditorFrame>
  );
}

const useStyles = themed((colors) => ({
  preview: { height: size.photoPreview, borderRadius: radius.card, backgroundColor: colors.wash },
}));
