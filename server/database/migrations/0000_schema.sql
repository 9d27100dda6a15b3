CREATE TYPE "public"."entity_name" AS ENUM('org', 'user', 'site', 'candidate', 'job', 'formTemplate', 'surveyResponse', 'asset', 'wifiDetail', 'violation', 'message', 'photo', 'jobAsset', 'notification', 'history');--> statement-breakpoint
CREATE TYPE "public"."history_action" AS ENUM('update', 'conflict');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('assignment', 'message', 'review', 'sync_error');--> statement-breakpoint
CREATE TYPE "public"."asset_status" AS ENUM('active', 'replaced', 'decommissioned');--> statement-breakpoint
CREATE TYPE "public"."asset_type" AS ENUM('radio', 'antenna', 'cpe', 'access_point', 'mount', 'other');--> statement-breakpoint
CREATE TYPE "public"."height_method" AS ENUM('ar', 'manual');--> statement-breakpoint
CREATE TYPE "public"."job_asset_action" AS ENUM('added', 'edited', 'replaced', 'decommissioned', 'confirmed', 'missing');--> statement-breakpoint
CREATE TYPE "public"."wifi_band" AS ENUM('2.4', '5', '6');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('invitation', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('assigned', 'in_progress', 'submitted', 'returned', 'approved', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."job_type" AS ENUM('cbrs_survey', 'hmno_survey', 'wifi_install', 'asset_audit');--> statement-breakpoint
CREATE TYPE "public"."submission_flag" AS ENUM('site_moved', 'primary_changed', 'after_approval');--> statement-breakpoint
CREATE TYPE "public"."survey_status" AS ENUM('draft', 'submitted');--> statement-breakpoint
CREATE TYPE "public"."unit_system" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('surveyor', 'installer', 'coordinator', 'admin');--> statement-breakpoint
CREATE TYPE "public"."photo_category" AS ENUM('overview', 'equipment', 'label', 'mount', 'power', 'grounding', 'damage', 'access', 'other');--> statement-breakpoint
CREATE TYPE "public"."photo_parent_type" AS ENUM('asset', 'violation', 'survey', 'message', 'install');--> statement-breakpoint
CREATE TYPE "public"."photo_source" AS ENUM('camera', 'gallery');--> statement-breakpoint
CREATE TYPE "public"."candidate_kind" AS ENUM('primary', 'alternate');--> statement-breakpoint
CREATE TYPE "public"."severity" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."violation_category" AS ENUM('clearance', 'grounding', 'attachment_spacing', 'pole_condition', 'other');--> statement-breakpoint
CREATE TABLE "history" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"entity" "entity_name" NOT NULL,
	"entity_id" uuid NOT NULL,
	"action" "history_action" NOT NULL,
	"actor_id" uuid NOT NULL,
	"previous_values" json NOT NULL,
	"values" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"site_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"ref_id" uuid NOT NULL,
	"read" boolean NOT NULL,
	"actor_id" uuid,
	"job_status" "job_status",
	"excerpt" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"notification_id" uuid PRIMARY KEY NOT NULL,
	"queued_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"site_id" uuid NOT NULL,
	"type" "asset_type" NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"serial_key" text NOT NULL,
	"barcode" text,
	"mac" text,
	"mount_height_m" double precision,
	"device_height_m" double precision,
	"height_method" "height_method",
	"status" "asset_status" NOT NULL,
	"replaced_by_id" uuid,
	"replaces_id" uuid,
	"decommission_reason" text,
	"lat" double precision,
	"lng" double precision,
	"created_by" uuid NOT NULL,
	CONSTRAINT "assets_position" CHECK (("assets"."lat" is null) = ("assets"."lng" is null) and "assets"."lat" between -90 and 90 and "assets"."lng" between -180 and 180),
	CONSTRAINT "assets_mount_height" CHECK ("assets"."mount_height_m" between 0 and 150),
	CONSTRAINT "assets_device_height" CHECK ("assets"."device_height_m" between 0 and 150),
	CONSTRAINT "assets_replacement" CHECK ("assets"."status" <> 'replaced' or "assets"."replaced_by_id" is not null),
	CONSTRAINT "assets_decommission_reason" CHECK ("assets"."status" <> 'decommissioned' or "assets"."decommission_reason" is not null)
);
--> statement-breakpoint
CREATE TABLE "job_assets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"job_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"action" "job_asset_action" NOT NULL,
	"created_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wifi_details" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"asset_id" uuid NOT NULL,
	"ssid" text NOT NULL,
	"band" "wifi_band" NOT NULL,
	"channel" integer NOT NULL,
	"mac" text NOT NULL,
	"signal_dbm" integer NOT NULL,
	"down_mbps" double precision NOT NULL,
	"up_mbps" double precision NOT NULL,
	CONSTRAINT "wifi_details_asset_id" CHECK ("wifi_details"."asset_id" = "wifi_details"."id"),
	CONSTRAINT "wifi_details_signal" CHECK ("wifi_details"."signal_dbm" between -100 and -20),
	CONSTRAINT "wifi_details_speeds" CHECK ("wifi_details"."down_mbps" >= 0 and "wifi_details"."up_mbps" >= 0)
);
--> statement-breakpoint
CREATE TABLE "account_codes" (
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "account_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "passwords" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "passwords_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"language" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "form_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"type" "job_type" NOT NULL,
	"version" integer NOT NULL,
	"sections" json NOT NULL,
	"fields" json NOT NULL,
	"translations" json NOT NULL,
	CONSTRAINT "form_templates_version_unique" UNIQUE("type","org_id","version")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"site_id" uuid NOT NULL,
	"type" "job_type" NOT NULL,
	"assignee_id" uuid NOT NULL,
	"former_assignee_ids" uuid[] NOT NULL,
	"created_by" uuid NOT NULL,
	"due_date" date NOT NULL,
	"status" "job_status" NOT NULL,
	"notes" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"gps_accuracy_m" double precision,
	"gps_mocked" boolean NOT NULL,
	"override_reason" text,
	"inside_geofence" boolean,
	"distance_m" double precision,
	"flags" "submission_flag"[] NOT NULL,
	"submitted_at" timestamp with time zone,
	"failed_visit_reason" text,
	"submitted_by" uuid,
	"review_note" text,
	"reviewed_at" timestamp with time zone,
	"reviewed_by" uuid,
	CONSTRAINT "jobs_position" CHECK (("jobs"."lat" is null) = ("jobs"."lng" is null) and "jobs"."lat" between -90 and 90 and "jobs"."lng" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "survey_responses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"job_id" uuid NOT NULL,
	"site_id" uuid,
	"candidate_id" uuid NOT NULL,
	"candidate_kind" "candidate_kind",
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"status" "survey_status" NOT NULL,
	"values" json NOT NULL,
	"repeat_counts" json NOT NULL,
	"height_methods" json NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"gps_accuracy_m" double precision,
	"gps_mocked" boolean NOT NULL,
	"override_reason" text,
	"inside_geofence" boolean,
	"distance_m" double precision,
	"flags" "submission_flag"[] NOT NULL,
	"submitted_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "survey_responses_position" CHECK (("survey_responses"."lat" is null) = ("survey_responses"."lng" is null) and "survey_responses"."lat" between -90 and 90 and "survey_responses"."lng" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "org_clocks" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"stamp" bigint DEFAULT 0 NOT NULL,
	"epoch_seed" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orgs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"name" text NOT NULL,
	"geofence_radius_m" integer NOT NULL,
	"units" "unit_system" NOT NULL,
	"clearance_minimums_m" json NOT NULL,
	"tile_url_template" text,
	"sas_user_id" text,
	CONSTRAINT "orgs_own_id" CHECK ("orgs"."org_id" = "orgs"."id"),
	CONSTRAINT "orgs_geofence_radius" CHECK ("orgs"."geofence_radius_m" > 0)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" "user_role" NOT NULL,
	"authorized" boolean NOT NULL,
	"push_token" text,
	CONSTRAINT "users_email_unique" UNIQUE("email","org_id"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"parent_type" "photo_parent_type" NOT NULL,
	"parent_id" uuid NOT NULL,
	"field_key" text,
	"file_id" uuid NOT NULL,
	"remote_url" text,
	"caption" text NOT NULL,
	"category" "photo_category" NOT NULL,
	"source" "photo_source" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"taken_at" timestamp with time zone NOT NULL,
	"author_id" uuid NOT NULL,
	"void_reason" text,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "photos_position" CHECK (("photos"."lat" is null) = ("photos"."lng" is null) and "photos"."lat" between -90 and 90 and "photos"."lng" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"result" json,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "receipts_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "candidates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"site_id" uuid NOT NULL,
	"label" text NOT NULL,
	"kind" "candidate_kind" NOT NULL,
	"planned_lat" double precision NOT NULL,
	"planned_lng" double precision NOT NULL,
	"surveyed_lat" double precision,
	"surveyed_lng" double precision,
	"gps_accuracy_m" double precision,
	"gps_mocked" boolean NOT NULL,
	"surveyed_at" timestamp with time zone,
	CONSTRAINT "candidates_planned_position" CHECK (("candidates"."planned_lat" is null) = ("candidates"."planned_lng" is null) and "candidates"."planned_lat" between -90 and 90 and "candidates"."planned_lng" between -180 and 180),
	CONSTRAINT "candidates_surveyed_position" CHECK (("candidates"."surveyed_lat" is null) = ("candidates"."surveyed_lng" is null) and "candidates"."surveyed_lat" between -90 and 90 and "candidates"."surveyed_lng" between -180 and 180),
	CONSTRAINT "candidates_alternate_label" CHECK (("candidates"."kind" = 'alternate') = ("candidates"."label" in ('A', 'B', 'C', 'D', 'E')))
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"code" text NOT NULL,
	"code_key" text NOT NULL,
	"name" text NOT NULL,
	"planned_lat" double precision NOT NULL,
	"planned_lng" double precision NOT NULL,
	"geofence_radius_m" integer,
	CONSTRAINT "sites_planned_position" CHECK (("sites"."planned_lat" is null) = ("sites"."planned_lng" is null) and "sites"."planned_lat" between -90 and 90 and "sites"."planned_lng" between -180 and 180),
	CONSTRAINT "sites_geofence_radius" CHECK ("sites"."geofence_radius_m" > 0)
);
--> statement-breakpoint
CREATE TABLE "violations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"audience" text[],
	"received_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"site_id" uuid NOT NULL,
	"candidate_id" uuid,
	"category" "violation_category" NOT NULL,
	"severity" "severity" NOT NULL,
	"reference" text NOT NULL,
	"description" text NOT NULL,
	"created_by" uuid NOT NULL,
	"void_reason" text
);
--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_replaced_by_id_assets_id_fk" FOREIGN KEY ("replaced_by_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_replaces_id_assets_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assets" ADD CONSTRAINT "job_assets_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assets" ADD CONSTRAINT "job_assets_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assets" ADD CONSTRAINT "job_assets_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wifi_details" ADD CONSTRAINT "wifi_details_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_templates" ADD CONSTRAINT "form_templates_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_candidate_id_candidates_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_template_id_form_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."form_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_candidate_id_candidates_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "history_stamp_index" ON "history" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "history_entity_index" ON "history" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "messages_stamp_index" ON "messages" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "messages_site_index" ON "messages" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "notifications_stamp_index" ON "notifications" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "assets_stamp_index" ON "assets" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "assets_site_index" ON "assets" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "job_assets_stamp_index" ON "job_assets" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "job_assets_job_index" ON "job_assets" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "wifi_details_stamp_index" ON "wifi_details" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "form_templates_stamp_index" ON "form_templates" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "jobs_stamp_index" ON "jobs" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "jobs_site_index" ON "jobs" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "survey_responses_stamp_index" ON "survey_responses" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "survey_responses_job_index" ON "survey_responses" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "orgs_stamp_index" ON "orgs" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "users_stamp_index" ON "users" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "photos_stamp_index" ON "photos" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "photos_parent_index" ON "photos" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "photos_file_index" ON "photos" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "candidates_stamp_index" ON "candidates" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "sites_stamp_index" ON "sites" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "violations_stamp_index" ON "violations" USING btree ("org_id","stamp");--> statement-breakpoint
CREATE INDEX "violations_site_index" ON "violations" USING btree ("site_id");