import { useTranslation } from 'react-i18next';
import type { Maybe } from '../../types/common';
import { CATEGORIES, type Category } from '../../types/logbook';
import { FilterPills } from '../common';

interface Props {
  value: Maybe<Category>;
  onChange(category: Category): void;
}

const CategoryControl = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  return (
    <FilterPills
      fill
      label={t('logbook.entry.category')}
      options={CATEGORIES.map(category => ({
        value: category,
        label: t(`logbook.groups.${category}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default CategoryControl;
