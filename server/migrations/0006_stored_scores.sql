CREATE TABLE "stored_scores" (
	"student_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"score_pct" double precision,
	CONSTRAINT "stored_scores_student_id_session_id_pk" PRIMARY KEY("student_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "stored_scores" ADD CONSTRAINT "stored_scores_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_scores" ADD CONSTRAINT "stored_scores_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stored_scores_session_id_index" ON "stored_scores" USING btree ("session_id");