CREATE EXTENSION IF NOT EXISTS cube;

-- Also folds the two-letter spelling of umlauts, so that Köln, Koeln and Koln are equal.
CREATE FUNCTION fold_spot_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN regexp_replace(fold_text(value), '([aou])e+', '\1', 'g');

-- The straight distance between two such vectors grows with the distance on the globe.
CREATE FUNCTION build_unit_vector(lat float8, lon float8) RETURNS cube
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

CREATE TABLE spots (
    id          uuid PRIMARY KEY,
    -- NULL for a spot by staff, and for a public spot whose author's account is gone.
    author_id   uuid REFERENCES users ON DELETE SET NULL,
    client_id   text,
    type        text NOT NULL CHECK (type IN ('community', 'pharmacy', 'shop')),
    audience    text NOT NULL CHECK (audience IN ('members', 'buddies')),
    status      text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    lat         float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon         float8 NOT NULL CHECK (lon BETWEEN -180 AND 180),
    -- The spot's Web Mercator cell at zoom 22. Each lower zoom drops one bit, down to cells of 45° at zoom 0.
    grid_x      integer GENERATED ALWAYS AS (floor(lon / 45 * 2 ^ 22)) STORED,
    grid_y      integer GENERATED ALWAYS AS (floor(degrees(asinh(tand(least(greatest(lat, -85), 85)))) / 45 * 2 ^ 22)) STORED,
    -- Every member sees a public spot, unless they reported it.
    is_public   boolean GENERATED ALWAYS AS (audience = 'members' AND status = 'visible') STORED,
    name        text NOT NULL,
    city        text NOT NULL DEFAULT '',
    address     text NOT NULL DEFAULT '',
    description text NOT NULL DEFAULT '',
    created_at  timestamptz NOT NULL,
    unit_vector cube GENERATED ALWAYS AS (build_unit_vector(lat, lon)) STORED,
    search_text text GENERATED ALWAYS AS (fold_spot_text(name || ' ' || city || ' ' || address)) STORED,
    UNIQUE (author_id, client_id),
    CHECK (audience = 'members' OR author_id IS NOT NULL)
);
CREATE INDEX spots_by_coordinates ON spots (lat, lon);
CREATE INDEX spots_by_cell ON spots (grid_x, grid_y);
CREATE INDEX spots_restricted ON spots (author_id) WHERE NOT is_public;
CREATE INDEX spots_by_distance ON spots USING gist (unit_vector);
CREATE INDEX spots_by_text ON spots USING gin (search_text gin_trgm_ops);
CREATE INDEX spots_for_staff ON spots (created_at, id) WHERE type <> 'community';

-- A foreign key cannot cascade to some rows only: public spots outlive their author, the others do not.
CREATE FUNCTION delete_buddies_spots() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM spots WHERE author_id = OLD.id AND audience = 'buddies';
    RETURN OLD;
END
$$;
CREATE TRIGGER delete_buddies_spots BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_buddies_spots();

ALTER TABLE posts ADD COLUMN spot_id uuid REFERENCES spots ON DELETE SET NULL;
CREATE INDEX posts_by_spot ON posts (spot_id, created_at, id) INCLUDE (author_id, audience, status)
    WHERE spot_id IS NOT NULL;
