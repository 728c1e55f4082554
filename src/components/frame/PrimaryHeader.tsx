import { Logo } from '../common';
import CarSwitcher from './CarSwitcher';
import HeaderBar from './HeaderBar';
import StatusPill from './StatusPill';

const PrimaryHeader = () => (
  <HeaderBar ground="page" left={<CarSwitcher />} right={<StatusPill />}>
    <Logo />
  </HeaderBar>
);

export default PrimaryHeader;
