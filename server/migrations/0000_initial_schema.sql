CREATE TABLE "idempotency_keys" (
	"shop_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"resource_id" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_shop_id_user_id_key_pk" PRIMARY KEY("shop_id","user_id","key")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"label" text NOT NULL,
	"client_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "activities_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "club_members" (
	"email" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"failure_times" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"is_club_member" boolean DEFAULT false NOT NULL,
	"has_received_club_shop" boolean DEFAULT false NOT NULL,
	"is_placeholder" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_taken" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"address" text,
	"preferences" text NOT NULL,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "clients_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comments_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "estimate_links" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"estimate_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "estimate_links_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "estimate_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"number" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"client_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"status" text NOT NULL,
	"lines" jsonb NOT NULL,
	"discount" numeric NOT NULL,
	"tax_rate" numeric NOT NULL,
	"notes" text NOT NULL,
	"valid_until" date NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"client_reply" jsonb,
	"job_id" uuid,
	CONSTRAINT "estimates_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "import_previews" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"pending_rows" text NOT NULL,
	"error_count" integer NOT NULL,
	"summary" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "import_previews_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "quantity_snapshots" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"qty_by_product_id" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quantity_snapshots_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"marks" jsonb NOT NULL,
	"notes" text NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"signer_name" text,
	"signature" jsonb,
	"signed_at" timestamp (3) with time zone,
	"emailed_at" timestamp (3) with time zone,
	CONSTRAINT "inspections_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"service_date" date NOT NULL,
	"seller" jsonb NOT NULL,
	"bill_to" jsonb NOT NULL,
	"vehicle" jsonb NOT NULL,
	"currency" text NOT NULL,
	"lines" jsonb NOT NULL,
	"discount" numeric NOT NULL,
	"tax_rate" numeric NOT NULL,
	"amount_paid" numeric NOT NULL,
	"notes" text NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "invoices_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"estimate_id" uuid,
	"client_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"assignee_id" uuid,
	"former_assignee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text NOT NULL,
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"notes" text NOT NULL,
	"discount" numeric NOT NULL,
	"tax_rate" numeric NOT NULL,
	"labor_rate" numeric,
	"lines" jsonb NOT NULL,
	"sops" jsonb NOT NULL,
	"usages" jsonb NOT NULL,
	"step_checks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "jobs_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "payments_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid,
	"storage_key" text NOT NULL,
	"checksum" text NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"unused_since" timestamp (3) with time zone,
	CONSTRAINT "photos_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"sku" text,
	"name" text NOT NULL,
	"identity_key" text NOT NULL,
	"category" text NOT NULL,
	"brand" text,
	"container_size" numeric NOT NULL,
	"unit" text NOT NULL,
	"cost_per_container" numeric NOT NULL,
	"reorder_level" numeric NOT NULL,
	"default_dilution_n" numeric,
	"qty_on_hand" numeric DEFAULT '0' NOT NULL,
	"qty_reserved" numeric DEFAULT '0' NOT NULL,
	"needs_recount" boolean DEFAULT false NOT NULL,
	"last_counted_at" timestamp (3) with time zone,
	"is_unit_locked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "services" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"price" numeric NOT NULL,
	"duration_min" integer NOT NULL,
	"sop_id" uuid,
	"recipe_lines" jsonb NOT NULL,
	"size_overrides" jsonb NOT NULL,
	"repeat_interval_days" integer,
	CONSTRAINT "services_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"needs_name_review" boolean DEFAULT false NOT NULL,
	"currency" text NOT NULL,
	"unit_system" text NOT NULL,
	"time_zone" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text,
	"phone" text,
	"address" text,
	"tax_rate" numeric DEFAULT '0' NOT NULL,
	"labor_rate" numeric,
	"vehicle_sizes" jsonb DEFAULT '[{"id":"car","name":"Car"},{"id":"suv","name":"SUV"},{"id":"truck","name":"Truck"},{"id":"van","name":"Van"}]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"change_seq" bigint DEFAULT 0 NOT NULL,
	"settings_seq" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sops" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"steps" jsonb NOT NULL,
	CONSTRAINT "sops_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"delta" numeric NOT NULL,
	"unit" text NOT NULL,
	"reason" text NOT NULL,
	"counted_qty" numeric,
	"job_id" uuid,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_movements_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "tombstones_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"role" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "memberships_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_seq" bigint NOT NULL,
	"field_edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"client_id" uuid NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer,
	"color" text,
	"plate" text,
	"size_id" text,
	"notes" text NOT NULL,
	CONSTRAINT "vehicles_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_shop_id_job_id_jobs_shop_id_id_fk" FOREIGN KEY ("shop_id","job_id") REFERENCES "public"."jobs"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimate_links" ADD CONSTRAINT "estimate_links_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimate_links" ADD CONSTRAINT "estimate_links_shop_id_estimate_id_estimates_shop_id_id_fk" FOREIGN KEY ("shop_id","estimate_id") REFERENCES "public"."estimates"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_shop_id_client_id_clients_shop_id_id_fk" FOREIGN KEY ("shop_id","client_id") REFERENCES "public"."clients"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_shop_id_vehicle_id_vehicles_shop_id_id_fk" FOREIGN KEY ("shop_id","vehicle_id") REFERENCES "public"."vehicles"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_previews" ADD CONSTRAINT "import_previews_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quantity_snapshots" ADD CONSTRAINT "quantity_snapshots_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_shop_id_job_id_jobs_shop_id_id_fk" FOREIGN KEY ("shop_id","job_id") REFERENCES "public"."jobs"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_shop_id_job_id_jobs_shop_id_id_fk" FOREIGN KEY ("shop_id","job_id") REFERENCES "public"."jobs"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_shop_id_estimate_id_estimates_shop_id_id_fk" FOREIGN KEY ("shop_id","estimate_id") REFERENCES "public"."estimates"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_shop_id_client_id_clients_shop_id_id_fk" FOREIGN KEY ("shop_id","client_id") REFERENCES "public"."clients"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_shop_id_vehicle_id_vehicles_shop_id_id_fk" FOREIGN KEY ("shop_id","vehicle_id") REFERENCES "public"."vehicles"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_shop_id_assignee_id_memberships_shop_id_id_fk" FOREIGN KEY ("shop_id","assignee_id") REFERENCES "public"."memberships"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_shop_id_job_id_jobs_shop_id_id_fk" FOREIGN KEY ("shop_id","job_id") REFERENCES "public"."jobs"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_shop_id_job_id_jobs_shop_id_id_fk" FOREIGN KEY ("shop_id","job_id") REFERENCES "public"."jobs"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_shop_id_sop_id_sops_shop_id_id_fk" FOREIGN KEY ("shop_id","sop_id") REFERENCES "public"."sops"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sops" ADD CONSTRAINT "sops_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_shop_id_product_id_products_shop_id_id_fk" FOREIGN KEY ("shop_id","product_id") REFERENCES "public"."products"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_shop_id_job_id_jobs_shop_id_id_fk" FOREIGN KEY ("shop_id","job_id") REFERENCES "public"."jobs"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_shop_id_client_id_clients_shop_id_id_fk" FOREIGN KEY ("shop_id","client_id") REFERENCES "public"."clients"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_shop_id_at_id_index" ON "activities" USING btree ("shop_id","at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clients_shop_id_change_seq_id_index" ON "clients" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "clients_shop_id_created_at_id_index" ON "clients" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_shop_id_job_id_index" ON "comments" USING btree ("shop_id","job_id");--> statement-breakpoint
CREATE INDEX "estimate_links_shop_id_estimate_id_index" ON "estimate_links" USING btree ("shop_id","estimate_id");--> statement-breakpoint
CREATE INDEX "estimates_shop_id_change_seq_id_index" ON "estimates" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "estimates_shop_id_created_at_id_index" ON "estimates" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "estimate_number_taken" ON "estimates" USING btree ("shop_id","number");--> statement-breakpoint
CREATE INDEX "estimates_shop_id_client_id_index" ON "estimates" USING btree ("shop_id","client_id");--> statement-breakpoint
CREATE INDEX "estimates_shop_id_sent_at_index" ON "estimates" USING btree ("shop_id","sent_at");--> statement-breakpoint
CREATE UNIQUE INDEX "job_already_inspected" ON "inspections" USING btree ("shop_id","job_id");--> statement-breakpoint
CREATE INDEX "invoices_shop_id_job_id_index" ON "invoices" USING btree ("shop_id","job_id");--> statement-breakpoint
CREATE INDEX "invoices_shop_id_issue_date_index" ON "invoices" USING btree ("shop_id","issue_date");--> statement-breakpoint
CREATE UNIQUE INDEX "invoice_number_taken" ON "invoices" USING btree ("shop_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "job_invoiced" ON "invoices" USING btree ("shop_id","job_id") WHERE "invoices"."voided_at" is null;--> statement-breakpoint
CREATE INDEX "jobs_shop_id_change_seq_id_index" ON "jobs" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "jobs_shop_id_created_at_id_index" ON "jobs" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "estimate_already_accepted" ON "jobs" USING btree ("shop_id","estimate_id");--> statement-breakpoint
CREATE INDEX "jobs_shop_id_client_id_index" ON "jobs" USING btree ("shop_id","client_id");--> statement-breakpoint
CREATE INDEX "jobs_shop_id_vehicle_id_index" ON "jobs" USING btree ("shop_id","vehicle_id");--> statement-breakpoint
CREATE INDEX "jobs_shop_id_assignee_id_status_index" ON "jobs" USING btree ("shop_id","assignee_id","status");--> statement-breakpoint
CREATE INDEX "jobs_shop_id_completed_at_index" ON "jobs" USING btree ("shop_id","completed_at");--> statement-breakpoint
CREATE INDEX "payments_shop_id_job_id_index" ON "payments" USING btree ("shop_id","job_id");--> statement-breakpoint
CREATE INDEX "payments_shop_id_paid_at_index" ON "payments" USING btree ("shop_id","paid_at");--> statement-breakpoint
CREATE INDEX "photos_shop_id_job_id_index" ON "photos" USING btree ("shop_id","job_id");--> statement-breakpoint
CREATE INDEX "products_shop_id_change_seq_id_index" ON "products" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "products_shop_id_created_at_id_index" ON "products" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "product_duplicate" ON "products" USING btree ("shop_id","identity_key") WHERE "products"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "services_shop_id_change_seq_id_index" ON "services" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "services_shop_id_created_at_id_index" ON "services" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sops_shop_id_change_seq_id_index" ON "sops" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "sops_shop_id_created_at_id_index" ON "sops" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stock_movements_shop_id_product_id_at_id_index" ON "stock_movements" USING btree ("shop_id","product_id","at","id");--> statement-breakpoint
CREATE INDEX "stock_movements_shop_id_at_id_index" ON "stock_movements" USING btree ("shop_id","at","id");--> statement-breakpoint
CREATE INDEX "tombstones_shop_id_change_seq_id_index" ON "tombstones" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "memberships_shop_id_change_seq_id_index" ON "memberships" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "memberships_shop_id_created_at_id_index" ON "memberships" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "memberships_id_index" ON "memberships" USING btree ("id");--> statement-breakpoint
CREATE INDEX "vehicles_shop_id_change_seq_id_index" ON "vehicles" USING btree ("shop_id","change_seq","id");--> statement-breakpoint
CREATE INDEX "vehicles_shop_id_created_at_id_index" ON "vehicles" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "vehicles_shop_id_client_id_index" ON "vehicles" USING btree ("shop_id","client_id");