CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`song_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	`remote_path` text,
	`local_path` text,
	`upload_state` text DEFAULT 'done' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_by_song` ON `attachments` (`song_id`);--> statement-breakpoint
CREATE TABLE `entry_preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`capo` integer
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`parent_id` text
);
--> statement-breakpoint
CREATE TABLE `setlist_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`setlist_id` text NOT NULL,
	`song_id` text NOT NULL,
	`position` integer NOT NULL,
	`key_override` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `setlist_entries_by_setlist` ON `setlist_entries` (`setlist_id`,`position`);--> statement-breakpoint
CREATE INDEX `setlist_entries_by_song` ON `setlist_entries` (`song_id`);--> statement-breakpoint
CREATE TABLE `setlists` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`date` text
);
--> statement-breakpoint
CREATE TABLE `song_preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`transpose` integer,
	`transpose_base_key` text,
	`capo` integer,
	`instrument` text,
	`lyrics_only` integer,
	`nashville` integer,
	`scroll_seconds_per_screen` integer,
	`attachment_id` text
);
--> statement-breakpoint
CREATE TABLE `songs` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`artist` text,
	`original_key` text,
	`notation` text DEFAULT 'letter' NOT NULL,
	`tempo` integer,
	`time_sig` text DEFAULT '4/4' NOT NULL,
	`duration_seconds` integer,
	`scroll_seconds_per_screen` integer,
	`folder_id` text,
	`tags` text DEFAULT '[]' NOT NULL,
	`created_by` text,
	`created_at` integer NOT NULL,
	`body_updated_at` integer DEFAULT 0 NOT NULL,
	`sort_title` text DEFAULT '' NOT NULL,
	`search_lyrics` text DEFAULT '' NOT NULL,
	`body` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `songs_by_title` ON `songs` (`deleted_at`,`sort_title`);--> statement-breakpoint
CREATE TABLE `user_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`theme` text,
	`font_scale` real,
	`default_instrument` text,
	`left_handed` integer,
	`lyrics_only` integer,
	`scroll_seconds_per_screen` integer,
	`metronome_mode` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`change_id` text NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`library_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`base_body_updated_at` integer,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_by_entity` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL
);
