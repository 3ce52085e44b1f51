import { handset } from "./handset.js";

export const location = {
  locate: async () => {
    const { position } = handset();
    return typeof position === "string" ? { problem: position } : { point: position };
  },
};
