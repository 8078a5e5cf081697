import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { VISITING_BOATS_ARTICLE_ID } from '../../../contracts/article';
import type { Port } from '../../../contracts/port';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { formatPictureCaption } from '../guide/formatPictureCaption';
import { MapActions } from '../guide/MapActions';
import { PosterLayout } from '../guide/PosterLayout';
import { SourceList } from '../guide/SourceList';
import { usePlaceSubtitle } from '../guide/usePlaceSubtitle';
import { FacilityGrid } from './FacilityGrid';
import { PortContact } from './PortContact';
import { PortFigures } from './PortFigures';

export function PortDetail({
  port,
  presentation,
}: {
  port: Port;
  presentation: 'screen' | 'pane';
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const subtitle = usePlaceSubtitle(t(`ports.type.${port.type}`), port);
  const hasUnconfirmedValues =
    port.unconfirmedFields.length + port.unconfirmedFacilities.length > 0;
  return (
    <PosterLayout
      presentation={presentation}
      poster={{ path: port.photoPath, caption: formatPictureCaption(port.photoCredit, t) }}
      title={port.name}
      subtitle={subtitle}
      footer={<MapActions destination={{ name: port.name, lat: port.lat, lon: port.lon }} />}
    >
      <PortFigures port={port} />
      {port.isPositionApproximate && (
        <Notice tone="warning" icon={MapPin} message={t('ports.approximatePosition')} />
      )}
      <FacilityGrid port={port} />
      {hasUnconfirmedValues && (
        <Notice tone="warning" icon={CircleQuestionMark} message={t('ports.unconfirmedValues')} />
      )}
      {port.note !== null && (
        <Section title={t('ports.note')}>
          <AppText>{port.note[language]}</AppText>
        </Section>
      )}
      <PortContact port={port} />
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile glyph={Scale} />}
          title={t('ports.visitingRules.title')}
          subtitle={t('ports.visitingRules.summary')}
          onPress={() => navigation.navigate('Article', { articleId: VISITING_BOATS_ARTICLE_ID })}
        />
      </Card>
      <SourceList sources={port.sources} />
    </PosterLayout>
  );
}
