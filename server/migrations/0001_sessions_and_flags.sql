CREATE TYPE "public"."launch_mode" AS ENUM('sequential', 'concurrent');--> statement-breakpoint
CREATE TYPE "public"."question_run_state" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('draft', 'live', 'ended');--> statement-breakpoint
CREATE TABLE "flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"note" text NOT NULL,
	"resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flags_note_length" CHECK (char_length("flags"."note") between 0 and 280)
);
--> statement-breakpoint
CREATE TABLE "question_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"run_number" integer DEFAULT 1 NOT NULL,
	"state" "question_run_state" NOT NULL,
	"scoring_revision" integer DEFAULT 0 NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "question_runs_questionId_runNumber_unique" UNIQUE("question_id","run_number"),
	CONSTRAINT "question_runs_closed_at" CHECK (("question_runs"."state" = 'closed') = ("question_runs"."closed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "responses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question_run_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"normalized_answer" text NOT NULL,
	"is_correct" boolean,
	"score" integer NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "responses_questionRunId_studentId_unique" UNIQUE("question_run_id","student_id"),
	CONSTRAINT "responses_answer_length" CHECK (char_length("responses"."answer") between 1 and 500),
	CONSTRAINT "responses_score" CHECK (("responses"."is_correct" is true) = ("responses"."score" > 0))
);
--> statement-breakpoint
CREATE TABLE "session_question_standards" (
	"question_id" uuid NOT NULL,
	"standard_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "session_question_standards_question_id_standard_id_pk" PRIMARY KEY("question_id","standard_id")
);
--> statement-breakpoint
CREATE TABLE "session_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"source_question_id" uuid,
	"position" integer NOT NULL,
	"type" "question_type" NOT NULL,
	"prompt" text NOT NULL,
	"choices" text[] DEFAULT '{}' NOT NULL,
	"correct_answer" text,
	"accepted_answers" text[] DEFAULT '{}' NOT NULL,
	"tolerance" text,
	"requires_exact_form" boolean DEFAULT false NOT NULL,
	"explanation" text,
	"points" integer NOT NULL,
	"original_correct_answer" text,
	"score_overrides" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_scored" boolean NOT NULL,
	"is_excluded" boolean DEFAULT false NOT NULL,
	"was_feedback_shown" boolean DEFAULT false NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "session_questions_sessionId_position_unique" UNIQUE("session_id","position"),
	CONSTRAINT "session_questions_points_range" CHECK ("session_questions"."points" between 1 and 100)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_id" uuid NOT NULL,
	"assessment_id" uuid,
	"title" text NOT NULL,
	"format" "assessment_format",
	"kind" "assessment_kind" NOT NULL,
	"state" "session_state" NOT NULL,
	"launch_mode" "launch_mode" NOT NULL,
	"show_feedback" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_started_at" CHECK (("sessions"."state" = 'draft') = ("sessions"."started_at" is null)),
	CONSTRAINT "sessions_ended_at" CHECK (("sessions"."state" = 'ended') = ("sessions"."ended_at" is not null))
);
--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_enrollment_fk" FOREIGN KEY ("class_id","student_id") REFERENCES "public"."enrollments"("class_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_runs" ADD CONSTRAINT "question_runs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_runs" ADD CONSTRAINT "question_runs_question_id_session_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."session_questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_question_run_id_question_runs_id_fk" FOREIGN KEY ("question_run_id") REFERENCES "public"."question_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_question_standards" ADD CONSTRAINT "session_question_standards_question_id_session_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."session_questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_question_standards" ADD CONSTRAINT "session_question_standards_standard_id_standards_id_fk" FOREIGN KEY ("standard_id") REFERENCES "public"."standards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_questions" ADD CONSTRAINT "session_questions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flags_class_id_student_id_index" ON "flags" USING btree ("class_id","student_id");--> statement-breakpoint
CREATE INDEX "flags_teacher_id_index" ON "flags" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "question_runs_session_id_index" ON "question_runs" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "question_runs_open_question" ON "question_runs" USING btree ("question_id") WHERE "question_runs"."state" = 'open';--> statement-breakpoint
CREATE INDEX "responses_student_id_index" ON "responses" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "session_question_standards_standard_id_index" ON "session_question_standards" USING btree ("standard_id");--> statement-breakpoint
CREATE INDEX "sessions_class_id_started_at_index" ON "sessions" USING btree ("class_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_assessment_id_index" ON "sessions" USING btree ("assessment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_live_class" ON "sessions" USING btree ("class_id") WHERE "sessions"."state" = 'live';