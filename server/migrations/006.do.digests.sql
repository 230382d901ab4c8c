-- The id names a session and a phase, so each slot has one digest however many processes write it.
CREATE TABLE market_digests (
  id text PRIMARY KEY,
  generated_at timestamptz NOT NULL,
  content jsonb NOT NULL
);
CREATE INDEX ON market_digests (generated_at);

-- Each user's current digest. A writer reserves the row before it reads the portfolio and then
-- updates it by id, so it cannot save a digest of data that was deleted in between.
CREATE TABLE portfolio_digests (
  user_id uuid PRIMARY KEY REFERENCES brokerage_users ON DELETE CASCADE,
  id text NOT NULL DEFAULT 'portfolio-' || gen_random_uuid(),
  generated_at timestamptz,
  content jsonb
);
