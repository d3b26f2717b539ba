CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`song_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`line_hash` text NOT NULL,
	`line_text` text NOT NULL,
	`occurrence_index` integer NOT NULL,
	`occurrence_count` integer NOT NULL,
	`character_offset` integer NOT NULL,
	`line_box` text NOT NULL,
	`kind` text NOT NULL,
	`stamp_type` text,
	`color` text NOT NULL,
	`points` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `annotations_by_song` ON `annotations` (`song_id`);