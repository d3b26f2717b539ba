ALTER TABLE `songs` ADD `sort_artist` text;--> statement-breakpoint
CREATE INDEX `songs_by_artist` ON `songs` (`deleted_at`,`sort_artist`,`sort_title`);--> statement-breakpoint
CREATE INDEX `songs_by_creation` ON `songs` (`deleted_at`,created_at desc,`sort_title`);--> statement-breakpoint
CREATE INDEX `songs_by_update` ON `songs` (`deleted_at`,updated_at desc,`sort_title`);