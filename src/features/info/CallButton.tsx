import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useRuntime } from '../../app/useRuntime';
import { Button } from '../../ui/Button';
import { CopyablePhoneNumber } from './CopyablePhoneNumber';

interface CallButtonProps {
  phoneNumber: string;
  label: string;
  isEmergency?: boolean;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens the dialler. Where calling is impossible or fails, it offers the number to copy. */
export function CallButton({
  phoneNumber,
  label,
  isEmergency = false,
  accessibleName,
  style,
}: CallButtonProps) {
  const { externalApps } = useRuntime().services;
  const [hasTelephony, setHasTelephony] = useState(true);
  const [failedPhoneNumber, setFailedPhoneNumber] = useState<string | null>(null);

  useEffect(() => {
    // If the check itself fails, the button stays: an attempt to call then decides.
    externalApps.canPlaceCalls().then(setHasTelephony, () => setHasTelephony(true));
  }, [externalApps]);

  async function placeCall() {
    const hasOpenedDialler = await externalApps.placeCall(phoneNumber).catch(() => false);
    setFailedPhoneNumber(hasOpenedDialler ? null : phoneNumber);
  }

  return (
    <>
      {hasTelephony && (
        <Button
          variant={isEmergency ? 'emergency' : 'secondary'}
          icon={Phone}
          label={label}
          accessibleName={accessibleName}
          onPress={() => void placeCall()}
          style={[isEmergency && styles.emergency, style]}
        />
      )}
      {(!hasTelephony || failedPhoneNumber === phoneNumber) && (
        <CopyablePhoneNumber
          key={phoneNumber}
          phoneNumber={phoneNumber}
          reason={hasTelephony ? 'callFailed' : 'noTelephony'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ emergency: { minHeight: 72 } });
