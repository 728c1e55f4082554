import { useTranslation } from 'react-i18next';
import { isOpenerNear } from '../../commands/garage';
import { either } from '../../commands/command';
import { useFormat } from '../../hooks/useFormat';
import type { Reading } from '../../types/reading';
import { SectionCard, Stack, StatTile, Text, TileGrid } from '../common';

const Openers = ({ reading }: { reading: Reading | undefined }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const count = reading?.openers.count;
  const near = either(isOpenerNear(reading), 'yes', 'no');

  return (
    <SectionCard
      title={t('controls.garage.openers')}
      icon="tower-broadcast"
      hue="sky"
    >
      <TileGrid>
        <StatTile
          hue="sky"
          label={t('controls.garage.count')}
          measure={format.number(count)}
        />
        <StatTile
          hue="sky"
          label={t('controls.garage.near')}
          measure={t(near ? `controls.garage.${near}` : 'common.notAvailable')}
        />
      </TileGrid>
      <Stack padded>
        <Text variant="label" color="muted">
          {t(`controls.garage.${count === 0 ? 'noneSaved' : 'howItWorks'}`)}
        </Text>
      </Stack>
    </SectionCard>
  );
};

export default Openers;
