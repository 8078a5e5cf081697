import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../app/useRuntime';
import { Sheet } from '../../ui/Sheet';
import { LakeDataPanel } from './LakeDataPanel';

/** Render `updateSheet`: it shows the progress and the result of `startUpdate`. */
export function useUpdateSheet(): { startUpdate(): void; updateSheet: ReactNode } {
  const { t } = useTranslation();
  const { packUpdater } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  return {
    startUpdate() {
      setIsOpen(true);
      void packUpdater?.updateNow();
    },
    updateSheet: isOpen && (
      <Sheet title={t('packUpdate.title')} onClose={() => setIsOpen(false)}>
        <LakeDataPanel />
      </Sheet>
    ),
  };
}
