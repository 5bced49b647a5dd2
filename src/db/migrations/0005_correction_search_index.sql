DROP INDEX `ledger_corrections_by_ledger_entry`;--> statement-breakpoint
CREATE INDEX `ledger_corrections_by_ledger_entry` ON `ledger_corrections` (`ledger_entry_id`,`search_text`);