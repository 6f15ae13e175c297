import { Camera, type CameraView } from 'expo-camera';
import type { SourceImage } from '@/domain/photos';
import { localTime } from './clock';

export async function mayUseCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** In a browser the camera reports that it is ready a moment before its first frame. */
export async function takePicture(
  view: CameraView | null,
  tries = 20,
): Promise<SourceImage | undefined> {
  try {
    const picture = await view?.takePictureAsync();
    return picture && { ...picture, takenAt: localTime().today };
  } catch (error) {
    if (tries === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return takePicture(view, tries - 1);
  }
}
