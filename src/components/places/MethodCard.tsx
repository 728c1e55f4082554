import { useTranslation } from 'react-i18next';
import { CollapsibleCard } from '../common';
import HelpText from './HelpText';

const MethodCard = ({ paragraphs }: { paragraphs: string[] }) => {
  const { t } = useTranslation();
  return (
    <CollapsibleCard
      title={t('cost.method.title')}
      icon="circle-info"
      hue="sky"
    >
      {paragraphs.map(paragraph => (
        <HelpText key={paragraph}>{paragraph}</HelpText>
      ))}
    </CollapsibleCard>
  );
};

export default MethodCard;
