-- A user's registration at SnapTrade. Deleting this row deletes all of the user's portfolio data.
CREATE TABLE brokerage_users (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  external_user_id text NOT NULL UNIQUE,
  encrypted_secret bytea NOT NULL,
  -- Null selects the currency of the largest account.
  currency text,
  -- Set while the user may be in the linking portal.
  link_expires_at timestamptz
);
CREATE INDEX ON brokerage_users (link_expires_at) WHERE link_expires_at IS NOT NULL;

-- SnapTrade deletes asynchronously, so a disconnected row stays to prevent its re-import.
CREATE TABLE brokerage_connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES brokerage_users ON DELETE CASCADE,
  external_id text NOT NULL,
  institution text NOT NULL,
  state text NOT NULL DEFAULT 'linking'
    CHECK (state IN ('linking', 'active', 'error', 'disconnected')),
  is_login_expired boolean NOT NULL DEFAULT false,
  is_syncing boolean NOT NULL DEFAULT false,
  failure_count integer NOT NULL DEFAULT 0,
  last_sync_at timestamptz,
  next_sync_at timestamptz,
  UNIQUE (user_id, external_id)
);
CREATE INDEX ON brokerage_connections (next_sync_at);

-- `cash` and `positions` are only ever read and replaced whole. Their amounts are decimal strings.
CREATE TABLE portfolio_accounts (
  user_id uuid NOT NULL REFERENCES brokerage_users ON DELETE CASCADE,
  id text NOT NULL,
  connection_id uuid NOT NULL REFERENCES brokerage_connections ON DELETE CASCADE,
  name text NOT NULL,
  currency text NOT NULL,
  cash jsonb NOT NULL,
  positions jsonb NOT NULL,
  as_of timestamptz NOT NULL,
  activities_fetched_on date NOT NULL,
  never_converted jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON portfolio_accounts (connection_id);

-- Snapshots outlive their account, whose removal then counts as a withdrawal.
CREATE TABLE portfolio_snapshots (
  user_id uuid NOT NULL REFERENCES brokerage_users ON DELETE CASCADE,
  account_id text NOT NULL,
  date date NOT NULL,
  currency text NOT NULL,
  value numeric NOT NULL,
  -- The change since the account's previous snapshot that price moves do not explain.
  estimated_flow numeric NOT NULL,
  -- The first value of positions that had no price when the account was linked.
  opening_flow numeric NOT NULL DEFAULT 0,
  -- The net money in since the previous snapshot, resolved from the two above and the activities.
  flow numeric NOT NULL DEFAULT 0,
  is_flow_estimated boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, date, account_id)
);
CREATE INDEX ON portfolio_snapshots (user_id) WHERE is_flow_estimated;

-- Daily sums in the account's currency. SnapTrade's ids change, so dates are replaced whole.
CREATE TABLE portfolio_activities (
  user_id uuid NOT NULL,
  account_id text NOT NULL,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('transfer', 'trade', 'income')),
  amount numeric,
  FOREIGN KEY (user_id, account_id) REFERENCES portfolio_accounts ON DELETE CASCADE
);
CREATE INDEX ON portfolio_activities (user_id, account_id, date);

CREATE TABLE portfolio_group_snapshots (
  user_id uuid NOT NULL REFERENCES brokerage_users ON DELETE CASCADE,
  group_id text NOT NULL,
  date date NOT NULL,
  account_id text NOT NULL,
  value numeric NOT NULL,
  -- The net money moved from the account's cash into the box since the previous snapshot.
  flow numeric NOT NULL,
  PRIMARY KEY (user_id, group_id, date)
);

CREATE TABLE portfolio_exclusions (
  user_id uuid NOT NULL REFERENCES brokerage_users ON DELETE CASCADE,
  group_id text NOT NULL,
  PRIMARY KEY (user_id, group_id)
);

CREATE TABLE exchange_rates (
  currency text NOT NULL,
  date date NOT NULL,
  units_per_usd numeric NOT NULL CHECK (units_per_usd > 0),
  PRIMARY KEY (currency, date)
);

-- Holds only SnapTrade's random identifiers, and only until SnapTrade accepts the deletion.
CREATE TABLE brokerage_revocations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  external_user_id text NOT NULL,
  external_connection_id text,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT '-infinity'
);

-- One row, through which all server processes share SnapTrade's request limit.
CREATE TABLE brokerage_rate_limit (next_request_at timestamptz NOT NULL);
INSERT INTO brokerage_rate_limit VALUES ('epoch');
