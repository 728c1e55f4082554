import Svg from 'react-native-svg';
import CarMark, { CAR_MARK_SIZE as SIZE } from './CarMark';

/** The car's mark as a view of its own, pointing up. */
const CarMarker = () => (
  <Svg
    width={SIZE}
    height={SIZE}
    viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
  >
    <CarMark pointing />
  </Svg>
);

export default CarMarker;
