import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { common, Row, Stack } from '@/components/layout';
import { copy } from '@/copy';
import { takePicture } from '@/device/camera';
import type { SourceImage } from '@/domain/photos';
import { notify } from '@/state/core/toast';
import { radius } from '@/theme/measures';

interface Props {
  busy: boolean;
  onCapture: (take: () => Promise<SourceImage | undefined>) => void;
  onClose: () => void;
}

export function Viewfinder({ busy, onCapture, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [ready, setReady] = useState(false);
  const { height } = useWindowDimensions();

  return (
    <Stack>
      <View style={[styles.frame, { height: height * 0.55 }]}>
        <CameraView
          ref={camera}
          facing={facing}
          animateShutter={false}
          style={common.fill}
          onCameraReady={() => setReady(true)}
          onMountError={() => {
            notify({ text: copy.photo.causes.camera });
            onClose();
          }}
        />
      </View>
      <Row gap="md">
        <IconButton icon="close" label={copy.photo.closeCamera} onPress={onClose} />
        <Button
          kind="primary"
          label={copy.photo.shutter}
          disabled={!ready || busy}
          style={common.fill}
          onPress={() => onCapture(() => takePicture(camera.current))}
        />
        <IconButton
          icon="camera-reverse-outline"
          label={copy.photo.flip}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    maxWidth: '100%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
