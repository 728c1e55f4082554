import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { PILL_HEIGHT, radius, space } from '../../theme';
import type { Maybe } from '../../types/common';
import { CATEGORIES, type Category } from '../../types/logbook';
import { Row, Text, Touchable } from '../common';

interface Props {
  value: Maybe<Category>;
  onChange(category: Category): void;
}

/** Pills with less padding than `FilterPills`, so that all three fit a small phone's dialog. */
const CategoryControl = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedColors = {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  };
  return (
    <Row
      wrap
      gap="xs"
      role="radiogroup"
      aria-label={t('logbook.entry.category')}
    >
      {CATEGORIES.map(category => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                isSelected ? selectedColors : { borderColor: colors.outline },
              ]}
            >
              <Text
                variant="pill"
                color={isSelected ? 'onFill' : 'text'}
                center
              >
                {t(`logbook.groups.${category}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
};

export default CategoryControl;

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  pill: {
    justifyContent: 'center',
    minHeight: PILL_HEIGHT,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
