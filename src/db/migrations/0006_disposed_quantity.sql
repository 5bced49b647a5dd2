DROP INDEX `ledger_entries_requiring_disposal`;--> statement-breakpoint
ALTER TABLE `ledger_entries` ADD `disposed_quantity` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `ledger_entries_undisposed` ON `ledger_entries` (`date`,`completed_at`,`transaction_number`,`line_index`,`category`,`voided`,`price`,`quantity`,`disposed_quantity`) WHERE ((category = 'art' AND price >= 10000) OR (category = 'watches_jewelry' AND price >= 10000) OR (category = 'automobiles' AND price >= 10000) OR (category = 'motorcycles' AND price >= 0)) AND voided = 0 AND disposed_quantity < quantity;--> statement-breakpoint
CREATE INDEX `ledger_entries_with_excess_disposal` ON `ledger_entries` (`id`) WHERE disposed_quantity > quantity;

UPDATE ledger_entries
  SET disposed_quantity = (
    SELECT coalesce(sum(quantity), 0) FROM disposals WHERE ledger_entry_id = ledger_entries.id AND voided = 0
  )
  WHERE id IN (SELECT ledger_entry_id FROM disposals);

-- A disposal can arrive before its ledger entry, so each side updates the column.
CREATE TRIGGER ledger_entries_derive_disposed_quantity AFTER INSERT ON ledger_entries
WHEN EXISTS (SELECT 1 FROM disposals WHERE ledger_entry_id = NEW.id)
BEGIN
  UPDATE ledger_entries
  SET disposed_quantity = (
    SELECT coalesce(sum(quantity), 0) FROM disposals WHERE ledger_entry_id = ledger_entries.id AND voided = 0
  )
  WHERE id = NEW.id;
END;

CREATE TRIGGER disposals_quantity_after_insert AFTER INSERT ON disposals
BEGIN
  UPDATE ledger_entries
  SET disposed_quantity = (
    SELECT coalesce(sum(quantity), 0) FROM disposals WHERE ledger_entry_id = ledger_entries.id AND voided = 0
  )
  WHERE id = NEW.ledger_entry_id;
END;

CREATE TRIGGER disposals_quantity_after_update AFTER UPDATE OF ledger_entry_id, quantity, voided ON disposals
BEGIN
  UPDATE ledger_entries
  SET disposed_quantity = (
    SELECT coalesce(sum(quantity), 0) FROM disposals WHERE ledger_entry_id = ledger_entries.id AND voided = 0
  )
  WHERE id IN (OLD.ledger_entry_id, NEW.ledger_entry_id);
END;
