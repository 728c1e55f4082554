import { useTranslation } from 'react-i18next';
import type { ImportFormat } from '../../files/import/types';
import { Avatar, Caption, Row, type IconName } from '../common';

const FORMAT_ICONS: Record<ImportFormat, IconName> = {
  teslaFi: 'file-csv',
  tessie: 'file-zipper',
  tessieRaw: 'file-zipper',
  teslaMate: 'database',
};

interface Props {
  format: ImportFormat;
  notes: string[];
}

const FormatHeading = ({ format, notes }: Props) => {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar icon={FORMAT_ICONS[format]} hue="orange" />
      <Caption title={t(`imports.formats.${format}`)} notes={notes} />
    </Row>
  );
};

export default FormatHeading;
