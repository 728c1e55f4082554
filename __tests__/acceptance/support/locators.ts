/** A string `name` must equal the whole accessible name. A RegExp may match a part of it. */
const createRoleGetter = role => (scope, name) =>
  scope.getByRole(role, { name, exact: true });

export const getButton = createRoleGetter('button');
export const getGroup = createRoleGetter('group');
export const getRadio = createRoleGetter('radio');

/** A toast or banner that contains `text`. */
export const getAlert = (page, text) =>
  page.getByRole('alert').filter({ hasText: text });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const answerDialog = (page, title, buttonName) =>
  pressButton(page.getByRole('dialog', { name: title }), buttonName);

export async function selectMenuItem(page, menuName, itemName) {
  await pressButton(page, menuName);
  await page.getByRole('menuitem', { name: itemName }).click();
}
