/** Listens to the window's events of these types, and returns the function that stops. */
export const onWindow = (types, handler) => {
  const listening = new AbortController();
  types.forEach((type) => window.addEventListener(type, handler, { signal: listening.signal }));
  return () => listening.abort();
};
