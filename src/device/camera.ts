import { Camera } from 'expo-camera';

export async function mayUseCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
