import { getButton } from './locators';

/** A tile's accessible name is its `label`, then its state if it has one. */
export const getCommandTile = (page, label) =>
  getButton(page, new RegExp(`^${label}(,|$)`));

export const expandGroup = (page, name) =>
  page.getByRole('button', { name, expanded: false }).click();
