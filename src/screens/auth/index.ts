import WelcomeScreen from './WelcomeScreen';

export const pages = { Welcome: WelcomeScreen };
