import Button, { type ButtonProps } from './Button';

interface Props extends Omit<ButtonProps, 'variant' | 'size'> {
  /** Makes the pill a choice, filled while it is chosen. */
  selected?: boolean;
}

const Pill = ({ selected, ...rest }: Props) => (
  <Button
    size="small"
    variant={selected ? 'primary' : 'outline'}
    role={selected === undefined ? 'button' : 'checkbox'}
    aria-checked={selected}
    {...rest}
  />
);

export default Pill;
