-- The last good reply of the market data provider for each key, shared by all server processes.
CREATE TABLE market_cache (
  kind text NOT NULL,
  key text NOT NULL,
  -- Null when the provider has never had a value for the key.
  value json,
  -- The provider's host. After MARKET_DATA_URL changes, old values serve only in an outage.
  provider text NOT NULL,
  valid_from timestamptz NOT NULL DEFAULT 'epoch',
  valid_until timestamptz NOT NULL DEFAULT 'epoch',
  failure_count integer NOT NULL DEFAULT 0,
  -- Until this time one process is refreshing the row, and the others wait for its result.
  leased_until timestamptz NOT NULL DEFAULT 'epoch',
  PRIMARY KEY (kind, key)
);
