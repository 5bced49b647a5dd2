-- Completed records are immutable. A void is the only permitted change.
CREATE TRIGGER transactions_refuse_update
BEFORE UPDATE OF id, number, appraisal_id, customer_id, doc_lang, payment_method, total, signature_skipped,
  signature_skip_reason, consented_at, completed_at, transaction_purpose, replaces_transaction_id, completed_date,
  customer_name, item_count, consent, snapshot, signature_png ON transactions
WHEN OLD.completed_at IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'A completed transaction is immutable'); END;

CREATE TRIGGER transactions_refuse_status_change
BEFORE UPDATE OF status, void_reason, voided_at ON transactions
WHEN OLD.status = 'voided'
  OR (OLD.status = 'completed' AND (NEW.status <> 'voided' OR coalesce(NEW.void_reason, '') = ''))
BEGIN SELECT RAISE(ABORT, 'A completed transaction can only be voided, once and with a void_reason'); END;

CREATE TRIGGER transactions_refuse_delete BEFORE DELETE ON transactions
WHEN OLD.completed_at IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'A completed transaction cannot be deleted'); END;

CREATE TRIGGER id_verifications_refuse_update BEFORE UPDATE ON id_verifications
WHEN (SELECT completed_at FROM transactions WHERE id = OLD.transaction_id) IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'The verification of a completed transaction is immutable'); END;

CREATE TRIGGER id_verifications_refuse_delete BEFORE DELETE ON id_verifications
WHEN (SELECT completed_at FROM transactions WHERE id = OLD.transaction_id) IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'The verification of a completed transaction cannot be deleted'); END;

CREATE TRIGGER ledger_entries_refuse_update
BEFORE UPDATE OF id, transaction_id, transaction_number, item_line_id, line_index, date, completed_at, category,
  name, features, serial_number, quantity, price, counterparty_snapshot, verification_method, doc_type
ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'A ledger entry is immutable'); END;

CREATE TRIGGER ledger_entries_refuse_void_mismatch BEFORE UPDATE OF voided ON ledger_entries
WHEN NEW.voided <> (SELECT status = 'voided' FROM transactions WHERE id = OLD.transaction_id)
BEGIN SELECT RAISE(ABORT, 'ledger_entries.voided must follow the status of its transaction'); END;

CREATE TRIGGER ledger_entries_refuse_delete BEFORE DELETE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'A ledger entry cannot be deleted'); END;

CREATE TRIGGER ledger_corrections_refuse_update
BEFORE UPDATE OF id, ledger_entry_id, text, created_at ON ledger_corrections
BEGIN SELECT RAISE(ABORT, 'A ledger correction is immutable'); END;

CREATE TRIGGER ledger_corrections_refuse_delete BEFORE DELETE ON ledger_corrections
BEGIN SELECT RAISE(ABORT, 'A ledger correction cannot be deleted'); END;

-- Derived columns. Synced records arrive in any order, so each side of a relation updates them.
CREATE TRIGGER transactions_void_ledger_entries AFTER UPDATE OF status ON transactions
WHEN NEW.status = 'voided'
BEGIN UPDATE ledger_entries SET voided = 1 WHERE transaction_id = NEW.id; END;

CREATE TRIGGER transactions_mark_appraisal AFTER INSERT ON transactions
WHEN NEW.completed_at IS NOT NULL
BEGIN UPDATE appraisals SET has_purchase = 1 WHERE id = NEW.appraisal_id; END;

CREATE VIEW active_line_totals AS
SELECT appraisal_id, quantity * unit_price AS line_total FROM item_lines WHERE deleted_at IS NULL AND NOT withdrawn;

CREATE TRIGGER appraisals_derive_columns AFTER INSERT ON appraisals
BEGIN
  UPDATE appraisals SET
    total = (SELECT coalesce(sum(line_total), 0) FROM active_line_totals WHERE appraisal_id = NEW.id),
    has_purchase = EXISTS (SELECT 1 FROM transactions WHERE appraisal_id = NEW.id AND completed_at IS NOT NULL)
  WHERE id = NEW.id;
END;

CREATE TRIGGER item_lines_total_after_insert AFTER INSERT ON item_lines
BEGIN
  UPDATE appraisals
  SET total = (SELECT coalesce(sum(line_total), 0) FROM active_line_totals WHERE appraisal_id = NEW.appraisal_id)
  WHERE id = NEW.appraisal_id;
END;

CREATE TRIGGER item_lines_total_after_update AFTER UPDATE OF quantity, unit_price, withdrawn, deleted_at ON item_lines
BEGIN
  UPDATE appraisals
  SET total = (SELECT coalesce(sum(line_total), 0) FROM active_line_totals WHERE appraisal_id = NEW.appraisal_id)
  WHERE id = NEW.appraisal_id;
END;
