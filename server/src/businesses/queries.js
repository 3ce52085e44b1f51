import { many, one } from "../db/statement.js";
import { TIES_WITH_VIEWER } from "../following/queries.js";

/** What `presentBusiness` needs, from `businesses b`. */
export const BUSINESS_COLUMNS = `
  b.id, b.owner_id, b.name, b.category, b.address, b.postcode, b.locality, b.country, b.phone, b.exact_point, b.lat,
  b.lng, b.geohash, b.timezone, b.currency, b.picture_id, b.is_private, b.approve_bookings, b.hide_address,
  b.follower_count, b.rating_count, b.rating_stars, b.listed`;

const HAS_TAKINGS = `EXISTS (
  SELECT FROM appointments WHERE business_id = $businessId
  UNION ALL
  SELECT FROM cash_entries WHERE business_id = $businessId
)`;

export const businessExists = one(`SELECT id FROM businesses WHERE id = $businessId AND erased_at IS NULL`);

export const findListing = one(`SELECT id, listed FROM businesses WHERE id = $businessId`);

export const findBusiness = one(`
  SELECT ${BUSINESS_COLUMNS}, ${TIES_WITH_VIEWER},
    b.hide_address AND EXISTS (
      SELECT FROM appointments WHERE client_id = $viewerId AND business_id = b.id AND status = 'confirmed'
    ) AS viewer_is_expected,
    EXISTS (SELECT FROM reports WHERE reporter_id = $viewerId AND target_id = b.id) AND NOT EXISTS (
      SELECT FROM appointments WHERE client_id = $viewerId AND business_id = b.id AND status IN ('pending', 'confirmed')
        AND ends_at > $now
    ) AS is_hidden_by_report,
    CASE WHEN b.owner_id = $viewerId THEN ${HAS_TAKINGS} END AS currency_fixed
  FROM businesses b
  WHERE b.id = $businessId`);

export const lockBusiness = one(`
  SELECT ${BUSINESS_COLUMNS} FROM businesses b WHERE b.id = $businessId AND b.erased_at IS NULL FOR NO KEY UPDATE`);

export const countOwnedBusinesses = one(`SELECT count(*) FROM businesses WHERE owner_id = $userId`);

export const hasTakings = one(`SELECT ${HAS_TAKINGS}`);

export const insertBusiness = one(`
  INSERT INTO businesses (
    owner_id, name, category, address, postcode, locality, country, phone, exact_point, lat, lng, geohash, timezone,
    currency, picture_id, is_private, approve_bookings, hide_address, search_text, created_at
  ) VALUES (
    $ownerId, $name, $category, $address, $postcode, $locality, $country, $phone, $exactPoint, $lat, $lng, $geohash,
    $timezone, $currency, $pictureId, $isPrivate, $approveBookings, $hideAddress, $searchText, $now
  ) RETURNING id`);

export const updateBusiness = many(`
  UPDATE businesses
  SET name = $name, category = $category, address = $address, postcode = $postcode, locality = $locality,
    country = $country, phone = $phone, exact_point = $exactPoint, lat = $lat, lng = $lng, geohash = $geohash,
    timezone = $timezone, currency = $currency, picture_id = $pictureId, is_private = $isPrivate,
    approve_bookings = $approveBookings, hide_address = $hideAddress
  WHERE id = $id`);

export const findSearchableNames = many(`
  SELECT name FROM businesses WHERE id = $businessId
  UNION ALL
  SELECT name FROM services WHERE business_id = $businessId AND active`);

export const updateSearchText = many(`UPDATE businesses SET search_text = $searchText WHERE id = $businessId`);
