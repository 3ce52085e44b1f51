import { many } from "../../db/statement.js";
import { LISTED } from "../queries.js";

export const lockImporting = many(`SELECT pg_advisory_xact_lock(hashtext('client import'), hashtext($businessId))`);

/**
 * Adds those of `clients` whom the business doesn't have yet, and gives the rest.
 * Grouping both lists together takes one pass, where looking each one up would crawl on many namesakes.
 */
export const addNewClients = many(`
  WITH everyone AS (
    SELECT * FROM json_to_recordset($clients)
      AS listed ("foldedName" text COLLATE "C", phone text, email text, row integer, name text, notes text)
    UNION ALL
    SELECT folded_name, phone, email, NULL, NULL, NULL FROM client_records WHERE business_id = $businessId AND ${LISTED}
  ), compared AS (
    SELECT "foldedName", phone, email, min(row) AS row, min(name) AS name, min(notes) AS notes, count(*) > 1 AS known
    FROM everyone GROUP BY "foldedName", phone, email HAVING count(row) > 0
  ), saved AS (
    INSERT INTO client_records (business_id, name, folded_name, phone, email, notes, created_at)
    SELECT $businessId, name, "foldedName", phone, email, notes, $now FROM compared WHERE NOT known AND NOT $preview
    ORDER BY "foldedName"
  )
  SELECT row, 'already_client' AS code, name AS value FROM compared WHERE known`);
