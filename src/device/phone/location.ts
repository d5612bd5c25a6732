import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAdapter } from '../adapters';
import { isServiceConfigured } from './buildSettings';
import { MapView } from './MapView';

const positionTimeoutMs = 20_000;

/** expo-location has no timeout, and indoors a position may never arrive. */
function getPositionWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position arrived within ${positionTimeoutMs} ms.`)),
      positionTimeoutMs,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createLocationAdapter(): LocationAdapter {
  return {
    async getCurrentLocation() {
      const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied', canAskAgain };
      const { coords } = await getPositionWithTimeout();
      return { status: 'success', value: { lat: coords.latitude, lng: coords.longitude } };
    },
    // Mounting a map on Android without a Google Maps key crashes the app.
    MapView: Platform.OS === 'ios' || isServiceConfigured('googleMaps') ? MapView : null,
  };
}
