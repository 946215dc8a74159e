-- One row. The restore command replaces data_epoch, which makes every phone pull and push again.
CREATE TABLE database_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    data_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_state DEFAULT VALUES;

CREATE TABLE distributors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z0-9]{6}$'),
    name text NOT NULL,
    time_zone text NOT NULL,
    max_discount_pct numeric(5, 2) NOT NULL DEFAULT 20 CHECK (max_discount_pct BETWEEN 0 AND 100),
    -- The sync cursor. Millisecond precision lets it pass through JSON unchanged.
    data_updated_at timestamptz(3) NOT NULL DEFAULT now(),
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE auth_users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL CONSTRAINT auth_users_email_key UNIQUE,
    password_hash text NOT NULL
);

CREATE TABLE admin_users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    auth_user_id uuid NOT NULL UNIQUE REFERENCES auth_users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'staff')),
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON admin_users (distributor_id);

CREATE TABLE admin_sessions (
    token_hash bytea PRIMARY KEY,
    admin_user_id uuid NOT NULL REFERENCES admin_users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON admin_sessions (admin_user_id);

CREATE TABLE salespeople (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    code text NOT NULL,
    name text NOT NULL,
    pin_hash text,
    is_disabled boolean NOT NULL DEFAULT false,
    device_id text,
    bound_at timestamptz(3),
    status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN is_disabled THEN 'disabled' WHEN device_id IS NULL THEN 'pending' ELSE 'active' END
    ) STORED,
    last_sync_at timestamptz(3),
    app_version text,
    UNIQUE (id, distributor_id)
);
CREATE UNIQUE INDEX salespeople_code_key ON salespeople (distributor_id, lower(code));

-- One row per activation. A device reset sets is_unbound instead of deleting the row, so that the
-- old phone gets DEVICE_MISMATCH.
CREATE TABLE device_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    salesperson_id uuid NOT NULL REFERENCES salespeople,
    device_id text NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    is_unbound boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON device_sessions (salesperson_id);

-- A refresh adds a token and leaves the unexpired ones valid, so a delayed duplicate of a refresh
-- request cannot invalidate the token that the phone is using.
CREATE TABLE session_tokens (
    token_hash bytea PRIMARY KEY,
    device_session_id uuid NOT NULL REFERENCES device_sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (device_session_id);

CREATE TABLE login_failures (
    login_name text NOT NULL,
    failed_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON login_failures (login_name, failed_at);
CREATE INDEX ON login_failures (failed_at);
