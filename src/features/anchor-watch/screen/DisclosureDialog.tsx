import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';

export function DisclosureDialog({ onAccept, onClose }: { onAccept(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('anchor.failure.permission.title')}
      message={t('anchor.disclosure.message')}
      onClose={onClose}
    >
      <Button variant="primary" label={t('anchor.disclosure.accept')} onPress={onAccept} />
      <Button label={t('common.notNow')} onPress={onClose} />
    </Dialog>
  );
}
