CREATE TYPE "public"."email_code_purpose" AS ENUM('password_reset', 'email_verification');--> statement-breakpoint
CREATE TYPE "public"."language_preference" AS ENUM('system', 'en', 'es');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('class_start', 'class_end', 'club', 'event', 'announcement', 'club_message');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('system', 'light', 'dark');--> statement-breakpoint
CREATE TYPE "public"."announcement_state" AS ENUM('draft', 'scheduled', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."delivery_status" AS ENUM('delivered', 'pending', 'rejected', 'failed');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('student', 'parent', 'teacher', 'admin');--> statement-breakpoint
CREATE TYPE "public"."device_language" AS ENUM('en', 'es');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."feedback_kind" AS ENUM('bug', 'feature');--> statement-breakpoint
CREATE TYPE "public"."join_role" AS ENUM('student', 'parent', 'teacher');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'left');--> statement-breakpoint
CREATE TYPE "public"."id_card_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."roster_role" AS ENUM('student', 'teacher');--> statement-breakpoint
CREATE TYPE "public"."entry_color" AS ENUM('purple', 'blue', 'green', 'orange', 'teal', 'pink', 'red', 'gray');--> statement-breakpoint
CREATE TYPE "public"."calendar_day_source" AS ENUM('admin', 'holiday_feed');--> statement-breakpoint
CREATE TYPE "public"."name_kind" AS ENUM('periodLabel', 'periodGroup', 'dayType');--> statement-breakpoint
CREATE TABLE "applied_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "applied_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"user_id" uuid NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "email_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"is_enabled" boolean NOT NULL,
	CONSTRAINT "notification_preferences_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"display_name" text DEFAULT '' NOT NULL,
	"theme" "theme" DEFAULT 'system' NOT NULL,
	"language" "language_preference" DEFAULT 'system' NOT NULL,
	"email_verified_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_is_lowercase" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "announcement_reads" (
	"announcement_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_at" timestamp with time zone NOT NULL,
	CONSTRAINT "announcement_reads_user_id_announcement_id_pk" PRIMARY KEY("user_id","announcement_id")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"author_membership_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"audience_roles" "role"[] NOT NULL,
	"send_at" timestamp with time zone,
	"state" "announcement_state" NOT NULL,
	"published_at" timestamp with time zone,
	"archived_delivered_count" integer DEFAULT 0 NOT NULL,
	"archived_rejected_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "announcements_body_length_is_in_range" CHECK (char_length("announcements"."body") <= 500)
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"announcement_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"status" "delivery_status" DEFAULT 'pending' NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_logs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_logs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"actor_membership_id" uuid,
	"is_operator_action" boolean NOT NULL,
	"description" jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "club_members" (
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"remind" boolean DEFAULT true NOT NULL,
	CONSTRAINT "club_members_membership_id_club_id_pk" PRIMARY KEY("membership_id","club_id")
);
--> statement-breakpoint
CREATE TABLE "club_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"author_membership_id" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "club_messages_sequence_unique" UNIQUE("thread_id","sequence_number")
);
--> statement-breakpoint
CREATE TABLE "club_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"message_count" integer NOT NULL,
	"member_read_count" integer NOT NULL,
	"staff_read_count" integer NOT NULL,
	"last_message_at" timestamp with time zone NOT NULL,
	CONSTRAINT "club_threads_member_unique" UNIQUE("club_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"contact_name" text DEFAULT '' NOT NULL,
	"advisor_membership_id" uuid,
	"meetings" jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_meetings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"day_type" text,
	"period_label" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_teachers" (
	"course_id" uuid NOT NULL,
	"roster_entry_id" uuid NOT NULL,
	CONSTRAINT "course_teachers_course_id_roster_entry_id_pk" PRIMARY KEY("course_id","roster_entry_id")
);
--> statement-breakpoint
CREATE TABLE "course_terms" (
	"course_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	CONSTRAINT "course_terms_course_id_term_id_pk" PRIMARY KEY("course_id","term_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"title" text NOT NULL,
	"section" text DEFAULT '' NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"period_group" text,
	"external_id" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "courses_external_id_unique" UNIQUE("school_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"course_id" uuid NOT NULL,
	"roster_entry_id" uuid NOT NULL,
	"starts_on" date,
	"ends_on" date,
	CONSTRAINT "enrollments_course_id_roster_entry_id_pk" PRIMARY KEY("course_id","roster_entry_id"),
	CONSTRAINT "enrollments_dates_are_ordered" CHECK ("enrollments"."starts_on" <= "enrollments"."ends_on")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	"language" "device_language" NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_session_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "event_reminders" (
	"membership_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	CONSTRAINT "event_reminders_membership_id_event_id_pk" PRIMARY KEY("membership_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"all_day" boolean NOT NULL,
	"starts_at" timestamp with time zone,
	"ends_at" timestamp with time zone,
	"starts_on" date,
	"ends_on" date,
	"audience_roles" "role"[] NOT NULL,
	"external_id" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "events_external_id_unique" UNIQUE("school_id","external_id"),
	CONSTRAINT "events_bounds_are_ordered" CHECK ((case when "events"."all_day" then "events"."starts_on" <= "events"."ends_on" else "events"."starts_at" <= "events"."ends_at" end) is true),
	CONSTRAINT "events_has_one_kind_of_bounds" CHECK (num_nonnulls("events"."starts_on", "events"."ends_on", "events"."starts_at", "events"."ends_at") = 2)
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "feedback_kind" NOT NULL,
	"text" text NOT NULL,
	"app_version" text NOT NULL,
	"device_model" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"logo_school_id" uuid,
	"roster_entry_id" uuid,
	"feedback_id" uuid,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "images_logo_school_unique" UNIQUE("logo_school_id"),
	CONSTRAINT "images_roster_entry_unique" UNIQUE("roster_entry_id"),
	CONSTRAINT "images_feedback_unique" UNIQUE("feedback_id"),
	CONSTRAINT "images_has_one_owner" CHECK (num_nonnulls("images"."logo_school_id", "images"."roster_entry_id", "images"."feedback_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"school_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"fraction" real NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "import_progress_school_id_import_id_pk" PRIMARY KEY("school_id","import_id")
);
--> statement-breakpoint
CREATE TABLE "imported_courses" (
	"course_id" uuid PRIMARY KEY NOT NULL,
	"undated_term_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"roster_entry_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "join_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" varchar(6) NOT NULL,
	"school_id" uuid NOT NULL,
	"role" "join_role" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"max_uses" integer NOT NULL,
	"uses" integer DEFAULT 0 NOT NULL,
	"revoked_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "join_codes_code_unique" UNIQUE("code"),
	CONSTRAINT "join_codes_uses_are_in_range" CHECK ("join_codes"."uses" between 0 and "join_codes"."max_uses")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"roles" "role"[] NOT NULL,
	"grade" smallint,
	"student_number" text,
	"roster_entry_id" uuid,
	"status" "membership_status" DEFAULT 'active' NOT NULL,
	"is_profile_complete" boolean DEFAULT false NOT NULL,
	"removed_at" timestamp with time zone,
	"joined_at" timestamp with time zone DEFAULT now() NOT NULL,
	"revision" bigint DEFAULT 1 NOT NULL,
	CONSTRAINT "memberships_roster_entry_unique" UNIQUE("roster_entry_id"),
	CONSTRAINT "memberships_user_school_unique" UNIQUE("user_id","school_id"),
	CONSTRAINT "memberships_roles_match_status" CHECK (("memberships"."status" = 'active') = (cardinality("memberships"."roles") > 0)),
	CONSTRAINT "memberships_student_role_is_exclusive" CHECK ('student' <> all("memberships"."roles") or cardinality("memberships"."roles") = 1)
);
--> statement-breakpoint
CREATE TABLE "parent_link_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"roster_entry_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parent_links" (
	"parent_membership_id" uuid NOT NULL,
	"roster_entry_id" uuid NOT NULL,
	CONSTRAINT "parent_links_parent_membership_id_roster_entry_id_pk" PRIMARY KEY("parent_membership_id","roster_entry_id")
);
--> statement-breakpoint
CREATE TABLE "id_cards" (
	"roster_entry_id" uuid NOT NULL,
	"barcode_value" text,
	"valid_through" date NOT NULL,
	"status" "id_card_status" DEFAULT 'active' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "id_cards_roster_entry_id_pk" PRIMARY KEY("roster_entry_id"),
	CONSTRAINT "id_cards_barcode_is_printable_ascii" CHECK ("id_cards"."barcode_value" ~ '^[ -~]{1,32}$')
);
--> statement-breakpoint
CREATE TABLE "roster_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"role" "roster_role" NOT NULL,
	"name" text NOT NULL,
	"student_number" text,
	"grade" smallint,
	"email" text,
	"external_id" text,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "roster_entries_student_number_unique" UNIQUE("school_id","role","student_number"),
	CONSTRAINT "roster_entries_external_id_unique" UNIQUE("school_id","role","external_id"),
	CONSTRAINT "roster_entries_grade_is_in_range" CHECK ("roster_entries"."grade" between -1 and 13)
);
--> statement-breakpoint
CREATE TABLE "schedule_entries" (
	"membership_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"meeting_id" uuid,
	"title" text,
	"room" text,
	"teacher_name" text,
	"color" "entry_color",
	"day_types" text[],
	"weekdays" smallint[],
	"period_label" text,
	"period_group" text,
	"saved_times" jsonb,
	"start" text,
	"end" text,
	"remind_start" boolean,
	"remind_end" boolean,
	"lead_minutes" smallint,
	"is_customized" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "schedule_entries_membership_id_id_pk" PRIMARY KEY("membership_id","id"),
	CONSTRAINT "schedule_entries_override_id_is_meeting_id" CHECK ("schedule_entries"."meeting_id" = "schedule_entries"."id"),
	CONSTRAINT "schedule_entries_has_one_kind_of_days" CHECK ("schedule_entries"."day_types" is null or "schedule_entries"."weekdays" is null),
	CONSTRAINT "schedule_entries_has_one_kind_of_timing" CHECK ("schedule_entries"."period_label" is null or "schedule_entries"."start" is null),
	CONSTRAINT "schedule_entries_times_are_ordered" CHECK ("schedule_entries"."start" < "schedule_entries"."end"),
	CONSTRAINT "schedule_entries_lead_is_in_range" CHECK ("schedule_entries"."lead_minutes" between 0 and 30)
);
--> statement-breakpoint
CREATE TABLE "bell_schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"periods" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_days" (
	"school_id" uuid NOT NULL,
	"date" date NOT NULL,
	"day_type" text,
	"bell_schedule_id" uuid,
	"no_school" boolean NOT NULL,
	"note" text,
	"source" "calendar_day_source" NOT NULL,
	CONSTRAINT "calendar_days_school_id_date_pk" PRIMARY KEY("school_id","date")
);
--> statement-breakpoint
CREATE TABLE "former_names" (
	"school_id" uuid NOT NULL,
	"kind" "name_kind" NOT NULL,
	"former_name" text NOT NULL,
	"current_name" text NOT NULL,
	CONSTRAINT "former_names_school_id_kind_former_name_pk" PRIMARY KEY("school_id","kind","former_name")
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"country_code" varchar(2) NOT NULL,
	"region_code" text,
	"default_bell_schedule_id" uuid,
	"default_day_type" text NOT NULL,
	"day_types" text[] NOT NULL,
	"helplines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"revision" bigint DEFAULT 1 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "schools_default_day_type_is_listed" CHECK ("schools"."default_day_type" = any("schools"."day_types"))
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "terms_dates_are_ordered" CHECK ("terms"."starts_on" <= "terms"."ends_on")
);
--> statement-breakpoint
ALTER TABLE "applied_mutations" ADD CONSTRAINT "applied_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_reads" ADD CONSTRAINT "announcement_reads_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_reads" ADD CONSTRAINT "announcement_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_membership_id_memberships_id_fk" FOREIGN KEY ("author_membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_logs" ADD CONSTRAINT "audit_logs_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_logs" ADD CONSTRAINT "audit_logs_actor_membership_id_memberships_id_fk" FOREIGN KEY ("actor_membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_members" ADD CONSTRAINT "club_members_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_members" ADD CONSTRAINT "club_members_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_messages" ADD CONSTRAINT "club_messages_thread_id_club_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."club_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_messages" ADD CONSTRAINT "club_messages_author_membership_id_memberships_id_fk" FOREIGN KEY ("author_membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_threads" ADD CONSTRAINT "club_threads_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_threads" ADD CONSTRAINT "club_threads_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_advisor_membership_id_memberships_id_fk" FOREIGN KEY ("advisor_membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_meetings" ADD CONSTRAINT "course_meetings_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_teachers" ADD CONSTRAINT "course_teachers_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_teachers" ADD CONSTRAINT "course_teachers_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_terms" ADD CONSTRAINT "course_terms_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_terms" ADD CONSTRAINT "course_terms_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reminders" ADD CONSTRAINT "event_reminders_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reminders" ADD CONSTRAINT "event_reminders_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_logo_school_id_schools_id_fk" FOREIGN KEY ("logo_school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_feedback_id_feedback_id_fk" FOREIGN KEY ("feedback_id") REFERENCES "public"."feedback"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_progress" ADD CONSTRAINT "import_progress_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_courses" ADD CONSTRAINT "imported_courses_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_codes" ADD CONSTRAINT "claim_codes_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_link_codes" ADD CONSTRAINT "parent_link_codes_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_membership_id_memberships_id_fk" FOREIGN KEY ("parent_membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "id_cards" ADD CONSTRAINT "id_cards_roster_entry_id_roster_entries_id_fk" FOREIGN KEY ("roster_entry_id") REFERENCES "public"."roster_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_entries" ADD CONSTRAINT "roster_entries_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_entries" ADD CONSTRAINT "schedule_entries_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_entries" ADD CONSTRAINT "schedule_entries_meeting_id_course_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."course_meetings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bell_schedules" ADD CONSTRAINT "bell_schedules_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_days" ADD CONSTRAINT "calendar_days_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_days" ADD CONSTRAINT "calendar_days_bell_schedule_id_bell_schedules_id_fk" FOREIGN KEY ("bell_schedule_id") REFERENCES "public"."bell_schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_names" ADD CONSTRAINT "former_names_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schools" ADD CONSTRAINT "schools_default_bell_schedule_id_bell_schedules_id_fk" FOREIGN KEY ("default_bell_schedule_id") REFERENCES "public"."bell_schedules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "announcement_reads_announcement_id_index" ON "announcement_reads" USING btree ("announcement_id");--> statement-breakpoint
CREATE INDEX "announcements_school_id_published_at_index" ON "announcements" USING btree ("school_id","published_at");--> statement-breakpoint
CREATE INDEX "announcements_author_membership_id_index" ON "announcements" USING btree ("author_membership_id");--> statement-breakpoint
CREATE INDEX "announcements_scheduled_index" ON "announcements" USING btree ("send_at") WHERE "announcements"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "push_deliveries_announcement_id_index" ON "push_deliveries" USING btree ("announcement_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_pending_index" ON "push_deliveries" USING btree ("announcement_id","next_attempt_at") WHERE "push_deliveries"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "audit_logs_school_id_id_index" ON "audit_logs" USING btree ("school_id","id");--> statement-breakpoint
CREATE INDEX "audit_logs_actor_membership_id_index" ON "audit_logs" USING btree ("actor_membership_id");--> statement-breakpoint
CREATE INDEX "club_members_club_id_index" ON "club_members" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "club_messages_author_membership_id_index" ON "club_messages" USING btree ("author_membership_id");--> statement-breakpoint
CREATE INDEX "club_threads_membership_id_index" ON "club_threads" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "clubs_school_id_index" ON "clubs" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "clubs_advisor_membership_id_index" ON "clubs" USING btree ("advisor_membership_id");--> statement-breakpoint
CREATE INDEX "course_meetings_course_id_index" ON "course_meetings" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "course_teachers_roster_entry_id_index" ON "course_teachers" USING btree ("roster_entry_id");--> statement-breakpoint
CREATE INDEX "course_terms_term_id_index" ON "course_terms" USING btree ("term_id");--> statement-breakpoint
CREATE INDEX "enrollments_roster_entry_id_index" ON "enrollments" USING btree ("roster_entry_id");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "event_reminders_event_id_index" ON "event_reminders" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claim_codes_roster_entry_id_index" ON "claim_codes" USING btree ("roster_entry_id");--> statement-breakpoint
CREATE INDEX "join_codes_school_id_index" ON "join_codes" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "memberships_school_id_index" ON "memberships" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "parent_link_codes_roster_entry_id_index" ON "parent_link_codes" USING btree ("roster_entry_id");--> statement-breakpoint
CREATE INDEX "parent_links_roster_entry_id_index" ON "parent_links" USING btree ("roster_entry_id");--> statement-breakpoint
CREATE INDEX "schedule_entries_meeting_id_index" ON "schedule_entries" USING btree ("meeting_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bell_schedules_name_unique" ON "bell_schedules" USING btree ("school_id",lower("name"));--> statement-breakpoint
CREATE INDEX "calendar_days_bell_schedule_id_index" ON "calendar_days" USING btree ("bell_schedule_id");--> statement-breakpoint
CREATE INDEX "terms_school_id_index" ON "terms" USING btree ("school_id");