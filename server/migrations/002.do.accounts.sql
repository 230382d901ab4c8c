-- A user with no email is a guest. The tier columns summarize the user's best subscription.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'live', 'ai')),
  tier_source text CHECK (tier_source IN ('apple', 'google')),
  tier_expires_at timestamptz,
  tier_renews_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE INDEX users_by_tier_expiry ON users (tier_expires_at) WHERE tier <> 'free';

-- Read a tier through this function: `users.tier` stays set until a job notices the expiry.
CREATE FUNCTION get_effective_tier(user_row users, instant timestamptz) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN user_row.tier_expires_at <= instant THEN 'free' ELSE user_row.tier END
$$;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);

-- A code that was emailed. With no authorization request, it confirms an account deletion.
CREATE TABLE email_challenges (
  token_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  email text NOT NULL,
  authorization_request jsonb,
  attempt_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz NOT NULL
);

-- `session_id` is set once the code is redeemed, so that a replay can revoke that session.
CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  email text NOT NULL,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  session_id uuid,
  expires_at timestamptz NOT NULL
);

-- Fixed-window counters that all server processes share.
CREATE TABLE rate_limit_counters (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);
