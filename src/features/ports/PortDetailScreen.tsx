import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../app/routes';
import { usePack } from '../content-pack/usePack';
import { DetailFrame } from '../guide/DetailFrame';
import { MiniMap } from '../guide/MiniMap';
import { RemovedEntry } from '../guide/RemovedEntry';
import { PortDetail } from './PortDetail';

export default function PortDetailScreen({ route }: StackScreenProps<'PortDetail'>) {
  const { t } = useTranslation();
  const port = usePack().content.ports.find(({ id }) => id === route.params.portId);
  if (port === undefined) {
    return <RemovedEntry screenTitle={t('shell.drawer.Ports')} />;
  }
  return (
    <DetailFrame key={port.id} secondaryPane={<MiniMap place={port} icon="port" />}>
      <PortDetail port={port} presentation="screen" />
    </DetailFrame>
  );
}
