import { Platform } from 'react-native';
import Config from 'react-native-config';

/** The values that `.env` had when the native app was built. An empty value counts as absent. */
export function readBuildSettings(): { backendUrl: string | null; hasGoogleMapsKey: boolean } {
  const googleMapsKey =
    Platform.OS === 'android' ? Config.GOOGLE_MAPS_ANDROID_KEY : Config.GOOGLE_MAPS_IOS_KEY;
  return { backendUrl: Config.BACKEND_URL || null, hasGoogleMapsKey: Boolean(googleMapsKey) };
}
