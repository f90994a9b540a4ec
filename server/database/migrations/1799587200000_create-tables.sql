-- Up Migration

CREATE TABLE content_releases (
  version integer PRIMARY KEY,
  -- The latest version when this one was prepared, or 0. Being unique, it makes the second of two
  -- concurrent publishes fail, since that one was compared with content that is no longer the latest.
  previous_version integer NOT NULL UNIQUE CHECK (previous_version < version),
  item_count integer NOT NULL,
  sha256 text NOT NULL,
  gzip_body bytea NOT NULL,
  brotli_body bytea NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION reject_release_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'content version % is immutable', OLD.version;
END
$$;

CREATE TRIGGER content_releases_immutable BEFORE UPDATE OR DELETE ON content_releases
  FOR EACH ROW EXECUTE FUNCTION reject_release_change();

CREATE TABLE feedback (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  client_id text NOT NULL UNIQUE,
  category text NOT NULL,
  target_type text,
  target_id text,
  text text NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);
