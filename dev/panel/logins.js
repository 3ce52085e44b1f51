import { LOGINS, MODERATOR_EMAIL } from "../demo/logins.js";
import { call, codeIn, element, phones } from "./page.js";

// The same steps as on the phone: ask for a code, read it, send it back.
const signIn = async (identifier, { keys, restart }) => {
  // A refusal means that a code was just sent, and that one will do.
  await call("POST", "/auth/request-code", { identifier }).catch(() => {});
  const { items } = await call("GET", `/dev/outbox?to=${identifier}`);
  const code = items.map(({ text }) => codeIn(text)).find(Boolean);
  const { token, user } = await call("POST", "/auth/verify", { identifier, code });

  for (const key of Object.keys(localStorage)) if (key.startsWith(keys.stored(""))) localStorage.removeItem(key);
  localStorage.setItem(keys.token, token);
  localStorage.setItem(keys.stored("session"), JSON.stringify({ user }));
  restart();
};

const rowOf = ({ identifier, displayName, about }) => {
  const buttonFor = (phone) => {
    const onclick = () => signIn(identifier, phone).catch(({ message }) => alert(message));
    return element("button", { ariaLabel: `${phone.side}: sign in as ${displayName}`, onclick }, phone.side);
  };
  const who = element("div", {}, element("b", {}, identifier), element("span", {}, about));
  return element("li", {}, who, ...phones.map(buttonFor));
};

const consoleLink = element("a", { href: "/admin", target: "_blank" }, "Open the moderation console");
const moderatorRow = element(
  "li",
  {},
  element("div", {}, element("b", {}, MODERATOR_EMAIL), element("span", {}, consoleLink)),
);

document.querySelector("#logins").append(...Object.values(LOGINS).map(rowOf), moderatorRow);
