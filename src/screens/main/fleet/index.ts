import FleetSetupScreen from './FleetSetupScreen';

export const pages = { FleetSetup: FleetSetupScreen };
