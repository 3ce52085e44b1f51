/** "This overlaps Elena Ruiz, 09:45 to 10:45.", where the range includes the clean-up time of `appointment`. */
export const describeClash = ({ t, format, wordClient }, appointment) => {
  const { start, blockedUntil, timezone } = appointment;
  return t("placement.clash", {
    client: wordClient(appointment),
    time: format.timeRange({ start, end: blockedUntil }, timezone),
  });
};
