import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { type RoutePoint } from '../../analysis/geometry/route';
import { routeLines } from '../../analysis/geometry/routeLines';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import type { Pose } from '../../types/nativeViews';
import CarMarker from './CarMarker';
import DrawnRoute from './DrawnRoute';
import MapFrame from './MapFrame';

interface Props {
  route: RoutePoint[];
  vin: string;
  /** Where to draw the car. */
  pose?: SharedValue<Pose | null>;
  /** Gives the map its height. */
  style: StyleProp<ViewStyle>;
}

/** A route coloured by speed, with its start and end. */
const RouteMap = ({ route, vin, pose, style }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(vin);
  const content = useMemo(() => {
    const pin = (at: RoutePoint | undefined, label: string, color: string) =>
      at ? [{ lat: at.lat, lon: at.lon, label, color }] : [];
    return {
      lines: routeLines(route, format.units).map(({ hue, ...line }) => ({
        ...line,
        color: colors[hue],
      })),
      pins: [
        ...pin(route[0], t('detail.map.start'), colors.green),
        ...pin(route[route.length - 1], t('detail.map.end'), colors.red),
      ],
      marker: pose && { pose, content: <CarMarker /> },
    };
  }, [route, pose, format, colors, t]);

  return (
    <MapFrame
      label={t('detail.map.route')}
      native={content}
      interactive={!!pose}
      style={style}
    >
      {size => <DrawnRoute {...content} size={size} format={format} />}
    </MapFrame>
  );
};

export default memo(RouteMap);
