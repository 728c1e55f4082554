import { useTranslation } from 'react-i18next';
import { CollapsibleCard, Footnote } from '../common';

const MethodCard = ({ paragraphs }: { paragraphs: string[] }) => {
  const { t } = useTranslation();
  return (
    <CollapsibleCard
      title={t('reports.method.title')}
      icon="circle-info"
      hue="sky"
    >
      {paragraphs.map(paragraph => (
        <Footnote key={paragraph}>{paragraph}</Footnote>
      ))}
    </CollapsibleCard>
  );
};

export default MethodCard;
