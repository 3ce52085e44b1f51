// Screens under the one on show stay in the page, so everything is found as a screen reader would find it.
// `scope` is a page or a locator. A string matches a whole name, and a RegExp any part of it.

const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const field = byRole("textbox");
export const heading = byRole("heading");
export const radio = byRole("radio");
export const tab = (scope, name) => scope.getByRole("tab", { name });

/** Text on the screen on show, matched by any part of it. */
export const text = (scope, words) =>
  scope.getByText(words).filter({ visible: true }).locator("xpath=self::*[not(ancestor::*[@aria-hidden='true'])]");

export const tap = (scope, name) => button(scope, name).click();
export const tapPartialName = (scope, name) => scope.getByRole("button", { name }).click();
