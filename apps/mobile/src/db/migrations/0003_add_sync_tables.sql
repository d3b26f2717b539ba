CREATE TABLE `chart_edits` (
	`song_id` text PRIMARY KEY NOT NULL,
	`change_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `libraries` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`entity_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`entity_name` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sync_state` ADD `is_first_pull_complete` integer DEFAULT false NOT NULL;