import { call, follow, restartPhones } from "./page.js";

const HOUR = 3_600_000;

const setClock = async (now) => {
  await call("PUT", "/dev/clock", { now });
  restartPhones();
};

follow("/dev/clock", ({ now, stopped }) => {
  const time = new Date(now).toLocaleString("en-GB", { dateStyle: "full", timeStyle: "short" });
  document.querySelector("#clock-state").textContent = `${time} (${stopped ? "stopped" : "real time"})`;
});

document.querySelector("#clock").onchange = ({ target }) => target.value && setClock(new Date(target.value));
document.querySelector("#real-time").onclick = () => setClock(null);

// The phones stay open for a step forward, so that they hear the reminders that fall due.
for (const button of document.querySelectorAll("[data-hours]")) {
  button.onclick = async () => {
    const { now } = await call("GET", "/dev/clock");
    await call("PUT", "/dev/clock", { now: new Date(Date.parse(now) + button.dataset.hours * HOUR) });
  };
}
