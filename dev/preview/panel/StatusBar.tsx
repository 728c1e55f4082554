import dayjs from 'dayjs';
import type { BrowserPhone } from '../phone/browserPhone';
import { useRedraw } from '../phone/useRedraw';
import Glyph from './Glyph';

const StatusBar = ({ phone }: { phone: BrowserPhone }) => {
  useRedraw();
  return (
    <>
      <time>{dayjs(phone.clock.now()).format('HH:mm')}</time>
      {phone.state.locationWatchers > 0 && <Glyph name="location-arrow" />}
      <Glyph name={phone.connected.get() ? 'wifi' : 'plane'} />
      <Glyph name="battery-full" />
    </>
  );
};

export default StatusBar;
