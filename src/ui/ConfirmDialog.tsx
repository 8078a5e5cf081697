import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel') } = props;
  return (
    <Dialog title={title} message={message} onClose={props.onCancel}>
      <Button variant="destructive" label={confirmLabel} onPress={props.onConfirm} />
      <Button label={cancelLabel} onPress={props.onCancel} />
    </Dialog>
  );
}
