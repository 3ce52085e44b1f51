const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBytes: 100 * 1024,
  imageBytes: 5 * MEGABYTE,
  imagePixels: 50_000_000,
  imageEdge: 2048,
  importBytes: 5 * MEGABYTE,
  importRows: 20_000,
  importColumns: 200,
  unpackedWorkbookBytes: 50 * MEGABYTE,
  pageSize: 20,
  largestPage: 100,
  calendarsPerSearch: 300,
  businessesPerOwner: 10,
  staffPerBusiness: 100,
  timeOffPeriods: 200,
  servicesPerBusiness: 500,
  servicesPerVisit: 5,
  futureBookingsPerBusiness: 10,
  localReminders: 60,
  waitlistEntriesPerClient: 20,
  seriesVisits: 26,
  seriesIntervalWeeks: 8,
  nameLength: 60,
  noteLength: 300,
  captionLength: 2200,
  clientNotesLength: 5000,
};

export const RADIUS_KM = { least: 1, usual: 10, most: 50 };

export const SIGN_IN_CODE = { digits: 6, lifeMinutes: 10, wrongTries: 5, resendSeconds: 30 };
