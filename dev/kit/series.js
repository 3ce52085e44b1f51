/** A request for 3 weekly visits with the owner from TUESDAY, unless `details` overrides those fields. */
export const buildSeriesRequest = (salon, time, details) =>
  salon.request(time, { staffId: salon.team[0].id, intervalWeeks: 1, visitCount: 3, ...details });

/** Books a series as the owner, and returns its appointments. */
export const bookSeries = async (salon, time, details) =>
  (await salon.owner.post(`${salon.path}/series`, buildSeriesRequest(salon, time, details))).items;
