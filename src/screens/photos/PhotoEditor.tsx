import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { ProblemLine } from '@/components/Field';
import { common, Row } from '@/components/layout';
import { Notice, PermissionNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { mayUseCamera } from '@/device/camera';
import { pickFromLibrary } from '@/device/picker';
import type { PreparedPhoto, SourceImage } from '@/domain/photos';
import type { Day } from '@/domain/records';
import type { PhotoDetails } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import type { Outcome } from '@/state/core/attempt';
import { useToday } from '@/state/core/clock';
import { addPhoto, preparePhoto, type Picked } from '@/state/records/photos';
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
  const { source, day } = route.params;
  const colors = useColors();
  const today = useToday();
  const form = useForm<PhotoDetails>({ date: day ?? today, caption: '', area: 'face' });
  const { draft, edits, problems } = form;
  const [picked, setPicked] = useState(route.params.picked ?? null);
  const [camera, setCamera] = useState<'closed' | 'open' | 'used'>('closed');
  const [denied, setDenied] = useState<'cameraDenied' | 'libraryDenied'>();
  const [preparing, setPreparing] = useState<Promise<Picked | undefined>>();
  const busy = !!preparing;
  const dateOf = (picture: Picked | null): Day => edits.date ?? picture?.takenOn ?? draft.date;

  const take = (from: () => Promise<SourceImage | undefined>): void => {
    setDenied(undefined);
    form.showProblems({});
    setPreparing(
      preparePhoto(from, () => setDenied('libraryDenied')).then((prepared) => {
        setPreparing(undefined);
        if (prepared) setPicked(prepared);
        if (prepared) setCamera(from === pickFromLibrary ? 'closed' : 'used');
        return prepared;
      }),
    );
  };

  /** The picture that was asked for last is the one that is meant, even if it is not ready yet. */
  const save = async (): Promise<Outcome> => {
    if (camera === 'open' && !busy)
      return { ok: false, problems: { image: { code: 'cameraOpen' } } };
    const meant = preparing ? await preparing : picked;
    if (meant === undefined) return { ok: false, problems: {} };
    return addPhoto({ ...draft, date: dateOf(meant), image: meant && meant.image }, source);
  };

  const openCamera = async (): Promise<void> => {
    const allowed = await mayUseCamera();
    setDenied(allowed ? undefined : 'cameraDenied');
    if (allowed) setCamera('open');
  };

  return (
    <EditorFrame title={copy.photo.newTitle} form={{ ...form, dirty: !!picked }} save={save}>
      {camera === 'open' ? (
        <Viewfinder
          busy={busy}
          onCapture={take}
          onClose={() => {
            setCamera('closed');
            form.showProblems({});
          }}
        />
      ) : (
        <>
          {picked ? (
            <Preview image={picked.image} />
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
              onPress={() => take(pickFromLibrary)}
            />
          </Row>
        </>
      )}
      {busy && (
        <ActivityIndicator
          accessible
          accessibilityLabel={copy.photo.preparing}
          color={colors.accent}
        />
      )}
      {denied && <PermissionNotice text={copy.photo[denied]} />}
      <ProblemLine problem={problems.image} />
      {picked && camera !== 'open' && (
        <>
          {!picked.takenOn && <Notice calm text={copy.photo.undated} />}
          <PhotoFields {...form} draft={{ ...draft, date: dateOf(picked) }} />
        </>
      )}
    </EditorFrame>
  );
}

const useStyles = themed((colors) => ({
  preview: { height: size.photoPreview, borderRadius: radius.card, backgroundColor: colors.wash },
}));
