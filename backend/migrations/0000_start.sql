CREATE TABLE `attempts` (
	`email` text NOT NULL,
	`kind` text NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attempts_by_address` ON `attempts` (`email`,`kind`,`at`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`user_id` text NOT NULL,
	`class_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `class_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`hash` text NOT NULL,
	`expires_at` integer NOT NULL,
	`wrong_tries` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tokens` (
	`hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`last_used_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tokens_by_user` ON `tokens` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`class_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE INDEX `users_by_class` ON `users` (`class_id`);--> statement-breakpoint
CREATE TABLE `content` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`parent_id` text,
	`deleted` integer NOT NULL,
	`visible` integer NOT NULL,
	`stale` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `content_by_kind` ON `content` (`kind`,`id`);--> statement-breakpoint
CREATE INDEX `content_by_parent` ON `content` (`parent_id`);--> statement-breakpoint
CREATE INDEX `content_stale` ON `content` (`id`) WHERE stale = 1;--> statement-breakpoint
CREATE TABLE `guide_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`visible` integer NOT NULL,
	`seq` integer NOT NULL,
	`json` text
);
--> statement-breakpoint
CREATE INDEX `guide_entries_by_change` ON `guide_entries` (`seq`);--> statement-breakpoint
CREATE TABLE `guide_files` (
	`content_id` text NOT NULL,
	`part` text NOT NULL,
	`sha256` text NOT NULL,
	`bytes` integer NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`content_id`, `part`)
);
--> statement-breakpoint
CREATE TABLE `media` (
	`url` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`sha256` text NOT NULL,
	`bytes` integer NOT NULL,
	`duration_sec` real,
	`thumbnail` text,
	`uploaded_at` integer NOT NULL,
	`released` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `media_by_owner` ON `media` (`owner_id`);--> statement-breakpoint
CREATE INDEX `media_released` ON `media` (`url`) WHERE released = 1;--> statement-breakpoint
CREATE TABLE `media_uses` (
	`url` text NOT NULL,
	`used_by` text NOT NULL,
	PRIMARY KEY(`url`, `used_by`),
	FOREIGN KEY (`url`) REFERENCES `media`(`url`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `media_uses_by_user` ON `media_uses` (`used_by`);--> statement-breakpoint
CREATE TABLE `meta` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `occurrence_blocks` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`import_id` text NOT NULL,
	`species_id` text NOT NULL,
	`shard` integer NOT NULL,
	`records` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `occurrence_blocks_shard` ON `occurrence_blocks` (`species_id`,`shard`);--> statement-breakpoint
CREATE INDEX `occurrence_blocks_import` ON `occurrence_blocks` (`import_id`);--> statement-breakpoint
CREATE TABLE `occurrence_grids` (
	`species_id` text PRIMARY KEY NOT NULL,
	`service_box` text NOT NULL,
	`ordinary` text NOT NULL,
	`sensitive` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `occurrence_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` text NOT NULL,
	`report` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`teacher_id` text NOT NULL,
	`name` text NOT NULL,
	`join_code` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `classes_joinCode_unique` ON `classes` (`join_code`);--> statement-breakpoint
CREATE INDEX `classes_by_teacher` ON `classes` (`teacher_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`owner_id` text NOT NULL,
	`class_id` text,
	`seq` integer NOT NULL,
	`deleted` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_by_owner` ON `records` (`owner_id`,`seq`);--> statement-breakpoint
CREATE INDEX `records_by_class` ON `records` (`class_id`,`kind`,`seq`);--> statement-breakpoint
CREATE TABLE `page_totals` (
	`species_id` text PRIMARY KEY NOT NULL,
	`lines` integer NOT NULL,
	`animals` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sighting_tallies` (
	`species_id` text NOT NULL,
	`area_id` text NOT NULL,
	`west` real NOT NULL,
	`south` real NOT NULL,
	`sightings` integer NOT NULL,
	PRIMARY KEY(`species_id`, `area_id`, `west`, `south`)
);
--> statement-breakpoint
CREATE INDEX `sighting_tallies_by_area` ON `sighting_tallies` (`area_id`,`species_id`);--> statement-breakpoint
CREATE TABLE `sightings` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`class_id` text,
	`species_id` text,
	`species_group` text,
	`area_id` text,
	`state` text NOT NULL,
	`observed_at` text NOT NULL,
	`count` integer NOT NULL,
	`lat` real,
	`lng` real,
	`public_consent` integer NOT NULL,
	`withdrawn_at` text,
	`byline` text,
	`page_date` text
);
--> statement-breakpoint
CREATE INDEX `sightings_by_state` ON `sightings` (`state`,`observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `sightings_by_user` ON `sightings` (`user_id`,`state`,`observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `sightings_by_class` ON `sightings` (`class_id`,`state`,`observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `sightings_by_species` ON `sightings` (`species_id`,`state`,`observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `sightings_by_group` ON `sightings` (`species_group`,`state`,`observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `sightings_by_area` ON `sightings` (`area_id`,`state`,`observed_at`,`id`);--> statement-breakpoint
CREATE INDEX `sightings_on_page` ON `sightings` (`page_date`,`id`) WHERE page_date is not null;--> statement-breakpoint
CREATE INDEX `sightings_on_page_by_group` ON `sightings` (`species_group`,`page_date`,`id`) WHERE page_date is not null;