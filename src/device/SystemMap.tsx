import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { Position } from '../types/common';
import type { MapProps } from '../types/nativeViews';
import MovingMarker from './MovingMarker';

const DASHES = [6, 8];

const coordinate = ({ lat, lon }: Position) => ({
  latitude: lat,
  longitude: lon,
});

const SystemMap = ({
  lines,
  pins,
  marker,
  region,
  interactive,
  dark,
}: MapProps) => (
  <MapView
    // Google's map takes its colours only when it is made.
    key={String(dark)}
    style={StyleSheet.absoluteFill}
    region={region}
    userInterfaceStyle={dark ? 'dark' : 'light'}
    scrollEnabled={interactive}
    zoomEnabled={interactive}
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

export default SystemMap;
