import { element, phones, restartPhones } from "./page.js";

const POSITIONS = {
  "In Madrid": { lat: 40.4168, lng: -3.7038 },
  "In Paris": { lat: 48.8606, lng: 2.3522 },
  "In New York": { lat: 40.7265, lng: -73.9946 },
  "Location denied": "denied",
  "No position found": "unavailable",
};

const form = document.querySelector("#handset");
const saved = JSON.parse(localStorage.getItem(phones[0].keys.handset)) ?? {};
const switches = [...form.querySelectorAll("[type=checkbox]")];

for (const [name, position] of Object.entries(POSITIONS)) {
  form.position.append(
    element("option", { selected: JSON.stringify(position) === JSON.stringify(saved.position) }, name),
  );
}
for (const box of switches) box.checked = Boolean(saved[box.name]);

form.onchange = () => {
  const handset = {
    position: POSITIONS[form.position.value],
    ...Object.fromEntries(switches.map(({ name, checked }) => [name, checked])),
  };
  phones.forEach(({ keys }) => localStorage.setItem(keys.handset, JSON.stringify(handset)));
  restartPhones();
};
