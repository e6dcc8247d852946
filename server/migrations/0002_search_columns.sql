ALTER TABLE "assessments" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(title, NFD), '[\u0300-\u036f]', '', 'g'))) STORED;--> statement-breakpoint
ALTER TABLE "standards" ADD COLUMN "position" integer;--> statement-breakpoint
ALTER TABLE "standards" ADD COLUMN "code_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "standards" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(code || ' ' || description, NFD), '[\u0300-\u036f]', '', 'g'))) STORED;