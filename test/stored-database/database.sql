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
    stay_id uuid NOT NULL,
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
	(46, NULL, 1, '{"id":"00000000-0015-4703-845c-a58cda328ff4"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 01:49:21.436905+00', '2027-01-08 01:49:22.201564+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-4f6b-b87b-762188a261c0"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 01:49:21.436905+00', '2027-01-08 01:49:22.201564+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-456a-8906-91496139bb25"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-08 01:49:22.095128+00', '2027-01-08 01:49:22.201564+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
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
	(1, '2027-01-08 01:49:16.545066+00', true),
	(2, '2027-01-08 01:49:16.566977+00', false),
	(3, '2027-01-08 01:49:16.577604+00', true),
	(4, '2027-01-08 01:49:16.589858+00', false),
	(5, '2027-01-08 01:49:16.593359+00', false),
	(6, '2027-01-08 01:49:16.596406+00', false),
	(7, '2027-01-08 01:49:16.599511+00', false),
	(8, '2027-01-08 01:49:16.601898+00', false),
	(9, '2027-01-08 01:49:16.605067+00', false),
	(10, '2027-01-08 01:49:16.606769+00', false),
	(11, '2027-01-08 01:49:16.608005+00', true),
	(12, '2027-01-08 01:49:16.633217+00', false),
	(13, '2027-01-08 01:49:16.636031+00', true),
	(14, '2027-01-08 01:49:16.64064+00', true),
	(15, '2027-01-08 01:49:16.644685+00', false),
	(16, '2027-01-08 01:49:16.650047+00', true),
	(17, '2027-01-08 01:49:16.657833+00', false),
	(18, '2027-01-08 01:49:16.662405+00', false),
	(19, '2027-01-08 01:49:16.667048+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, '1ed96893-39a6-4c9f-8c48-29706ea09f35', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, 'ca216ab0-2a96-4e59-afc3-618d52e32577', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('31c01ea2-9625-4d71-90e0-606415a0a2e4', 'PMBCWCN2K', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_4a836ae3f17e8a', 'pay_e00572d00438cc', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('db8ed7e8-f0c9-4274-9d7b-a0f61016acea', 'CNP8F97TW', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'f4eda95c-4748-48d8-8cc9-0a2c7755cd90', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_6c507299e6bb70', 'pay_5f31f8199579f1', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('1ed96893-39a6-4c9f-8c48-29706ea09f35', '57FW54MJ9', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_04f5b13afac084', 'pay_58cffe742b4abe', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('ca216ab0-2a96-4e59-afc3-618d52e32577', 'RY8HZ374B', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_b7d2f0c828cc40', 'pay_7f1ccd663aaf5a', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('ea35908e-71be-411e-b386-175090db6838', 'TH6P59Q8D', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_74fd57a540af07', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'BFX5TTVQV', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_1627f44a157e37', 'pay_a406181322f2bf', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.calendar_exports VALUES
	('f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'Xwcxy5O5gcFgHlefG8XQq7Jgo3p6yoiZ');
INSERT INTO public.calendar_sources VALUES
	('cf1a0ebb-e90f-41bf-80af-64e15249182c', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'Airbnb', '127.0.0.1', '\x707675851230229dbe76cd7907547d0e7f19ce190f124d9c0dfef2ac70917139dbee33a72e462fa6136a809254badb62557e256cdfc1baed9377eeb7a9b62694d140c3efa9309ce0f3f472669ae5b9eb8b4354afc2893d3d4ea42677c396eb', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('de1b7aab-952c-48a8-9a0a-bc70d56f2c70', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('2ec4273e-2f40-4f9e-be94-a9330ba936be', 'payment_missed', 'pay_8cf339a37b4263', NULL, 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc');
INSERT INTO public.kept_emails VALUES
	('f4eda95c-4748-48d8-8cc9-0a2c7755cd90', '\x70767585f0bf87e37f7a0a2410e5dde759d40516122de66fa31eb2113ca85c90f471007cbab7dd9cd586cc0c8bf07c0c9f912650e384274a37');
INSERT INTO public.kyc VALUES
	('1b539cb5-e5fb-4a40-ba08-226ce89e119a', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x70767585d9a28374c5536e5d3dc5325c292b339472f243a576a4dfda35cb6f3f2793dd2fd20944291af6', 'masked_aadhaar', 'documents/3489e1ec254e177f4f21c7bdee6b48f76e5729a38b10dcb4', '\x707675853b1a4dee91e73f869c8185f550c127702e5dc532db944c791a4ad6fbb410ae7d9ce1182f556bb5fef15761e438980d1df9e594b9e262af84d0eb2071ad8d96ba0e79d93b01113579b9115c626d14134f76f29b43df7fef74b34633787329bffde475af0e656cdbc3d3d2', NULL, '2027-01-04 04:30:00+00', NULL),
	('cede6982-956d-44ca-a262-b86c051dbe64', 'verified', NULL, 1, true, 'Meera Reddy', '\x70767585d0d918eaf18d1fd288004d9c51608050d9a378ec111ee719284e1d848fb6168bc803bea2d7d8', 'masked_aadhaar', 'documents/d95de79a5204728a3f9b5ecfb8af6c9d61eacc6a074982fa', '\x70767585024c7e698eec5a48d7e152ddfce3872b370e946c4b3f5199da90dc674055e72661bd36bf79697ab6ce0aceed36cb682913672d749bf3f271595489b9d3bfeba34c203d58d6fa189f611a428fdf1813d85f2a6ad1001e2500f8fca24b2d0dc8bf47c05587bc2b77572937', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-08T01:49:16.704Z'),
	('002-accounts', '2027-01-08T01:49:16.716Z'),
	('003-ledger', '2027-01-08T01:49:16.724Z'),
	('004-audit', '2027-01-08T01:49:16.729Z'),
	('005-notifications', '2027-01-08T01:49:16.740Z'),
	('006-kyc', '2027-01-08T01:49:16.747Z'),
	('007-listings', '2027-01-08T01:49:16.772Z'),
	('008-payments', '2027-01-08T01:49:16.782Z'),
	('009-calendar', '2027-01-08T01:49:16.843Z'),
	('010-payouts', '2027-01-08T01:49:16.857Z'),
	('011-bookings', '2027-01-08T01:49:16.880Z'),
	('012-own-bookings', '2027-01-08T01:49:16.888Z'),
	('013-search', '2027-01-08T01:49:16.893Z'),
	('014-reviews', '2027-01-08T01:49:16.901Z'),
	('015-wishlist', '2027-01-08T01:49:16.906Z'),
	('016-calendar-sync', '2027-01-08T01:49:16.918Z'),
	('017-groups', '2027-01-08T01:49:16.936Z'),
	('018-webhooks', '2027-01-08T01:49:16.941Z'),
	('019-staff', '2027-01-08T01:49:16.950Z'),
	('020-privacy', '2027-01-08T01:49:16.954Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', NULL, 'pay_a406181322f2bf', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, '31c01ea2-9625-4d71-90e0-606415a0a2e4', NULL, 'pay_e00572d00438cc', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_8cf339a37b4263', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'cede6982-956d-44ca-a262-b86c051dbe64', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', NULL, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'cede6982-956d-44ca-a262-b86c051dbe64', 'pout_9c5b038e04ab66', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'cede6982-956d-44ca-a262-b86c051dbe64', '31c01ea2-9625-4d71-90e0-606415a0a2e4', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, '31c01ea2-9625-4d71-90e0-606415a0a2e4', NULL, '31c01ea2-9625-4d71-90e0-606415a0a2e4', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'cede6982-956d-44ca-a262-b86c051dbe64', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', NULL, 'd694ae8f-48a3-4aad-8dcf-14b52c233ea8', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', NULL, 'rfnd_ddcbc3594a0c3f', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', NULL, 'pay_5f31f8199579f1', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', NULL, '8d7498b5-6a9a-4ace-bb6e-abe1863f24f2', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, '1ed96893-39a6-4c9f-8c48-29706ea09f35', NULL, 'pay_58cffe742b4abe', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, 'ca216ab0-2a96-4e59-afc3-618d52e32577', NULL, 'pay_7f1ccd663aaf5a', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('92d6a01a-82ff-4569-80ba-2f67fd4690d5', '61092'),
	('f887a118-075c-4dcf-ad82-a1f12e4a22cc', '61608');
INSERT INTO public.night_prices VALUES
	('f887a118-075c-4dcf-ad82-a1f12e4a22cc', '2027-03-22', 1500000),
	('f887a118-075c-4dcf-ad82-a1f12e4a22cc', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('ad97d7d0-6fb2-4607-8ea8-b7499762effc', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-4874-a8ce-ec23b188af17', 'cede6982-956d-44ca-a262-b86c051dbe64', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-4b90-8da0-1331ffc78ac2', 'cede6982-956d-44ca-a262-b86c051dbe64', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/f887a118-075c-4dcf-ad82-a1f12e4a22cc', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-40cc-85b5-dffcbb29ed89', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'booking_confirmed', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is BFX5TTVQV. Open your trip for directions.', '/trips/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-4632-96df-49bc0d79ee83', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_confirmed', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-46a1-94f7-520e3c7da0df', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'booking_confirmed', '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is PMBCWCN2K. Open your trip for directions.', '/trips/31c01ea2-9625-4d71-90e0-606415a0a2e4', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-4814-b103-5d9794552daa', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_confirmed', '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/31c01ea2-9625-4d71-90e0-606415a0a2e4', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-4678-9070-45058b2a65a7', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'booking_completed', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-46f3-a0d9-745e814ae6ce', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_completed', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-4200-8b11-cd9f449e2cbb', 'cede6982-956d-44ca-a262-b86c051dbe64', 'payout_paid', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-4ba2-aa33-897947e2065c', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'booking_completed', '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/31c01ea2-9625-4d71-90e0-606415a0a2e4', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-44bb-8a95-6b64f6c358f0', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_completed', '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/31c01ea2-9625-4d71-90e0-606415a0a2e4', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-4e3d-b383-e721b42426ed', 'cede6982-956d-44ca-a262-b86c051dbe64', 'payout_failed', '31c01ea2-9625-4d71-90e0-606415a0a2e4', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/31c01ea2-9625-4d71-90e0-606415a0a2e4', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-45fc-aa74-4f2e2dfffad1', 'cede6982-956d-44ca-a262-b86c051dbe64', 'review_received', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-4ba1-b385-700aad880ba7', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'refund_by_staff', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'We are refunding ₹1,000.00', 'This is for booking BFX5TTVQV at Mango Grove Farm.', '/trips/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-4737-bc4b-2a0c43bff1b2', 'cede6982-956d-44ca-a262-b86c051dbe64', 'refund_by_staff', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'We refunded a guest ₹1,000.00', 'This is for booking BFX5TTVQV at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-4138-b146-3778fa60370b', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'refund_done', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0012-4299-8560-29328b3af079', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_confirmed', 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/db8ed7e8-f0c9-4274-9d7b-a0f61016acea', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0014-4ef3-8816-cc556b113120', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_cancelled_by_guest', 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/db8ed7e8-f0c9-4274-9d7b-a0f61016acea', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-4703-845c-a58cda328ff4', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'booking_confirmed', '1ed96893-39a6-4c9f-8c48-29706ea09f35', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is 57FW54MJ9. Open your trip for directions.', '/trips/1ed96893-39a6-4c9f-8c48-29706ea09f35', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-4f6b-b87b-762188a261c0', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_confirmed', '1ed96893-39a6-4c9f-8c48-29706ea09f35', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/1ed96893-39a6-4c9f-8c48-29706ea09f35', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0017-4fc5-a5f5-684cb5c56305', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'booking_requested', 'ca216ab0-2a96-4e59-afc3-618d52e32577', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/ca216ab0-2a96-4e59-afc3-618d52e32577', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0018-4e19-8ca9-cc461ff5e00d', 'cede6982-956d-44ca-a262-b86c051dbe64', 'booking_requested', 'ca216ab0-2a96-4e59-afc3-618d52e32577', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/ca216ab0-2a96-4e59-afc3-618d52e32577', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0019-456a-8906-91496139bb25', 'cede6982-956d-44ca-a262-b86c051dbe64', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has Thu 1 Apr – Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/de1b7aab-952c-48a8-9a0a-bc70d56f2c70', false, true, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'stay', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'stay', '31c01ea2-9625-4d71-90e0-606415a0a2e4', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'stay', '1ed96893-39a6-4c9f-8c48-29706ea09f35', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'stay', 'ca216ab0-2a96-4e59-afc3-618d52e32577', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'hold', 'ea35908e-71be-411e-b386-175090db6838', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'own', 'de1b7aab-952c-48a8-9a0a-bc70d56f2c70', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'imported', 'cf1a0ebb-e90f-41bf-80af-64e15249182c', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', '9ngsT0qOEecVei1MxOiXoLwc9tmXjW06_mw1UmKsPqE', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('de1b7aab-952c-48a8-9a0a-bc70d56f2c70', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('cede6982-956d-44ca-a262-b86c051dbe64', 90000);
INSERT INTO public.payments VALUES
	('pay_e00572d00438cc', 'order_4a836ae3f17e8a', '31c01ea2-9625-4d71-90e0-606415a0a2e4', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_8cf339a37b4263', 'order_20602b743113a6', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_a406181322f2bf', 'order_1627f44a157e37', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_5f31f8199579f1', 'order_6c507299e6bb70', 'db8ed7e8-f0c9-4274-9d7b-a0f61016acea', 'f4eda95c-4748-48d8-8cc9-0a2c7755cd90', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_58cffe742b4abe', 'order_04f5b13afac084', '1ed96893-39a6-4c9f-8c48-29706ea09f35', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_7f1ccd663aaf5a', 'order_b7d2f0c828cc40', 'ca216ab0-2a96-4e59-afc3-618d52e32577', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('da766f30-e632-478b-ab37-6ea8496d5e8f', 'cede6982-956d-44ca-a262-b86c051dbe64', '31c01ea2-9625-4d71-90e0-606415a0a2e4', 1170000, 1170000, 0, 'failed', 'da766f30e632478bab376ea8496d5e8f-1', 1, '2027-01-11 06:30:00+00', NULL, 'pout_408cd9a166730b', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('123f5a29-9f51-4760-bbe4-bb7636798513', 'cede6982-956d-44ca-a262-b86c051dbe64', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 720000, 810000, 0, 'paid', '123f5a299f514760bbe4bb7636798513-1', 1, '2027-01-07 06:30:00+00', NULL, 'pout_9c5b038e04ab66', '715245239008', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('e1f5614a-23d0-406a-8e07-b6f29d518f2a', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('490fc1a4-fc77-42ca-af6d-e59866c21fbb', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('d6616dbd-3ba2-49f9-8848-738ad48f8cf2', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('9a4e94df-b856-4af4-a9e8-8ebb0a3a363d', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('c51a5ed1-d892-4108-84fd-c0c62a196bd4', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('17e55f01-ef5e-42e8-acce-dcfa4dd6082e', '92d6a01a-82ff-4569-80ba-2f67fd4690d5', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('4972fc7f-5c57-4adc-95b4-aee3c3fce1a1', '92d6a01a-82ff-4569-80ba-2f67fd4690d5', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('f7020a3c-b4ee-4ec6-b9ff-3029669dc973', '92d6a01a-82ff-4569-80ba-2f67fd4690d5', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('beddc5c6-ebd1-43a4-b606-3c5033640790', '92d6a01a-82ff-4569-80ba-2f67fd4690d5', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('7585bba3-d542-4f6b-bbc0-d5c07111d831', '92d6a01a-82ff-4569-80ba-2f67fd4690d5', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('92d6a01a-82ff-4569-80ba-2f67fd4690d5', 'cede6982-956d-44ca-a262-b86c051dbe64', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.327, 78.272, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, '17e55f01-ef5e-42e8-acce-dcfa4dd6082e', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'cede6982-956d-44ca-a262-b86c051dbe64', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["e1f5614a-23d0-406a-8e07-b6f29d518f2a", "490fc1a4-fc77-42ca-af6d-e59866c21fbb", "d6616dbd-3ba2-49f9-8848-738ad48f8cf2", "9a4e94df-b856-4af4-a9e8-8ebb0a3a363d", "c51a5ed1-d892-4108-84fd-c0c62a196bd4"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.324, 78.27, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', 'e1f5614a-23d0-406a-8e07-b6f29d518f2a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('5a6bf758-b7ed-4e86-ae31-5397bc0c771a', 'b56e5c02-7be4-4e5f-bf55-ffae1baff97d', '2027-01-11 06:33:00+00'),
	('b602d4cf-b306-4abd-896c-821f59c8a875', 'b56e5c02-7be4-4e5f-bf55-ffae1baff97d', '2027-01-11 06:36:00+00'),
	('451f8954-4dac-447e-ab66-fbb93cf93a37', 'b56e5c02-7be4-4e5f-bf55-ffae1baff97d', '2027-01-11 06:39:00+00'),
	('9785eb34-11ad-442b-8fa8-cceff6edc6a9', 'b56e5c02-7be4-4e5f-bf55-ffae1baff97d', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('AOsqtwDSEe9Tg-QpKFfnyH8QVs8Pl7iVwTKm5ssw7yY', 1, '2027-01-12 06:33:00+00'),
	('zzWoPZ4H6_nEQ4NaU3NH0st4OGYgR2A2M4aQ6jCrA0Y', 1, '2027-01-11 06:40:00+00'),
	('G45a9O6g_RlvEBqyAP368CDYKWpmGsGjwMueOHyWGIQ', 1, '2027-01-11 06:40:00+00'),
	('RwrdM2REFgc5WmwzHMEpFO06y2X3iARjblxXbPnAQto', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('wRryWsAufcBQxkj0ICPZgU0as4BGaWXZzPo-GrvSmpQ', 1, '2027-01-11 06:49:00+00'),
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
	('d694ae8f-48a3-4aad-8dcf-14b52c233ea8', 'pay_a406181322f2bf', 100000, 'staff', 'done', 'd694ae8f48a34aad8dcf14b52c233ea8-1', 1, '2027-01-11 06:33:00+00', 'rfnd_ddcbc3594a0c3f', '560185645253', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('8d7498b5-6a9a-4ace-bb6e-abe1863f24f2', 'pay_5f31f8199579f1', 945000, 'ended', 'failed', '8d7498b56a9a4acebb6eabe1863f24f2-1', 1, '2027-01-11 06:36:00+00', 'rfnd_bdb483de48595e', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('fb1fe44a-fbb3-46e1-9949-7b835d305c71', 'cede6982-956d-44ca-a262-b86c051dbe64', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'bf43a1f7-79fd-4223-9e8f-64891def09ee', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('bf43a1f7-79fd-4223-9e8f-64891def09ee', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('d9cbe5ab-ddb7-4729-803d-7858e00c4920', '64f2e91f-1cfa-40e3-baa4-655574cb0538', 'WAwJhYg9fuwQpvbYZTr-TTNjdv7V9jiwzPeKCH5GgBE', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('3bf59966-5112-47bc-a1d3-44a5549c7d83', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', '5d685f13643635918654c65bbeba734e', 'Holi', '2027-04-11', '2027-04-13', 8, '{f887a118-075c-4dcf-ad82-a1f12e4a22cc}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('6ff3bacb-96e6-4ee1-a575-7168e57d23b9', 'cede6982-956d-44ca-a262-b86c051dbe64', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('ea03adc0-6cd4-4fa0-997b-12a0ef4faed9', '1b539cb5-e5fb-4a40-ba08-226ce89e119a', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('43bb3e7a-c97f-4926-961d-125109b8f63c', '72230163-638f-437d-8c86-c0061c3abc5c', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('cbc18f7f-4f1f-4b88-8bba-e23d9e6a94c4', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('b56e5c02-7be4-4e5f-bf55-ffae1baff97d', 'ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('de98cf07-46d0-4c33-a332-b64755ce1fec', '72230163-638f-437d-8c86-c0061c3abc5c', 'Verified the KYC', 'cede6982-956d-44ca-a262-b86c051dbe64', '{cede6982-956d-44ca-a262-b86c051dbe64}', NULL, '2027-01-04 04:30:00+00'),
	('234d54d0-422c-4f11-8d10-b355931e42e1', '72230163-638f-437d-8c86-c0061c3abc5c', 'Approved the listing', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', '{cede6982-956d-44ca-a262-b86c051dbe64}', NULL, '2027-01-04 04:30:00+00'),
	('f5fd7bfe-fc80-4470-9dd5-29eff644fdce', '72230163-638f-437d-8c86-c0061c3abc5c', 'Refunded ₹1,000.00', '6fdceeb3-01e3-4700-ae8d-9bc986ab3e56', '{ad97d7d0-6fb2-4607-8ea8-b7499762effc,cede6982-956d-44ca-a262-b86c051dbe64}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('64f2e91f-1cfa-40e3-baa4-655574cb0538', '1ed96893-39a6-4c9f-8c48-29706ea09f35', '3fafb97c6f2d9b2fca5db4ea6fe1c528', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('72230163-638f-437d-8c86-c0061c3abc5c', 'fd12a71b-1fec-4118-aa8b-d7f24d961555', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('1b539cb5-e5fb-4a40-ba08-226ce89e119a', 'd95870df-50f4-46d8-b2ed-d4af0b806a5e', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('cede6982-956d-44ca-a262-b86c051dbe64', '2eb0a1fc-80fc-46ed-9f10-89293de181ca', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('f4eda95c-4748-48d8-8cc9-0a2c7755cd90', 'cd633a9d-0f60-4437-ae36-8fe9d3c5323e', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('ad97d7d0-6fb2-4607-8ea8-b7499762effc', '49437768-0406-42eb-9220-89cec41041e6', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('1f1efabd-cc44-406a-ac68-cab35f0fcae9', '3bf59966-5112-47bc-a1d3-44a5549c7d83', 'mVaZOID1YuWVsd3kdN1VVTkw5DV4k8vhDwcdAhJUExI', 'Kiran', '{f887a118-075c-4dcf-ad82-a1f12e4a22cc}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_b73bbc7bd6e9d5', '{"id": "evt_b73bbc7bd6e9d5", "kind": "payment", "payment": {"id": "pay_a406181322f2bf", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_1627f44a157e37", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_f2638b640f8176', '{"id": "evt_f2638b640f8176", "kind": "payment", "payment": {"id": "pay_a406181322f2bf", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_1627f44a157e37", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_175e331f2c86f6', '{"id": "evt_175e331f2c86f6", "kind": "payment", "payment": {"id": "pay_a406181322f2bf", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_1627f44a157e37", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_e44bda0a88da97', '{"id": "evt_e44bda0a88da97", "kind": "payment", "payment": {"id": "pay_e00572d00438cc", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_4a836ae3f17e8a", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_5622eb3168bd51', '{"id": "evt_5622eb3168bd51", "kind": "payment", "payment": {"id": "pay_e00572d00438cc", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_4a836ae3f17e8a", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_e5f61e1b6a3eeb', '{"id": "evt_e5f61e1b6a3eeb", "kind": "payment", "payment": {"id": "pay_e00572d00438cc", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_4a836ae3f17e8a", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_4b4707163d1c7c', '{"id": "evt_4b4707163d1c7c", "kind": "payout", "payout": {"id": "pout_9c5b038e04ab66", "amount": 810000, "status": "processing", "reference": "123f5a299f514760bbe4bb7636798513-1", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_0d7151acea25bb', '{"id": "evt_0d7151acea25bb", "kind": "payout", "payout": {"id": "pout_9c5b038e04ab66", "amount": 810000, "status": "paid", "reference": "123f5a299f514760bbe4bb7636798513-1", "bankReference": "715245239008", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_2e07d963888310', '{"id": "evt_2e07d963888310", "kind": "payout", "payout": {"id": "pout_408cd9a166730b", "amount": 1170000, "status": "processing", "reference": "da766f30e632478bab376ea8496d5e8f-1", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_fd6a62eaa3e199', '{"id": "evt_fd6a62eaa3e199", "kind": "payout", "payout": {"id": "pout_408cd9a166730b", "amount": 1170000, "status": "failed", "reference": "da766f30e632478bab376ea8496d5e8f-1", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_899f84c05c7c2e', '{"id": "evt_899f84c05c7c2e", "kind": "refund", "refund": {"id": "rfnd_ddcbc3594a0c3f", "amount": 100000, "status": "processed", "receipt": "d694ae8f48a34aad8dcf14b52c233ea8-1", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_a406181322f2bf", "bankReference": "560185645253"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_238463102fc736', '{"id": "evt_238463102fc736", "kind": "payment", "payment": {"id": "pay_5f31f8199579f1", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_6c507299e6bb70", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_0435e84006672f', '{"id": "evt_0435e84006672f", "kind": "payment", "payment": {"id": "pay_5f31f8199579f1", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_6c507299e6bb70", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_a40ae051dbb8a7', '{"id": "evt_a40ae051dbb8a7", "kind": "payment", "payment": {"id": "pay_5f31f8199579f1", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_6c507299e6bb70", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_64f811a82b4c9d', '{"id": "evt_64f811a82b4c9d", "kind": "refund", "refund": {"id": "rfnd_bdb483de48595e", "amount": 945000, "status": "failed", "receipt": "8d7498b56a9a4acebb6eabe1863f24f2-1", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_5f31f8199579f1", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_cb65ae1fdd01b8', '{"id": "evt_cb65ae1fdd01b8", "kind": "payment", "payment": {"id": "pay_58cffe742b4abe", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_04f5b13afac084", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_92f76dfc6561a2', '{"id": "evt_92f76dfc6561a2", "kind": "payment", "payment": {"id": "pay_58cffe742b4abe", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_04f5b13afac084", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_3d4b04886a36ee', '{"id": "evt_3d4b04886a36ee", "kind": "payment", "payment": {"id": "pay_58cffe742b4abe", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_04f5b13afac084", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_143bae5a590016', '{"id": "evt_143bae5a590016", "kind": "payment", "payment": {"id": "pay_7f1ccd663aaf5a", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_b7d2f0c828cc40", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_aad7c27d3eaec4', '{"id": "evt_aad7c27d3eaec4", "kind": "payment", "payment": {"id": "pay_7f1ccd663aaf5a", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_b7d2f0c828cc40", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_d18c113a1addcc', '{"id": "evt_d18c113a1addcc", "kind": "payment", "payment": {"id": "pay_7f1ccd663aaf5a", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_b7d2f0c828cc40", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('ad97d7d0-6fb2-4607-8ea8-b7499762effc', 'f887a118-075c-4dcf-ad82-a1f12e4a22cc', '2027-01-04 04:30:00+00');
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
    ADD CONSTRAINT clash_alerts_pkey PRIMARY KEY (stay_id);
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
