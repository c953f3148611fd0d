// A text names a control exactly, and a pattern in part. `scope` is a page or a locator.
const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: typeof name === 'string' });

export const button = byRole('button');
export const field = byRole('textbox');
export const heading = byRole('heading');

export const press = (scope, name) => button(scope, name).click();

/** Fills in and sends the Sign in form. */
export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}
