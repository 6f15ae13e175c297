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
import { useToday } from '@/state/core/clock';
import { addPhoto, preparePhoto, type PhotoDraft } from '@/state/records/photos';
import { themed, useColors } from '@/theme/colors';
import { radius, size } from '@/theme/measures';
import { PhotoFields } from './PhotoFields';
import { Viewfinder } from './Viewfinder';

function Preview({ image }: { image: PreparedPhoto }): ReactElement {
  const source = { uri: `data:image/jpeg;base64,${image.full}` };
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={copy.photo.newTitle}
      contentFit="contain"
      cachePolicy="none"
      style={useStyles().preview}
    />
  );
}

export function PhotoEditor({ route }: ScreenProps<'PhotoEditor'>): ReactElement {
  const { source, picked } = route.params;
  const colors = useColors();
  const today = useToday();
  const form = useForm<PhotoDraft>({ image: null, date: today, caption: '', area: 'face' }, picked);
  const { draft, change, problems } = form;
  const [camera, setCamera] = useState<'closed' | 'open' | 'used'>('closed');
  const [denied, setDenied] = useState<'cameraDenied' | 'libraryDenied'>();
  const [busy, setBusy] = useState(false);

  const take = async (from: () => Promise<SourceImage | undefined>): Promise<void> => {
    setDenied(undefined);
    setBusy(true);
    const prepared = await preparePhoto(from, () => setDenied('libraryDenied'));
    setBusy(false);
    if (!prepared) return;
    change(prepared);
    setCamera(from === pickFromLibrary ? 'closed' : 'used');
  };

  const openCamera = async (): Promise<void> => {
    const allowed = await mayUseCamera();
    setDenied(allowed ? undefined : 'cameraDenied');
    if (allowed) setCamera('open');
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
              onPress={() => void openCamera()}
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
      {denied && <PermissionNotice text={copy.photo[denied]} />}
      <ProblemLine problem={problems.image} />
      {draft.image && camera !== 'open' && <PhotoFields {...form} />}
    </EditorFrame>
  );
}

const useStyles = themed((colors) => ({
  preview: { height: size.photoPreview, borderRadius: radius.card, backgroundColor: colors.wash },
}));
