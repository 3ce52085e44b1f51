/** "Hair · 0.4 km", leaving out what is missing. */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");
