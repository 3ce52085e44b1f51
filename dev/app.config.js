import phoneConfig from "@citrine/app/app.config.js";

export default (project) => ({ ...phoneConfig(project), platforms: ["web"] });
