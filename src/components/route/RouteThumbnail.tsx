import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { pathThrough } from '../../analysis/geometry/plane';
import { fitProjection, project } from '../../analysis/geometry/route';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';
import type { Thumbnail } from '../../types/summary';

interface Props {
  thumbnail: Thumbnail;
  size?: number;
}

/** A route's shape, for a filled card. */
const RouteThumbnail = ({ thumbnail, size = 48 }: Props) => {
  const { colors } = useTheme();
  const box = { width: size, height: size };
  const positions = thumbnail.map(([lat, lon]) => ({ lat, lon }));
  const projection = fitProjection(positions, box, size / 6);
  const points = positions.map(position => project(projection, position));
  const end = points[points.length - 1];
  return (
    <Svg {...box} aria-hidden>
      <Rect {...box} rx={radius.small} fill={colors.page} />
      <Path
        d={pathThrough(points)}
        fill="none"
        stroke={colors.green}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {end && <Circle cx={end.x} cy={end.y} r={2.5} fill={colors.text} />}
    </Svg>
  );
};

export default memo(RouteThumbnail);
