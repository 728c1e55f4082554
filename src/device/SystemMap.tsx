import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type Region } from 'react-native-maps';
import type { Position } from '../types/common';
import type { MapProps } from '../types/nativeViews';
import MovingMarker from './MovingMarker';

/** About a kilometre. */
const LEAST_SPAN_DEG = 0.01;
const MARGIN = 1.3;
const DASHES = [6, 8];

const coordinate = ({ lat, lon }: Position) => ({
  latitude: lat,
  longitude: lon,
});

function middleAndSpan(values: number[]): [number, number] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [
    (least + most) / 2,
    Math.max((most - least) * MARGIN, LEAST_SPAN_DEG),
  ];
}

function regionAround(points: Position[]): Region {
  const [latitude, latitudeDelta] = middleAndSpan(points.map(at => at.lat));
  const [longitude, longitudeDelta] = middleAndSpan(points.map(at => at.lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

const SystemMap = ({ lines, pins, marker, dark }: MapProps) => {
  const region = useMemo(
    () => regionAround([...pins, ...lines.flatMap(line => line.points)]),
    [lines, pins],
  );

  return (
    <MapView
      // Google's map takes its colours only when it is made.
      key={String(dark)}
      style={StyleSheet.absoluteFill}
      region={region}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.points.map(coordinate)}
          strokeColor={line.color}
          strokeWidth={4}
          lineDashPattern={line.dashed ? DASHES : undefined}
        />
      ))}
      {pins.map(pin => (
        <Marker
          key={pin.label}
          coordinate={coordinate(pin)}
          title={pin.label}
          pinColor={pin.color}
        />
      ))}
      {marker && <MovingMarker {...marker} />}
    </MapView>
  );
};

export default SystemMap;
