import { selectAppointments, UPCOMING } from "../booking/queries.js";
import { many, one } from "../db/statement.js";
import { JOIN_TOTALS, SPENT_ON_VISIT } from "./totals.js";

/** The records that the owner sees. */
export const LISTED = "NOT walk_in AND NOT deleted";

const selectClients = (source = "client_records") => `
  SELECT c.*, totals.*, EXISTS (SELECT FROM blocks WHERE user_id = c.user_id AND business_id = c.business_id) AS blocked
  FROM ${source} c ${JOIN_TOTALS}`;

export const findClient = one(`${selectClients()} WHERE c.id = $clientRecordId AND ${LISTED}`);

export const findClients = many(`
  WITH page AS (
    SELECT * FROM client_records
    WHERE business_id = $businessId AND ${LISTED} AND (folded_name, id) > ($foldedName, $id)
    ORDER BY folded_name, id LIMIT $limit + 1
  ) ${selectClients("page")} ORDER BY c.folded_name, c.id`);

// Each scan reads only the index, in name order, and stops once the page is full. CASE tests the cheap LIKE patterns
// before the regular expressions.
const selectMatches = (isLoose, condition) => `
  SELECT id, ${isLoose} AS loose FROM client_records
  WHERE business_id = $businessId AND ${LISTED} AND CASE WHEN ${condition} THEN
    (${isLoose}, folded_name, id) > ($loose, $foldedName, $id) AND (folded_name ~ ALL($wordStarts)) <> ${isLoose} END
  ORDER BY folded_name, id`;

const NAME_MATCHES = "folded_name LIKE ALL($words)";
const CONTACT_MATCHES = "phone LIKE $digits AND folded_name LIKE ALL($otherWords) OR email LIKE $email";

export const searchClients = many(`
  WITH word_start_matches AS (${selectMatches(false, NAME_MATCHES)} LIMIT $limit + 1),
  loose_matches AS (
    ${selectMatches(true, `${NAME_MATCHES} OR ${CONTACT_MATCHES}`)}
    LIMIT $limit + 1 - (SELECT count(*) FROM word_start_matches)
  ), page AS (
    SELECT client_records.*, loose
    FROM (TABLE word_start_matches UNION ALL TABLE loose_matches) matches JOIN client_records USING (id)
  ) ${selectClients("page")} ORDER BY c.loose, c.folded_name, c.id`);

export const findCountry = one(`SELECT country FROM businesses WHERE id = $businessId`);

export const insertClient = one(`
  WITH saved AS (
    INSERT INTO client_records (business_id, name, folded_name, phone, email, notes, created_at)
    VALUES ($businessId, $name, $foldedName, $phone, $email, coalesce($notes, ''), $now) RETURNING *
  ) ${selectClients("saved")}`);

export const updateClient = one(`
  WITH saved AS (
    UPDATE client_records
    SET user_id = $userId, name = $name, folded_name = $foldedName, phone = $phone, email = $email, notes = $notes
    WHERE id = $id RETURNING *
  ) ${selectClients("saved")}`);

export const lockClients = many(`
  SELECT * FROM client_records WHERE id = ANY($ids) AND business_id = ANY($businessIds) AND ${LISTED}
  ORDER BY id FOR UPDATE`);

// History

const VISITS = `
  SELECT shown.*, CASE WHEN a.status = 'completed' THEN ${SPENT_ON_VISIT} END AS spent
  FROM (${selectAppointments()}) shown JOIN appointments a USING (id)
  WHERE a.client_record_id = $clientRecordId`;

export const findUpcomingVisits = many(`
  ${VISITS} AND ${UPCOMING} AND ($id::uuid IS NULL OR (a.starts_at, a.id) > ($start, $id))
  ORDER BY a.starts_at, a.id LIMIT $limit + 1`);

export const findPastVisits = many(`
  ${VISITS} AND NOT (${UPCOMING}) AND ($id::uuid IS NULL OR (a.starts_at, a.id) < ($start, $id))
  ORDER BY a.starts_at DESC, a.id DESC LIMIT $limit + 1`);

// Merging and erasing

export const lockAccountsOf = many(`
  SELECT FROM users WHERE id IN (SELECT user_id FROM client_records WHERE id = ANY($ids)) ORDER BY id FOR SHARE`);

export const moveVisits = many(`UPDATE appointments SET client_record_id = $toId WHERE client_record_id = $fromId`);

export const shareUpcomingVisits = many(`
  WITH shared AS (
    UPDATE appointments a SET client_id = $userId
    WHERE a.client_record_id = $id AND a.client_id IS NULL AND ${UPCOMING} RETURNING a.*
  ) ${selectAppointments("shared")}`);

export const deleteClient = many(`DELETE FROM client_records WHERE id = $id`);

export const hasUpcomingVisits = one(`
  SELECT EXISTS (SELECT FROM appointments a WHERE a.client_record_id = $id AND ${UPCOMING})`);

/** The SET list that empties a client record. */
export const ANONYMISED_RECORD = `
  deleted = true, user_id = NULL, name = '', folded_name = '', phone = NULL, email = NULL, notes = ''`;

export const scrubClient = many(`
  WITH visits AS (UPDATE appointments SET note = '' WHERE client_record_id = $id AND note <> '')
  UPDATE client_records
  SET ${ANONYMISED_RECORD}
  WHERE id = $id`);

export const forgetRepliesAbout = many(`
  DELETE FROM saved_replies WHERE user_id = $userId AND strpos(reply::text, $id) > 0`);
