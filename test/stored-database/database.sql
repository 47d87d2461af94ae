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
	(46, NULL, 1, '{"id":"00000000-0015-479c-aaaa-75e2a920857d"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 04:54:08.111798+00', '2027-01-08 04:54:08.648957+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-4a89-9800-42ace549c2e4"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 04:54:08.111798+00', '2027-01-08 04:54:08.648957+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-41dc-bdb9-a4dcfcea756c"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-08 04:54:08.519663+00', '2027-01-08 04:54:08.648957+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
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
	(1, '2027-01-08 04:54:04.015788+00', true),
	(2, '2027-01-08 04:54:04.046786+00', false),
	(3, '2027-01-08 04:54:04.063763+00', true),
	(4, '2027-01-08 04:54:04.068689+00', false),
	(5, '2027-01-08 04:54:04.072601+00', false),
	(6, '2027-01-08 04:54:04.077542+00', false),
	(7, '2027-01-08 04:54:04.088556+00', false),
	(8, '2027-01-08 04:54:04.092845+00', false),
	(9, '2027-01-08 04:54:04.102066+00', false),
	(10, '2027-01-08 04:54:04.10563+00', false),
	(11, '2027-01-08 04:54:04.109201+00', true),
	(12, '2027-01-08 04:54:04.155581+00', false),
	(13, '2027-01-08 04:54:04.158474+00', true),
	(14, '2027-01-08 04:54:04.162584+00', true),
	(15, '2027-01-08 04:54:04.164854+00', false),
	(16, '2027-01-08 04:54:04.166678+00', true),
	(17, '2027-01-08 04:54:04.170172+00', false),
	(18, '2027-01-08 04:54:04.173291+00', false),
	(19, '2027-01-08 04:54:04.176435+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, '5e92a884-7ee0-437a-8b39-f7d8d8738c05', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'B4352DN94', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', '927f25e9-6208-44c9-af2f-9db467d62085', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_8ef1d51312867e', 'pay_5ef9633b0c103d', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('2c157c2b-f8fb-4561-9405-cd7c08a37212', 'YY6D3MH26', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', '927f25e9-6208-44c9-af2f-9db467d62085', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_4b13a0a820f212', 'pay_60df4c7950a4ed', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00'),
	('b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', 'R7XQQJNDW', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', 'b4c2cc34-3e9d-4e45-a81e-662fcd474516', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_2d0c0d41dac8f8', 'pay_12c18a0ef5248f', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', 'BDT8CDFQ6', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', '927f25e9-6208-44c9-af2f-9db467d62085', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_e3cee7a3cd4604', 'pay_309a9268137ab6', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('5e92a884-7ee0-437a-8b39-f7d8d8738c05', 'NP26BZK7K', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', '927f25e9-6208-44c9-af2f-9db467d62085', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_08a9d66c676557', 'pay_65a2d1da505f82', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('27494b40-dfaf-4c2a-80f6-68859dc71b56', '8R2FXBBX3', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', '927f25e9-6208-44c9-af2f-9db467d62085', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_22c8bb0b508fa6', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.calendar_exports VALUES
	('31d6292e-c2b4-475e-a607-c32145427a51', 'drhxTIvJAN5nAV4Z5A_OrtEOiPAce1VY');
INSERT INTO public.calendar_sources VALUES
	('a07f86e4-51d8-4572-bdce-156644e8d04a', '31d6292e-c2b4-475e-a607-c32145427a51', 'Airbnb', '127.0.0.1', '\x707675857a6ed2db9f88af26ac67c450937b829b8d0ba9ee6c45ebdbbf37b3e676c6a9e7eb30dea269961553d0112749977334445a8256af6aec42834edb03f00e76ad4abcd7f3e9e68bd4211b94441c9066ce023de4fd4309f6db2f4b62a0', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('a07f86e4-51d8-4572-bdce-156644e8d04a', '40a7b324-2f25-4a95-8bd4-388f0a64163f', '["2027-04-01 06:30:00+00","2027-04-03 04:30:00+00")', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('8cd97b01-6930-4413-b4ed-ef91219ab5be', 'payment_missed', 'pay_7b45309b76a86b', NULL, 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', '927f25e9-6208-44c9-af2f-9db467d62085');
INSERT INTO public.kept_emails VALUES
	('b4c2cc34-3e9d-4e45-a81e-662fcd474516', '\x707675858c228271594e978895b29582bd7960cd271a60290d2fc87d273ae40ad9949fa2e13e9ed8c290dd8821e57a2b70ddb572b2707f1381');
INSERT INTO public.kyc VALUES
	('9f59816f-423b-4fff-b10b-0c27a085d62b', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x70767585255a49697d6c079023393fd57cf1a1bc11c27973cfc3cb9cc5cd2209c1227b3c7c6d0095cfae', 'masked_aadhaar', 'documents/4b5f797f20b452f132fc4b91776ba03707fe444b53193653', '\x70767585c3997b8f5e5904b1bbff5c5938165c811ac6516119d82c04c56e93aa18f295a700382d77b0b3ca8f2e57ce90fa712e4fcc5f8f9c9c8f45c447bcca7098f40f0ae8a00c7a6f41f2c50bb6f3246239f18b24cc1150f5f2f42a3ef2df92ac0f64885889d2b2eef26e01dbd5', NULL, '2027-01-04 04:30:00+00', NULL),
	('c62da786-e114-494e-86a0-590c80a7fed7', 'verified', NULL, 1, true, 'Meera Reddy', '\x70767585daa23fb0eef12c5156a30f06d44e354d56e7afe5b3c1e4011b28ecff1ae13b33deca7882c482', 'masked_aadhaar', 'documents/57aa1273e9da1cc7084cba6756a46913214d8ab9411ce26f', '\x7076758525d24e3dddeee84f3e70254ec03e5ab2f8637f6ab095bcda480b643d6b1889a5980b41194c66b912af64169dabef6e0f69b152e71e83997bb0f9e03ecce9eb9d062a7e201c39510072a185ec520d5d8233ddba750815e25dc7a881d7c5094230b9450ad2d0c665330e84', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-08T04:54:04.230Z'),
	('002-accounts', '2027-01-08T04:54:04.263Z'),
	('003-ledger', '2027-01-08T04:54:04.281Z'),
	('004-audit', '2027-01-08T04:54:04.290Z'),
	('005-notifications', '2027-01-08T04:54:04.309Z'),
	('006-kyc', '2027-01-08T04:54:04.317Z'),
	('007-listings', '2027-01-08T04:54:04.345Z'),
	('008-payments', '2027-01-08T04:54:04.370Z'),
	('009-calendar', '2027-01-08T04:54:04.438Z'),
	('010-payouts', '2027-01-08T04:54:04.477Z'),
	('011-bookings', '2027-01-08T04:54:04.524Z'),
	('012-own-bookings', '2027-01-08T04:54:04.541Z'),
	('013-search', '2027-01-08T04:54:04.549Z'),
	('014-reviews', '2027-01-08T04:54:04.569Z'),
	('015-wishlist', '2027-01-08T04:54:04.577Z'),
	('016-calendar-sync', '2027-01-08T04:54:04.614Z'),
	('017-groups', '2027-01-08T04:54:04.660Z'),
	('018-webhooks', '2027-01-08T04:54:04.675Z'),
	('019-staff', '2027-01-08T04:54:04.700Z'),
	('020-privacy', '2027-01-08T04:54:04.709Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', NULL, 'pay_60df4c7950a4ed', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', NULL, 'pay_5ef9633b0c103d', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_7b45309b76a86b', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'c62da786-e114-494e-86a0-590c80a7fed7', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', NULL, '2c157c2b-f8fb-4561-9405-cd7c08a37212', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'c62da786-e114-494e-86a0-590c80a7fed7', 'pout_665509d8c52542', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'c62da786-e114-494e-86a0-590c80a7fed7', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', NULL, '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'c62da786-e114-494e-86a0-590c80a7fed7', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', NULL, '75e758d2-6c96-482c-9b6c-eadc4080220e', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, '2c157c2b-f8fb-4561-9405-cd7c08a37212', NULL, 'rfnd_d3e99ca281edf1', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', NULL, 'pay_12c18a0ef5248f', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', NULL, '8f693b0e-2e62-4e9a-8f2c-09b351281433', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', NULL, 'pay_309a9268137ab6', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, '5e92a884-7ee0-437a-8b39-f7d8d8738c05', NULL, 'pay_65a2d1da505f82', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('753527aa-07a3-440a-8334-eba2b804dc09', '135666'),
	('31d6292e-c2b4-475e-a607-c32145427a51', '136510');
INSERT INTO public.night_prices VALUES
	('31d6292e-c2b4-475e-a607-c32145427a51', '2027-03-22', 1500000),
	('31d6292e-c2b4-475e-a607-c32145427a51', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('927f25e9-6208-44c9-af2f-9db467d62085', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-4970-a318-800e4cae6577', 'c62da786-e114-494e-86a0-590c80a7fed7', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-49e9-ad4a-5a1d745dd7db', 'c62da786-e114-494e-86a0-590c80a7fed7', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/31d6292e-c2b4-475e-a607-c32145427a51', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-4733-b538-0d5c1087175c', '927f25e9-6208-44c9-af2f-9db467d62085', 'booking_confirmed', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is YY6D3MH26. Open your trip for directions.', '/trips/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-45ad-bcf4-857e6595b902', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_confirmed', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-4276-ba31-2aea6e9283a0', '927f25e9-6208-44c9-af2f-9db467d62085', 'booking_confirmed', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is B4352DN94. Open your trip for directions.', '/trips/84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-4e9b-bf12-c15b7d191a1a', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_confirmed', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-456b-af30-9572c688e4d9', '927f25e9-6208-44c9-af2f-9db467d62085', 'booking_completed', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-474e-9b8c-fcac0e4beb31', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_completed', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-4a84-8340-a2124a73d7cf', 'c62da786-e114-494e-86a0-590c80a7fed7', 'payout_paid', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-414d-9e2d-260532ea75cb', '927f25e9-6208-44c9-af2f-9db467d62085', 'booking_completed', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-499d-9274-4ffade4c00ad', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_completed', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-4e99-bc7b-31bce1a0603a', 'c62da786-e114-494e-86a0-590c80a7fed7', 'payout_failed', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-4a7e-bb47-34d33aff5aa6', 'c62da786-e114-494e-86a0-590c80a7fed7', 'review_received', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-4b79-97b1-f41677c44c04', '927f25e9-6208-44c9-af2f-9db467d62085', 'refund_by_staff', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'We are refunding ₹1,000.00', 'This is for booking YY6D3MH26 at Mango Grove Farm.', '/trips/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-4c07-98be-8ca7464ae60d', 'c62da786-e114-494e-86a0-590c80a7fed7', 'refund_by_staff', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 'We refunded a guest ₹1,000.00', 'This is for booking YY6D3MH26 at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-4462-9c09-df78c6d90a84', '927f25e9-6208-44c9-af2f-9db467d62085', 'refund_done', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/2c157c2b-f8fb-4561-9405-cd7c08a37212', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0012-4c16-9b93-2c1786f9f3c3', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_confirmed', 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0014-447c-be04-b5d051f54588', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_cancelled_by_guest', 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-479c-aaaa-75e2a920857d', '927f25e9-6208-44c9-af2f-9db467d62085', 'booking_confirmed', '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is BDT8CDFQ6. Open your trip for directions.', '/trips/9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-4a89-9800-42ace549c2e4', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_confirmed', '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0017-4668-b631-fb0795cd37f4', '927f25e9-6208-44c9-af2f-9db467d62085', 'booking_requested', '5e92a884-7ee0-437a-8b39-f7d8d8738c05', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/5e92a884-7ee0-437a-8b39-f7d8d8738c05', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0018-4340-b010-f7fa6a28da28', 'c62da786-e114-494e-86a0-590c80a7fed7', 'booking_requested', '5e92a884-7ee0-437a-8b39-f7d8d8738c05', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/5e92a884-7ee0-437a-8b39-f7d8d8738c05', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0019-41dc-bdb9-a4dcfcea756c', 'c62da786-e114-494e-86a0-590c80a7fed7', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has the nights of Thu 1 and Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/40a7b324-2f25-4a95-8bd4-388f0a64163f', false, true, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, '31d6292e-c2b4-475e-a607-c32145427a51', 'stay', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, '31d6292e-c2b4-475e-a607-c32145427a51', 'stay', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, '31d6292e-c2b4-475e-a607-c32145427a51', 'stay', '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, '31d6292e-c2b4-475e-a607-c32145427a51', 'stay', '5e92a884-7ee0-437a-8b39-f7d8d8738c05', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, '31d6292e-c2b4-475e-a607-c32145427a51', 'hold', '27494b40-dfaf-4c2a-80f6-68859dc71b56', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, '31d6292e-c2b4-475e-a607-c32145427a51', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, '31d6292e-c2b4-475e-a607-c32145427a51', 'own', '40a7b324-2f25-4a95-8bd4-388f0a64163f', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, '31d6292e-c2b4-475e-a607-c32145427a51', 'imported', 'a07f86e4-51d8-4572-bdce-156644e8d04a', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', 'uiDz4CotdKSjaWdk678rrorNzHHgM1JpohUPJMDPWV8', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('40a7b324-2f25-4a95-8bd4-388f0a64163f', '31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('c62da786-e114-494e-86a0-590c80a7fed7', 90000);
INSERT INTO public.payments VALUES
	('pay_5ef9633b0c103d', 'order_8ef1d51312867e', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', '927f25e9-6208-44c9-af2f-9db467d62085', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_7b45309b76a86b', 'order_55b6dde1e73d31', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_60df4c7950a4ed', 'order_4b13a0a820f212', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '927f25e9-6208-44c9-af2f-9db467d62085', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_12c18a0ef5248f', 'order_2d0c0d41dac8f8', 'b27b9d28-1909-4a3b-8abc-6b8c49fc3b8d', 'b4c2cc34-3e9d-4e45-a81e-662fcd474516', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_309a9268137ab6', 'order_e3cee7a3cd4604', '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', '927f25e9-6208-44c9-af2f-9db467d62085', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_65a2d1da505f82', 'order_08a9d66c676557', '5e92a884-7ee0-437a-8b39-f7d8d8738c05', '927f25e9-6208-44c9-af2f-9db467d62085', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('3609230d-702e-4d5a-b82f-8b5c136a328e', 'c62da786-e114-494e-86a0-590c80a7fed7', '84ff1a04-89d2-42d3-85ef-a323ea4e1ad7', 1170000, 1170000, 0, 'failed', '3609230d702e4d5ab82f8b5c136a328e-1', 1, '2027-01-11 06:30:00+00', NULL, 'pout_5c2bc027c629af', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('6302b4ce-4e98-4869-bfd6-ff9a0cfc2526', 'c62da786-e114-494e-86a0-590c80a7fed7', '2c157c2b-f8fb-4561-9405-cd7c08a37212', 720000, 810000, 0, 'paid', '6302b4ce4e984869bfd6ff9a0cfc2526-1', 1, '2027-01-07 06:30:00+00', NULL, 'pout_665509d8c52542', '862505334554', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('b752dd39-e9d9-40e9-8119-8a9a219f2924', '31d6292e-c2b4-475e-a607-c32145427a51', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('3fd619f2-33ba-4c03-ab88-be44d1c9fee5', '31d6292e-c2b4-475e-a607-c32145427a51', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('33a8b40f-058f-4bf8-9ce6-439ac68aa02a', '31d6292e-c2b4-475e-a607-c32145427a51', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('3a58a72e-5f99-447d-9f61-dc18349667e5', '31d6292e-c2b4-475e-a607-c32145427a51', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('239e4b53-8159-403f-a4fb-4efd268dd4ff', '31d6292e-c2b4-475e-a607-c32145427a51', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('ee237895-fc26-42fe-a454-440a4f6d95a7', '753527aa-07a3-440a-8334-eba2b804dc09', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('9a19b217-2f26-439e-b31c-835be2794ce2', '753527aa-07a3-440a-8334-eba2b804dc09', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('f300718f-bd06-483a-bea9-46c1828e4e07', '753527aa-07a3-440a-8334-eba2b804dc09', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('585db5b8-5560-4aa4-b9cf-1f7800d7fcdd', '753527aa-07a3-440a-8334-eba2b804dc09', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('05643cde-1eb0-4ab6-971a-2a20030ca5c6', '753527aa-07a3-440a-8334-eba2b804dc09', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('753527aa-07a3-440a-8334-eba2b804dc09', 'c62da786-e114-494e-86a0-590c80a7fed7', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.32, 78.269, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, 'ee237895-fc26-42fe-a454-440a4f6d95a7', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('31d6292e-c2b4-475e-a607-c32145427a51', 'c62da786-e114-494e-86a0-590c80a7fed7', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["b752dd39-e9d9-40e9-8119-8a9a219f2924", "3fd619f2-33ba-4c03-ab88-be44d1c9fee5", "33a8b40f-058f-4bf8-9ce6-439ac68aa02a", "3a58a72e-5f99-447d-9f61-dc18349667e5", "239e4b53-8159-403f-a4fb-4efd268dd4ff"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.324, 78.275, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', 'b752dd39-e9d9-40e9-8119-8a9a219f2924', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('c83c17d3-322f-4bcf-a76c-1517d86bd50d', 'fb135288-b4ac-430e-bf74-dff03e709bdc', '2027-01-11 06:33:00+00'),
	('040347f6-237e-4215-a459-6c945eb1dc5c', 'fb135288-b4ac-430e-bf74-dff03e709bdc', '2027-01-11 06:36:00+00'),
	('34146e97-073a-45f8-8c98-0c5aac53186f', 'fb135288-b4ac-430e-bf74-dff03e709bdc', '2027-01-11 06:39:00+00'),
	('6db280ec-d527-4535-87dd-98458da4d096', 'fb135288-b4ac-430e-bf74-dff03e709bdc', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('loGdCkEE1ParpEMMreBKuHciu5dcabCNkzWgux4o60g', 1, '2027-01-12 06:33:00+00'),
	('iaVIlN_jxmtxwMqfK4lR6yfwdxXOzsPd_q8brVH72D8', 1, '2027-01-11 06:40:00+00'),
	('P6k5NrQRG1PgHL3lVNwDI9mjaCxBknYLFH14lfCtgLI', 1, '2027-01-11 06:40:00+00'),
	('D__HovDaVRGCTofH2IQz71p7vaK1jE3fYCh1oM8WfC0', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('iP2E-b8zi0YeL6orp4i18Xe232q26G4vGHB9pLUXQgk', 1, '2027-01-11 06:49:00+00'),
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
	('75e758d2-6c96-482c-9b6c-eadc4080220e', 'pay_60df4c7950a4ed', 100000, 'staff', 'done', '75e758d26c96482c9b6ceadc4080220e-1', 1, '2027-01-11 06:33:00+00', 'rfnd_d3e99ca281edf1', '695714974676', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('8f693b0e-2e62-4e9a-8f2c-09b351281433', 'pay_12c18a0ef5248f', 945000, 'ended', 'failed', '8f693b0e2e624e9a8f2c09b351281433-1', 1, '2027-01-11 06:36:00+00', 'rfnd_38784fb4e223e2', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('ff4e3b3a-a8d3-4e6f-a74f-0505ea968f55', 'c62da786-e114-494e-86a0-590c80a7fed7', '31d6292e-c2b4-475e-a607-c32145427a51', 'b9ec0737-f8e7-4b00-ba99-0f1663e2e602', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('b9ec0737-f8e7-4b00-ba99-0f1663e2e602', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '31d6292e-c2b4-475e-a607-c32145427a51', '927f25e9-6208-44c9-af2f-9db467d62085', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('2daf9ee2-4b5c-4350-bd90-7f0ee437f66c', '5e5e56ad-c232-4a70-8c6a-3125c2861c20', 'xo-l0GzZhUO9JO_r4jmzatHE3L5Hz1iFTr4mPR2za74', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('f7169c9a-9ee9-4002-88a4-a954ab2af3b3', '927f25e9-6208-44c9-af2f-9db467d62085', '12cf72b7279ac3b4f91c5d0db2981d46', 'Holi', '2027-04-11', '2027-04-13', 8, '{31d6292e-c2b4-475e-a607-c32145427a51}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('e24b29bb-21b6-470b-a5f1-9cf2a15376b9', 'c62da786-e114-494e-86a0-590c80a7fed7', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('4056c502-d0d8-44b4-9394-e378b2e0d2e6', '9f59816f-423b-4fff-b10b-0c27a085d62b', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('2666bb28-85b3-45aa-b2f0-16d41df09e16', 'd8a92206-7776-49f1-9df8-7b8830bfb836', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('e887965e-95a8-4206-a826-c0be7e1219ff', '927f25e9-6208-44c9-af2f-9db467d62085', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('fb135288-b4ac-430e-bf74-dff03e709bdc', '927f25e9-6208-44c9-af2f-9db467d62085', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('180af2b8-d2c8-4237-92d9-f2f13af9dd01', 'd8a92206-7776-49f1-9df8-7b8830bfb836', 'Verified the KYC', 'c62da786-e114-494e-86a0-590c80a7fed7', '{c62da786-e114-494e-86a0-590c80a7fed7}', NULL, '2027-01-04 04:30:00+00'),
	('4d730fa7-fd38-4f9d-a889-aa7c825d8104', 'd8a92206-7776-49f1-9df8-7b8830bfb836', 'Approved the listing', '31d6292e-c2b4-475e-a607-c32145427a51', '{c62da786-e114-494e-86a0-590c80a7fed7}', NULL, '2027-01-04 04:30:00+00'),
	('72ff21e9-6ecf-4419-8f5f-1f569ebb9176', 'd8a92206-7776-49f1-9df8-7b8830bfb836', 'Refunded ₹1,000.00', '2c157c2b-f8fb-4561-9405-cd7c08a37212', '{927f25e9-6208-44c9-af2f-9db467d62085,c62da786-e114-494e-86a0-590c80a7fed7}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('5e5e56ad-c232-4a70-8c6a-3125c2861c20', '9ba51d8c-42e5-41dc-92e7-4b9f378b58eb', 'ad7128d3923ae04582252dd4e60a04fe', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('d8a92206-7776-49f1-9df8-7b8830bfb836', '847c7efe-0cb8-47a1-98e6-0f615f88f7f6', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('9f59816f-423b-4fff-b10b-0c27a085d62b', '0285fa5d-d69c-4988-96af-6b0eb02654dd', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('c62da786-e114-494e-86a0-590c80a7fed7', '220be875-1600-4872-ac78-a826dea881e3', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('b4c2cc34-3e9d-4e45-a81e-662fcd474516', '038ec21c-bce6-4816-bcd5-87fe127a865d', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('927f25e9-6208-44c9-af2f-9db467d62085', '4208f6e6-edc7-4e8d-83ac-a09d9fecf974', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('6e1ed14d-0f28-4b31-8753-0b18d5d2001d', 'f7169c9a-9ee9-4002-88a4-a954ab2af3b3', 'VacooFTZAe04iGXDKXrxXZAJeMA_auBJA2cuXBYwg7o', 'Kiran', '{31d6292e-c2b4-475e-a607-c32145427a51}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_7fb8faab106dbd', '{"id": "evt_7fb8faab106dbd", "kind": "payment", "payment": {"id": "pay_60df4c7950a4ed", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_4b13a0a820f212", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_61861511e49148', '{"id": "evt_61861511e49148", "kind": "payment", "payment": {"id": "pay_60df4c7950a4ed", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_4b13a0a820f212", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_bb792191602856', '{"id": "evt_bb792191602856", "kind": "payment", "payment": {"id": "pay_60df4c7950a4ed", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_4b13a0a820f212", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_4bbbab04812c15', '{"id": "evt_4bbbab04812c15", "kind": "payment", "payment": {"id": "pay_5ef9633b0c103d", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_8ef1d51312867e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_1dbe1038e59870', '{"id": "evt_1dbe1038e59870", "kind": "payment", "payment": {"id": "pay_5ef9633b0c103d", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_8ef1d51312867e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_afa2b92e8d96c6', '{"id": "evt_afa2b92e8d96c6", "kind": "payment", "payment": {"id": "pay_5ef9633b0c103d", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_8ef1d51312867e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_041af96aef777b', '{"id": "evt_041af96aef777b", "kind": "payout", "payout": {"id": "pout_665509d8c52542", "amount": 810000, "status": "processing", "reference": "6302b4ce4e984869bfd6ff9a0cfc2526-1", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_fc8bbf09f40150', '{"id": "evt_fc8bbf09f40150", "kind": "payout", "payout": {"id": "pout_665509d8c52542", "amount": 810000, "status": "paid", "reference": "6302b4ce4e984869bfd6ff9a0cfc2526-1", "bankReference": "862505334554", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_dd08453fc02427', '{"id": "evt_dd08453fc02427", "kind": "payout", "payout": {"id": "pout_5c2bc027c629af", "amount": 1170000, "status": "processing", "reference": "3609230d702e4d5ab82f8b5c136a328e-1", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_5766cf502eacdc', '{"id": "evt_5766cf502eacdc", "kind": "payout", "payout": {"id": "pout_5c2bc027c629af", "amount": 1170000, "status": "failed", "reference": "3609230d702e4d5ab82f8b5c136a328e-1", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_3404a2466c8af7', '{"id": "evt_3404a2466c8af7", "kind": "refund", "refund": {"id": "rfnd_d3e99ca281edf1", "amount": 100000, "status": "processed", "receipt": "75e758d26c96482c9b6ceadc4080220e-1", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_60df4c7950a4ed", "bankReference": "695714974676"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_e51265cae762d9', '{"id": "evt_e51265cae762d9", "kind": "payment", "payment": {"id": "pay_12c18a0ef5248f", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_2d0c0d41dac8f8", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_91bad382303bbb', '{"id": "evt_91bad382303bbb", "kind": "payment", "payment": {"id": "pay_12c18a0ef5248f", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_2d0c0d41dac8f8", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_dbb0c194bcd3c6', '{"id": "evt_dbb0c194bcd3c6", "kind": "payment", "payment": {"id": "pay_12c18a0ef5248f", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_2d0c0d41dac8f8", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_a2c8e8f5289fbb', '{"id": "evt_a2c8e8f5289fbb", "kind": "refund", "refund": {"id": "rfnd_38784fb4e223e2", "amount": 945000, "status": "failed", "receipt": "8f693b0e2e624e9a8f2c09b351281433-1", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_12c18a0ef5248f", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_d98f13a7301444', '{"id": "evt_d98f13a7301444", "kind": "payment", "payment": {"id": "pay_309a9268137ab6", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_e3cee7a3cd4604", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_ab08cb47ea2f32', '{"id": "evt_ab08cb47ea2f32", "kind": "payment", "payment": {"id": "pay_309a9268137ab6", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_e3cee7a3cd4604", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_34fee93b80c62d', '{"id": "evt_34fee93b80c62d", "kind": "payment", "payment": {"id": "pay_309a9268137ab6", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_e3cee7a3cd4604", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_9c527a925ea365', '{"id": "evt_9c527a925ea365", "kind": "payment", "payment": {"id": "pay_65a2d1da505f82", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_08a9d66c676557", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_50916625016e3e', '{"id": "evt_50916625016e3e", "kind": "payment", "payment": {"id": "pay_65a2d1da505f82", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_08a9d66c676557", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_45078729ef38ff', '{"id": "evt_45078729ef38ff", "kind": "payment", "payment": {"id": "pay_65a2d1da505f82", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_08a9d66c676557", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('927f25e9-6208-44c9-af2f-9db467d62085', '31d6292e-c2b4-475e-a607-c32145427a51', '2027-01-04 04:30:00+00');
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
    ADD CONSTRAINT payouts_booking_id_key UNIQUE (booking_id);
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
