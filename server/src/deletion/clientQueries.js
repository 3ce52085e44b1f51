import { selectAppointments, UPCOMING } from "../booking/queries.js";
import { many } from "../db/statement.js";

export const lockClientRecords = many(`
  SELECT c.id, c.business_id, b.owner_id FROM client_records c JOIN businesses b ON b.id = c.business_id
  WHERE c.user_id = $userId ORDER BY c.id FOR UPDATE OF c`);

export const detachAppointments = many(`
  UPDATE appointments SET client_id = NULL, note = '', remind_at = NULL WHERE client_id = $userId`);

// The owner types these texts, and may have named the client in them.
export const clearCashTexts = many(`
  UPDATE cash_entries SET description = '', void_reason = CASE WHEN voided_at IS NOT NULL THEN '' END
  WHERE appointment_id IN (SELECT id FROM appointments WHERE client_record_id = $recordId)`);

// A cash entry's reply names the client, but refers only to the appointment.
export const deleteOwnerReplies = many(`
  DELETE FROM saved_replies
  WHERE user_id = $ownerId AND (
    strpos(reply::text, $recordId::uuid::text) > 0
    OR reply ->> 'appointmentId' IN (SELECT id::text FROM appointments WHERE client_record_id = $recordId)
  )`);

export const findUpcomingAppointments = many(`
  ${selectAppointments()} WHERE a.client_record_id = $recordId AND ${UPCOMING} ORDER BY a.starts_at`);
