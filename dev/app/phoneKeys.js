/** Where in localStorage one of the browser's phones keeps its things. Frames of one page each have a name. */
export const keysOfPhone = (name = "a") => ({
  token: `${name}/token`,
  handset: `${name}/handset`,
  notifier: `${name}/notifier`,
  stored: (key) => `${name}/storage/${key}`,
});
