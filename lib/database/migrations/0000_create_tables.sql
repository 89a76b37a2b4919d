CREATE TABLE `commitments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`sync_status` text NOT NULL,
	`profile_id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`category` text NOT NULL,
	`due_day` integer NOT NULL,
	`start_month` text NOT NULL,
	`end_month` text,
	`installment_count` integer,
	`first_installment_no` integer,
	`remainder_cents` integer NOT NULL,
	`interval_months` integer NOT NULL,
	`amount_changes` text NOT NULL,
	`reminder_lead_days` integer NOT NULL,
	`shift_on_holiday` integer NOT NULL,
	`is_auto_pay` integer NOT NULL,
	`note` text,
	`tracking_start_date` text NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `commitments_sync_status` ON `commitments` (`sync_status`);--> statement-breakpoint
CREATE TABLE `occurrences` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`sync_status` text NOT NULL,
	`commitment_id` text NOT NULL,
	`month` text NOT NULL,
	`status` text,
	`override_amount_cents` integer,
	`paid_amount_cents` integer,
	`paid_due_date` text,
	`paid_installment_no` integer,
	`paid_at` integer
);
--> statement-breakpoint
CREATE INDEX `occurrences_commitment_id` ON `occurrences` (`commitment_id`);--> statement-breakpoint
CREATE INDEX `occurrences_sync_status` ON `occurrences` (`sync_status`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`sync_status` text NOT NULL,
	`name` text NOT NULL,
	`monthly_income_cents` integer,
	`currency` text NOT NULL,
	`income_changes` text NOT NULL,
	`income_overrides` text NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `scheduled_reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`trigger_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`active_profile_id` text,
	`language` text NOT NULL,
	`holiday_country` text NOT NULL,
	`reminder_time` text NOT NULL,
	`has_seen_reminder_prompt` integer NOT NULL,
	`are_amounts_hidden` integer NOT NULL,
	`shows_amounts_outside_lock` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`epoch` text NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`is_first_pull_complete` integer DEFAULT false NOT NULL,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_sync_at` integer
);
