ALTER TABLE "pages" ADD COLUMN "image_source" text DEFAULT 'generated' NOT NULL;--> statement-breakpoint
ALTER TABLE "pages" ADD COLUMN "previous_image_key" uuid;--> statement-breakpoint
ALTER TABLE "pages" ADD COLUMN "previous_image_source" text;--> statement-breakpoint
ALTER TABLE "pages" ADD COLUMN "video_key" uuid;--> statement-breakpoint
ALTER TABLE "pages" ADD COLUMN "timer_seconds" integer;--> statement-breakpoint
ALTER TABLE "pages" ADD COLUMN "hints" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "timer_seconds" integer;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "is_skipped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "is_canceled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "replaced_activity" jsonb;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "choice_options" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "chosen_option_id" uuid;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "name_pronunciation" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "player_settings" jsonb DEFAULT '{"textSize":"standard","narrationSpeed":"normal","narrationMode":"automatic","dayVisibility":"all","canSkipActivities":false}'::jsonb NOT NULL;--> statement-breakpoint
-- Approved pages are stored as JSON, so their new fields need explicit nulls.
UPDATE "creations" SET "approved_content" = jsonb_set("approved_content", '{pages}', (
	SELECT jsonb_agg("page" || '{"videoKey": null, "timerSeconds": null}' ORDER BY "index")
	FROM jsonb_array_elements("approved_content" -> 'pages') WITH ORDINALITY AS "elements" ("page", "index")
)) WHERE "approved_content" IS NOT NULL;
