-- Rows in these tables are deactivated, never deleted, so that a pull can report the change.
-- Every updated_at is a value of distributors.data_updated_at, and therefore has no default.

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE price_lists (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    name text NOT NULL,
    active boolean NOT NULL DEFAULT true,
    updated_at timestamptz(3) NOT NULL,
    UNIQUE (id, distributor_id)
);
CREATE UNIQUE INDEX price_lists_name_key ON price_lists (distributor_id, lower(name));

CREATE TABLE products (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    sku text NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    base_unit text NOT NULL,
    large_unit text,
    units_per_large integer NOT NULL CHECK (units_per_large >= 1),
    tax_rate numeric(5, 4) NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
    active boolean NOT NULL DEFAULT true,
    updated_at timestamptz(3) NOT NULL,
    UNIQUE (id, distributor_id)
);
CREATE UNIQUE INDEX products_sku_key ON products (distributor_id, lower(sku));
CREATE INDEX products_sync_idx ON products (distributor_id, updated_at, id);
CREATE INDEX products_name_idx ON products (distributor_id, lower(name), id);
CREATE INDEX products_search_idx ON products USING gin ((sku || ' ' || name) gin_trgm_ops);

CREATE TABLE price_items (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL,
    price_list_id uuid NOT NULL,
    product_id uuid NOT NULL,
    unit_price bigint NOT NULL CHECK (unit_price >= 0),
    active boolean NOT NULL DEFAULT true,
    updated_at timestamptz(3) NOT NULL,
    PRIMARY KEY (price_list_id, product_id),
    FOREIGN KEY (price_list_id, distributor_id) REFERENCES price_lists (id, distributor_id),
    CONSTRAINT price_items_product_fkey
        FOREIGN KEY (product_id, distributor_id) REFERENCES products (id, distributor_id)
);
CREATE INDEX price_items_sync_idx ON price_items (distributor_id, price_list_id, updated_at, id);

CREATE TABLE customers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    code text NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    phone text,
    price_list_id uuid NOT NULL,
    credit_limit bigint CHECK (credit_limit >= 0),
    visit_day smallint CHECK (visit_day BETWEEN 0 AND 6),
    salesperson_id uuid,
    active boolean NOT NULL DEFAULT true,
    updated_at timestamptz(3) NOT NULL,
    CONSTRAINT customers_price_list_fkey
        FOREIGN KEY (price_list_id, distributor_id) REFERENCES price_lists (id, distributor_id),
    CONSTRAINT customers_salesperson_fkey
        FOREIGN KEY (salesperson_id, distributor_id) REFERENCES salespeople (id, distributor_id)
);
CREATE UNIQUE INDEX customers_code_key ON customers (distributor_id, lower(code));
CREATE INDEX customers_sync_idx ON customers (distributor_id, updated_at, id);
CREATE INDEX customers_name_idx ON customers (distributor_id, lower(name), id);
CREATE INDEX customers_route_idx ON customers (distributor_id, visit_day, salesperson_id) WHERE active;
CREATE INDEX customers_price_list_idx ON customers (price_list_id) WHERE active;
CREATE INDEX customers_search_idx
    ON customers USING gin ((code || ' ' || name || ' ' || address) gin_trgm_ops);

CREATE TABLE news (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    title text NOT NULL,
    body text NOT NULL,
    publish_date date NOT NULL,
    active boolean NOT NULL DEFAULT true,
    updated_at timestamptz(3) NOT NULL
);
CREATE INDEX news_sync_idx ON news (distributor_id, updated_at, id);

CREATE TABLE ads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    title text NOT NULL,
    text text NOT NULL,
    link_url text,
    start_date date NOT NULL,
    end_date date NOT NULL,
    -- Each upload gets a new image_id, so the response at image_path can be cached indefinitely.
    image_id uuid UNIQUE,
    image_path text GENERATED ALWAYS AS ('/ad-images/' || image_id::text) STORED,
    image_type text,
    image_bytes bytea,
    active boolean NOT NULL DEFAULT true,
    updated_at timestamptz(3) NOT NULL,
    CONSTRAINT ads_dates_check CHECK (end_date >= start_date)
);
CREATE INDEX ads_sync_idx ON ads (distributor_id, updated_at, id);
