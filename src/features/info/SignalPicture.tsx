import { Image } from 'react-native';

import type { Signal } from '../../../contracts/article';
import { useTheme } from '../../ui/theme/useTheme';
import { usePack } from '../content-pack/usePack';

export function SignalPicture({ signal, size }: { signal: Signal; size: number }) {
  const pack = usePack();
  const path = useTheme().themeName === 'night' ? signal.nightImagePath : signal.imagePath;
  return (
    <Image
      aria-hidden
      source={{ uri: pack.getFileUrl(path) }}
      style={{ width: size, height: size }}
    />
  );
}
