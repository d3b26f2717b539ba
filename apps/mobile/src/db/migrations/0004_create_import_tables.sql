CREATE TABLE `import_failures` (
	`id` integer PRIMARY KEY NOT NULL,
	`source_name` text NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_jobs` (
	`id` integer PRIMARY KEY NOT NULL,
	`source_name` text NOT NULL,
	`state` text NOT NULL,
	`counts` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imported_entities` (
	`id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL
);
