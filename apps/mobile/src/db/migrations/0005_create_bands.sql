CREATE TABLE `bands` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`leader_id` text NOT NULL,
	`invite_code` text,
	`members` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `songs` ADD `source_song_id` text;--> statement-breakpoint
CREATE INDEX `songs_by_source` ON `songs` (`source_song_id`) WHERE source_song_id is not null;