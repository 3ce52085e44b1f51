export { exportApp as default } from "@citrine/dev/web/exportApp.js";
