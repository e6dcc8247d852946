CREATE TABLE "enrollment_gaps" (
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	"rejoined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrollment_gaps_class_id_student_id_removed_at_pk" PRIMARY KEY("class_id","student_id","removed_at")
);
--> statement-breakpoint
ALTER TABLE "enrollment_gaps" ADD CONSTRAINT "enrollment_gaps_enrollment_fk" FOREIGN KEY ("class_id","student_id") REFERENCES "public"."enrollments"("class_id","student_id") ON DELETE cascade ON UPDATE no action;