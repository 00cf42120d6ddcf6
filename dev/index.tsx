import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { createBrowserRoot } from './browser/createBrowserRoot';
import { createDefaultDevice } from './createDefaultDevice';

const root =
  Platform.OS === 'web' ? createBrowserRoot() : <App services={createDefaultDevice().services} />;

registerRootComponent(() => root);
