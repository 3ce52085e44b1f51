CREATE INDEX appointments_from_posts ON appointments (business_id, created_at) WHERE post_id IS NOT NULL;
