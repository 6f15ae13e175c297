// Stand-ins for the image libraries, after their published types. A picture
// is the text "WIDTHxHEIGHT". Like the real ones, they leave files in the cache folder.
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

const initial = () => ({
  files: new Map<string, string>(),
  /** Called before each stage with its name. Throw to fail it. */
  before: undefined as undefined | ((stage: string, file?: string) => unknown),
  /** The file that the picker returns, or undefined for a cancel. */
  library: { contents: '4000x3000', fileSize: 3e6 },
  /** Android closed the window behind the picker: it never answers, and keeps the pick. */
  pickerOrphaned: false,
  pendingPick: false,
  /** What the system's file picker returns, and whether a folder is picked. */
  pickedFile: undefined as undefined | Uint8Array,
  picksFolder: true,
  /** The picked folder reports no size for a file that has just arrived. */
  cloudFolder: false,
  /** How many bytes the disk takes for a file. */
  roomFor: (_path) => Infinity,
  /** What is keeping the screen awake. */
  awake: new Set(),
  cameraAllowed: true,
  diskCached: false,
  unreleased: 0,
  saveOptions: [],
});

export const media = {
  ...initial(),
  reset: () => Object.assign(media, initial()),
  /** Holds a stage, until the function that it returns is called. */
  hold(stage) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    media.before = (now) => (now === stage ? held : undefined);
    return release;
  },
  under: (folder) => [...media.files.keys()].filter((path) => path.startsWith(`${folder}/`)),
};

function sizeOf(contents = '') {
  const [width = 0, height = 0] = contents.match(/\d+/g)?.map(Number) ?? [];
  return { width, height };
}

function decode(uri) {
  media.before?.('decode');
  const size = sizeOf(media.files.get(uri));
  if (!size.width) throw new Error('Not an image');
  return size;
}

function native(values) {
  media.unreleased += 1;
  return { ...values, release: () => (media.unreleased -= 1) };
}

function cached(folder, contents) {
  const uri = `cache/${folder}/${media.files.size}.jpg`;
  media.files.set(uri, contents);
  return { uri, ...sizeOf(contents) };
}

export const image = {
  Image: Object.assign((props) => <View testID="image" {...props} />, {
    async loadAsync(uri, { maxWidth }) {
      const { width, height } = decode(uri);
      const scale = Math.min(1, maxWidth / Math.max(width, height));
      media.diskCached = true;
      return native({ width: Math.round(width * scale), height: Math.round(height * scale) });
    },
    clearDiskCache: async () => (media.diskCached = false),
    clearMemoryCache: async () => true,
  }),
};

function manipulate(source) {
  let resized;
  const context = native({
    resize: (size) => ((resized = size), context),
    async renderAsync() {
      const { width, height } = resized ?? (typeof source === 'string' ? decode(source) : source);
      const contents = `${width}x${height}`;
      return native({
        width,
        height,
        async saveAsync(options) {
          await media.before?.('encode');
          media.saveOptions.push(options);
          return { ...cached('ImageManipulator', contents), base64: btoa(contents) };
        },
      });
    },
  });
  return context;
}

export const manipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };

function picked({ exif }) {
  if (!media.library) return { canceled: true, assets: null };
  const { contents, fileSize, tags } = media.library;
  const asset = { ...cached('ImagePicker', contents), fileSize, exif: exif ? tags : null };
  return { canceled: false, assets: [asset] };
}

export const picker = {
  async launchImageLibraryAsync(options) {
    media.before?.('pick');
    media.pendingPick = media.pickerOrphaned;
    return media.pickerOrphaned ? new Promise(() => {}) : picked(options);
  },
  async getPendingResultAsync() {
    const pending = media.pendingPick;
    media.pendingPick = false;
    return pending ? picked({ exif: true }) : null;
  },
};

export const keepAwake = {
  activate: async (tag) => void media.awake.add(tag),
  deactivate: async (tag) => void media.awake.delete(tag),
};

export const camera = {
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: media.cameraAllowed }) },
  CameraView({ ref, facing, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => cached('Camera', '3000x4000'),
    }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return <View testID={`camera-${facing}`} />;
  },
};
