-- Data that version 1.0.0 wrote through its API, from pg_dump, without credentials or the catalog.

INSERT INTO public.orgs (id, name, type, invite_code, created_at) VALUES
	('e42a9768-9d3d-4920-81da-ead0f6eaf884', 'Lincoln', 'school', 'M3GGNJ9V', '2027-01-11 03:06:53.578+00');

INSERT INTO public.users (id, role, display_name, email, password_hash, created_at) VALUES
	('5dc1e709-ae58-4c86-8807-5172bcd1af1e', 'teacher', 'Ms. Rivera', 'baaef250-6273-4063-8006-837e98d7a22f@example.com', '', '2027-01-11 03:06:52.073+00'),
	('9acf53f7-4b50-4add-b0d0-b68bcea6f735', 'student', 'Ava Chen', '3044a32f-a654-4b5e-a8a8-ec4ddcb5199a@example.com', '', '2027-01-11 03:06:52.251+00'),
	('cda7166e-875f-4a0f-873f-26e14cbce470', 'student', 'José Núñez', '4bf4d079-5942-47ff-9a30-e31ac5708ce9@example.com', '', '2027-01-11 03:06:52.404+00'),
	('fe28e5d1-b678-407f-b503-91c46b72ec08', 'student', 'Ben Okafor', '7838c789-93dd-4a6c-9dc6-8747aa538251@example.com', '', '2027-01-11 03:06:52.569+00');

