-- Up Migration

-- A user without a row is on the free tier.
CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'premium')),
  product_id text,
  expires_at timestamptz,
  in_trial boolean NOT NULL DEFAULT false,
  CHECK (tier = 'free' OR expires_at IS NOT NULL)
);
