import { many, one } from "../db/statement.js";

const SERVICE = `
  SELECT v.id, v.business_id, v.name, v.duration_min, v.buffer_min, v.price, b.currency, v.active,
    ARRAY(
      SELECT id::text FROM staff
      WHERE business_id = v.business_id AND removed_at IS NULL AND v.id = ANY(service_ids) ORDER BY seq
    ) AS staff_ids
  FROM services v JOIN businesses b ON b.id = v.business_id`;

export const findService = one(`${SERVICE} WHERE v.id = $serviceId`);

export const findServices = many(`
  ${SERVICE} WHERE v.business_id = $businessId AND (v.active OR $withArchived) ORDER BY v.seq`);

export const countServices = one(`SELECT count(*) FROM services WHERE business_id = $businessId`);

export const insertService = one(`
  INSERT INTO services (business_id, name, duration_min, buffer_min, price, active)
  VALUES ($businessId, $name, $durationMin, $bufferMin, $price, $active)
  RETURNING id`);

export const updateService = many(`
  UPDATE services
  SET name = coalesce($name, name), duration_min = coalesce($durationMin, duration_min),
    buffer_min = coalesce($bufferMin, buffer_min), price = coalesce($price, price), active = coalesce($active, active)
  WHERE id = $serviceId`);

export const updateWhoOffers = many(`
  UPDATE staff
  SET service_ids = array_remove(service_ids, $serviceId::uuid)
    || CASE WHEN id = ANY($staffIds) THEN ARRAY[$serviceId::uuid] END
  WHERE business_id = $businessId AND removed_at IS NULL`);
