SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
SET check_function_bodies = false;
SET xmloption = content;
SET client_min_messages = warning;
SET row_security = off;
CREATE SCHEMA graphile_worker;
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE TYPE graphile_worker.job_spec AS (
	identifier text,
	payload json,
	queue_name text,
	run_at timestamp with time zone,
	max_attempts smallint,
	job_key text,
	priority smallint,
	flags text[]
);
SET default_tablespace = '';
SET default_table_access_method = heap;
CREATE TABLE graphile_worker._private_jobs (
    id bigint NOT NULL,
    job_queue_id integer,
    task_id integer NOT NULL,
    payload json DEFAULT '{}'::json NOT NULL,
    priority smallint DEFAULT 0 NOT NULL,
    run_at timestamp with time zone DEFAULT now() NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    max_attempts smallint DEFAULT 25 NOT NULL,
    last_error text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    key text,
    locked_at timestamp with time zone,
    locked_by text,
    revision integer DEFAULT 0 NOT NULL,
    flags jsonb,
    is_available boolean GENERATED ALWAYS AS (((locked_at IS NULL) AND (attempts < max_attempts))) STORED NOT NULL,
    CONSTRAINT jobs_key_check CHECK (((length(key) > 0) AND (length(key) <= 512))),
    CONSTRAINT jobs_max_attempts_check CHECK ((max_attempts >= 1))
);
CREATE FUNCTION graphile_worker.add_job(identifier text, payload json DEFAULT NULL::json, queue_name text DEFAULT NULL::text, run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, max_attempts integer DEFAULT NULL::integer, job_key text DEFAULT NULL::text, priority integer DEFAULT NULL::integer, flags text[] DEFAULT NULL::text[], job_key_mode text DEFAULT 'replace'::text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  if (job_key is null or job_key_mode is null or job_key_mode in ('replace', 'preserve_run_at')) then
    select * into v_job
    from "graphile_worker".add_jobs(
      ARRAY[(
        identifier,
        payload,
        queue_name,
        run_at,
        max_attempts::smallint,
        job_key,
        priority::smallint,
        flags
      )::"graphile_worker".job_spec],
      (job_key_mode = 'preserve_run_at')
    )
    limit 1;
    return v_job;
  elsif job_key_mode = 'unsafe_dedupe' then
    -- Ensure all the tasks exist
    insert into "graphile_worker"._private_tasks as tasks (identifier)
    values (add_job.identifier)
    on conflict do nothing;
    -- Ensure all the queues exist
    if add_job.queue_name is not null then
      insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
      values (add_job.queue_name)
      on conflict do nothing;
    end if;
    -- Insert job, but if one already exists then do nothing, even if the
    -- existing job has already started (and thus represents an out-of-date
    -- world state). This is dangerous because it means that whatever state
    -- change triggered this add_job may not be acted upon (since it happened
    -- after the existing job started executing, but no further job is being
    -- scheduled), but it is useful in very rare circumstances for
    -- de-duplication. If in doubt, DO NOT USE THIS.
    insert into "graphile_worker"._private_jobs as jobs (
      job_queue_id,
      task_id,
      payload,
      run_at,
      max_attempts,
      key,
      priority,
      flags
    )
      select
        job_queues.id,
        tasks.id,
        coalesce(add_job.payload, '{}'::json),
        coalesce(add_job.run_at, now()),
        coalesce(add_job.max_attempts::smallint, 25::smallint),
        add_job.job_key,
        coalesce(add_job.priority::smallint, 0::smallint),
        (
          select jsonb_object_agg(flag, true)
          from unnest(add_job.flags) as item(flag)
        )
      from "graphile_worker"._private_tasks as tasks
      left join "graphile_worker"._private_job_queues as job_queues
      on job_queues.queue_name = add_job.queue_name
      where tasks.identifier = add_job.identifier
    on conflict (key)
      -- Bump the updated_at so that there's something to return
      do update set
        revision = jobs.revision + 1,
        updated_at = now()
      returning *
      into v_job;
    if v_job.revision = 0 then
      perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":1}');
    end if;
    return v_job;
  else
    raise exception 'Invalid job_key_mode value, expected ''replace'', ''preserve_run_at'' or ''unsafe_dedupe''.' using errcode = 'GWBKM';
  end if;
end;
$$;
CREATE FUNCTION graphile_worker.add_jobs(specs graphile_worker.job_spec[], job_key_preserve_run_at boolean DEFAULT false) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
begin
  -- Ensure all the tasks exist
  insert into "graphile_worker"._private_tasks as tasks (identifier)
  select distinct spec.identifier
  from unnest(specs) spec
  on conflict do nothing;
  -- Ensure all the queues exist
  insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
  select distinct spec.queue_name
  from unnest(specs) spec
  where spec.queue_name is not null
  on conflict do nothing;
  -- Ensure any locked jobs have their key cleared - in the case of locked
  -- existing job create a new job instead as it must have already started
  -- executing (i.e. it's world state is out of date, and the fact add_job
  -- has been called again implies there's new information that needs to be
  -- acted upon).
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  from unnest(specs) spec
  where spec.job_key is not null
  and jobs.key = spec.job_key
  and is_available is not true;
  -- WARNING: this count is not 100% accurate; 'on conflict' clause will cause it to be an overestimate
  perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":' || array_length(specs, 1)::text || '}');
  -- TODO: is there a risk that a conflict could occur depending on the
  -- isolation level?
  return query insert into "graphile_worker"._private_jobs as jobs (
    job_queue_id,
    task_id,
    payload,
    run_at,
    max_attempts,
    key,
    priority,
    flags
  )
    select
      job_queues.id,
      tasks.id,
      coalesce(spec.payload, '{}'::json),
      coalesce(spec.run_at, now()),
      coalesce(spec.max_attempts, 25),
      spec.job_key,
      coalesce(spec.priority, 0),
      (
        select jsonb_object_agg(flag, true)
        from unnest(spec.flags) as item(flag)
      )
    from unnest(specs) spec
    inner join "graphile_worker"._private_tasks as tasks
    on tasks.identifier = spec.identifier
    left join "graphile_worker"._private_job_queues as job_queues
    on job_queues.queue_name = spec.queue_name
  on conflict (key) do update set
    job_queue_id = excluded.job_queue_id,
    task_id = excluded.task_id,
    payload =
      case
      when json_typeof(jobs.payload) = 'array' and json_typeof(excluded.payload) = 'array' then
        (jobs.payload::jsonb || excluded.payload::jsonb)::json
      else
        excluded.payload
      end,
    max_attempts = excluded.max_attempts,
    run_at = (case
      when job_key_preserve_run_at is true and jobs.attempts = 0 then jobs.run_at
      else excluded.run_at
    end),
    priority = excluded.priority,
    revision = jobs.revision + 1,
    flags = excluded.flags,
    -- always reset error/retry state
    attempts = 0,
    last_error = null,
    updated_at = now()
  where jobs.locked_at is null
  returning *;
end;
$$;
CREATE FUNCTION graphile_worker.complete_jobs(job_ids bigint[]) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  delete from "graphile_worker"._private_jobs as jobs
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < now() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION graphile_worker.force_unlock_workers(worker_ids text[]) RETURNS void
    LANGUAGE sql
    AS $$
update "graphile_worker"._private_jobs as jobs
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
update "graphile_worker"._private_job_queues as job_queues
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
$$;
CREATE FUNCTION graphile_worker.permanently_fail_jobs(job_ids bigint[], error_message text DEFAULT NULL::text) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      last_error = coalesce(error_message, 'Manually marked as failed'),
      attempts = max_attempts,
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION graphile_worker.remove_job(job_key text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql STRICT
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  -- Delete job if not locked
  delete from "graphile_worker"._private_jobs as jobs
    where key = job_key
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
  returning * into v_job;
  if not (v_job is null) then
    perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":-1}');
    return v_job;
  end if;
  -- Otherwise prevent job from retrying, and clear the key
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  where key = job_key
  returning * into v_job;
  return v_job;
end;
$$;
CREATE FUNCTION graphile_worker.reschedule_jobs(job_ids bigint[], run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, priority integer DEFAULT NULL::integer, attempts integer DEFAULT NULL::integer, max_attempts integer DEFAULT NULL::integer) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      run_at = coalesce(reschedule_jobs.run_at, jobs.run_at),
      priority = coalesce(reschedule_jobs.priority::smallint, jobs.priority),
      attempts = coalesce(reschedule_jobs.attempts::smallint, jobs.attempts),
      max_attempts = coalesce(reschedule_jobs.max_attempts::smallint, jobs.max_attempts),
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION public.note_listing_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  declare
    changed uuid;
  begin
    if tg_table_name = 'properties' then
      changed := coalesce(new.id, old.id);
    else
      changed := coalesce(new.property_id, old.property_id);
    end if;
    insert into listing_changes values (changed)
    on conflict (property_id) do update set changed_in = excluded.changed_in
    where listing_changes.changed_in <> excluded.changed_in;
    return null;
  end $$;
CREATE FUNCTION public.refuse_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin raise exception '% is append-only', tg_table_name; end
  $$;
CREATE TABLE graphile_worker._private_job_queues (
    id integer NOT NULL,
    queue_name text NOT NULL,
    locked_at timestamp with time zone,
    locked_by text,
    is_available boolean GENERATED ALWAYS AS ((locked_at IS NULL)) STORED NOT NULL,
    CONSTRAINT job_queues_queue_name_check CHECK ((length(queue_name) <= 128))
);
CREATE TABLE graphile_worker._private_known_crontabs (
    identifier text NOT NULL,
    known_since timestamp with time zone NOT NULL,
    last_execution timestamp with time zone
);
CREATE TABLE graphile_worker._private_tasks (
    id integer NOT NULL,
    identifier text NOT NULL,
    CONSTRAINT tasks_identifier_check CHECK ((length(identifier) <= 128))
);
ALTER TABLE graphile_worker._private_job_queues ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.job_queues_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE VIEW graphile_worker.jobs AS
 SELECT jobs.id,
    job_queues.queue_name,
    tasks.identifier AS task_identifier,
    jobs.priority,
    jobs.run_at,
    jobs.attempts,
    jobs.max_attempts,
    jobs.last_error,
    jobs.created_at,
    jobs.updated_at,
    jobs.key,
    jobs.locked_at,
    jobs.locked_by,
    jobs.revision,
    jobs.flags
   FROM ((graphile_worker._private_jobs jobs
     JOIN graphile_worker._private_tasks tasks ON ((tasks.id = jobs.task_id)))
     LEFT JOIN graphile_worker._private_job_queues job_queues ON ((job_queues.id = jobs.job_queue_id)));
ALTER TABLE graphile_worker._private_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.jobs_id_seq1
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE graphile_worker.migrations (
    id integer NOT NULL,
    ts timestamp with time zone DEFAULT now() NOT NULL,
    breaking boolean DEFAULT false NOT NULL
);
ALTER TABLE graphile_worker._private_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.booking_moves (
    id bigint NOT NULL,
    booking_id uuid NOT NULL,
    move text NOT NULL,
    reason text,
    made_at timestamp with time zone NOT NULL
);
ALTER TABLE public.booking_moves ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.booking_moves_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.bookings (
    id uuid NOT NULL,
    reference text NOT NULL,
    property_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    guest_id uuid NOT NULL,
    status text NOT NULL,
    check_in date NOT NULL,
    check_out date NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    slot_name text,
    guests integer NOT NULL,
    visitors integer NOT NULL,
    occasion text,
    contact_phone text,
    note text,
    property_name text NOT NULL,
    town text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    rules text NOT NULL,
    party_rules jsonb,
    policy text NOT NULL,
    instant_book boolean NOT NULL,
    breakdown jsonb NOT NULL,
    service_fee integer NOT NULL,
    total integer NOT NULL,
    owner_payout integer NOT NULL,
    idempotency_key text,
    request_digest text,
    order_id text NOT NULL,
    payment_id text,
    expires_at timestamp with time zone,
    check_order_at timestamp with time zone,
    cancelled_by text,
    reminded boolean DEFAULT false NOT NULL,
    earns_at timestamp with time zone,
    earned_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT paid_before_sold CHECK (((payment_id IS NOT NULL) OR (status = ANY (ARRAY['pending_payment'::text, 'expired'::text]))))
);
CREATE TABLE public.calendar_exports (
    property_id uuid NOT NULL,
    token text NOT NULL
);
CREATE TABLE public.calendar_sources (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    property_id uuid NOT NULL,
    name text NOT NULL,
    site text,
    sealed_address bytea,
    tried_at timestamp with time zone NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    settled_try integer DEFAULT 0 NOT NULL,
    failure text,
    synced_at timestamp with time zone,
    digest text,
    nights integer DEFAULT 0 NOT NULL,
    skipped text[] DEFAULT '{}'::text[] NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT calendar_sources_check CHECK (((sealed_address IS NULL) = (site IS NULL)))
);
CREATE TABLE public.clash_alerts (
    source_id uuid NOT NULL,
    stay_id uuid NOT NULL,
    during tstzrange NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
CREATE TABLE public.differences (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    gateway_id text NOT NULL,
    booking_id uuid,
    amount bigint NOT NULL,
    found_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone
);
CREATE TABLE public.google_identities (
    subject text NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.kept_emails (
    user_id uuid NOT NULL,
    sealed_email bytea NOT NULL
);
CREATE TABLE public.kyc (
    user_id uuid NOT NULL,
    status text NOT NULL,
    reason text,
    version integer DEFAULT 1 NOT NULL,
    identity_verified boolean DEFAULT false NOT NULL,
    legal_name text NOT NULL,
    sealed_pan bytea,
    id_kind text NOT NULL,
    id_document_key text,
    sealed_bank bytea NOT NULL,
    sealed_former_bank bytea,
    submitted_at timestamp with time zone NOT NULL,
    reviewed_at timestamp with time zone,
    CONSTRAINT kyc_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'verified'::text, 'rejected'::text])))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.ledger_entries (
    id bigint NOT NULL,
    kind text NOT NULL,
    debit text NOT NULL,
    credit text NOT NULL,
    amount bigint NOT NULL,
    booking_id uuid,
    owner_id uuid,
    source_id text,
    posted_at timestamp with time zone NOT NULL,
    CONSTRAINT ledger_entries_amount_check CHECK ((amount > 0)),
    CONSTRAINT ledger_entries_check CHECK ((credit <> debit))
);
ALTER TABLE public.ledger_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.listing_changes (
    property_id uuid NOT NULL,
    changed_in xid8 DEFAULT pg_current_xact_id() NOT NULL
);
CREATE TABLE public.night_prices (
    property_id uuid NOT NULL,
    date date NOT NULL,
    price integer NOT NULL,
    CONSTRAINT night_prices_price_check CHECK ((price > 0))
);
CREATE SEQUENCE public.notification_numbers
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.notification_settings (
    user_id uuid NOT NULL,
    choices jsonb NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT ((lpad(to_hex(nextval('public.notification_numbers'::regclass)), 12, '0'::text) || "right"((gen_random_uuid())::text, 23)))::uuid NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL,
    booking_id uuid,
    title text NOT NULL,
    body text NOT NULL,
    link text,
    read boolean DEFAULT false NOT NULL,
    mail_due boolean NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.occupancy (
    id bigint NOT NULL,
    property_id uuid NOT NULL,
    kind text NOT NULL,
    source_id uuid,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone,
    CONSTRAINT occupancy_check CHECK ((ends_at > starts_at)),
    CONSTRAINT occupancy_check1 CHECK (((expires_at IS NOT NULL) = (kind = 'hold'::text))),
    CONSTRAINT occupancy_kind_check CHECK ((kind = ANY (ARRAY['hold'::text, 'stay'::text, 'block'::text, 'own'::text, 'imported'::text])))
);
ALTER TABLE public.occupancy ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.occupancy_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.one_time_codes (
    key text NOT NULL,
    hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.own_bookings (
    id uuid NOT NULL,
    property_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    status text DEFAULT 'confirmed'::text NOT NULL,
    check_in date NOT NULL,
    check_out date NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    slot_id uuid,
    slot_name text,
    guest_name text NOT NULL,
    guest_phone text,
    note text,
    amount integer NOT NULL,
    advance integer NOT NULL,
    collected integer DEFAULT 0 NOT NULL,
    balance_due integer GENERATED ALWAYS AS (
CASE
    WHEN (status = 'confirmed'::text) THEN GREATEST(((amount - advance) - collected), 0)
    ELSE 0
END) STORED NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT own_bookings_check CHECK (((advance >= 0) AND (advance <= amount))),
    CONSTRAINT own_bookings_status_check CHECK ((status = ANY (ARRAY['confirmed'::text, 'cancelled'::text])))
);
CREATE TABLE public.owner_debts (
    owner_id uuid NOT NULL,
    amount bigint NOT NULL
);
CREATE TABLE public.payments (
    id text NOT NULL,
    order_id text,
    booking_id uuid,
    payer_id uuid,
    amount integer NOT NULL,
    refunded integer DEFAULT 0 NOT NULL,
    method text NOT NULL,
    captured_at timestamp with time zone NOT NULL,
    CONSTRAINT payments_amount_check CHECK ((amount > 0)),
    CONSTRAINT refunds_within_capture CHECK (((refunded >= 0) AND (refunded <= amount)))
);
CREATE TABLE public.payouts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    returned_repeat_id text,
    share integer NOT NULL,
    amount integer NOT NULL,
    deducted integer DEFAULT 0 NOT NULL,
    status text DEFAULT 'scheduled'::text NOT NULL,
    attempt_key text,
    attempts integer DEFAULT 0 NOT NULL,
    unanswered_at timestamp with time zone,
    sealed_bank bytea,
    gateway_id text,
    bank_reference text,
    failure text,
    held boolean DEFAULT false NOT NULL,
    taken_over_by uuid,
    check_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    sent_at timestamp with time zone,
    paid_at timestamp with time zone,
    CONSTRAINT payouts_amount_check CHECK ((amount >= 0)),
    CONSTRAINT payouts_status_check CHECK ((status = ANY (ARRAY['scheduled'::text, 'processing'::text, 'paid'::text, 'failed'::text, 'reversed'::text])))
);
CREATE TABLE public.photos (
    id uuid NOT NULL,
    property_id uuid NOT NULL,
    placeholder text NOT NULL,
    "position" integer NOT NULL,
    upload_key uuid
);
CREATE TABLE public.properties (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    status text DEFAULT 'draft'::text NOT NULL,
    reject_reason text,
    version integer DEFAULT 1 NOT NULL,
    submitted_at timestamp with time zone,
    approved_copy jsonb,
    stays_paused boolean DEFAULT false NOT NULL,
    suspended_from text,
    suspension_reason text,
    name text DEFAULT ''::text NOT NULL,
    type text DEFAULT 'farmhouse'::text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    town text DEFAULT ''::text NOT NULL,
    district text DEFAULT ''::text NOT NULL,
    state text DEFAULT ''::text NOT NULL,
    pin text DEFAULT ''::text NOT NULL,
    lat double precision DEFAULT 0 NOT NULL,
    lng double precision DEFAULT 0 NOT NULL,
    approx_lat double precision DEFAULT 0 NOT NULL,
    approx_lng double precision DEFAULT 0 NOT NULL,
    address text DEFAULT ''::text NOT NULL,
    directions text DEFAULT ''::text NOT NULL,
    contact_phone text DEFAULT ''::text NOT NULL,
    bedrooms integer DEFAULT 0 NOT NULL,
    bathrooms integer DEFAULT 0 NOT NULL,
    base_guests integer DEFAULT 0 NOT NULL,
    max_guests integer DEFAULT 0 NOT NULL,
    amenities text[] DEFAULT '{}'::text[] NOT NULL,
    rules text DEFAULT ''::text NOT NULL,
    weekday_price integer DEFAULT 0 NOT NULL,
    weekend_price integer DEFAULT 0 NOT NULL,
    cleaning_fee integer DEFAULT 0 NOT NULL,
    extra_guest_fee integer DEFAULT 0 NOT NULL,
    instant_book boolean DEFAULT false NOT NULL,
    policy text DEFAULT 'moderate'::text NOT NULL,
    max_visitors integer DEFAULT 0 NOT NULL,
    visitor_fee integer DEFAULT 0 NOT NULL,
    slots jsonb DEFAULT '[]'::jsonb NOT NULL,
    add_ons jsonb DEFAULT '[]'::jsonb NOT NULL,
    party_rules jsonb,
    stay_rules jsonb,
    cover_photo_id uuid,
    cover_placeholder text DEFAULT ''::text NOT NULL,
    rating_avg double precision DEFAULT 0 NOT NULL,
    rating_count integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT properties_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'in_review'::text, 'approved'::text, 'rejected'::text, 'paused'::text, 'suspended'::text])))
);
CREATE TABLE public.push_tickets (
    id text NOT NULL,
    sign_in_id uuid NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reconciliations (
    day date NOT NULL,
    started_at timestamp with time zone NOT NULL,
    done boolean DEFAULT false NOT NULL
);
CREATE TABLE public.refunds (
    id uuid NOT NULL,
    payment_id text NOT NULL,
    amount integer NOT NULL,
    cause text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    attempt_key text,
    attempts integer DEFAULT 1 NOT NULL,
    unanswered_at timestamp with time zone,
    gateway_id text,
    bank_reference text,
    failure text,
    taken_over_by uuid,
    check_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    done_at timestamp with time zone,
    CONSTRAINT refunds_amount_check CHECK ((amount > 0)),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'done'::text, 'failed'::text])))
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    property_id uuid NOT NULL,
    review_id uuid,
    reason text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    booking_id uuid NOT NULL,
    property_id uuid NOT NULL,
    guest_id uuid NOT NULL,
    guest_name text NOT NULL,
    stars integer NOT NULL,
    text text NOT NULL,
    reply text,
    hidden boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT reviews_stars_check CHECK (((stars >= 1) AND (stars <= 5)))
);
CREATE TABLE public.rsvps (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    trip_page_id uuid NOT NULL,
    friend text NOT NULL,
    name text NOT NULL,
    heads integer NOT NULL,
    repaid integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT rsvps_heads_check CHECK ((heads >= 0))
);
CREATE TABLE public.shortlists (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    organiser_id uuid NOT NULL,
    token text NOT NULL,
    title text NOT NULL,
    check_in date NOT NULL,
    check_out date,
    guests integer NOT NULL,
    property_ids uuid[] NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_ins (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    push_token text,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.staff_actions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    staff_id uuid NOT NULL,
    action text NOT NULL,
    subject_id text NOT NULL,
    concerns uuid[] NOT NULL,
    reason text,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.trip_pages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    booking_id uuid NOT NULL,
    token text,
    message text,
    organiser_heads integer NOT NULL,
    split_among text NOT NULL,
    upi_id text,
    erase_at timestamp with time zone NOT NULL,
    CONSTRAINT trip_pages_organiser_heads_check CHECK ((organiser_heads > 0))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_subject uuid DEFAULT gen_random_uuid() NOT NULL,
    name text DEFAULT ''::text NOT NULL,
    email text,
    phone text,
    phone_confirmed boolean DEFAULT false NOT NULL,
    roles text[] DEFAULT '{guest}'::text[] NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT users_check CHECK (((email IS NULL) = (deleted_at IS NOT NULL)))
);
CREATE TABLE public.votes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    shortlist_id uuid NOT NULL,
    friend text NOT NULL,
    name text NOT NULL,
    property_ids uuid[] NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.webhook_events (
    id text NOT NULL,
    event jsonb NOT NULL,
    received_at timestamp with time zone NOT NULL,
    processed_at timestamp with time zone
);
CREATE TABLE public.wishlist_items (
    user_id uuid NOT NULL,
    property_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES
	(46, NULL, 1, '{"id":"00000000-0015-4096-bde0-b78670535c2d"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-09 06:21:28.034392+00', '2027-01-09 06:21:28.65881+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-4da6-9d99-f8689853e5dd"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-09 06:21:28.034392+00', '2027-01-09 06:21:28.65881+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-4786-86e4-4e3301ea1190"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-09 06:21:28.564808+00', '2027-01-09 06:21:28.65881+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES
	(1, 'send-mail'),
	(3, 'process-webhook'),
	(6, 'send-push'),
	(10, 'refresh-feeds'),
	(11, 'pursue-payout'),
	(12, 'pursue-refund'),
	(15, 'remove-files'),
	(16, 'sweep:eraseKeptEmails'),
	(17, 'sweep:eraseKeptBankDetails'),
	(18, 'sweep:reconcile'),
	(19, 'sweep:processStalledEvents'),
	(20, 'sweep:forgetOldEvents'),
	(21, 'sweep:eraseEndedGroups'),
	(22, 'sweep:syncDueFeeds'),
	(23, 'sweep:checkDueOrders'),
	(24, 'sweep:lapseRequests'),
	(25, 'sweep:remindOfArrivals'),
	(26, 'sweep:completeStays'),
	(27, 'sweep:shareOutCancelledStays'),
	(28, 'sweep:queueDuePayouts'),
	(29, 'sweep:queueDueRefunds'),
	(30, 'sweep:readPushReceipts'),
	(31, 'sweep:clearExpiredCodes'),
	(32, 'sweep:clearExpiredSignIns'),
	(33, 'sweep:clearSpentLimits'),
	(34, 'sweep:releaseAbandonedJobs');
INSERT INTO graphile_worker.migrations VALUES
	(1, '2027-01-09 06:21:23.265989+00', true),
	(2, '2027-01-09 06:21:23.289429+00', false),
	(3, '2027-01-09 06:21:23.299378+00', true),
	(4, '2027-01-09 06:21:23.306271+00', false),
	(5, '2027-01-09 06:21:23.312223+00', false),
	(6, '2027-01-09 06:21:23.320401+00', false),
	(7, '2027-01-09 06:21:23.331379+00', false),
	(8, '2027-01-09 06:21:23.340296+00', false),
	(9, '2027-01-09 06:21:23.356285+00', false),
	(10, '2027-01-09 06:21:23.365914+00', false),
	(11, '2027-01-09 06:21:23.371821+00', true),
	(12, '2027-01-09 06:21:23.446968+00', false),
	(13, '2027-01-09 06:21:23.454161+00', true),
	(14, '2027-01-09 06:21:23.462354+00', true),
	(15, '2027-01-09 06:21:23.469608+00', false),
	(16, '2027-01-09 06:21:23.474024+00', true),
	(17, '2027-01-09 06:21:23.483162+00', false),
	(18, '2027-01-09 06:21:23.491057+00', false),
	(19, '2027-01-09 06:21:23.49829+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, '6b96c308-25f2-474a-936f-66b955a0911e', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, '6b96c308-25f2-474a-936f-66b955a0911e', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, '9fd46cfe-e961-42a2-9de1-8429a1b0e579', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, 'a1c60ff9-b843-459a-aca0-1670d3b154b4', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('d8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'TSHMWTQBS', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_d98c748bf1a0c0', 'pay_05a797967163ed', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00'),
	('6b96c308-25f2-474a-936f-66b955a0911e', 'PXRDH7NBK', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '75f5df3e-e335-43e8-b444-d53ff279895c', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_ee1fcd32c3f627', 'pay_6b81252d84ebc9', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('9fd46cfe-e961-42a2-9de1-8429a1b0e579', 'M7GJHTPRX', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_70c0011f0c0e10', 'pay_c13e81e10ec2ce', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'YXYZ8DQ45', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_0b63c52d759a09', 'pay_01b37b126e589b', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('a1c60ff9-b843-459a-aca0-1670d3b154b4', 'TVPSK6626', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_92919a024d1940', 'pay_5b3f5af4f71959', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('3d811897-b0c0-4ef3-85d4-932fa9decb19', 'PFDJT5TW4', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_9f3bb4cf2fc57c', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.calendar_exports VALUES
	('abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'phQcqorl7zcn18jei7Y4Qsbm4WlcFsvq');
INSERT INTO public.calendar_sources VALUES
	('5a828056-68df-412e-8996-42c2e3edaada', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'Airbnb', '127.0.0.1', '\x707675857236bb7dbd07b13d58ddf113af5a92a81c63b7d0a7adf6b49a578df581e1333da077c2952a8836e782f01fccd1d3f7a76a7b25ed438e862f6a72e0a471928e1b7d6b494388ad9505bf74842d351e29acbb12bb832cc53443d264ad', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('5a828056-68df-412e-8996-42c2e3edaada', '5a148f73-9171-4d5e-af76-a999d138bae4', '["2027-04-01 06:30:00+00","2027-04-03 04:30:00+00")', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('63642b14-cd01-41a7-b517-9c16289acaa6', 'payment_missed', 'pay_15cd9bce567998', NULL, 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d');
INSERT INTO public.kept_emails VALUES
	('75f5df3e-e335-43e8-b444-d53ff279895c', '\x70767585d706bbfad4d1476cc05d09ea7c597ff399e062d9dc498c3610a8759152b85432b8fffd66284a58ed164bc4afae33be184791b271bf');
INSERT INTO public.kyc VALUES
	('dc8852f2-1135-4550-b317-9f2b0a00ae45', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x7076758537a8d1826632200feef9962f70b658c0f19cdc52750a85fe8d526087d9e5e255cfe00bf9fa73', 'masked_aadhaar', 'documents/cc3fbae177b1c0a5e3b20cdc78f9e276779f5157eace0e35', '\x707675851f586e1f30cc2a87b2aa4cfc7105fddef17e97e7da94341dd9fc8f80415c983469ca38505239a00ba0a63a671051986d09fb3c812b8c68a6a1904d2cfb9a747054d702d6f81388b6ea91a17fb3b52c788d9b41752e9b18f91d470722fa62fb4eab2c5aa32c200957a60e', NULL, '2027-01-04 04:30:00+00', NULL),
	('82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'verified', NULL, 1, true, 'Meera Reddy', '\x707675851c039dcf2f59095cc94a046777968edd12810886130f70ee3eeccb313884db3de51f11d4d8b9', 'masked_aadhaar', 'documents/8efb756fdcc79ee9074cc5af2809565ea687bf601451d06e', '\x707675851cca36c7d02b3918088a7c1186d8763284ba8ee616f9e709cb745cf1a54809ffd6e2872cd0301341c8454c65948c3f56318f53383bf9d97d599dc8dc0bb35d799b50427bbd3ef853fdef337bf8da6aeecf0dce3a0faf5ac825baf13563881c53239dd7aad55149d2c2f1', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-09T06:21:23.643Z'),
	('002-accounts', '2027-01-09T06:21:23.678Z'),
	('003-ledger', '2027-01-09T06:21:23.698Z'),
	('004-audit', '2027-01-09T06:21:23.713Z'),
	('005-notifications', '2027-01-09T06:21:23.736Z'),
	('006-kyc', '2027-01-09T06:21:23.745Z'),
	('007-listings', '2027-01-09T06:21:23.779Z'),
	('008-payments', '2027-01-09T06:21:23.807Z'),
	('009-calendar', '2027-01-09T06:21:23.882Z'),
	('010-payouts', '2027-01-09T06:21:23.903Z'),
	('011-bookings', '2027-01-09T06:21:23.949Z'),
	('012-own-bookings', '2027-01-09T06:21:23.963Z'),
	('013-search', '2027-01-09T06:21:23.970Z'),
	('014-reviews', '2027-01-09T06:21:23.986Z'),
	('015-wishlist', '2027-01-09T06:21:23.994Z'),
	('016-calendar-sync', '2027-01-09T06:21:24.021Z'),
	('017-groups', '2027-01-09T06:21:24.056Z'),
	('018-webhooks', '2027-01-09T06:21:24.066Z'),
	('019-staff', '2027-01-09T06:21:24.084Z'),
	('020-privacy', '2027-01-09T06:21:24.090Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', NULL, 'pay_05a797967163ed', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', NULL, 'pay_01b37b126e589b', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_15cd9bce567998', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', NULL, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'pout_68d8757191b46b', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', NULL, 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', NULL, '62a39c93-24a2-45b2-a5ca-b1070bdbf8b6', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', NULL, 'rfnd_171fbf3e003d83', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, '6b96c308-25f2-474a-936f-66b955a0911e', NULL, 'pay_6b81252d84ebc9', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, '6b96c308-25f2-474a-936f-66b955a0911e', NULL, '5e7c55a0-d978-44ce-aa9f-63315cf39e9e', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, '9fd46cfe-e961-42a2-9de1-8429a1b0e579', NULL, 'pay_c13e81e10ec2ce', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, 'a1c60ff9-b843-459a-aca0-1670d3b154b4', NULL, 'pay_5b3f5af4f71959', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('df8770d2-ba19-49c3-920e-9ffce9ce893d', '425523'),
	('abdc3611-5832-44a2-9f43-4e85e93f8e3b', '425801');
INSERT INTO public.night_prices VALUES
	('abdc3611-5832-44a2-9f43-4e85e93f8e3b', '2027-03-22', 1500000),
	('abdc3611-5832-44a2-9f43-4e85e93f8e3b', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('578c8dd2-a7e0-43e0-8a98-32b145d0b75d', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-456b-855c-cf1efb9118d6', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-4de3-b58a-4314fcf13f67', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/abdc3611-5832-44a2-9f43-4e85e93f8e3b', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-4bdd-825e-5b6a12d57611', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'booking_confirmed', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is TSHMWTQBS. Open your trip for directions.', '/trips/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-4ac5-b3fb-1ff81834f448', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_confirmed', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-4a20-be0e-e6f202e823e7', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'booking_confirmed', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is YXYZ8DQ45. Open your trip for directions.', '/trips/c84d9aa9-eaa6-4d82-929f-5b256cc4c919', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-419e-baf9-2b407efd0ca2', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_confirmed', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/c84d9aa9-eaa6-4d82-929f-5b256cc4c919', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-4844-a3e1-97f326d8bd92', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'booking_completed', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-41b8-8f55-fc61582f66a2', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_completed', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-4f1f-88a5-1894e6ffdb2c', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'payout_paid', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-4418-8d04-fe4397723694', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'booking_completed', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/c84d9aa9-eaa6-4d82-929f-5b256cc4c919', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-44ed-9768-c44b6f03b564', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_completed', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/c84d9aa9-eaa6-4d82-929f-5b256cc4c919', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-46d5-89a4-15660cc2ba9e', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'payout_failed', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/c84d9aa9-eaa6-4d82-929f-5b256cc4c919', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-430d-9abc-6ff9fade22ae', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'review_received', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-4336-ba05-dfedaf5c9f14', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'refund_by_staff', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'We are refunding ₹1,000.00', 'This is for booking TSHMWTQBS at Mango Grove Farm.', '/trips/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-4623-84b0-f4f2143d26f5', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'refund_by_staff', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'We refunded a guest ₹1,000.00', 'This is for booking TSHMWTQBS at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-43ce-bb8e-c6bcbdc68a05', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'refund_done', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/d8b10ffc-5be3-49fc-b386-8eb245e9eb67', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0012-496e-b50b-05255692832c', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_confirmed', '6b96c308-25f2-474a-936f-66b955a0911e', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/6b96c308-25f2-474a-936f-66b955a0911e', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0014-4034-ba32-1baae98e1d09', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_cancelled_by_guest', '6b96c308-25f2-474a-936f-66b955a0911e', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/6b96c308-25f2-474a-936f-66b955a0911e', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-4096-bde0-b78670535c2d', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'booking_confirmed', '9fd46cfe-e961-42a2-9de1-8429a1b0e579', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is M7GJHTPRX. Open your trip for directions.', '/trips/9fd46cfe-e961-42a2-9de1-8429a1b0e579', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-4da6-9d99-f8689853e5dd', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_confirmed', '9fd46cfe-e961-42a2-9de1-8429a1b0e579', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/9fd46cfe-e961-42a2-9de1-8429a1b0e579', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0017-4550-bec6-0333e968929f', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'booking_requested', 'a1c60ff9-b843-459a-aca0-1670d3b154b4', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/a1c60ff9-b843-459a-aca0-1670d3b154b4', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0018-4e05-b638-699e911a12ab', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'booking_requested', 'a1c60ff9-b843-459a-aca0-1670d3b154b4', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/a1c60ff9-b843-459a-aca0-1670d3b154b4', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0019-4786-86e4-4e3301ea1190', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has the nights of Thu 1 and Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/5a148f73-9171-4d5e-af76-a999d138bae4', false, true, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'stay', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'stay', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'stay', '9fd46cfe-e961-42a2-9de1-8429a1b0e579', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'stay', 'a1c60ff9-b843-459a-aca0-1670d3b154b4', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'hold', '3d811897-b0c0-4ef3-85d4-932fa9decb19', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'own', '5a148f73-9171-4d5e-af76-a999d138bae4', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'imported', '5a828056-68df-412e-8996-42c2e3edaada', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', 'oy_si9iLwtd-qFglcK_zT6WIUTh4LaD_gyn88P92QCg', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('5a148f73-9171-4d5e-af76-a999d138bae4', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('82e98149-aeef-4bf2-8a80-3f97bf94d04e', 90000);
INSERT INTO public.payments VALUES
	('pay_01b37b126e589b', 'order_0b63c52d759a09', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_15cd9bce567998', 'order_3d01a04a262068', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_05a797967163ed', 'order_d98c748bf1a0c0', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_6b81252d84ebc9', 'order_ee1fcd32c3f627', '6b96c308-25f2-474a-936f-66b955a0911e', '75f5df3e-e335-43e8-b444-d53ff279895c', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_c13e81e10ec2ce', 'order_70c0011f0c0e10', '9fd46cfe-e961-42a2-9de1-8429a1b0e579', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_5b3f5af4f71959', 'order_92919a024d1940', 'a1c60ff9-b843-459a-aca0-1670d3b154b4', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('4443f024-4d92-4271-a113-079aa3d0a20c', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'c84d9aa9-eaa6-4d82-929f-5b256cc4c919', NULL, 1170000, 1170000, 0, 'failed', '4443f0244d924271a113079aa3d0a20c-1', 1, '2027-01-11 06:30:00+00', NULL, 'pout_3dde86b9980699', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('c16fa3e3-1a59-4b75-9cef-4d1070436a9f', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', NULL, 720000, 810000, 0, 'paid', 'c16fa3e31a594b759cef4d1070436a9f-1', 1, '2027-01-07 06:30:00+00', NULL, 'pout_68d8757191b46b', '392029143108', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('9266e804-5671-42a1-bdd6-b30cccd7c10a', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('b688c806-ba5f-4065-9186-904cdf13b9e3', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('c0d3beeb-c88c-4873-a161-fc935a209462', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('a73168bc-721a-4c6c-88ff-915bbbd0fed5', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('2c0108a4-a05f-4dc1-ad9b-b2e63a643306', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('832055cb-a698-4cc3-b9fa-7519689026cf', 'df8770d2-ba19-49c3-920e-9ffce9ce893d', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('268c1b52-7c97-489c-811f-f95039384eae', 'df8770d2-ba19-49c3-920e-9ffce9ce893d', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('26d08b1e-b0ce-40e9-b89a-f614a1eb7726', 'df8770d2-ba19-49c3-920e-9ffce9ce893d', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('d3ec9b7b-f8ac-4829-89ea-79a0092778c4', 'df8770d2-ba19-49c3-920e-9ffce9ce893d', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('b31d9b3d-ecec-4992-866e-f9c129ecdeae', 'df8770d2-ba19-49c3-920e-9ffce9ce893d', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('df8770d2-ba19-49c3-920e-9ffce9ce893d', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.326, 78.283, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, '832055cb-a698-4cc3-b9fa-7519689026cf', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('abdc3611-5832-44a2-9f43-4e85e93f8e3b', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["9266e804-5671-42a1-bdd6-b30cccd7c10a", "b688c806-ba5f-4065-9186-904cdf13b9e3", "c0d3beeb-c88c-4873-a161-fc935a209462", "a73168bc-721a-4c6c-88ff-915bbbd0fed5", "2c0108a4-a05f-4dc1-ad9b-b2e63a643306"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.331, 78.276, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', '9266e804-5671-42a1-bdd6-b30cccd7c10a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('ca2d8944-85b3-4b0d-afcb-c1a2e33bb377', '559c407e-0829-4c40-8507-84fe0e61e107', '2027-01-11 06:33:00+00'),
	('45d41b83-e880-4760-8f66-bae58259ad73', '559c407e-0829-4c40-8507-84fe0e61e107', '2027-01-11 06:36:00+00'),
	('b6a7f1f1-8c50-4afb-b4cb-0844b8560f8b', '559c407e-0829-4c40-8507-84fe0e61e107', '2027-01-11 06:39:00+00'),
	('561ee8e4-66e5-49e0-b656-3299569f4f1d', '559c407e-0829-4c40-8507-84fe0e61e107', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('jV_J5ZodtzSrMq7jx2gZ19taEGgjZAVku8l1hdV5xT4', 1, '2027-01-12 06:33:00+00'),
	('tTYIRE7np_SEB6Gi5BcvptOc2PHJ2UzVPzrlX2Q-Rnw', 1, '2027-01-11 06:40:00+00'),
	('0cwifMPJ_QDhUCAVKNkHn9ik1khOM9__z1o8x57wwoc', 1, '2027-01-11 06:40:00+00'),
	('a4otJKtCtEE4fjsLNrK0cxRgWfXuxp9OM9Xll3ctfKM', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('twCL67uQyVBcl8FyzbIfroS_-_K9up7LsP-M18KfVuQ', 1, '2027-01-11 06:49:00+00'),
	('sdtL4dKXFAqReNNIJci1dyycMeyYL_MFVqAcq09NCuk', 1, '2027-01-11 06:49:00+00'),
	('yfUZttW7UFeI0LbMN6vtIAzpqgNXppDybVgL7DKNKiY', 1, '2027-01-11 06:54:00+00'),
	('xi6jm-071eXNqWgENlYqzFbofLEml1TuAVHwoOo7c8M', 1, '2027-01-11 06:54:00+00'),
	('zgy7CO52n4j5yfP4ox2QT5R081OnZdAtUjnz7GU0az4', 1, '2027-01-12 06:39:00+00');
INSERT INTO public.reconciliations VALUES
	('2027-01-06', '2027-01-06 18:30:00+00', true),
	('2027-01-07', '2027-01-07 06:30:00+00', true),
	('2027-01-10', '2027-01-10 18:30:00+00', true),
	('2027-01-11', '2027-01-11 06:30:00+00', true);
INSERT INTO public.refunds VALUES
	('62a39c93-24a2-45b2-a5ca-b1070bdbf8b6', 'pay_05a797967163ed', 100000, 'staff', 'done', '62a39c9324a245b2a5cab1070bdbf8b6-1', 1, '2027-01-11 06:33:00+00', 'rfnd_171fbf3e003d83', '936847901564', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('5e7c55a0-d978-44ce-aa9f-63315cf39e9e', 'pay_6b81252d84ebc9', 945000, 'ended', 'failed', '5e7c55a0d97844ceaa9f63315cf39e9e-1', 1, '2027-01-11 06:36:00+00', 'rfnd_077c95ece30e26', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('222cbf61-4381-4acb-9e6c-8e3e63ae3315', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '3147071d-a106-47d5-8af4-4d29b66f620f', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('3147071d-a106-47d5-8af4-4d29b66f620f', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('08893e83-e651-4df2-8396-4466eca84f5e', '31ecdd86-e8c5-4b31-911e-29f178823e7f', 'DdKQqAUIFEqhB7Ehr_pzryLbgbJfIgKDl6HhPlJBD6s', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('0aa4c288-5063-4d8e-a6b4-894a1d91fc40', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', '468f17e8b52290f4b7e1f4d59fef3994', 'Holi', '2027-04-11', '2027-04-13', 8, '{abdc3611-5832-44a2-9f43-4e85e93f8e3b}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('9136e08e-9848-47d8-9c69-cdc3551592f6', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('28730e9d-d5bd-47a6-b7c2-f66987160b17', 'dc8852f2-1135-4550-b317-9f2b0a00ae45', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('6dcefa02-f26a-4fd4-8a2e-42d690ba81da', '55c1f50e-1035-49f2-9290-34d83fc95325', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('d63bd469-4a66-431f-b150-bb6e36b9c6b7', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('559c407e-0829-4c40-8507-84fe0e61e107', '578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('456da69b-41cb-4e46-a620-bee823ad387f', '55c1f50e-1035-49f2-9290-34d83fc95325', 'Verified the KYC', '82e98149-aeef-4bf2-8a80-3f97bf94d04e', '{82e98149-aeef-4bf2-8a80-3f97bf94d04e}', NULL, '2027-01-04 04:30:00+00'),
	('8066435b-3c29-479e-8844-a18a23924168', '55c1f50e-1035-49f2-9290-34d83fc95325', 'Approved the listing', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '{82e98149-aeef-4bf2-8a80-3f97bf94d04e}', NULL, '2027-01-04 04:30:00+00'),
	('355c938a-ff7b-4fb8-adcb-cf2d21e68fc6', '55c1f50e-1035-49f2-9290-34d83fc95325', 'Refunded ₹1,000.00', 'd8b10ffc-5be3-49fc-b386-8eb245e9eb67', '{578c8dd2-a7e0-43e0-8a98-32b145d0b75d,82e98149-aeef-4bf2-8a80-3f97bf94d04e}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('31ecdd86-e8c5-4b31-911e-29f178823e7f', '9fd46cfe-e961-42a2-9de1-8429a1b0e579', 'febe05cfd680be9e5deea6d6ab3ae7c8', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('55c1f50e-1035-49f2-9290-34d83fc95325', '883b6e07-1de5-4763-8112-377c03c8e459', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('dc8852f2-1135-4550-b317-9f2b0a00ae45', '979daab6-9d29-4e7e-bd2e-904db0093db8', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('82e98149-aeef-4bf2-8a80-3f97bf94d04e', 'ea69fab6-265f-43dd-bb5f-640c318a9a4c', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('75f5df3e-e335-43e8-b444-d53ff279895c', '9c754210-9bfe-46e3-951f-0a47764e2b79', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'c6400001-585f-43e0-a89c-282d242bf98a', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('a5034f70-1596-448c-af0a-532edf1a762e', '0aa4c288-5063-4d8e-a6b4-894a1d91fc40', 'R573ojDk4bQ6GciOx-1KiOLbq7Z3xUc5Kf1oy0UaJWA', 'Kiran', '{abdc3611-5832-44a2-9f43-4e85e93f8e3b}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_edb2c3b61bde73', '{"id": "evt_edb2c3b61bde73", "kind": "payment", "payment": {"id": "pay_05a797967163ed", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_d98c748bf1a0c0", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_90d5d4259e8006', '{"id": "evt_90d5d4259e8006", "kind": "payment", "payment": {"id": "pay_05a797967163ed", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_d98c748bf1a0c0", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_d18fd2be8f42f3', '{"id": "evt_d18fd2be8f42f3", "kind": "payment", "payment": {"id": "pay_05a797967163ed", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_d98c748bf1a0c0", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_c2164cef2eb0d1', '{"id": "evt_c2164cef2eb0d1", "kind": "payment", "payment": {"id": "pay_01b37b126e589b", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_0b63c52d759a09", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_ba4d9e8510313f', '{"id": "evt_ba4d9e8510313f", "kind": "payment", "payment": {"id": "pay_01b37b126e589b", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_0b63c52d759a09", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_f2e81f4d1a90e0', '{"id": "evt_f2e81f4d1a90e0", "kind": "payment", "payment": {"id": "pay_01b37b126e589b", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_0b63c52d759a09", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_10754cfbadff30', '{"id": "evt_10754cfbadff30", "kind": "payout", "payout": {"id": "pout_68d8757191b46b", "amount": 810000, "status": "processing", "reference": "c16fa3e31a594b759cef4d1070436a9f-1", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_31a82e9ef83e50', '{"id": "evt_31a82e9ef83e50", "kind": "payout", "payout": {"id": "pout_68d8757191b46b", "amount": 810000, "status": "paid", "reference": "c16fa3e31a594b759cef4d1070436a9f-1", "bankReference": "392029143108", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_f03e5a0131feba', '{"id": "evt_f03e5a0131feba", "kind": "payout", "payout": {"id": "pout_3dde86b9980699", "amount": 1170000, "status": "processing", "reference": "4443f0244d924271a113079aa3d0a20c-1", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_64379440ec0932', '{"id": "evt_64379440ec0932", "kind": "payout", "payout": {"id": "pout_3dde86b9980699", "amount": 1170000, "status": "failed", "reference": "4443f0244d924271a113079aa3d0a20c-1", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_e94f2b93688279', '{"id": "evt_e94f2b93688279", "kind": "refund", "refund": {"id": "rfnd_171fbf3e003d83", "amount": 100000, "status": "processed", "receipt": "62a39c9324a245b2a5cab1070bdbf8b6-1", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_05a797967163ed", "bankReference": "936847901564"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_877eee15d6f1bd', '{"id": "evt_877eee15d6f1bd", "kind": "payment", "payment": {"id": "pay_6b81252d84ebc9", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_ee1fcd32c3f627", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_e2704fe5b6f90b', '{"id": "evt_e2704fe5b6f90b", "kind": "payment", "payment": {"id": "pay_6b81252d84ebc9", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_ee1fcd32c3f627", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_edf73cea30b837', '{"id": "evt_edf73cea30b837", "kind": "payment", "payment": {"id": "pay_6b81252d84ebc9", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_ee1fcd32c3f627", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_dd34c0f2ed2f72', '{"id": "evt_dd34c0f2ed2f72", "kind": "refund", "refund": {"id": "rfnd_077c95ece30e26", "amount": 945000, "status": "failed", "receipt": "5e7c55a0d97844ceaa9f63315cf39e9e-1", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_6b81252d84ebc9", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_8be59ff0d372cd', '{"id": "evt_8be59ff0d372cd", "kind": "payment", "payment": {"id": "pay_c13e81e10ec2ce", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_70c0011f0c0e10", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_e1c29060ffe962', '{"id": "evt_e1c29060ffe962", "kind": "payment", "payment": {"id": "pay_c13e81e10ec2ce", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_70c0011f0c0e10", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_2b8a330a742605', '{"id": "evt_2b8a330a742605", "kind": "payment", "payment": {"id": "pay_c13e81e10ec2ce", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_70c0011f0c0e10", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_60a6e7748c41df', '{"id": "evt_60a6e7748c41df", "kind": "payment", "payment": {"id": "pay_5b3f5af4f71959", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_92919a024d1940", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_d05c01dd1b3682', '{"id": "evt_d05c01dd1b3682", "kind": "payment", "payment": {"id": "pay_5b3f5af4f71959", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_92919a024d1940", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_fde8091e992dcc', '{"id": "evt_fde8091e992dcc", "kind": "payment", "payment": {"id": "pay_5b3f5af4f71959", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_92919a024d1940", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('578c8dd2-a7e0-43e0-8a98-32b145d0b75d', 'abdc3611-5832-44a2-9f43-4e85e93f8e3b', '2027-01-04 04:30:00+00');
SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);
SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 54, true);
SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 496, true);
SELECT pg_catalog.setval('public.booking_moves_id_seq', 8, true);
SELECT pg_catalog.setval('public.ledger_entries_id_seq', 16, true);
SELECT pg_catalog.setval('public.notification_numbers', 25, true);
SELECT pg_catalog.setval('public.occupancy_id_seq', 14, true);
ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_pkey1 PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_queue_name_key UNIQUE (queue_name);
ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_key_key1 UNIQUE (key);
ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_pkey1 PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_known_crontabs
    ADD CONSTRAINT known_crontabs_pkey PRIMARY KEY (identifier);
ALTER TABLE ONLY graphile_worker.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_identifier_key UNIQUE (identifier);
ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.booking_moves
    ADD CONSTRAINT booking_moves_pkey PRIMARY KEY (booking_id, id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_order_id_key UNIQUE (order_id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_reference_key UNIQUE (reference);
ALTER TABLE ONLY public.calendar_exports
    ADD CONSTRAINT calendar_exports_pkey PRIMARY KEY (property_id);
ALTER TABLE ONLY public.calendar_exports
    ADD CONSTRAINT calendar_exports_token_key UNIQUE (token);
ALTER TABLE ONLY public.calendar_sources
    ADD CONSTRAINT calendar_sources_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.clash_alerts
    ADD CONSTRAINT clash_alerts_pkey PRIMARY KEY (source_id, stay_id, during);
ALTER TABLE ONLY public.differences
    ADD CONSTRAINT differences_gateway_id_kind_key UNIQUE (gateway_id, kind);
ALTER TABLE ONLY public.differences
    ADD CONSTRAINT differences_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.google_identities
    ADD CONSTRAINT google_identities_pkey PRIMARY KEY (subject);
ALTER TABLE ONLY public.kept_emails
    ADD CONSTRAINT kept_emails_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.kyc
    ADD CONSTRAINT kyc_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.listing_changes
    ADD CONSTRAINT listing_changes_pkey PRIMARY KEY (property_id);
ALTER TABLE ONLY public.night_prices
    ADD CONSTRAINT night_prices_pkey PRIMARY KEY (property_id, date) INCLUDE (price);
ALTER TABLE ONLY public.occupancy
    ADD CONSTRAINT no_night_sold_twice EXCLUDE USING gist (property_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE ((kind <> 'imported'::text));
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.occupancy
    ADD CONSTRAINT occupancy_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.one_time_codes
    ADD CONSTRAINT one_time_codes_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.own_bookings
    ADD CONSTRAINT own_bookings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.owner_debts
    ADD CONSTRAINT owner_debts_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_booking_id_returned_repeat_id_key UNIQUE NULLS NOT DISTINCT (booking_id, returned_repeat_id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_gateway_id_key UNIQUE (gateway_id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT posted_once UNIQUE (source_id, kind);
ALTER TABLE ONLY public.properties
    ADD CONSTRAINT properties_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tickets
    ADD CONSTRAINT push_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reconciliations
    ADD CONSTRAINT reconciliations_pkey PRIMARY KEY (day);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_gateway_id_key UNIQUE (gateway_id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_booking_id_key UNIQUE (booking_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rsvps
    ADD CONSTRAINT rsvps_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rsvps
    ADD CONSTRAINT rsvps_trip_page_id_friend_key UNIQUE (trip_page_id, friend);
ALTER TABLE ONLY public.shortlists
    ADD CONSTRAINT shortlists_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shortlists
    ADD CONSTRAINT shortlists_token_key UNIQUE (token);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trip_pages
    ADD CONSTRAINT trip_pages_booking_id_key UNIQUE (booking_id);
ALTER TABLE ONLY public.trip_pages
    ADD CONSTRAINT trip_pages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trip_pages
    ADD CONSTRAINT trip_pages_token_key UNIQUE (token);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_subject_key UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_shortlist_id_friend_key UNIQUE (shortlist_id, friend);
ALTER TABLE ONLY public.webhook_events
    ADD CONSTRAINT webhook_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.wishlist_items
    ADD CONSTRAINT wishlist_items_pkey PRIMARY KEY (property_id, user_id);
CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);
CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));
CREATE INDEX bookings_check_order_at_idx ON public.bookings USING btree (check_order_at) WHERE (check_order_at IS NOT NULL);
CREATE INDEX bookings_check_out_idx ON public.bookings USING btree (check_out) WHERE (status = 'confirmed'::text);
CREATE INDEX bookings_contact_phone_idx ON public.bookings USING btree (contact_phone);
CREATE INDEX bookings_earns_at_idx ON public.bookings USING btree (earns_at) WHERE (earns_at IS NOT NULL);
CREATE INDEX bookings_expires_at_idx ON public.bookings USING btree (expires_at) WHERE (status = 'requested'::text);
CREATE UNIQUE INDEX bookings_guest_id_idempotency_key_idx ON public.bookings USING btree (guest_id, idempotency_key) WHERE (idempotency_key IS NOT NULL);
CREATE INDEX bookings_guest_id_starts_at_id_idx ON public.bookings USING btree (guest_id, starts_at, id);
CREATE INDEX bookings_owner_id_expires_at_id_idx ON public.bookings USING btree (owner_id, expires_at, id) WHERE (status = 'requested'::text);
CREATE INDEX bookings_owner_id_status_starts_at_id_check_out_owner_payou_idx ON public.bookings USING btree (owner_id, status, starts_at, id) INCLUDE (check_out, owner_payout) WHERE (payment_id IS NOT NULL);
CREATE INDEX bookings_property_id_starts_at_id_idx ON public.bookings USING btree (property_id, starts_at, id);
CREATE INDEX bookings_starts_at_idx ON public.bookings USING btree (starts_at) WHERE ((status = 'confirmed'::text) AND (NOT reminded));
CREATE INDEX calendar_sources_property_id_idx ON public.calendar_sources USING btree (property_id);
CREATE INDEX calendar_sources_tried_at_idx ON public.calendar_sources USING btree (tried_at) WHERE (site IS NOT NULL);
CREATE INDEX google_identities_user_id_idx ON public.google_identities USING btree (user_id);
CREATE INDEX kyc_submitted_at_user_id_idx ON public.kyc USING btree (submitted_at, user_id) WHERE (status = 'pending'::text);
CREATE INDEX ledger_entries_booking_id_idx ON public.ledger_entries USING btree (booking_id);
CREATE INDEX ledger_entries_owner_id_idx ON public.ledger_entries USING btree (owner_id) WHERE (owner_id IS NOT NULL);
CREATE INDEX ledger_entries_posted_at_id_idx ON public.ledger_entries USING btree (posted_at, id);
CREATE INDEX listing_changes_changed_in_idx ON public.listing_changes USING btree (changed_in);
CREATE INDEX notifications_user_id_created_at_id_idx ON public.notifications USING btree (user_id, created_at, id);
CREATE INDEX notifications_user_id_id_idx ON public.notifications USING btree (user_id, id) WHERE (NOT read);
CREATE INDEX occupancy_property_id_ends_at_starts_at_expires_at_idx ON public.occupancy USING btree (property_id, ends_at) INCLUDE (starts_at, expires_at);
CREATE INDEX occupancy_source_id_idx ON public.occupancy USING btree (source_id);
CREATE UNIQUE INDEX one_file_a_property ON public.calendar_sources USING btree (property_id) WHERE (site IS NULL);
CREATE UNIQUE INDEX one_open_report ON public.reports USING btree (reporter_id, COALESCE(review_id, property_id)) WHERE (closed_at IS NULL);
CREATE INDEX own_bookings_owner_id_check_in_idx ON public.own_bookings USING btree (owner_id, check_in) WHERE (balance_due > 0);
CREATE INDEX own_bookings_owner_id_starts_at_id_idx ON public.own_bookings USING btree (owner_id, starts_at, id);
CREATE INDEX own_bookings_property_id_idx ON public.own_bookings USING btree (property_id);
CREATE INDEX payments_booking_id_idx ON public.payments USING btree (booking_id);
CREATE INDEX payments_captured_at_idx ON public.payments USING btree (captured_at);
CREATE INDEX payments_payer_id_idx ON public.payments USING btree (payer_id);
CREATE INDEX payouts_check_at_idx ON public.payouts USING btree (check_at) WHERE (check_at IS NOT NULL);
CREATE INDEX payouts_owner_id_amount_idx ON public.payouts USING btree (owner_id) INCLUDE (amount) WHERE (status <> 'paid'::text);
CREATE INDEX payouts_owner_id_created_at_id_idx ON public.payouts USING btree (owner_id, created_at, id);
CREATE INDEX photos_property_id_position_idx ON public.photos USING btree (property_id, "position");
CREATE INDEX properties_created_at_id_idx ON public.properties USING btree (created_at, id) WHERE (status = 'suspended'::text);
CREATE INDEX properties_name_idx ON public.properties USING gin (name public.gin_trgm_ops);
CREATE INDEX properties_owner_id_created_at_id_idx ON public.properties USING btree (owner_id, created_at, id);
CREATE INDEX properties_submitted_at_id_idx ON public.properties USING btree (submitted_at, id) WHERE (status = 'in_review'::text);
CREATE INDEX push_tickets_sent_at_idx ON public.push_tickets USING btree (sent_at);
CREATE INDEX refunds_check_at_idx ON public.refunds USING btree (check_at) WHERE (check_at IS NOT NULL);
CREATE INDEX refunds_created_at_idx ON public.refunds USING btree (created_at) WHERE (status <> 'done'::text);
CREATE INDEX refunds_payment_id_idx ON public.refunds USING btree (payment_id);
CREATE INDEX reports_property_id_idx ON public.reports USING btree (property_id);
CREATE INDEX reports_reporter_id_idx ON public.reports USING btree (reporter_id);
CREATE INDEX reports_review_id_idx ON public.reports USING btree (review_id);
CREATE INDEX reviews_guest_id_idx ON public.reviews USING btree (guest_id);
CREATE INDEX reviews_property_id_created_at_id_idx ON public.reviews USING btree (property_id, created_at, id);
CREATE INDEX shortlists_ends_at_idx ON public.shortlists USING btree (ends_at);
CREATE INDEX shortlists_organiser_id_idx ON public.shortlists USING btree (organiser_id);
CREATE INDEX sign_ins_expires_at_idx ON public.sign_ins USING btree (expires_at);
CREATE INDEX sign_ins_user_id_idx ON public.sign_ins USING btree (user_id);
CREATE INDEX staff_actions_concerns_idx ON public.staff_actions USING gin (concerns);
CREATE INDEX staff_actions_created_at_id_idx ON public.staff_actions USING btree (created_at, id);
CREATE INDEX staff_actions_subject_id_idx ON public.staff_actions USING btree (subject_id);
CREATE INDEX trip_pages_erase_at_idx ON public.trip_pages USING btree (erase_at);
CREATE INDEX users_id_idx ON public.users USING btree (id) WHERE (deleted_at IS NOT NULL);
CREATE INDEX users_phone_idx ON public.users USING btree (phone);
CREATE INDEX webhook_events_processed_at_idx ON public.webhook_events USING btree (processed_at);
CREATE INDEX webhook_events_received_at_idx ON public.webhook_events USING btree (received_at) WHERE (processed_at IS NULL);
CREATE INDEX wishlist_items_user_id_created_at_property_id_idx ON public.wishlist_items USING btree (user_id, created_at, property_id);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER note_listing_change AFTER INSERT OR DELETE OR UPDATE ON public.night_prices FOR EACH ROW EXECUTE FUNCTION public.note_listing_change();
CREATE TRIGGER note_listing_change AFTER INSERT OR DELETE ON public.properties FOR EACH ROW EXECUTE FUNCTION public.note_listing_change();
CREATE TRIGGER note_listing_edit AFTER UPDATE ON public.properties FOR EACH ROW WHEN ((old.* *<> new.*)) EXECUTE FUNCTION public.note_listing_change();
ALTER TABLE ONLY public.booking_moves
    ADD CONSTRAINT booking_moves_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_guest_id_fkey FOREIGN KEY (guest_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.calendar_exports
    ADD CONSTRAINT calendar_exports_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.calendar_sources
    ADD CONSTRAINT calendar_sources_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.clash_alerts
    ADD CONSTRAINT clash_alerts_source_id_fkey FOREIGN KEY (source_id) REFERENCES public.calendar_sources(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.google_identities
    ADD CONSTRAINT google_identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.kept_emails
    ADD CONSTRAINT kept_emails_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.kyc
    ADD CONSTRAINT kyc_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.night_prices
    ADD CONSTRAINT night_prices_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.occupancy
    ADD CONSTRAINT occupancy_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.own_bookings
    ADD CONSTRAINT own_bookings_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.own_bookings
    ADD CONSTRAINT own_bookings_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.owner_debts
    ADD CONSTRAINT owner_debts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_payer_id_fkey FOREIGN KEY (payer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_taken_over_by_fkey FOREIGN KEY (taken_over_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.properties
    ADD CONSTRAINT properties_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_taken_over_by_fkey FOREIGN KEY (taken_over_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_review_id_fkey FOREIGN KEY (review_id) REFERENCES public.reviews(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_guest_id_fkey FOREIGN KEY (guest_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.rsvps
    ADD CONSTRAINT rsvps_trip_page_id_fkey FOREIGN KEY (trip_page_id) REFERENCES public.trip_pages(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shortlists
    ADD CONSTRAINT shortlists_organiser_id_fkey FOREIGN KEY (organiser_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.trip_pages
    ADD CONSTRAINT trip_pages_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_shortlist_id_fkey FOREIGN KEY (shortlist_id) REFERENCES public.shortlists(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.wishlist_items
    ADD CONSTRAINT wishlist_items_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.wishlist_items
    ADD CONSTRAINT wishlist_items_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;
