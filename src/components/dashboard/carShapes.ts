/** A saloon seen from above, nose up, with the origin at its centre. */
export const CAR_BOX = { x: -96, y: -158, width: 192, height: 316 };

export const MIDDLE = {
  frontTrunk:
    'M-38-76C-22-86 22-86 38-76C38-100 34-122 25-135C12-140-12-140-25-135C-34-122-38-100-38-76Z',
  windscreen: 'M-45-62C-30-80 30-80 45-62L37-22C20-29-20-29-37-22Z',
  roof: 'M-36.5-18C-20-25 20-25 36.5-18C35.5 0 35 14 35 28H-35C-35 14-35.5 0-36.5-18Z',
  rearGlass:
    'M-35 32H35C35 55 37 78 38 98C24 112-24 112-38 98C-37 78-35 55-35 32Z',
  rearTrunk:
    'M-39 105C-24 118 24 118 39 105C40 118 39 128 35 136C20 143-20 143-35 136C-39 128-40 118-39 105Z',
  cable: 'M-57 119C-80 119-84 132-84 156',
};

/** The right half. The left one is its mirror image. */
export const HALF = {
  body: 'M-.5-150C22-150 38-147 47-136C55-126 58-112 58-92C58-70 56.5-50 56.5 0C56.5 45 59 65 59 92C59 116 56 132 49 141C42 149 22 151-.5 151',
  headlight: 'M32-141C43-136 51-126 53-111C45-117 37-128 32-141Z',
  tailLight: 'M55 122C53 137 46 144 31 147C41 141 49 133 55 122Z',
  mirror: 'M55-52C62-52 69-48 70-43C65-41 59-43 55-45Z',
};

export const ROWS = [
  {
    row: 'front',
    window: 'M49-55C51.5-35 51-5 51 18H40.5C40.5 4 41-10 42-21Z',
    openDoor: 'M57-57Q78-30 90 8',
    doorway: 'M57-57Q78-30 90 8Q74 17 57 18Z',
    wheelY: -113,
  },
  {
    row: 'rear',
    window: 'M51 22C51 45 50 68 44 88C42 66 40.5 44 40.5 22Z',
    openDoor: 'M57 23Q74 39 85 63',
    doorway: 'M57 23Q74 39 85 63Q72 70 58 70Z',
    wheelY: 71,
  },
] as const;
