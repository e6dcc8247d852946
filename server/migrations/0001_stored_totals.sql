CREATE TABLE "stored_totals" (
	"session_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"standard_id" uuid,
	"score_earned" integer,
	"score_possible" integer,
	"earned" integer,
	"possible" integer,
	"question_mask" bit(150)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "has_stored_totals" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "stored_totals" ADD CONSTRAINT "stored_totals_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_totals" ADD CONSTRAINT "stored_totals_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stored_totals_session_id_student_id_index" ON "stored_totals" USING btree ("session_id","student_id");--> statement-breakpoint
CREATE INDEX "stored_totals_student_id_index" ON "stored_totals" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "sessions_pending_totals" ON "sessions" USING btree ("id") WHERE "sessions"."state" = 'ended' and not "sessions"."has_stored_totals";--> statement-breakpoint
-- A trigger, so that stored totals never outlive a regrade, whichever process makes it.
CREATE FUNCTION invalidate_stored_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE sessions SET has_stored_totals = false WHERE id = NEW.session_id AND has_stored_totals;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER invalidate_stored_totals
AFTER UPDATE OF correct_answer, score_overrides, is_scored, is_excluded ON session_questions
FOR EACH ROW EXECUTE FUNCTION invalidate_stored_totals();
