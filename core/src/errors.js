// Every refusal that the API can give: code → [HTTP status, message]. The app words each code for its reader.
export const ERRORS = {
  invalid_input: [400, "Some fields are missing or not valid."],
  unreadable_request: [400, "The request could not be read."],
  signed_out: [401, "Sign in to do this."],
  forbidden: [403, "You are not allowed to do this."],
  not_found: [404, "There is nothing here."],
  key_reused: [409, "This Idempotency-Key was already used with another request."],
  limit_reached: [409, "A limit has been reached."],
  too_large: [413, "The request is too large."],
  wrong_type: [415, "This type of content is not accepted."],
  too_often: [429, "Too many requests."],
  internal: [500, "Something went wrong on our side."],
  unavailable: [503, "The service is briefly unavailable. Try again."],

  // Accounts
  sms_unavailable: [400, "This server sends no text messages. Use an e-mail address."],
  wrong_code: [401, "The code is wrong or has expired."],
  contact_taken: [409, "That e-mail address or phone number belongs to another account."],
  code_just_sent: [429, "A code was just sent. Wait 30 seconds before asking for another."],
  too_many_codes: [429, "The limit is 5 unused codes an hour for an address, and 60 for a network."],
  sms_cap_reached: [429, "The daily cap on text messages has been reached. Use an e-mail address."],
  code_not_sent: [503, "The code could not be sent. Try again."],

  // Pictures
  unreadable_image: [400, "The picture is damaged or cut short."],
  too_many_pixels: [413, "A picture is limited to 50 megapixels."],
  not_jpeg: [415, "A picture must be a JPEG."],

  // Businesses
  home_needs_approval: [409, "A business at a home address always approves its bookings."],
  currency_fixed: [409, "The currency is fixed by the first booking or cash entry."],

  // Team
  wrong_invite: [404, "The invite code is wrong, used or expired."],
  already_joined: [409, "This team member has already joined."],
  already_in_team: [409, "You are already in this team."],
  owner_stays: [409, "The owner cannot be removed from the team."],
  too_much_time_off: [409, "The limit is 200 coming periods of time off for a member, and 200 for the business."],
  nobody_free: [409, "No such colleague offers the service and is free at that time."],
  too_many_invite_tries: [429, "The limit is 10 wrong invite codes an hour for an account, and 60 for a network."],

  // Booking
  not_offered: [400, "That service is not offered by that team member."],
  slot_taken: [409, "That time was just taken."],
  slot_unavailable: [409, "That time is not open for booking."],
  too_many_bookings: [409, "A client may hold 10 future bookings per business."],
  look_unavailable: [409, "postId does not identify a post of this business that is visible to you."],
  too_late: [409, "A booking can be changed until 2 hours before it starts."],
  bad_transition: [409, "The appointment's status does not allow this."],
  already_repeats: [409, "The appointment's series has later visits. Repeat its last visit instead."],
  member_left: [409, "That team member is not in the team."],

  // Waitlist
  day_not_full: [409, "That date has a free time for this visit, so it can be booked now."],
  date_not_bookable: [409, "`date` must be between today and 60 days ahead in the business's time zone."],
  too_many_waitlist_entries: [409, "A client may hold 20 waitlist entries."],

  // Following
  blocked: [403, "This business does not take your follows or bookings."],
  blocks_team_member: [409, "A member of the team cannot be blocked."],

  // Cash
  day_closed: [409, "That cash day is closed."],
  day_open: [409, "That cash day is already open."],
  day_not_started: [409, "That day has not started yet."],
  already_voided: [409, "That entry is already voided."],
  already_paid: [409, "That appointment has a payment."],
  payment_changed: [409, "What is paid for that appointment is no longer paidBefore."],

  // Clients
  two_accounts: [409, "Each of these records belongs to an account of its own, so they can't be merged."],
  client_has_bookings: [409, "Cancel the client's upcoming bookings before erasing them."],
  empty_list: [400, "The file has no rows of clients."],
  no_name_column: [400, "No column is known to hold names. Head one with Name, or send `columns`."],
  garbled_text: [
    400,
    "The file's character encoding was not recognised. Send it again with `encoding` set to windows-1252 or macintosh, or save it as CSV UTF-8 or .xlsx.",
  ],
  broken_quotes: [400, "A quotation mark is out of place, so rows run together. Remove it, or save the file as .xlsx."],
  damaged_workbook: [400, "The workbook is damaged or is not .xlsx. Save it again as .xlsx or CSV."],
  list_too_long: [413, "An import is limited to 20,000 rows and 200 columns. Split the file."],
  list_too_heavy: [413, "A file may unpack to 50 MB. Copy the client list alone into a new file."],
  not_a_list: [415, "The file is not CSV or .xlsx, or has a password. Save it as .xlsx or CSV UTF-8, without one."],
};
