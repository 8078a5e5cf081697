import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';
import { LibraryIndex } from './LibraryIndex';
import { LibraryPanes } from './LibraryPanes';
import { usePushArticle } from './usePushArticle';

export default function InfoScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushArticle = usePushArticle();
  const { hasSidePanel } = useLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen title={t('shell.drawer.Info')} navigationButton="menu">
        {hasSidePanel ? (
          <LibraryPanes />
        ) : (
          <LibraryIndex
            onOpenSection={(section) => navigation.navigate('InfoSection', { section })}
            onOpenArticle={pushArticle}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
