import { runTestFiles } from "@citrine/dev/kit/runTestFiles.js";

await runTestFiles(import.meta.dirname);
