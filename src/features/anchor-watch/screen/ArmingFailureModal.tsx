import { useTranslation } from 'react-i18next';

import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Sheet } from '../../../ui/Sheet';
import { useLayout } from '../../../ui/useLayout';
import type { ArmingFailure } from '../watch/arming';
import { useOpenSettings } from './useOpenSettings';

interface ArmingFailureModalProps {
  failure: ArmingFailure;
  onClose(): void;
}

/** Explains why the watch stays off: in a sheet on a phone, in a dialog on a wide screen. */
export function ArmingFailureModal({ failure, onClose }: ArmingFailureModalProps) {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const openSettings = useOpenSettings();
  const Container = hasSidePanel ? Dialog : Sheet;
  const hasSettingsAction = failure === 'permission' || failure === 'service';

  function openAppSettings(): void {
    openSettings('location');
    onClose();
  }

  return (
    <Container title={t(`anchor.failure.${failure}.title`)} onClose={onClose}>
      <AppText color="textSecondary">{t(`anchor.failure.${failure}.message`)}</AppText>
      {hasSettingsAction && (
        <Button variant="primary" label={t('common.openSettings')} onPress={openAppSettings} />
      )}
      <Button
        label={t(hasSettingsAction ? 'common.notNow' : 'anchor.report.acknowledge')}
        onPress={onClose}
      />
    </Container>
  );
}
