import {
  createStaticNavigation,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { navigationTheme } from '../components/frame/libraryThemes';
import { useSignedIn } from '../hooks/useAccount';
import { useActiveVehicle } from '../hooks/useCars';
import { useTheme } from '../hooks/useTheme';
import { RootStack } from './rootStack';

const Navigation = createStaticNavigation(RootStack);

/** The routes that may lie at the bottom of the stack. */
const HOMES = ['Welcome', 'Vehicles', 'Tabs'];

const Routes = () => {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const signedIn = useSignedIn();
  const hasCar = useActiveVehicle() !== undefined;
  const [atLaunch] = useState(
    signedIn && hasCar ? { routes: [{ name: 'Tabs' }] } : undefined,
  );

  /** A change of sign-in state takes the home from under the pages that both states share. */
  const restoreHome = (state?: NavigationState) => {
    if (state && !state.routes.some(({ name }) => HOMES.includes(name))) {
      // The Fleet API's set-up has steps left after its sign-in.
      const setUp = state.routes
        .filter(({ name }) => name === 'FleetSetup')
        .map(({ key, name }) => ({ key, name }));
      navigation.resetRoot({
        routes: signedIn
          ? [{ name: 'Vehicles' }, ...setUp]
          : [{ name: 'Welcome' }],
      });
    }
  };

  return (
    <Navigation
      ref={navigation}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      initialState={atLaunch}
      onStateChange={restoreHome}
      documentTitle={{ enabled: false }}
    />
  );
};

export default Routes;
