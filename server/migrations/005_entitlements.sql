-- Up Migration

-- One row for each store subscription. A user without an unexpired premium row is on the free tier.
CREATE TABLE entitlements (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'premium')),
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  in_trial boolean NOT NULL DEFAULT false,
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's originalTransactionId or Google's purchase token.
  subscription_id text NOT NULL,
  is_sandbox boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (
    status IN ('active', 'grace', 'pending', 'on_hold', 'paused', 'expired', 'refunded')
  ),
  renewal_product_id text,
  -- The subscription that this one superseded in a plan change.
  replaced_subscription_id text,
  -- The account that made the latest purchase. It differs from user_id after a transfer.
  purchaser_id uuid REFERENCES users ON DELETE SET NULL,
  checked_at timestamptz NOT NULL,
  next_check_at timestamptz,
  UNIQUE (store, subscription_id)
);
CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (purchaser_id);
CREATE INDEX ON entitlements (replaced_subscription_id) WHERE replaced_subscription_id IS NOT NULL;
CREATE INDEX ON entitlements (next_check_at) WHERE next_check_at IS NOT NULL;
