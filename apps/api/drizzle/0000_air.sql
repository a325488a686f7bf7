CREATE TABLE "air_forecasts" (
	"city_id" text NOT NULL,
	"date" date NOT NULL,
	"pollutant" text NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "air_forecasts_city_id_date_pollutant_pk" PRIMARY KEY("city_id","date","pollutant")
);
--> statement-breakpoint
CREATE TABLE "air_measurements" (
	"station_id" integer NOT NULL,
	"pollutant" text NOT NULL,
	"time" timestamp with time zone NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "air_measurements_station_id_pollutant_time_pk" PRIMARY KEY("station_id","pollutant","time")
);
--> statement-breakpoint
CREATE TABLE "air_readings" (
	"city_id" text NOT NULL,
	"time" timestamp with time zone NOT NULL,
	"reading" json NOT NULL,
	CONSTRAINT "air_readings_city_id_time_pk" PRIMARY KEY("city_id","time")
);
--> statement-breakpoint
CREATE TABLE "feed_statuses" (
	"feed" text PRIMARY KEY NOT NULL,
	"last_success_at" timestamp with time zone,
	"failing" boolean NOT NULL
);