INSERT INTO public.org_members (org_id, user_id, join_sequence, joined_at) OVERRIDING SYSTEM VALUE VALUES
	('e42a9768-9d3d-4920-81da-ead0f6eaf884', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', 1, '2027-01-11 03:06:53.578+00');

INSERT INTO public.assessments (id, owner_id, title, standard_ids, format, kind, share_scope, share_org_id, source_assessment_id, created_at, updated_at) VALUES
	('08609856-3d6f-41f8-9ecb-2c638eb6bb39', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', 'Exit ticket', '{b0c807f5-ab67-4580-9337-1c072513bb90}', 'exitTicket', 'formative', 'private', NULL, NULL, '2027-01-11 03:06:52.665+00', '2027-01-11 03:06:52.665+00'),
	('129e3127-bfc4-43bd-839c-b1625ade9f00', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', 'Exit ticket', '{b0c807f5-ab67-4580-9337-1c072513bb90}', 'exitTicket', 'summative', 'private', NULL, NULL, '2027-01-11 03:06:53.063+00', '2027-01-11 03:06:53.063+00'),
	('c1959db6-6ee4-4497-bd3d-059da3b4694c', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', 'Exit ticket', '{b0c807f5-ab67-4580-9337-1c072513bb90}', 'exitTicket', 'formative', 'private', NULL, NULL, '2027-01-11 03:06:53.316+00', '2027-01-11 03:06:53.316+00');

INSERT INTO public.classes (id, teacher_id, name, period, subject, join_code, archived, created_at) VALUES
	('529c2178-7fae-4bf1-a999-06d6716da372', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', 'Period 3 Math', '3', 'Math', 'JHNSVZ', false, '2027-01-11 03:06:52.164+00');

INSERT INTO public.enrollments (class_id, student_id, roster_name, joined_at, removed_at) VALUES
	('529c2178-7fae-4bf1-a999-06d6716da372', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', NULL, '2027-01-11 03:06:52.299+00', NULL),
	('529c2178-7fae-4bf1-a999-06d6716da372', 'cda7166e-875f-4a0f-873f-26e14cbce470', NULL, '2027-01-11 03:06:52.454+00', NULL),
	('529c2178-7fae-4bf1-a999-06d6716da372', 'fe28e5d1-b678-407f-b503-91c46b72ec08', NULL, '2027-01-11 03:06:52.599+00', '2027-01-11 03:06:53.295+00');

INSERT INTO public.enrollment_gaps (class_id, student_id, removed_at, rejoined_at) VALUES
	('529c2178-7fae-4bf1-a999-06d6716da372', 'cda7166e-875f-4a0f-873f-26e14cbce470', '2027-01-11 03:06:53.252+00', '2027-01-11 03:06:53.27+00');

INSERT INTO public.flags (id, class_id, student_id, teacher_id, note, resolved, created_at) VALUES
	('0b859faa-7d26-4848-a2fa-d10cebad3370', '529c2178-7fae-4bf1-a999-06d6716da372', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', 'Reteach ratios', false, '2027-01-11 03:06:53.686+00');

INSERT INTO public.standards (id, framework, code, description, subject, grade, "position", code_keys, owner_id, deleted_at) VALUES
	('b0c807f5-ab67-4580-9337-1c072513bb90', 'custom', 'LT-1', 'Lab safety', NULL, NULL, NULL, '{lt1}', '5dc1e709-ae58-4c86-8807-5172bcd1af1e', NULL);

INSERT INTO public.goals (id, student_id, standard_id, target_pct, due_date, created_at) VALUES
	('c449f579-7f55-4f7d-8802-bd03845918ae', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', 'b0c807f5-ab67-4580-9337-1c072513bb90', 75, '2027-06-01', '2027-01-11 03:06:53.666+00');

INSERT INTO public.sessions (id, class_id, assessment_id, title, format, kind, state, launch_mode, show_feedback, created_at, started_at, ended_at) VALUES
	('850fe0d2-2b15-4008-8362-85410c678c6c', '529c2178-7fae-4bf1-a999-06d6716da372', '08609856-3d6f-41f8-9ecb-2c638eb6bb39', 'Exit ticket', 'exitTicket', 'formative', 'ended', 'concurrent', true, '2027-01-11 03:06:52.702+00', '2027-01-11 03:06:52.762+00', '2027-01-11 03:06:52.977+00'),
	('71856465-5112-4614-aef5-0c8d09533618', '529c2178-7fae-4bf1-a999-06d6716da372', '129e3127-bfc4-43bd-839c-b1625ade9f00', 'Exit ticket', 'exitTicket', 'summative', 'ended', 'concurrent', true, '2027-01-11 03:06:53.11+00', '2027-01-11 03:06:53.146+00', '2027-01-11 03:06:53.219+00'),
	('a6cedf96-ac72-47b2-b00c-4386de925ddc', '529c2178-7fae-4bf1-a999-06d6716da372', 'c1959db6-6ee4-4497-bd3d-059da3b4694c', 'Exit ticket', 'exitTicket', 'formative', 'live', 'concurrent', true, '2027-01-11 03:06:53.337+00', '2027-01-11 03:06:53.362+00', NULL);

INSERT INTO public.session_questions (id, session_id, source_question_id, "position", type, prompt, choices, correct_answer, accepted_answers, tolerance, requires_exact_form, explanation, points, original_correct_answer, score_overrides, is_scored, is_excluded, was_feedback_shown, closed_at) VALUES
	('5b0c9da6-dadd-4954-9d81-d8894d70c3fe', '850fe0d2-2b15-4008-8362-85410c678c6c', '11d9520c-b882-4ce8-b443-2aac2ba016b1', 0, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1, '25', '[]', true, false, true, '2027-01-11 03:06:52.975+00'),
	('e309a7c4-dec0-4b00-be33-42c686828cab', '850fe0d2-2b15-4008-8362-85410c678c6c', '80596057-0737-4b5a-8f00-3ed8e9cd50cb', 1, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1, '25', '[{"answer": "20", "isCorrect": true, "normalizedAnswer": "20"}]', true, false, true, '2027-01-11 03:06:52.975+00'),
	('8cdcbfd5-17b7-4538-9fbf-b86ba1afd8bf', '71856465-5112-4614-aef5-0c8d09533618', '0d9d99b1-228c-4efc-b87d-b6800ffe3aa4', 0, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1, '25', '[]', true, false, true, '2027-01-11 03:06:53.215+00'),
	('d15157c6-b484-42c5-9b32-c67f20d30d30', '71856465-5112-4614-aef5-0c8d09533618', '5acf28f2-362e-4333-a3e0-f50fe54b0221', 1, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1, '25', '[]', true, false, true, '2027-01-11 03:06:53.215+00'),
	('7e1f7bd4-5bbf-4827-8a1d-324f2f23fa46', 'a6cedf96-ac72-47b2-b00c-4386de925ddc', 'e4f3413d-dff2-493a-a226-4a3afac95cc4', 0, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1, '25', '[]', true, false, true, '2027-01-11 03:06:53.532+00');

INSERT INTO public.question_runs (id, session_id, question_id, run_number, state, scoring_revision, opened_at, closed_at) VALUES
	('8120e582-0210-4565-ade8-f2b83ead9906', '850fe0d2-2b15-4008-8362-85410c678c6c', '5b0c9da6-dadd-4954-9d81-d8894d70c3fe', 1, 'closed', 0, '2027-01-11 03:06:52.822+00', '2027-01-11 03:06:52.975+00'),
	('64402916-9be2-40cf-92d7-56d1f7add152', '850fe0d2-2b15-4008-8362-85410c678c6c', 'e309a7c4-dec0-4b00-be33-42c686828cab', 1, 'closed', 1, '2027-01-11 03:06:52.822+00', '2027-01-11 03:06:52.975+00'),
	('e570e123-c364-4d9a-a4d4-3154f30d8768', '71856465-5112-4614-aef5-0c8d09533618', '8cdcbfd5-17b7-4538-9fbf-b86ba1afd8bf', 1, 'closed', 0, '2027-01-11 03:06:53.173+00', '2027-01-11 03:06:53.215+00'),
	('a92cf560-6b8a-425c-85c7-3a0b4cca0083', '71856465-5112-4614-aef5-0c8d09533618', 'd15157c6-b484-42c5-9b32-c67f20d30d30', 1, 'closed', 0, '2027-01-11 03:06:53.173+00', '2027-01-11 03:06:53.215+00'),
	('0c1f44c7-73de-4114-84e1-ab704fa818f1', 'a6cedf96-ac72-47b2-b00c-4386de925ddc', '7e1f7bd4-5bbf-4827-8a1d-324f2f23fa46', 1, 'closed', 0, '2027-01-11 03:06:53.427+00', '2027-01-11 03:06:53.532+00');

INSERT INTO public.questions (id, assessment_id, "position", type, prompt, choices, correct_answer, accepted_answers, tolerance, requires_exact_form, explanation, points) VALUES
	('11d9520c-b882-4ce8-b443-2aac2ba016b1', '08609856-3d6f-41f8-9ecb-2c638eb6bb39', 0, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1),
	('80596057-0737-4b5a-8f00-3ed8e9cd50cb', '08609856-3d6f-41f8-9ecb-2c638eb6bb39', 1, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1),
	('0d9d99b1-228c-4efc-b87d-b6800ffe3aa4', '129e3127-bfc4-43bd-839c-b1625ade9f00', 0, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1),
	('5acf28f2-362e-4333-a3e0-f50fe54b0221', '129e3127-bfc4-43bd-839c-b1625ade9f00', 1, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1),
	('e4f3413d-dff2-493a-a226-4a3afac95cc4', 'c1959db6-6ee4-4497-bd3d-059da3b4694c', 0, 'mc', 'What is 150 miles on 6 gallons, in miles per gallon?', '{20,25,30}', '25', '{}', NULL, false, NULL, 1);

INSERT INTO public.question_standards (question_id, standard_id, "position") VALUES
	('11d9520c-b882-4ce8-b443-2aac2ba016b1', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('80596057-0737-4b5a-8f00-3ed8e9cd50cb', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('0d9d99b1-228c-4efc-b87d-b6800ffe3aa4', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('5acf28f2-362e-4333-a3e0-f50fe54b0221', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('e4f3413d-dff2-493a-a226-4a3afac95cc4', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0);

INSERT INTO public.responses (id, question_run_id, student_id, answer, normalized_answer, is_correct, score, is_superseded, revision, submitted_at) VALUES
	('ef57c8f4-c8de-4626-97df-47c05bfbebe9', '8120e582-0210-4565-ade8-f2b83ead9906', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', '25', '25', true, 1, false, 1, '2027-01-11 03:06:52.871+00'),
	('389ce060-74f7-428e-a548-a724c39bff9c', '8120e582-0210-4565-ade8-f2b83ead9906', 'fe28e5d1-b678-407f-b503-91c46b72ec08', '25', '25', true, 1, false, 1, '2027-01-11 03:06:52.898+00'),
	('13ead2fd-27e6-4058-81bc-4e65b0e512e7', '8120e582-0210-4565-ade8-f2b83ead9906', 'cda7166e-875f-4a0f-873f-26e14cbce470', '20', '20', false, 0, false, 1, '2027-01-11 03:06:52.883+00'),
	('d34ded31-77ea-4f63-9bbb-010b21a2bdc9', '64402916-9be2-40cf-92d7-56d1f7add152', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', '20', '20', true, 1, false, 2, '2027-01-11 03:06:52.883+00'),
	('23900492-5c0a-4afa-b8f8-d866c5b8e219', '64402916-9be2-40cf-92d7-56d1f7add152', 'fe28e5d1-b678-407f-b503-91c46b72ec08', '25', '25', true, 1, false, 2, '2027-01-11 03:06:52.898+00'),
	('dec86dcc-504c-4c4e-9d4c-6e8297dc6ee6', 'e570e123-c364-4d9a-a4d4-3154f30d8768', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', '25', '25', true, 1, false, 1, '2027-01-11 03:06:53.188+00'),
	('890e98c8-8c2f-45a4-9365-84696c36441b', 'a92cf560-6b8a-425c-85c7-3a0b4cca0083', 'cda7166e-875f-4a0f-873f-26e14cbce470', '20', '20', false, 0, false, 1, '2027-01-11 03:06:53.192+00'),
	('976c3759-5087-4937-b0eb-5698466af773', 'e570e123-c364-4d9a-a4d4-3154f30d8768', 'cda7166e-875f-4a0f-873f-26e14cbce470', '25', '25', true, 1, false, 1, '2027-01-11 03:06:53.192+00'),
	('870a64d6-6d00-4d5b-a371-ba08a339dedc', '0c1f44c7-73de-4114-84e1-ab704fa818f1', '9acf53f7-4b50-4add-b0d0-b68bcea6f735', '25', '25', true, 1, false, 1, '2027-01-11 03:06:53.449+00'),
	('919be9e1-eb28-4e6b-b53d-233b2648b0f0', '0c1f44c7-73de-4114-84e1-ab704fa818f1', 'cda7166e-875f-4a0f-873f-26e14cbce470', '20', '20', false, 0, false, 1, '2027-01-11 03:06:53.478+00');

INSERT INTO public.session_question_standards (question_id, standard_id, "position") VALUES
	('5b0c9da6-dadd-4954-9d81-d8894d70c3fe', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('e309a7c4-dec0-4b00-be33-42c686828cab', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('8cdcbfd5-17b7-4538-9fbf-b86ba1afd8bf', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('d15157c6-b484-42c5-9b32-c67f20d30d30', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0),
	('7e1f7bd4-5bbf-4827-8a1d-324f2f23fa46', 'b0c807f5-ab67-4580-9337-1c072513bb90', 0);

INSERT INTO public.stored_scores (student_id, session_id, score_pct) VALUES
	('9acf53f7-4b50-4add-b0d0-b68bcea6f735', '850fe0d2-2b15-4008-8362-85410c678c6c', 100),
	('cda7166e-875f-4a0f-873f-26e14cbce470', '850fe0d2-2b15-4008-8362-85410c678c6c', 0),
	('fe28e5d1-b678-407f-b503-91c46b72ec08', '850fe0d2-2b15-4008-8362-85410c678c6c', 100),
	('9acf53f7-4b50-4add-b0d0-b68bcea6f735', '71856465-5112-4614-aef5-0c8d09533618', 50),
	('cda7166e-875f-4a0f-873f-26e14cbce470', '71856465-5112-4614-aef5-0c8d09533618', 50);
