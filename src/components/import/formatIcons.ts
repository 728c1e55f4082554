import type { ImportFormat } from '../../files/import/types';
import type { IconName } from '../common';

export const FORMAT_ICONS: Record<ImportFormat, IconName> = {
  teslaFi: 'file-csv',
  tessie: 'file-zipper',
  tessieRaw: 'file-zipper',
  teslaMate: 'database',
};
