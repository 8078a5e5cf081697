import type { TFunction } from 'i18next';

import type { PhotoCredit } from '../../../contracts/photoCredit';

/** Names an illustration as such, so that nobody takes it for an approach view. */
export function formatPictureCaption(photoCredit: PhotoCredit | null, t: TFunction): string {
  return photoCredit === null ? t('info.illustration') : t('info.photoCredit', photoCredit);
}
