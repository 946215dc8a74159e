CREATE TABLE visits (
    id uuid PRIMARY KEY,
    distributor_id uuid NOT NULL,
    salesperson_id uuid NOT NULL,
    customer_id uuid NOT NULL REFERENCES customers,
    check_in_at timestamptz(3) NOT NULL,
    check_out_at timestamptz(3),
    outcome text NOT NULL CHECK (outcome IN ('open', 'ordered', 'no_order')),
    no_order_reason text,
    note text,
    FOREIGN KEY (salesperson_id, distributor_id) REFERENCES salespeople (id, distributor_id)
);
CREATE INDEX visits_date_idx ON visits (distributor_id, check_in_at, id);
CREATE INDEX visits_customer_idx ON visits (customer_id, check_in_at);

CREATE TABLE export_batches (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    distributor_id uuid NOT NULL REFERENCES distributors,
    created_by_email text NOT NULL,
    -- As they were at created_at. Voiding one of the batch's orders does not change them.
    order_count integer NOT NULL,
    grand_total numeric NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    -- When a client first confirmed that it had received the whole file.
    downloaded_at timestamptz(3)
);
CREATE INDEX ON export_batches (distributor_id, created_at);

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    distributor_id uuid NOT NULL,
    salesperson_id uuid NOT NULL,
    customer_id uuid NOT NULL REFERENCES customers,
    -- Not a foreign key: an order never waits for its visit to sync.
    visit_id uuid,
    revision integer NOT NULL,
    status text NOT NULL CHECK (status IN ('synced', 'rejected', 'cancelled')),
    number text NOT NULL,
    -- "<salesperson code>-<number>", and the position among the orders that share it.
    reference_prefix text COLLATE "C" NOT NULL,
    reference_sequence integer NOT NULL,
    order_reference text NOT NULL GENERATED ALWAYS AS (
        reference_prefix
            || CASE WHEN reference_sequence > 1 THEN '-' || reference_sequence::text ELSE '' END
    ) STORED,
    -- Copied from master data when the order is stored.
    salesperson_code text NOT NULL,
    customer_code text NOT NULL,
    customer_name text NOT NULL,
    credit_limit bigint,
    max_discount_pct numeric(5, 2) NOT NULL,
    line_count integer NOT NULL,
    subtotal bigint NOT NULL,
    discount_total bigint NOT NULL,
    tax_total bigint NOT NULL,
    grand_total bigint NOT NULL,
    flags text[] NOT NULL,
    reject_reason text,
    created_at timestamptz(3) NOT NULL,
    submitted_at timestamptz(3) NOT NULL,
    received_at timestamptz(3) NOT NULL DEFAULT now(),
    synced_at timestamptz(3) GENERATED ALWAYS AS (
        CASE WHEN status = 'synced' THEN received_at END
    ) STORED,
    -- The order's time in the console. A phone whose clock is ahead cannot move it to the future.
    ordered_at timestamptz(3) NOT NULL GENERATED ALWAYS AS (least(submitted_at, received_at)) STORED,
    export_batch_id uuid REFERENCES export_batches,
    -- A value of distributors.data_updated_at, because phones pull voids by cursor.
    voided_at timestamptz(3),
    void_reason text,
    FOREIGN KEY (salesperson_id, distributor_id) REFERENCES salespeople (id, distributor_id),
    UNIQUE (reference_prefix, distributor_id, reference_sequence)
);
-- The included columns let the order list and the dashboard total orders without reading the table.
CREATE INDEX orders_date_idx ON orders (distributor_id, ordered_at, id)
    INCLUDE (status, voided_at, salesperson_id, line_count, grand_total);
-- Every search scans the pending list, and one insert merges it, so it is kept short (in KB).
CREATE INDEX orders_search_idx
    ON orders USING gin ((order_reference || ' ' || customer_code || ' ' || customer_name) gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);
CREATE INDEX orders_customer_idx ON orders (customer_id, ordered_at);
CREATE INDEX orders_visit_idx ON orders (visit_id) INCLUDE (salesperson_id, status, voided_at)
    WHERE visit_id IS NOT NULL;
CREATE INDEX orders_attention_idx ON orders (distributor_id, ordered_at)
    WHERE status = 'rejected' OR 'cancel_requested' = ANY (flags);
CREATE INDEX orders_new_idx ON orders (distributor_id, ordered_at, id) WHERE export_batch_id IS NULL;
CREATE INDEX orders_batch_idx ON orders (export_batch_id, ordered_at, id)
    WHERE export_batch_id IS NOT NULL;
CREATE INDEX orders_void_idx ON orders (distributor_id, voided_at, id) WHERE voided_at IS NOT NULL;

CREATE TABLE order_lines (
    order_id uuid NOT NULL REFERENCES orders (id),
    line_number smallint NOT NULL,
    id uuid NOT NULL,
    -- Not a foreign key: the push looks each product up, products are never deleted, and the key
    -- check would lock one product row per line.
    product_id uuid NOT NULL,
    qty_base integer NOT NULL,
    unit_price bigint NOT NULL,
    discount_pct numeric(5, 2) NOT NULL,
    tax_rate numeric(5, 4) NOT NULL,
    line_total bigint NOT NULL,
    -- Copied from master data when the order is stored. A null list_unit_price means no price.
    sku text NOT NULL,
    product_name text NOT NULL,
    base_unit text NOT NULL,
    large_unit text,
    units_per_large integer NOT NULL,
    list_unit_price bigint,
    list_tax_rate numeric(5, 4) NOT NULL,
    PRIMARY KEY (order_id, line_number)
);
