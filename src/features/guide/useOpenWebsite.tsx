import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../app/useRuntime';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

/** Render `failureDialog`: it offers the address to copy if no browser opens. */
export function useOpenWebsite(): { openWebsite(url: string): void; failureDialog: ReactNode } {
  const { t } = useTranslation();
  const { externalApps } = useRuntime().services;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  async function openBrowser(url: string) {
    const hasOpened = await externalApps.openWebsite(url).catch(() => false);
    setFailedUrl(hasOpened ? null : url);
  }

  function closeDialog() {
    setFailedUrl(null);
  }

  function copyUrl(url: string) {
    externalApps.copyText(url);
    closeDialog();
  }

  return {
    openWebsite: (url) => void openBrowser(url),
    failureDialog: failedUrl !== null && (
      <Dialog title={t('info.websiteFailed.title')} message={failedUrl} onClose={closeDialog}>
        <Button
          variant="primary"
          icon={Copy}
          label={t('info.websiteFailed.copy')}
          onPress={() => copyUrl(failedUrl)}
        />
        <Button label={t('common.close')} onPress={closeDialog} />
      </Dialog>
    ),
  };
}
