-- Drizzle cannot declare deferred constraints. These are checked at commit, because promoting a
-- candidate, swapping two serials or moving a push token passes through a duplicate.
-- Each index leads with the field that the rules look records up by.
ALTER TABLE "sites" ADD CONSTRAINT "sites_code_unique"
  UNIQUE ("code_key", "org_id") DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_serial_unique"
  UNIQUE ("serial_key", "org_id") DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_label_unique"
  UNIQUE ("site_id", "label") DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_one_primary"
  EXCLUDE ("site_id" WITH =) WHERE ("kind" = 'primary') DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_push_token_unique"
  UNIQUE ("push_token") DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
-- A new org's clock stamps the org's own record, so it is inserted first.
ALTER TABLE "org_clocks" ADD CONSTRAINT "org_clocks_org_id_orgs_id_fk"
  FOREIGN KEY ("org_id") REFERENCES "orgs" ("id") DEFERRABLE INITIALLY DEFERRED;
