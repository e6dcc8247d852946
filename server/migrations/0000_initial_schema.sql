CREATE TYPE "public"."reset_code_source" AS ENUM('saved', 'teacher', 'operator');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('teacher', 'student');--> statement-breakpoint
CREATE TYPE "public"."assessment_format" AS ENUM('launch', 'exitTicket', 'poll', 'quiz', 'exam');--> statement-breakpoint
CREATE TYPE "public"."assessment_kind" AS ENUM('formative', 'summative');--> statement-breakpoint
CREATE TYPE "public"."question_type" AS ENUM('mc', 'tf', 'numeric', 'text');--> statement-breakpoint
CREATE TYPE "public"."share_scope" AS ENUM('private', 'school', 'district', 'network', 'public');--> statement-breakpoint
CREATE TYPE "public"."org_type" AS ENUM('school', 'district', 'network');--> statement-breakpoint
CREATE TYPE "public"."launch_mode" AS ENUM('sequential', 'concurrent');--> statement-breakpoint
CREATE TYPE "public"."question_run_state" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('draft', 'live', 'ended');--> statement-breakpoint
CREATE TYPE "public"."standard_framework" AS ENUM('commonCore', 'science', 'custom');--> statement-breakpoint
CREATE TYPE "public"."standard_subject" AS ENUM('math', 'ela', 'science');--> statement-breakpoint
CREATE TABLE "password_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" "reset_code_source" NOT NULL,
	"issuer_id" uuid,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid NOT NULL,
	"source" "reset_code_source" NOT NULL,
	"code_hash" text NOT NULL,
	"issuer_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "reset_codes_user_id_source_pk" PRIMARY KEY("user_id","source"),
	CONSTRAINT "reset_codes_issuer" CHECK (("reset_codes"."source" = 'teacher') = ("reset_codes"."issuer_id" is not null)),
	CONSTRAINT "reset_codes_expiry" CHECK (("reset_codes"."source" = 'saved') = ("reset_codes"."expires_at" is null))
);
--> statement-breakpoint
CREATE TABLE "reset_permissions" (
	"student_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reset_permissions_student_id_teacher_id_pk" PRIMARY KEY("student_id","teacher_id")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tokens_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(title, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"standard_ids" uuid[] DEFAULT '{}' NOT NULL,
	"format" "assessment_format" NOT NULL,
	"kind" "assessment_kind" NOT NULL,
	"share_scope" "share_scope" DEFAULT 'private' NOT NULL,
	"share_org_id" uuid,
	"source_assessment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "assessments_title_length" CHECK (char_length("assessments"."title") between 1 and 120),
	CONSTRAINT "assessments_share_org" CHECK (("assessments"."share_scope" in ('private', 'public')) = ("assessments"."share_org_id" is null))
);
--> statement-breakpoint
CREATE TABLE "question_standards" (
	"question_id" uuid NOT NULL,
	"standard_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "question_standards_question_id_standard_id_pk" PRIMARY KEY("question_id","standard_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"assessment_id" uuid NOT NULL,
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
	CONSTRAINT "questions_assessmentId_position_unique" UNIQUE("assessment_id","position"),
	CONSTRAINT "questions_points_range" CHECK ("questions"."points" between 1 and 100),
	CONSTRAINT "questions_prompt_length" CHECK (char_length("questions"."prompt") between 1 and 1000)
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"teacher_id" uuid,
	"name" text NOT NULL,
	"period" text,
	"subject" text NOT NULL,
	"join_code" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "classes_joinCode_unique" UNIQUE("join_code"),
	CONSTRAINT "classes_name_length" CHECK (char_length("classes"."name") between 1 and 60),
	CONSTRAINT "classes_join_code_length" CHECK (char_length("classes"."join_code") between 6 and 6),
	CONSTRAINT "classes_archived_without_teacher" CHECK ("classes"."teacher_id" is not null or "classes"."archived")
);
--> statement-breakpoint
CREATE TABLE "enrollment_gaps" (
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	"rejoined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrollment_gaps_class_id_student_id_removed_at_pk" PRIMARY KEY("class_id","student_id","removed_at")
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"roster_name" text,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "enrollments_class_id_student_id_pk" PRIMARY KEY("class_id","student_id"),
	CONSTRAINT "enrollments_roster_name_length" CHECK (char_length("enrollments"."roster_name") between 1 and 60)
);
--> statement-breakpoint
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
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"standard_id" uuid NOT NULL,
	"target_pct" integer NOT NULL,
	"due_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "goals_target_pct_range" CHECK ("goals"."target_pct" between 1 and 100)
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "org_members" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"join_sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "org_members_join_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "org_members_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "orgs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" "org_type" NOT NULL,
	"invite_code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orgs_inviteCode_unique" UNIQUE("invite_code"),
	CONSTRAINT "orgs_name_length" CHECK (char_length("orgs"."name") between 1 and 60)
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
CREATE TABLE "standards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"framework" "standard_framework" NOT NULL,
	"code" text NOT NULL,
	"description" text NOT NULL,
	"subject" "standard_subject",
	"grade" text,
	"position" integer,
	"code_keys" text[] DEFAULT '{}' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(code || ' ' || description, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"owner_id" uuid,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "standards_catalog_columns" CHECK ("standards"."framework" = 'custom' or ("standards"."owner_id" is null and "standards"."subject" is not null and "standards"."grade" is not null)),
	CONSTRAINT "standards_target_owner" CHECK ("standards"."framework" <> 'custom' or "standards"."owner_id" is not null or "standards"."deleted_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "stored_scores" (
	"student_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"score_pct" double precision,
	CONSTRAINT "stored_scores_student_id_session_id_pk" PRIMARY KEY("student_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_issuer_id_users_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_issuer_id_users_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_permissions" ADD CONSTRAINT "reset_permissions_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_permissions" ADD CONSTRAINT "reset_permissions_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_share_membership_fk" FOREIGN KEY ("share_org_id","owner_id") REFERENCES "public"."org_members"("org_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_standards" ADD CONSTRAINT "question_standards_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_standards" ADD CONSTRAINT "question_standards_standard_id_standards_id_fk" FOREIGN KEY ("standard_id") REFERENCES "public"."standards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollment_gaps" ADD CONSTRAINT "enrollment_gaps_enrollment_fk" FOREIGN KEY ("class_id","student_id") REFERENCES "public"."enrollments"("class_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_enrollment_fk" FOREIGN KEY ("class_id","student_id") REFERENCES "public"."enrollments"("class_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_standard_id_standards_id_fk" FOREIGN KEY ("standard_id") REFERENCES "public"."standards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_runs" ADD CONSTRAINT "question_runs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_runs" ADD CONSTRAINT "question_runs_question_id_session_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."session_questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_question_run_id_question_runs_id_fk" FOREIGN KEY ("question_run_id") REFERENCES "public"."question_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_question_standards" ADD CONSTRAINT "session_question_standards_question_id_session_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."session_questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_question_standards" ADD CONSTRAINT "session_question_standards_standard_id_standards_id_fk" FOREIGN KEY ("standard_id") REFERENCES "public"."standards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_questions" ADD CONSTRAINT "session_questions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standards" ADD CONSTRAINT "standards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_scores" ADD CONSTRAINT "stored_scores_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_scores" ADD CONSTRAINT "stored_scores_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_resets_user_id_index" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "password_resets_issuer_id_index" ON "password_resets" USING btree ("issuer_id");--> statement-breakpoint
CREATE INDEX "reset_codes_issuer_id_index" ON "reset_codes" USING btree ("issuer_id");--> statement-breakpoint
CREATE INDEX "reset_permissions_teacher_id_index" ON "reset_permissions" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assessments_owner_id_updated_at_id_index" ON "assessments" USING btree ("owner_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "assessments_share_org_id_owner_id_index" ON "assessments" USING btree ("share_org_id","owner_id");--> statement-breakpoint
CREATE INDEX "assessments_shared" ON "assessments" USING btree ("updated_at","id") WHERE "assessments"."share_scope" <> 'private';--> statement-breakpoint
CREATE INDEX "question_standards_standard_id_index" ON "question_standards" USING btree ("standard_id");--> statement-breakpoint
CREATE INDEX "classes_teacher_id_index" ON "classes" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "enrollments_student_id_index" ON "enrollments" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "flags_class_id_student_id_index" ON "flags" USING btree ("class_id","student_id");--> statement-breakpoint
CREATE INDEX "flags_teacher_id_index" ON "flags" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "goals_student_id_index" ON "goals" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "org_members_user_id_index" ON "org_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "question_runs_session_id_index" ON "question_runs" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "question_runs_open_question" ON "question_runs" USING btree ("question_id") WHERE "question_runs"."state" = 'open';--> statement-breakpoint
CREATE INDEX "responses_latest" ON "responses" USING btree ("question_run_id","student_id","is_correct") WHERE not "responses"."is_superseded";--> statement-breakpoint
CREATE INDEX "responses_student_id_index" ON "responses" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "session_question_standards_standard_id_index" ON "session_question_standards" USING btree ("standard_id");--> statement-breakpoint
CREATE INDEX "sessions_class_id_started_at_index" ON "sessions" USING btree ("class_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_assessment_id_index" ON "sessions" USING btree ("assessment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_live_class" ON "sessions" USING btree ("class_id") WHERE "sessions"."state" = 'live';--> statement-breakpoint
CREATE UNIQUE INDEX "standards_catalog_code" ON "standards" USING btree ("code") WHERE "standards"."framework" <> 'custom';--> statement-breakpoint
CREATE UNIQUE INDEX "standards_target_code" ON "standards" USING btree ("owner_id",lower("code")) WHERE "standards"."framework" = 'custom' and "standards"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "standards_owner_id_index" ON "standards" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "stored_scores_session_id_index" ON "stored_scores" USING btree ("session_id");