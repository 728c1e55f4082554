import type { Locator, Page } from '@playwright/test';
import { CARS } from '../car/profiles';

interface ScreenNode {
  name: string;
  /** The role and accessible name of the control that opens it. Only a button pushes a screen. */
  link: [role: 'tab' | 'radio' | 'button', name: RegExp];
  children?: ScreenNode[];
}

/** The screens that are reached from the Dashboard. */
const SCREENS: ScreenNode[] = [
  { name: 'RawData', link: ['button', /^Raw data/] },
  { name: 'Recalls', link: ['button', /^Recalls/] },
  {
    name: 'Controls',
    link: ['tab', /Controls/],
    children: [
      { name: 'Garage', link: ['button', /^Garage/] },
      { name: 'CommandLog', link: ['button', /^Command log/] },
    ],
  },
  {
    name: 'Recordings',
    link: ['tab', /Recordings/],
    children: [
      {
        name: 'Drive',
        link: ['button', /Drive.*Completed/],
        children: [
          { name: 'Replay', link: ['button', /^Replay$/] },
          { name: 'Export', link: ['button', /^Export$/] },
        ],
      },
      { name: 'Charge', link: ['button', /Charge.*Completed/] },
    ],
  },
  {
    name: 'Totals',
    link: ['tab', /Reports/],
    children: [
      { name: 'Battery', link: ['radio', /^Battery$/] },
      { name: 'Logbook', link: ['radio', /^Logbook$/] },
      { name: 'Cost', link: ['radio', /^Cost$/] },
      {
        name: 'Places',
        link: ['button', /^Prices/],
        children: [{ name: 'PlaceEditor', link: ['button', /^Home/] }],
      },
    ],
  },
  {
    name: 'Settings',
    link: ['tab', /Settings/],
    children: [
      { name: 'FleetSetup', link: ['button', /^Fleet API/] },
      { name: 'YourData', link: ['button', /^Your data/] },
      { name: 'About', link: ['button', /^About/] },
    ],
  },
];

const KEY_SCREEN: ScreenNode = { name: 'CarKey', link: ['button', /^Car key/] };

/** It must click `link`, and resolve once the screen is open. */
type ScreenVisitor = (screenName: string, link: Locator) => Promise<void>;

async function visitScreens(
  page: Page,
  screens: ScreenNode[],
  visitScreen: ScreenVisitor,
): Promise<void> {
  for (const { name, link, children = [] } of screens) {
    const [role, linkName] = link;
    await visitScreen(name, page.getByRole(role, { name: linkName }).first());
    await visitScreens(page, children, visitScreen);
    if (role === 'button') {
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    }
  }
}

/** Visits every signed-in screen, starting from the list of cars. The cars need a demo history. */
export async function traverseScreens(
  page: Page,
  visitScreen: ScreenVisitor,
): Promise<void> {
  const getButton = (name: string) => page.getByRole('button', { name });

  await visitScreen('Dashboard', getButton(CARS.s.name));
  await visitScreens(page, SCREENS, visitScreen);

  // Only a car that takes signed commands has a key screen.
  await getButton('Switch car').click();
  await page.getByRole('menuitem', { name: CARS.three.name }).click();
  await visitScreens(page, [KEY_SCREEN], visitScreen);
}
