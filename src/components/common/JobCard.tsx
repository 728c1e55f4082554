import { useTranslation } from 'react-i18next';
import Button from './Button';
import Card from './Card';
import ProgressBar from './ProgressBar';

interface Props {
  label: string;
  /** As `useJob` gives it: null while nothing runs. */
  progress: number | null;
  onCancel(): void;
}

const JobCard = ({ label, progress, onCancel }: Props) => {
  const { t } = useTranslation();
  return (
    progress !== null && (
      <Card filled>
        <ProgressBar label={label} share={progress} />
        <Button
          variant="outline"
          size="small"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Card>
    )
  );
};

export default JobCard;
