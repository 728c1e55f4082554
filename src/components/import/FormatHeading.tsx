import { useTranslation } from 'react-i18next';
import type { ImportFormat } from '../../files/import/types';
import { Avatar, Caption, Row } from '../common';
import { FORMAT_ICONS } from './formatIcons';

interface Props {
  format: ImportFormat;
  notes: string[];
}

const FormatHeading = ({ format, notes }: Props) => {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar icon={FORMAT_ICONS[format]} hue="orange" />
      <Caption
        variant="title"
        title={t(`imports.formats.${format}`)}
        notes={notes}
      />
    </Row>
  );
};

export default FormatHeading;
