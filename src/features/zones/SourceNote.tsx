import { useTranslation } from 'react-i18next';

import { AppText } from '../../ui/AppText';

export function SourceNote({ source, isApproximate }: { source: string; isApproximate?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {isApproximate && (
        <AppText variant="label" color="warningText">
          {t('zones.sheet.approximate')}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('zones.sheet.source', { source })}
      </AppText>
    </>
  );
}
