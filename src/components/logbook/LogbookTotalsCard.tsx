import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildLogbookCsv } from '../../analysis/logbook/csvTable';
import { formatOdometerRange, GROUP_HUES } from '../../analysis/logbook/labels';
import {
  buildLogbookPdf,
  type Logbook,
} from '../../analysis/logbook/pdfDocument';
import { calculateLogbookTotals } from '../../analysis/logbook/totals';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Card, MeasureText, StatTile, Text, TileGrid } from '../common';
import { spokenAsOne } from '../common/figure';
import ExportButtons from '../export/ExportButtons';
import { GROUP_ICONS } from './groupIcons';

const LogbookTotalsCard = (logbook: Logbook) => {
  const { vehicle, days, entries } = logbook;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(vehicle.vin);
  const totals = useMemo(() => calculateLogbookTotals(entries), [entries]);
  const total = format.measure('distance', totals.totalKm);
  const notes = [
    t('logbook.totals.odometer', {
      range: formatOdometerRange(
        t,
        format,
        totals.odometerStartKm,
        totals.odometerEndKm,
      ),
    }),
  ];
  if (totals.unrecordedKm > 0) {
    notes.push(
      t('logbook.totals.unrecorded', {
        distance: format.text('distance', totals.unrecordedKm),
      }),
    );
  }

  return (
    <Card style={styles.card}>
      <View
        {...spokenAsOne(t('logbook.totals.title'), total, notes.join(', '))}
        style={styles.headline}
      >
        <MeasureText measure={total} variant="reading" />
        <Text variant="label" color="muted">
          {notes.join('\n')}
        </Text>
        <View style={styles.bar}>
          {totals.groups
            .filter(({ distanceKm }) => distanceKm > 0)
            .map(({ group, distanceKm }) => (
              <View
                key={group}
                style={{
                  flexGrow: distanceKm,
                  backgroundColor: colors[GROUP_HUES[group]],
                }}
              />
            ))}
        </View>
      </View>
      <TileGrid>
        {totals.groups.map(({ group, distanceKm, percent }) => (
          <StatTile
            key={group}
            icon={GROUP_ICONS[group]}
            hue={GROUP_HUES[group]}
            label={`${t(`logbook.groups.${group}`)} · ${format.text('percent', percent)}`}
            measure={format.measure('distance', distanceKm)}
          />
        ))}
      </TileGrid>
      <ExportButtons
        vin={vehicle.vin}
        nameParts={[
          format.carName(vehicle),
          t('logbook.export.fileName'),
          days.from,
          days.to,
        ]}
        buildCsv={() => buildLogbookCsv(t, format, vehicle.vin, entries)}
        buildPdf={job => buildLogbookPdf(t, format, logbook, job)}
      />
    </Card>
  );
};

export default LogbookTotalsCard;

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
  headline: { padding: space.sm },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    marginTop: space.md,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
