import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NewEntry, Note, Photo, Product, ProductType, Slot, Step } from '@/domain/records';
import type { Picked } from '@/state/records/photos';

export type TabRoutes = {
  Today: undefined;
  Routines: { slot: Slot } | undefined;
  Progress: undefined;
  Settings: undefined;
};

export type Routes = {
  Welcome: undefined;
  StarterAM: undefined;
  StarterPM: undefined;
  Summary: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TodayOverWork: undefined;
  DayDetail: undefined;
  Guide: { slot: Slot };
  ChangeStarter: { slot: Slot };
  /** `attach` is a product that the product editor has just made for this step. */
  StepEditor: { slot: Slot; step?: Step; attach?: string };
  ProductLibrary: undefined;
  /** A new product can be for a saved step, or for the one that is open in the step editor. */
  ProductEditor: {
    product?: Product;
    type?: ProductType;
    savedStepId?: string;
    draftStepIn?: Slot;
  };
  NoteEditor: NewEntry;
  SavedNoteEditor: { note: Note };
  PhotoEditor: NewEntry & { picked?: Picked };
  PhotoViewer: { photo: Photo };
  SavedPhotoEditor: { photo: Photo };
  Compare: { photo: Photo };
  Recovery: undefined;
  Backup: undefined;
  Restore: { from: 'backup' | 'journal' };
  Erase: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends Routes {}
  }
}
