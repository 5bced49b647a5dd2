CREATE TABLE `appraisals` (
	`id` text PRIMARY KEY NOT NULL,
	`field_timestamps` text NOT NULL,
	`number` text NOT NULL,
	`status` text NOT NULL,
	`customer_id` text,
	`note` text NOT NULL,
	`doc_lang` text NOT NULL,
	`quote_valid_until` text,
	`replaces_transaction_id` text,
	`device_id` text NOT NULL,
	`counts_toward_limit` integer NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`updated_at` text NOT NULL,
	`total` integer DEFAULT 0 NOT NULL,
	`has_purchase` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `appraisals_by_status` ON `appraisals` (`has_purchase`,`deleted_at`,`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `appraisals_counted` ON `appraisals` (`counts_toward_limit`);--> statement-breakpoint
CREATE INDEX `appraisals_by_replaced_transaction` ON `appraisals` (`replaces_transaction_id`) WHERE replaces_transaction_id IS NOT NULL;--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`field_timestamps` text NOT NULL,
	`name` text NOT NULL,
	`kana` text,
	`birth_date` text,
	`occupation` text NOT NULL,
	`address` text NOT NULL,
	`phone` text NOT NULL,
	`input_lang` text NOT NULL,
	`staff_note` text NOT NULL,
	`has_staff_warning` integer NOT NULL,
	`bank_account` text,
	`invoice_number` text,
	`created_at` text NOT NULL,
	`deleted_at` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_by_creation` ON `customers` (`deleted_at`,`created_at`,`search_text`);--> statement-breakpoint
CREATE INDEX `customers_by_birth_date` ON `customers` (`birth_date`);--> statement-breakpoint
CREATE TABLE `disposals` (
	`id` text PRIMARY KEY NOT NULL,
	`field_timestamps` text NOT NULL,
	`ledger_entry_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`quantity` integer NOT NULL,
	`counterparty_snapshot` text NOT NULL,
	`voided` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `disposals_by_ledger_entry` ON `disposals` (`ledger_entry_id`);--> statement-breakpoint
CREATE TABLE `item_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`field_timestamps` text NOT NULL,
	`appraisal_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`category` text NOT NULL,
	`name` text NOT NULL,
	`features` text NOT NULL,
	`serial_number` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`condition` text NOT NULL,
	`photo_uris` text NOT NULL,
	`withdrawn` integer NOT NULL,
	`tax_exempt` integer NOT NULL,
	`deleted_at` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_lines_by_appraisal` ON `item_lines` (`appraisal_id`,`line_index`);--> statement-breakpoint
CREATE TABLE `shops` (
	`id` text PRIMARY KEY NOT NULL,
	`field_timestamps` text NOT NULL,
	`name` text NOT NULL,
	`license_no` text NOT NULL,
	`license_authority` text NOT NULL,
	`address` text NOT NULL,
	`phone` text NOT NULL,
	`doc_lang` text NOT NULL,
	`additional_terms` text NOT NULL,
	`pro` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`paired_at` text NOT NULL,
	`last_sync_at` text,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`product_id` text PRIMARY KEY NOT NULL,
	`pro` integer NOT NULL,
	`verified_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_items` (
	`id` text NOT NULL,
	`language` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`image_url` text,
	`published_at` text NOT NULL,
	PRIMARY KEY(`id`, `language`)
);
--> statement-breakpoint
CREATE TABLE `installations` (
	`id` text PRIMARY KEY NOT NULL,
	`number_suffix` text NOT NULL,
	`device_role` text,
	`logical_clock_ms` integer NOT NULL,
	`clock_offset_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `number_sequences` (
	`prefix` text NOT NULL,
	`date` text NOT NULL,
	`last_value` integer NOT NULL,
	PRIMARY KEY(`prefix`, `date`)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`revision` integer NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`hash` text PRIMARY KEY NOT NULL,
	`is_uploaded` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `read_feed_items` (
	`feed_item_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `verification_drafts` (
	`appraisal_id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `id_verifications` (
	`transaction_id` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`method` text NOT NULL,
	`doc_type` text NOT NULL,
	`doc_number_last4` text,
	`verified_by` text NOT NULL,
	`verified_at` text NOT NULL,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `ledger_corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`ledger_entry_id` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_corrections_by_ledger_entry` ON `ledger_corrections` (`ledger_entry_id`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`transaction_id` text NOT NULL,
	`transaction_number` text NOT NULL,
	`item_line_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`date` text NOT NULL,
	`completed_at` text NOT NULL,
	`category` text NOT NULL,
	`name` text NOT NULL,
	`features` text NOT NULL,
	`serial_number` text NOT NULL,
	`quantity` integer NOT NULL,
	`price` integer NOT NULL,
	`counterparty_snapshot` text NOT NULL,
	`verification_method` text NOT NULL,
	`doc_type` text NOT NULL,
	`voided` integer NOT NULL,
	`name_search_text` text NOT NULL,
	`serial_search_text` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_by_date` ON `ledger_entries` (`date`,`completed_at`,`transaction_number`,`line_index`,`category`,`voided`,`price`,`search_text`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_transaction` ON `ledger_entries` (`transaction_id`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_name` ON `ledger_entries` (`name_search_text`,`voided`,`completed_at`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_serial` ON `ledger_entries` (`serial_search_text`) WHERE serial_search_text IS NOT NULL;--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text,
	`appraisal_id` text NOT NULL,
	`customer_id` text NOT NULL,
	`status` text NOT NULL,
	`doc_lang` text NOT NULL,
	`payment_method` text NOT NULL,
	`total` integer NOT NULL,
	`signature_skipped` integer NOT NULL,
	`signature_skip_reason` text,
	`consented_at` text,
	`completed_at` text,
	`void_reason` text,
	`voided_at` text,
	`transaction_purpose` text,
	`replaces_transaction_id` text,
	`completed_date` text,
	`customer_name` text,
	`item_count` integer,
	`search_text` text,
	`consent` text,
	`snapshot` text,
	`signature_png` text
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`completed_date`,`completed_at`,`number`,`status`,`payment_method`,`total`,`search_text`);--> statement-breakpoint
CREATE INDEX `transactions_by_appraisal` ON `transactions` (`appraisal_id`);--> statement-breakpoint
CREATE INDEX `transactions_by_customer` ON `transactions` (`customer_id`,`completed_at`);