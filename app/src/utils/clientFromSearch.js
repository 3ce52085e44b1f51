/** Starts a new client from what was searched for, so that it needn't be typed again. */
export const clientFromSearch = (search = "") =>
  /^[\d\s().+-]+$/.test(search) ? { name: "", phone: search.trim() } : { name: search.trim(), phone: "" };
