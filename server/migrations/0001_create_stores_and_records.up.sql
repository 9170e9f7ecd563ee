CREATE TABLE stores (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    key_hash     bytea   NOT NULL UNIQUE CHECK (length(key_hash) = 32),
    epoch        uuid    NOT NULL DEFAULT gen_random_uuid(),
    revision     bigint  NOT NULL DEFAULT 0,
    record_count bigint  NOT NULL DEFAULT 0,
    byte_count   bigint  NOT NULL DEFAULT 0,
    -- The row of a deleted store remains, so that its key is refused permanently.
    deleted      boolean NOT NULL DEFAULT false
);

-- store_id has no foreign key, which would run a trigger for every pushed record. Every writer
-- holds the lock on the stores row, and stores rows are never deleted.
CREATE TABLE records (
    store_id   bigint      NOT NULL,
    id         uuid        NOT NULL,
    revision   bigint      NOT NULL,
    updated_at timestamptz NOT NULL,
    type       text        NOT NULL,
    payload    bytea       NOT NULL,
    PRIMARY KEY (store_id, id)
);

-- Ciphertext does not compress.
ALTER TABLE records ALTER COLUMN payload SET STORAGE EXTERNAL;

-- The predicate holds for every row. It limits the index to queries that state it: a store that is
-- absent from the statistics is estimated at one row, so the planner would otherwise be free to
-- serve a lookup by id by scanning that store's whole range of this index.
CREATE INDEX records_store_id_revision_idx ON records (store_id, revision) WHERE revision > 0;
