import { Platform } from 'react-native';

// The phone's network state and GPS, for tests to set.

const networkListeners = new Set<(state: object) => void>();
const locationListeners = new Set<(location: object) => void>();

export const sensors = {
  isConnected: true,
  permission: 'granted',
  /** Android's positioning by Wi-Fi and masts, which its owner may turn off. */
  hasNetworkProvider: true,
  settingsDialogs: 0,

  reset() {
    Object.assign(this, {
      isConnected: true,
      permission: 'granted',
      hasNetworkProvider: true,
      settingsDialogs: 0,
    });
  },

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    networkListeners.forEach((listener) => listener({ isConnected }));
  },

  get isWatchingPosition() {
    return locationListeners.size > 0;
  },

  fix({ lat, lng }, accuracy: number | null, ageMs = 0) {
    const location = {
      coords: { latitude: lat, longitude: lng, accuracy },
      timestamp: Date.now() - ageMs,
    };
    locationListeners.forEach((listener) => listener(location));
  },
};

function subscribe(listeners: Set<unknown>, listener: unknown) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: sensors.isConnected }),
  addNetworkStateListener: (listener) => subscribe(networkListeners, listener),
};

export const location = {
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: async () => ({ status: sensors.permission }),
  requestForegroundPermissionsAsync: async () => ({ status: sensors.permission }),
  // As `watchPositionImplAsync` in LocationModule.kt, with a user who declines.
  async watchPositionAsync({ mayShowUserSettingsDialog = true }, listener) {
    if (Platform.OS === 'android' && !sensors.hasNetworkProvider && mayShowUserSettingsDialog) {
      sensors.settingsDialogs++;
      throw new Error('Location request failed due to unsatisfied device settings');
    }
    return subscribe(locationListeners, listener);
  },
};
