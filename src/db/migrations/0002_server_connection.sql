CREATE TABLE `server_connections` (
	`device_id` text PRIMARY KEY NOT NULL,
	`shop_id` text NOT NULL,
	`role` text NOT NULL,
	`address` text NOT NULL,
	`cursor` text,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `sync_problems` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`code` text NOT NULL,
	`message` text NOT NULL,
	`change` text NOT NULL,
	`refused_at` text NOT NULL
);
