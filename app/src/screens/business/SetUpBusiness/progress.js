const STEPS = ["details", "pin", "service", "hours"];

/** One progress bar runs through opening a business and setting it up. */
export const progressAt = (step) => ({ step: STEPS.indexOf(step) + 1, steps: STEPS.length });
