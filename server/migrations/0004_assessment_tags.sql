ALTER TABLE "assessments" ADD COLUMN "standard_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "assessments" SET "standard_ids" = ARRAY(
	SELECT "standard_id"
	FROM "questions" JOIN "question_standards" ON "question_id" = "questions"."id"
	WHERE "assessment_id" = "assessments"."id"
	GROUP BY "standard_id"
	ORDER BY min(ARRAY["questions"."position", "question_standards"."position"])
);
