import { codeIn, element, follow } from "./page.js";

const MOST_SHOWN = 30;

const rowOf = ({ to, text }) => {
  const message = element("details", {}, element("summary", {}, to), element("span", {}, text));
  return element("li", {}, message, codeIn(text) ? element("code", {}, codeIn(text)) : "");
};

follow("/dev/outbox", ({ items }) =>
  document.querySelector("#outbox").replaceChildren(...items.slice(0, MOST_SHOWN).map(rowOf)),
);
