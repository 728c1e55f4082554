export const tile = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) });

export const toast = (page, text) =>
  page.getByRole('alert').filter({ hasText: text });

export const answer = (page, question, name) =>
  page
    .getByRole('dialog', { name: question })
    .getByRole('button', { name, exact: true })
    .click();

export const unfold = (page, name) =>
  page.getByRole('button', { name, expanded: false }).click();
