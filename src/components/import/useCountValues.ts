import { useFormat } from '../../hooks/useFormat';

/** Returns a function that builds plural options: `count` selects the form, and `amount` is shown. */
export function useCountValues() {
  const format = useFormat();
  return (count: number) => ({ count, amount: format.number(count) });
}
