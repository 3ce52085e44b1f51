import { paths } from "@citrine/core/paths";
import { expect } from "@playwright/test";

import { heading, radio, tap, text } from "./locators.js";

/** Options for `openSalon` that make TUESDAY its first free day. */
export const TUESDAYS_ONLY = { weeklyHours: [{ weekday: 2, start: "09:00", end: "12:00" }] };

export const times = (page) => radio(page, /^\d\d:\d\d$/);

export const linkToBook = ({ business }) => `citrine:/${paths.book(business.id)}`;

export const linkToBooking = ({ id }) => `citrine:/${paths.booking(id)}`;

/** An English phone that has opened the booking flow and chosen `services`. */
export const startBooking = async (openPhone, client, salon, { services = [salon.service.name], ...phone } = {}) => {
  const page = await openPhone(client, { link: linkToBook(salon), ...phone });
  for (const name of services) await page.getByRole("checkbox", { name }).click();
  await tap(page, "Continue");
  return page;
};

export const expectBooked = async (page, when) => {
  await expect(heading(page, "Booking")).toBeVisible();
  await expect(text(page, when)).toBeVisible();
  await expect(text(page, /^Confirmed$/)).toBeVisible();
};
