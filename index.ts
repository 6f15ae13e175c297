import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openApp } from '@/state/start';
import { App } from './App';

void preventAutoHideAsync();
// Begun before React, so that the database opens while the fonts load.
void openApp();
registerRootComponent(App);
