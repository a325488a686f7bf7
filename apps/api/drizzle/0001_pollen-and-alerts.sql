CREATE TABLE "alert_logs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alert_logs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "alert_logs_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"install_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL,
	"city_id" text NOT NULL,
	"region_id" text NOT NULL,
	"followed_allergen_ids" text[] NOT NULL,
	"air_band" text,
	"pollen_level" smallint,
	"quiet_from" text NOT NULL,
	"quiet_to" text NOT NULL,
	"language" text NOT NULL,
	"air_episode" jsonb,
	"last_seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "pollen_levels" (
	"region_id" text NOT NULL,
	"allergen_id" text NOT NULL,
	"date" date NOT NULL,
	"level" smallint NOT NULL,
	"measured" boolean NOT NULL,
	CONSTRAINT "pollen_levels_date_region_id_allergen_id_pk" PRIMARY KEY("date","region_id","allergen_id")
);
