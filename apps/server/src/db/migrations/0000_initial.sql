CREATE TABLE "changes" (
	"user_id" text NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "changes_user_id_collection_id_pk" PRIMARY KEY("user_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"units" text NOT NULL,
	"default_bike_id" text,
	"default_skis_id" text,
	"default_snowboard_id" text,
	"created_at" timestamp with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"gear_id" text,
	"not_my_gear" boolean NOT NULL,
	"sport" text NOT NULL,
	"setting" text NOT NULL,
	"source" text NOT NULL,
	"external_id" text,
	"device_name" text,
	"start_at" timestamp with time zone NOT NULL,
	"utc_offset_min" integer NOT NULL,
	"elapsed_sec" integer NOT NULL,
	"moving_sec" integer NOT NULL,
	"pedaled_sec" integer NOT NULL,
	"distance_m" double precision NOT NULL,
	"climb_m" double precision NOT NULL,
	"pedaled_climb_m" double precision NOT NULL,
	"descent_m" double precision NOT NULL,
	"runs" integer NOT NULL,
	"uplift" text,
	"conditions" text,
	"confirmed" boolean NOT NULL,
	"track_ref" text,
	"thumbnail" text,
	"segments" jsonb NOT NULL,
	"flips" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"trim" jsonb,
	"duplicate_of" text,
	"in_review" boolean NOT NULL,
	"merged_ids" text[] DEFAULT '{}' NOT NULL,
	"gear_chosen" boolean NOT NULL,
	"conditions_chosen" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_copies" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_copies_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"activity_id" text,
	"source" text NOT NULL,
	"external_id" text,
	"start_at" timestamp with time zone,
	"end_at" timestamp with time zone,
	"facts" jsonb
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"blob" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"provider" text NOT NULL,
	"state" text NOT NULL,
	"last_sync_at" timestamp with time zone,
	"error_kind" text,
	"import_status" jsonb
);
--> statement-breakpoint
CREATE TABLE "provider_authorizations" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"provider" text NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_credentials" (
	"id" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"provider_user_id" text NOT NULL,
	"encrypted_tokens" "bytea" NOT NULL,
	"revoke_attempt_count" integer DEFAULT 0 NOT NULL,
	"revoke_retry_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "provider_imports" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "provider_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sync_id" text NOT NULL,
	"external_id" text NOT NULL,
	"variant" text NOT NULL,
	"encrypted_payload" "bytea",
	"status" text DEFAULT 'pending' NOT NULL,
	"error_kind" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "provider_rate_limits" (
	"provider" text PRIMARY KEY NOT NULL,
	"reset_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_syncs" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"provider" text NOT NULL,
	"provider_user_id" text NOT NULL,
	"credential_id" text,
	"connected_at" timestamp with time zone NOT NULL,
	"last_poll_at" timestamp with time zone,
	"next_poll_at" timestamp with time zone NOT NULL,
	"is_history_requested" boolean DEFAULT false NOT NULL,
	"history_page_number" integer,
	"error_kind" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "route_deliveries" (
	"route_id" text NOT NULL,
	"provider" text NOT NULL,
	"provider_user_id" text NOT NULL,
	"remote_id" text,
	"route_updated_at" timestamp with time zone,
	"locked_until" timestamp with time zone,
	CONSTRAINT "route_deliveries_route_id_provider_provider_user_id_pk" PRIMARY KEY("route_id","provider","provider_user_id")
);
--> statement-breakpoint
CREATE TABLE "gear" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"year" integer,
	"suspension" text,
	"retired" boolean NOT NULL,
	"starting_hours" double precision NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"gear_id" text NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"interval_hours" double precision NOT NULL,
	"wears_on" text NOT NULL,
	"starting_hours" double precision NOT NULL,
	"fitted_at" timestamp with time zone,
	"enabled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "import_files" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "import_files_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"outcome" text NOT NULL,
	"reason" text,
	"activity_id" text,
	"content" "bytea",
	"sport" text,
	"time_zone" text,
	"in_review" boolean NOT NULL,
	"leased_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"name" text NOT NULL,
	"polyline" text NOT NULL,
	"elevations" json,
	"distance_m" double precision NOT NULL,
	"climb_m" double precision,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"gear_id" text NOT NULL,
	"part_ids" text[] NOT NULL,
	"date" date NOT NULL,
	"serviced_at" timestamp with time zone NOT NULL,
	"note" text NOT NULL,
	"photo_url" text,
	"source" text NOT NULL,
	"kind" text NOT NULL,
	"shop_name" text
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"gear_id" text NOT NULL,
	"shop_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"shop_id" text,
	"items" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"currency" text NOT NULL,
	"state" text NOT NULL,
	"responded_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "shop_link_codes" (
	"gear_id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "shop_link_codes_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "shop_links" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"gear_id" text NOT NULL,
	"shop_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"shop_id" text NOT NULL,
	"last_event_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shop_staff" (
	"email" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "shops_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "suspension_setups" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"gear_id" text NOT NULL,
	"label" text NOT NULL,
	"fork_psi" double precision,
	"shock_psi" double precision,
	"sag_pct" double precision,
	"rebound_clicks" integer,
	"compression_clicks" integer,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ride_bounds" (
	"track_id" text PRIMARY KEY NOT NULL,
	"activity_id" text NOT NULL,
	"user_id" text NOT NULL,
	"bounds" "box" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trail_efforts" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"trail_id" text NOT NULL,
	"activity_id" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"elapsed_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trails" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"name" text NOT NULL,
	"polyline" text NOT NULL,
	"length_m" double precision NOT NULL,
	"shared" boolean NOT NULL,
	"feature_id" text,
	"start_point" "point" NOT NULL,
	"end_point" "point" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_copies" ADD CONSTRAINT "activity_copies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_copies" ADD CONSTRAINT "activity_copies_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_id_activity_copies_id_fk" FOREIGN KEY ("id") REFERENCES "public"."activity_copies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_authorizations" ADD CONSTRAINT "provider_authorizations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_imports" ADD CONSTRAINT "provider_imports_sync_id_provider_syncs_id_fk" FOREIGN KEY ("sync_id") REFERENCES "public"."provider_syncs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_syncs" ADD CONSTRAINT "provider_syncs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_syncs" ADD CONSTRAINT "provider_syncs_credential_id_provider_credentials_id_fk" FOREIGN KEY ("credential_id") REFERENCES "public"."provider_credentials"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_deliveries" ADD CONSTRAINT "route_deliveries_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear" ADD CONSTRAINT "gear_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_gear_id_gear_id_fk" FOREIGN KEY ("gear_id") REFERENCES "public"."gear"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_gear_id_gear_id_fk" FOREIGN KEY ("gear_id") REFERENCES "public"."gear"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_gear_id_gear_id_fk" FOREIGN KEY ("gear_id") REFERENCES "public"."gear"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_link_codes" ADD CONSTRAINT "shop_link_codes_gear_id_gear_id_fk" FOREIGN KEY ("gear_id") REFERENCES "public"."gear"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_link_codes" ADD CONSTRAINT "shop_link_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_links" ADD CONSTRAINT "shop_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_links" ADD CONSTRAINT "shop_links_gear_id_gear_id_fk" FOREIGN KEY ("gear_id") REFERENCES "public"."gear"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_links" ADD CONSTRAINT "shop_links_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_staff" ADD CONSTRAINT "shop_staff_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspension_setups" ADD CONSTRAINT "suspension_setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspension_setups" ADD CONSTRAINT "suspension_setups_gear_id_gear_id_fk" FOREIGN KEY ("gear_id") REFERENCES "public"."gear"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_bounds" ADD CONSTRAINT "ride_bounds_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_bounds" ADD CONSTRAINT "ride_bounds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_efforts" ADD CONSTRAINT "trail_efforts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_efforts" ADD CONSTRAINT "trail_efforts_trail_id_trails_id_fk" FOREIGN KEY ("trail_id") REFERENCES "public"."trails"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_efforts" ADD CONSTRAINT "trail_efforts_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trails" ADD CONSTRAINT "trails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "changes_user_id_revision_index" ON "changes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "activities_user_id_start_at_id_index" ON "activities" USING btree ("user_id","start_at","id");--> statement-breakpoint
CREATE INDEX "activities_gear_id_index" ON "activities" USING btree ("gear_id");--> statement-breakpoint
CREATE UNIQUE INDEX "activity_copies_user_id_source_external_id_index" ON "activity_copies" USING btree ("user_id","source","external_id");--> statement-breakpoint
CREATE INDEX "activity_copies_user_id_start_at_index" ON "activity_copies" USING btree ("user_id","start_at");--> statement-breakpoint
CREATE INDEX "activity_copies_activity_id_index" ON "activity_copies" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "tracks_user_id_index" ON "tracks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_user_id_provider_index" ON "connections" USING btree ("user_id","provider");--> statement-breakpoint
CREATE UNIQUE INDEX "provider_imports_sync_id_external_id_variant_index" ON "provider_imports" USING btree ("sync_id","external_id","variant");--> statement-breakpoint
CREATE INDEX "provider_imports_sync_id_id_index" ON "provider_imports" USING btree ("sync_id","id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "provider_syncs_user_id_provider_index" ON "provider_syncs" USING btree ("user_id","provider");--> statement-breakpoint
CREATE INDEX "provider_syncs_provider_provider_user_id_index" ON "provider_syncs" USING btree ("provider","provider_user_id");--> statement-breakpoint
CREATE INDEX "provider_syncs_credential_id_index" ON "provider_syncs" USING btree ("credential_id");--> statement-breakpoint
CREATE INDEX "gear_user_id_index" ON "gear" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "parts_user_id_index" ON "parts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "parts_gear_id_index" ON "parts" USING btree ("gear_id");--> statement-breakpoint
CREATE INDEX "import_files_user_id_sequence_index" ON "import_files" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "import_files_pending_index" ON "import_files" USING btree ("user_id","sequence") WHERE outcome = 'pending';--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "routes_user_id_index" ON "routes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "service_records_user_id_index" ON "service_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "service_records_gear_id_index" ON "service_records" USING btree ("gear_id");--> statement-breakpoint
CREATE INDEX "estimates_user_id_index" ON "estimates" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "estimates_gear_id_index" ON "estimates" USING btree ("gear_id");--> statement-breakpoint
CREATE INDEX "shop_link_codes_user_id_index" ON "shop_link_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "shop_links_user_id_index" ON "shop_links" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shop_links_gear_id_shop_id_index" ON "shop_links" USING btree ("gear_id","shop_id");--> statement-breakpoint
CREATE INDEX "shop_links_shop_id_last_event_at_index" ON "shop_links" USING btree ("shop_id","last_event_at");--> statement-breakpoint
CREATE INDEX "suspension_setups_user_id_index" ON "suspension_setups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "suspension_setups_gear_id_index" ON "suspension_setups" USING btree ("gear_id");--> statement-breakpoint
CREATE INDEX "ride_bounds_user_id_index" ON "ride_bounds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ride_bounds_bounds_index" ON "ride_bounds" USING gist ("bounds");--> statement-breakpoint
CREATE INDEX "trail_efforts_user_id_index" ON "trail_efforts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trail_efforts_trail_id_user_id_index" ON "trail_efforts" USING btree ("trail_id","user_id");--> statement-breakpoint
CREATE INDEX "trail_efforts_activity_id_index" ON "trail_efforts" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "trails_user_id_index" ON "trails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trails_start_point_index" ON "trails" USING gist ("start_point");