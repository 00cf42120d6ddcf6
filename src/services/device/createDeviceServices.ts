import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createNominatimGeocoder } from '../../api/nominatim';
import { MAPBOX_ACCESS_TOKEN } from '../../config/environment';
import type { Services } from '../types';
import { camera } from './camera';
import { gps, heading } from './location';
import { createMapboxTileMap } from './mapbox/createMapboxTileMap';
import { motion } from './motion';
import { display, haptics, lifecycle, links, locale, network } from './system';

export function createDeviceServices(): Services {
  return {
    clock: { getTimeMs: Date.now },
    lifecycle,
    storage: AsyncStorage,
    gps,
    heading,
    motion,
    camera,
    TileMap: createMapboxTileMap(MAPBOX_ACCESS_TOKEN),
    createGeocoder: (getServerUrl) =>
      createNominatimGeocoder({
        sendRequest: fetch,
        getServerUrl,
        languageTag: getLocales()[0].languageTag,
      }),
    network,
    haptics,
    display,
    links,
    locale,
  };
}
