import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { SquareButton } from './SquareButton';

export function SosButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SquareButton
      variant="floating"
      accessibleName={t('common.sosDescription')}
      onPress={() => navigation.navigate('Emergency')}
    >
      <AppText variant="badge" color="dangerText">
        {t('common.sos')}
      </AppText>
    </SquareButton>
  );
}
