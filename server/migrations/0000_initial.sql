CREATE TYPE "public"."account_action_type" AS ENUM('suspended', 'reinstated');--> statement-breakpoint
CREATE TYPE "public"."audience" AS ENUM('family', 'everyone');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."export_status" AS ENUM('queued', 'ready', 'failed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."palette" AS ENUM('teal', 'green', 'gray', 'orange', 'pink', 'purple', 'blue', 'brown');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('contribution_pending', 'contribution_approved', 'contribution_rejected', 'caption_changed', 'photos_added', 'invite_accepted', 'invite_declined', 'seat_revoked', 'photo_under_review', 'report_upheld', 'report_dismissed', 'export_ready');--> statement-breakpoint
CREATE TYPE "public"."species" AS ENUM('cat', 'dog');--> statement-breakpoint
CREATE TYPE "public"."media_type" AS ENUM('jpg', 'live', 'video');--> statement-breakpoint
CREATE TYPE "public"."photo_status" AS ENUM('pending', 'approved', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."video_format" AS ENUM('mp4', 'mov');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('inappropriate', 'harassment', 'not_mine', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'upheld', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."seat_level" AS ENUM('family', 'friends');--> statement-breakpoint
CREATE TYPE "public"."seat_status" AS ENUM('invited', 'active', 'declined', 'revoked');--> statement-breakpoint
CREATE TABLE "account_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"type" "account_action_type" NOT NULL,
	"user_id" uuid,
	"moderator_id" uuid
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "console_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_versions" (
	"checksum" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"store" "store" NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid,
	"active" boolean NOT NULL,
	"product_id" text NOT NULL,
	"purchased_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"period_reported_at" timestamp (3) with time zone NOT NULL,
	"will_renew" boolean DEFAULT true NOT NULL,
	"grace_expires_at" timestamp (3) with time zone,
	"renewal_reported_at" timestamp (3) with time zone,
	CONSTRAINT "entitlements_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "export_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "export_status" DEFAULT 'queued' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp (3) with time zone,
	"size_bytes" bigint DEFAULT 0 NOT NULL,
	"ready_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "galleries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pet_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"palette" "palette" DEFAULT 'teal' NOT NULL,
	"audience" "audience" DEFAULT 'everyone' NOT NULL,
	CONSTRAINT "galleries_audience_key" UNIQUE("pet_id","id","audience")
);
--> statement-breakpoint
CREATE TABLE "memory_dismissals" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "memory_dismissals_user_id_pet_id_pk" PRIMARY KEY("user_id","pet_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"actor_id" uuid,
	"pet_id" uuid,
	"photo_id" uuid,
	"photo_count" integer DEFAULT 1 NOT NULL,
	"added_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"note" text,
	"batch_key" text,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"signature_count" bigint NOT NULL,
	"aaguid" text NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"species" "species" NOT NULL,
	"breed" text,
	"birthday" date,
	"joined_date" date,
	"cover_photo_id" uuid,
	"is_demo" boolean DEFAULT false NOT NULL,
	"is_kept" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pet_id" uuid NOT NULL,
	"gallery_id" uuid,
	"audience" "audience" DEFAULT 'everyone' NOT NULL,
	"uploader_id" uuid NOT NULL,
	"media_type" "media_type" NOT NULL,
	"status" "photo_status" NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"taken_date" date NOT NULL,
	"taken_time" time,
	"caption" text,
	"search_text" text,
	"storage_key" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"video_format" "video_format",
	"video_size_bytes" bigint DEFAULT 0 NOT NULL,
	"checksum" text NOT NULL,
	"idempotency_key" text,
	"width" integer,
	"height" integer,
	"thumbhash" text,
	"duration_ms" integer
);
--> statement-breakpoint
CREATE TABLE "push_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"new_photos" boolean DEFAULT true NOT NULL,
	"contributions" boolean DEFAULT true NOT NULL,
	"review_results" boolean DEFAULT true NOT NULL,
	"seats" boolean DEFAULT true NOT NULL,
	"reports" boolean DEFAULT true NOT NULL,
	"exports" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"photo_id" uuid NOT NULL,
	"pet_id" uuid,
	"uploader_id" uuid,
	"reporter_id" uuid,
	"reason" "report_reason" NOT NULL,
	"note" text,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"answered_at" timestamp (3) with time zone,
	"moderator_id" uuid,
	"answer_note" text
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pet_id" uuid NOT NULL,
	"holder_user_id" uuid,
	"display_name" text NOT NULL,
	"contact" text,
	"level" "seat_level" NOT NULL,
	"status" "seat_status" DEFAULT 'invited' NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"last_visited_at" timestamp (3) with time zone,
	"view_all" boolean NOT NULL,
	"view_family_galleries" boolean NOT NULL,
	"contribute" boolean NOT NULL,
	"see_captions" boolean NOT NULL,
	"download" boolean NOT NULL,
	"is_kept_by_owner" boolean DEFAULT false NOT NULL,
	"is_kept_by_holder" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "staged_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"storage_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"storage_used_bytes" bigint DEFAULT 0 NOT NULL,
	"hide_demos" boolean DEFAULT false NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"is_suspended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "account_actions" ADD CONSTRAINT "account_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_actions" ADD CONSTRAINT "account_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "console_sessions" ADD CONSTRAINT "console_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_jobs" ADD CONSTRAINT "export_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "galleries" ADD CONSTRAINT "galleries_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_dismissals" ADD CONSTRAINT "memory_dismissals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_dismissals" ADD CONSTRAINT "memory_dismissals_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_cover_photo_id_photos_id_fk" FOREIGN KEY ("cover_photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_gallery_fk" FOREIGN KEY ("pet_id","gallery_id","audience") REFERENCES "public"."galleries"("pet_id","id","audience") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "push_preferences" ADD CONSTRAINT "push_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_holder_user_id_users_id_fk" FOREIGN KEY ("holder_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staged_uploads" ADD CONSTRAINT "staged_uploads_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_actions_user_id_index" ON "account_actions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "account_actions_moderator_id_index" ON "account_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE UNIQUE INDEX "blocks_blocker_id_blocked_user_id_index" ON "blocks" USING btree ("blocker_id","blocked_user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "console_sessions_user_id_index" ON "console_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "export_jobs_user_id_created_at_index" ON "export_jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "export_jobs_status_index" ON "export_jobs" USING btree ("status");--> statement-breakpoint
CREATE UNIQUE INDEX "export_jobs_queued_user_index" ON "export_jobs" USING btree ("user_id") WHERE "export_jobs"."status" = 'queued';--> statement-breakpoint
CREATE INDEX "memory_dismissals_pet_id_index" ON "memory_dismissals" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","batch_key") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_pet_id_index" ON "notifications" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "notifications_photo_id_index" ON "notifications" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "passkey_challenges_user_id_index" ON "passkey_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pets_owner_id_index" ON "pets" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pets_cover_photo_id_index" ON "pets" USING btree ("cover_photo_id");--> statement-breakpoint
CREATE INDEX "pets_is_demo_index" ON "pets" USING btree ("is_demo");--> statement-breakpoint
CREATE INDEX "photos_album_order_index" ON "photos" USING btree ("pet_id","taken_date",coalesce("taken_time", '00:00'),"created_at","id");--> statement-breakpoint
CREATE INDEX "photos_count_index" ON "photos" USING btree ("pet_id","status","approved_at","audience","gallery_id","uploader_id");--> statement-breakpoint
CREATE INDEX "photos_gallery_order_index" ON "photos" USING btree ("gallery_id","taken_date",coalesce("taken_time", '00:00'),"created_at","id");--> statement-breakpoint
CREATE INDEX "photos_storage_key_index" ON "photos" USING btree ("storage_key");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_uploader_id_pet_id_checksum_index" ON "photos" USING btree ("uploader_id","pet_id","checksum");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_uploader_id_idempotency_key_index" ON "photos" USING btree ("uploader_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_photo_id_reporter_id_index" ON "reports" USING btree ("photo_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_status_deadline_at_index" ON "reports" USING btree ("status","deadline_at");--> statement-breakpoint
CREATE INDEX "reports_answered_at_index" ON "reports" USING btree ("answered_at");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_created_at_index" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_uploader_id_index" ON "reports" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "reports_moderator_id_index" ON "reports" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "reports_pet_id_index" ON "reports" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "seats_pet_id_index" ON "seats" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "seats_holder_user_id_index" ON "seats" USING btree ("holder_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "seats_invite_code_index" ON "seats" USING btree ("invite_code");--> statement-breakpoint
CREATE UNIQUE INDEX "seats_active_holder_index" ON "seats" USING btree ("holder_user_id","pet_id") WHERE "seats"."status" = 'active';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_refresh_token_hash_index" ON "sessions" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_refresh_token_hash_index" ON "sessions" USING btree ("previous_refresh_token_hash");--> statement-breakpoint
CREATE INDEX "staged_uploads_uploader_id_index" ON "staged_uploads" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "users_moderator_index" ON "users" USING btree ("id") WHERE "users"."is_moderator";--> statement-breakpoint
CREATE INDEX "users_suspended_index" ON "users" USING btree ("email") WHERE "users"."is_suspended";