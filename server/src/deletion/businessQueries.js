import { UPCOMING } from "../booking/queries.js";
import { ANONYMISED_RECORD } from "../clients/queries.js";
import { many } from "../db/statement.js";

export const deleteWaitlistEntries = many(`
  DELETE FROM waitlist_entries WHERE business_id = $businessId RETURNING user_id`);

// Cash entries and closings cascade from their day; photos and notices from their post.
export const deleteBusinessRows = many(`
  WITH cash_days AS (DELETE FROM cash_days WHERE business_id = $businessId),
    time_off AS (DELETE FROM time_off WHERE business_id = $businessId),
    booking_clashes AS (DELETE FROM booking_clashes WHERE business_id = $businessId),
    follows AS (DELETE FROM follows WHERE business_id = $businessId),
    mutes AS (DELETE FROM mutes WHERE business_id = $businessId),
    blocks AS (DELETE FROM blocks WHERE business_id = $businessId),
    story_views AS (DELETE FROM story_views WHERE business_id = $businessId)
  DELETE FROM posts WHERE business_id = $businessId`);

export const deleteTeamNotices = many(`
  DELETE FROM notices WHERE user_id = ANY($teamUserIds) AND business_id = $businessId`);

export const deleteAppointmentsWithoutAccount = many(`
  DELETE FROM appointments WHERE business_id = $businessId AND (client_id IS NULL OR client_id = $ownerId)`);

export const clearAppointmentDetails = many(`
  UPDATE appointments SET note = '', look_media_id = NULL
  WHERE business_id = $businessId AND (note <> '' OR look_media_id IS NOT NULL)`);

export const deleteUnreferencedClientRecords = many(`
  DELETE FROM client_records c
  WHERE business_id = $businessId AND NOT EXISTS (SELECT FROM appointments WHERE client_record_id = c.id)`);

export const anonymiseClientRecords = many(`
  UPDATE client_records SET ${ANONYMISED_RECORD} WHERE business_id = $businessId`);

export const deleteServices = many(`DELETE FROM services WHERE business_id = $businessId`);

export const findOwnerNames = many(`
  SELECT display_name AS name FROM users WHERE id = $ownerId
  UNION SELECT name FROM staff WHERE user_id = $ownerId AND business_id = $businessId`);

export const reduceBusinessToStub = many(`
  UPDATE businesses
  SET name = $name,
    address = '', postcode = NULL, locality = NULL, phone = '', exact_point = 'null', lat = 0, lng = 0, geohash = '',
    hide_address = false, picture_id = NULL, search_text = '', follower_count = 0, rating_count = 0, rating_stars = 0,
    erased_at = $now
  WHERE id = $businessId`);

export const cancelUpcomingAppointments = many(`
  UPDATE appointments a SET status = 'cancelled', cancelled_by = 'business', remind_at = NULL, revision = revision + 1
  WHERE a.business_id = $businessId AND ${UPCOMING}
  RETURNING id, business_id, client_id, staff_id, starts_at AS start, ends_at AS "end", status`);
