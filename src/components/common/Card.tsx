import { View, type ViewProps } from 'react-native';
import { useSurface } from './useSurface';

interface Props extends ViewProps {
  filled?: boolean;
}

const Card = ({ filled, style, ...rest }: Props) => (
  <View style={[useSurface(filled ? 'filledCard' : 'card'), style]} {...rest} />
);

export default Card;
