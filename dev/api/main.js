import { launchDevServer } from "./launch.js";

const { url } = await launchDevServer();
console.log(`Citrine's API is at ${url}`);
