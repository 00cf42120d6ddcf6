import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeDevice, type FakeDevice } from './fakes/createFakeDevice';

/** A simulated phone in London, with the real clock and storage that survives a reload. */
export function createDefaultDevice(): FakeDevice {
  const device = createFakeDevice({ startTime: null });
  return { ...device, services: { ...device.services, storage: AsyncStorage } };
}
