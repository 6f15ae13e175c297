import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { watchDevice } from '@/state/app/lifecycle';
import { openApp } from '@/state/app/start';
import { App } from './App';

void preventAutoHideAsync();
// Begun before React, so that the database opens while the fonts load.
void openApp();
watchDevice();
registerRootComponent(App);
