import appConfig from '../../app.json';

export const APP_VERSION = appConfig.expo.version;
export const USER_AGENT = `${appConfig.expo.name}/${APP_VERSION} (${appConfig.expo.android.package})`;

export const DEFAULT_SEARCH_SERVER_URL = 'https://nominatim.openstreetmap.org';

export const MAPBOX_ACCESS_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ?? '';
export const MAPBOX_STYLE_URL = 'mapbox://styles/mapbox/satellite-streets-v12';
