import glyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import type { IconName } from '../../../src/types/icon';

const Glyph = ({ name }: { name: IconName }) => (
  <i aria-hidden>{String.fromCodePoint(glyphs[name])}</i>
);

export default Glyph;
