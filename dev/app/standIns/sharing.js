window.sharedLinks = [];

/** A shared file is downloaded. Shared links are kept in `window.sharedLinks`. */
export const sharing = {
  async shareFile({ name, mimeType, bytes, text }) {
    const href = URL.createObjectURL(new Blob([bytes ?? text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  async shareRemoteFile({ name, mimeType, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw Object.assign(new Error(`GET ${url} gave ${response.status}.`), { code: "unreachable" });
    await sharing.shareFile({ name, mimeType, bytes: await response.blob() });
  },
  async shareLink(link) {
    window.sharedLinks.push(link);
  },
};
