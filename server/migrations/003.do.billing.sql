-- The latest state that a store reported. Rows outlive their holders, because a receipt that was
-- saved before a refund still has a valid signature.
CREATE TABLE subscriptions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  external_id text NOT NULL,
  tier text NOT NULL CHECK (tier IN ('live', 'ai')),
  state text NOT NULL CHECK (state IN ('renewing', 'ending', 'inactive', 'replaced')),
  expires_at timestamptz NOT NULL,
  purchased_at timestamptz NOT NULL,
  observed_at timestamptz NOT NULL,
  UNIQUE (store, external_id)
);

CREATE TABLE subscription_holders (
  subscription_id bigint NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_account boolean NOT NULL,
  presented_at timestamptz NOT NULL,
  PRIMARY KEY (subscription_id, user_id)
);

CREATE INDEX subscription_holders_by_user ON subscription_holders (user_id);
CREATE UNIQUE INDEX one_account_per_subscription ON subscription_holders (subscription_id)
  WHERE is_account;
