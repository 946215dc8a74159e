-- Runs in the restore's transaction, before any migration, so it must suit every released schema.

-- Each phone pulls everything again, and sends the orders and visits that it still holds.
UPDATE public.database_state SET data_epoch = gen_random_uuid();

-- The office may have exported these orders after the backup.
UPDATE public.orders SET flags = array_append(flags, :'restored_flag')
WHERE status = 'synced' AND voided_at IS NULL AND export_batch_id IS NULL
    AND :'restored_flag' <> ALL (flags);

-- A console session that ended after the backup must not become valid again.
DELETE FROM public.admin_sessions;

-- A dump holds no planner statistics.
ANALYZE;
