import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import { hasSystemFeature } from 'react-native-device-info';

import type { ExternalApps } from '../services/ExternalApps';

/** From Android 13, voice calls are a system feature separate from mobile data. */
const CALLING_FEATURE_API_LEVEL = 33;

/** A tablet can have a `tel:` handler, such as FaceTime, that reaches no emergency number. */
async function hasTelephony(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return !Platform.isPad;
  }
  return hasSystemFeature(
    Number(Platform.Version) >= CALLING_FEATURE_API_LEVEL
      ? 'android.hardware.telephony.calling'
      : 'android.hardware.telephony',
  );
}

async function canPlaceCalls(): Promise<boolean> {
  return (await hasTelephony()) && (await Linking.canOpenURL('tel:112'));
}

async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const externalApps: ExternalApps = {
  canPlaceCalls,
  placeCall: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
  openWebsite: openUrl,
  copyText: (text) => Clipboard.setString(text),
};
