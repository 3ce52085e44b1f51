-- Account deletion finds these rows by a column that no other query starts from.
CREATE INDEX notices_by_person ON notices (person_id) WHERE person_id IS NOT NULL;
CREATE INDEX mutes_by_business ON mutes (business_id);
CREATE INDEX story_views_by_business ON story_views (business_id);
CREATE INDEX staff_by_user ON staff (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX client_records_by_business ON client_records (business_id);
