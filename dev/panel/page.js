import { keysOfPhone } from "../app/phoneKeys.js";

const POLL_MS = 1000;

export const phones = [...document.querySelectorAll("iframe")].map((frame) => ({
  side: frame.title.split(" ")[0],
  keys: keysOfPhone(frame.name),
  restart: () => frame.contentWindow.location.reload(),
}));

export const restartPhones = () => phones.forEach((phone) => phone.restart());

export const element = (tag, properties, ...children) => {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
};

export const call = async (method, path, body) => {
  const response = await fetch(path, {
    method,
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  const reply = response.status === 204 ? null : await response.json();
  if (!response.ok) throw new Error(reply.error.message);
  return reply;
};

/** Calls `show` with what the path gives, whenever that changes. */
export const follow = (path, show) => {
  let shown;
  const refresh = async () => {
    const reply = await call("GET", path);
    if (JSON.stringify(reply) !== shown) show(reply);
    shown = JSON.stringify(reply);
  };
  refresh();
  setInterval(refresh, POLL_MS);
};

export const codeIn = (text) => /\b\d{6}\b/.exec(text)?.[0];
