import { many, one } from "../db/statement.js";

const TIME_OFF = `id, business_id, staff_id, starts_at AS start, ends_at AS "end"`;

export const findTimeOff = one(`SELECT ${TIME_OFF} FROM time_off WHERE id = $timeOffId`);

export const findComingTimeOff = many(`
  SELECT ${TIME_OFF} FROM time_off
  WHERE business_id = $businessId AND ends_at > $now AND (staff_id = $staffId OR staff_id IS NULL OR $staffId IS NULL)
  ORDER BY starts_at, id`);

export const countComingTimeOff = one(`
  SELECT count(*) FROM time_off
  WHERE business_id = $businessId AND ends_at > $now AND staff_id IS NOT DISTINCT FROM $staffId`);

export const insertTimeOff = one(`
  INSERT INTO time_off (business_id, staff_id, starts_at, ends_at) VALUES ($businessId, $staffId, $start, $end)
  RETURNING ${TIME_OFF}`);

export const deleteTimeOff = many(`DELETE FROM time_off WHERE id = $timeOffId`);

export const replaceTimeOff = many(`
  WITH dropped AS (DELETE FROM time_off WHERE business_id = $businessId AND staff_id = $staffId)
  INSERT INTO time_off (business_id, staff_id, starts_at, ends_at)
  SELECT $businessId, $staffId, period.start, period."end"
  FROM json_to_recordset($periods) period (start timestamptz, "end" timestamptz)`);
