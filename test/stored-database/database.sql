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
	(46, NULL, 1, '{"id":"00000000-0015-4f67-b8c5-2a252f810e17"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 01:45:28.129901+00', '2027-01-08 01:45:29.150173+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-447a-a45d-f49470c52f8e"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 01:45:28.129901+00', '2027-01-08 01:45:29.150173+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-428a-8bf2-920d5a72ece8"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-08 01:45:29.008772+00', '2027-01-08 01:45:29.150173+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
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
	(1, '2027-01-08 01:45:21.398675+00', true),
	(2, '2027-01-08 01:45:21.41546+00', false),
	(3, '2027-01-08 01:45:21.423298+00', true),
	(4, '2027-01-08 01:45:21.428283+00', false),
	(5, '2027-01-08 01:45:21.433701+00', false),
	(6, '2027-01-08 01:45:21.439195+00', false),
	(7, '2027-01-08 01:45:21.442891+00', false),
	(8, '2027-01-08 01:45:21.446478+00', false),
	(9, '2027-01-08 01:45:21.450539+00', false),
	(10, '2027-01-08 01:45:21.453411+00', false),
	(11, '2027-01-08 01:45:21.455309+00', true),
	(12, '2027-01-08 01:45:21.489788+00', false),
	(13, '2027-01-08 01:45:21.495495+00', true),
	(14, '2027-01-08 01:45:21.498961+00', true),
	(15, '2027-01-08 01:45:21.512778+00', false),
	(16, '2027-01-08 01:45:21.516254+00', true),
	(17, '2027-01-08 01:45:21.525576+00', false),
	(18, '2027-01-08 01:45:21.53192+00', false),
	(19, '2027-01-08 01:45:21.545646+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, '350b2a24-043b-47a4-b487-79ae2b881b41', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, '350b2a24-043b-47a4-b487-79ae2b881b41', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, 'f7a9923f-b45c-4491-b721-bf28079e5f4f', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('350b2a24-043b-47a4-b487-79ae2b881b41', 'Q4J3XSX9J', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_cf9684cc16fd75', 'pay_fac77acada9154', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('fef35bc7-e2b4-47d7-b1f7-d91f607898a4', '83YZHV9SF', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '9743d6d1-e0eb-47b1-8f85-4466f1b7548a', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_f5b05e027f7ed7', 'pay_b39ac43742f5e0', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('3f028db3-df7e-4b45-9a89-f3603ee1ad1b', 'D9P2VNWX6', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_8eeded94705c7e', 'pay_5c6e0bfe66f4fd', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('f7a9923f-b45c-4491-b721-bf28079e5f4f', '9C4GRFVNN', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_26bac63329ecab', 'pay_a369f17a8a1200', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('cda4c451-a257-4c0a-8c60-f22804346784', 'CTFGPFZ44', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_0428a384b27be5', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'DNYJ3YTVM', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_ed5ffa51d7d63e', 'pay_fece2f36f5e9de', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.calendar_exports VALUES
	('90141847-9c94-4b24-bb5d-d132f0a53a9a', '4SWtM9nTqvrT3KxMjbCHfGCeb5tIe2hi');
INSERT INTO public.calendar_sources VALUES
	('ee873261-bc95-4410-ac29-011d19680a8b', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'Airbnb', '127.0.0.1', '\x70767585b87adea0790b87e262003b4fb7c5b7834260fb8cf2e0157792e2f99ce8a6ee533b53c3e78586ca0025f9505162eef0b8ad29754c2b7de09b1e50f8e0f7a394d7f1a65d226b266ecc98092628a9c4bc1e1aeb4eccb757bcf0eba2ab', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('b819acea-8d2b-4a9b-b47e-6e2a1a34a3f9', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('6847467f-b829-40c3-88be-ddf1f926fd71', 'payment_missed', 'pay_baf205aed4fd48', NULL, 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', '4ee17235-26e7-435b-9ce5-6c103005f33a');
INSERT INTO public.kept_emails VALUES
	('9743d6d1-e0eb-47b1-8f85-4466f1b7548a', '\x70767585c3d7b5cbb0a3369b7826a110bc3a7b1a9b071cc24a6eedf1ab6f72a704c25d5e84df3cb83389035b00e18dbbf412ba4906f6f0d096');
INSERT INTO public.kyc VALUES
	('df4f2409-8dc0-4e92-a1dd-f0257f49988a', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x70767585cc8ae270445257922d71ca8c091c51a41c1c1708e1669561e9732c94d4be76bbeffd636d0b52', 'masked_aadhaar', 'documents/74ab32713a16d1ba57ef72322e36a00a46bd244e9d4a8c8a', '\x70767585468398f21d8fe3f83e9ea3bdff92a904c83b5383586f39c95d7e57fdbb1347b22375ea51dfc9a2c28038f3a8875fdbe83e74c7155feb65e0b9d109f1c5ceb17038efef960ed80058271defda65d3ef2791921b28d2f2a31d736ce69cf294e2cb0481741918fc7869cdb2', NULL, '2027-01-04 04:30:00+00', NULL),
	('e8808885-dc4f-46ae-b320-198c4cbd4372', 'verified', NULL, 1, true, 'Meera Reddy', '\x70767585a615bc0f9b5996b2ef64f29079beeea0d9e48f92ba5633ab8ced9bb1bfce8b8cc08b8e24cbf4', 'masked_aadhaar', 'documents/4203f59c474e971cba6c86488a905281a5a7944479e5d732', '\x707675856080189654e1cfe0f1e212109345e5980535911e44a638cb6420e6f055be6b00f6537ea3275748d9d3e4e0cb2cbc282ce7dbf36a200e130260242e5bfab5779789987913ba2a7eb90ae5787cb0143f02f40ec51d58342fe6411c2d3ddeb5257cae1f321ca52d0c180729', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-08T01:45:21.612Z'),
	('002-accounts', '2027-01-08T01:45:21.632Z'),
	('003-ledger', '2027-01-08T01:45:21.643Z'),
	('004-audit', '2027-01-08T01:45:21.649Z'),
	('005-notifications', '2027-01-08T01:45:21.668Z'),
	('006-kyc', '2027-01-08T01:45:21.674Z'),
	('007-listings', '2027-01-08T01:45:21.711Z'),
	('008-payments', '2027-01-08T01:45:21.727Z'),
	('009-calendar', '2027-01-08T01:45:21.777Z'),
	('010-payouts', '2027-01-08T01:45:21.785Z'),
	('011-bookings', '2027-01-08T01:45:21.801Z'),
	('012-own-bookings', '2027-01-08T01:45:21.808Z'),
	('013-search', '2027-01-08T01:45:21.811Z'),
	('014-reviews', '2027-01-08T01:45:21.817Z'),
	('015-wishlist', '2027-01-08T01:45:21.820Z'),
	('016-calendar-sync', '2027-01-08T01:45:21.830Z'),
	('017-groups', '2027-01-08T01:45:21.844Z'),
	('018-webhooks', '2027-01-08T01:45:21.849Z'),
	('019-staff', '2027-01-08T01:45:21.860Z'),
	('020-privacy', '2027-01-08T01:45:21.863Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', NULL, 'pay_fece2f36f5e9de', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, '350b2a24-043b-47a4-b487-79ae2b881b41', NULL, 'pay_fac77acada9154', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_baf205aed4fd48', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', NULL, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'pout_75c89494de8f66', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, '350b2a24-043b-47a4-b487-79ae2b881b41', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '350b2a24-043b-47a4-b487-79ae2b881b41', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, '350b2a24-043b-47a4-b487-79ae2b881b41', NULL, '350b2a24-043b-47a4-b487-79ae2b881b41', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'e8808885-dc4f-46ae-b320-198c4cbd4372', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', NULL, 'adc88bef-7c5c-4deb-ada3-beb8a2db4fba', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, '78813e4d-0b0c-40fb-a814-e69ccea1cc12', NULL, 'rfnd_488784580903f8', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', NULL, 'pay_b39ac43742f5e0', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', NULL, 'c03cea07-bc9c-4af2-874e-2e68f5e034ec', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', NULL, 'pay_5c6e0bfe66f4fd', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, 'f7a9923f-b45c-4491-b721-bf28079e5f4f', NULL, 'pay_a369f17a8a1200', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('541fd808-7c7e-4709-8ceb-e3e67da61c96', '42341'),
	('90141847-9c94-4b24-bb5d-d132f0a53a9a', '42941');
INSERT INTO public.night_prices VALUES
	('90141847-9c94-4b24-bb5d-d132f0a53a9a', '2027-03-22', 1500000),
	('90141847-9c94-4b24-bb5d-d132f0a53a9a', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('4ee17235-26e7-435b-9ce5-6c103005f33a', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-4b38-93f1-955cfd4598c7', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-401e-bb48-90b3cd0419a0', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/90141847-9c94-4b24-bb5d-d132f0a53a9a', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-4173-998c-91c2149f22d8', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'booking_confirmed', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is DNYJ3YTVM. Open your trip for directions.', '/trips/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-4ef6-9807-a36ff86fb651', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_confirmed', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-4565-93c3-4f0307ecedf6', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'booking_confirmed', '350b2a24-043b-47a4-b487-79ae2b881b41', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is Q4J3XSX9J. Open your trip for directions.', '/trips/350b2a24-043b-47a4-b487-79ae2b881b41', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-4e41-933d-5168fabebea0', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_confirmed', '350b2a24-043b-47a4-b487-79ae2b881b41', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/350b2a24-043b-47a4-b487-79ae2b881b41', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-4d75-bd93-af13778821e0', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'booking_completed', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-414b-990a-10e70fc2a910', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_completed', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-49e6-b710-aef2aafe1494', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'payout_paid', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-410b-bd6e-9b949ae46222', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'booking_completed', '350b2a24-043b-47a4-b487-79ae2b881b41', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/350b2a24-043b-47a4-b487-79ae2b881b41', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-489b-99e4-b0ee718e30e3', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_completed', '350b2a24-043b-47a4-b487-79ae2b881b41', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/350b2a24-043b-47a4-b487-79ae2b881b41', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-414c-9272-9a599fed4fe7', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'payout_failed', '350b2a24-043b-47a4-b487-79ae2b881b41', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/350b2a24-043b-47a4-b487-79ae2b881b41', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-4b68-8ef0-763144206b95', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'review_received', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-4241-a1b5-3b1e162835fe', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'refund_by_staff', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'We are refunding ₹1,000.00', 'This is for booking DNYJ3YTVM at Mango Grove Farm.', '/trips/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-465a-a6b8-d820a2f976dd', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'refund_by_staff', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 'We refunded a guest ₹1,000.00', 'This is for booking DNYJ3YTVM at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-447e-820e-34cc18fc4f4d', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'refund_done', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/78813e4d-0b0c-40fb-a814-e69ccea1cc12', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0012-425f-a18b-83085e172f06', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_confirmed', 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/fef35bc7-e2b4-47d7-b1f7-d91f607898a4', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0014-4b45-bc20-0a83e0a3e9b8', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_cancelled_by_guest', 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/fef35bc7-e2b4-47d7-b1f7-d91f607898a4', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-4f67-b8c5-2a252f810e17', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'booking_confirmed', '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is D9P2VNWX6. Open your trip for directions.', '/trips/3f028db3-df7e-4b45-9a89-f3603ee1ad1b', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-447a-a45d-f49470c52f8e', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_confirmed', '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/3f028db3-df7e-4b45-9a89-f3603ee1ad1b', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0017-4623-b73a-8fc4a92fb0bd', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'booking_requested', 'f7a9923f-b45c-4491-b721-bf28079e5f4f', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/f7a9923f-b45c-4491-b721-bf28079e5f4f', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0018-4875-8f16-5c15f5ba0d60', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'booking_requested', 'f7a9923f-b45c-4491-b721-bf28079e5f4f', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/f7a9923f-b45c-4491-b721-bf28079e5f4f', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0019-428a-8bf2-920d5a72ece8', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has Thu 1 Apr – Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/b819acea-8d2b-4a9b-b47e-6e2a1a34a3f9', false, true, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'stay', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'stay', '350b2a24-043b-47a4-b487-79ae2b881b41', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'stay', '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'stay', 'f7a9923f-b45c-4491-b721-bf28079e5f4f', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'hold', 'cda4c451-a257-4c0a-8c60-f22804346784', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'own', 'b819acea-8d2b-4a9b-b47e-6e2a1a34a3f9', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'imported', 'ee873261-bc95-4410-ac29-011d19680a8b', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', 'P355RhOEPz3mewpzxwz9gNrdp0OPfK3TH1pu8eYPTig', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('b819acea-8d2b-4a9b-b47e-6e2a1a34a3f9', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('e8808885-dc4f-46ae-b320-198c4cbd4372', 90000);
INSERT INTO public.payments VALUES
	('pay_fac77acada9154', 'order_cf9684cc16fd75', '350b2a24-043b-47a4-b487-79ae2b881b41', '4ee17235-26e7-435b-9ce5-6c103005f33a', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_baf205aed4fd48', 'order_8d26f6bc42cd02', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_fece2f36f5e9de', 'order_ed5ffa51d7d63e', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '4ee17235-26e7-435b-9ce5-6c103005f33a', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_b39ac43742f5e0', 'order_f5b05e027f7ed7', 'fef35bc7-e2b4-47d7-b1f7-d91f607898a4', '9743d6d1-e0eb-47b1-8f85-4466f1b7548a', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_5c6e0bfe66f4fd', 'order_8eeded94705c7e', '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', '4ee17235-26e7-435b-9ce5-6c103005f33a', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_a369f17a8a1200', 'order_26bac63329ecab', 'f7a9923f-b45c-4491-b721-bf28079e5f4f', '4ee17235-26e7-435b-9ce5-6c103005f33a', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('bfa15d02-5561-4724-8a4d-7b3dd31dec99', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '350b2a24-043b-47a4-b487-79ae2b881b41', 1170000, 1170000, 0, 'failed', 'bfa15d02556147248a4d7b3dd31dec99-1', 1, '2027-01-11 06:30:00+00', NULL, 'pout_f559a1c91e7ce3', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('b4b9e3f5-dd35-44cb-a9f8-2fb9b039a63a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', 720000, 810000, 0, 'paid', 'b4b9e3f5dd3544cba9f82fb9b039a63a-1', 1, '2027-01-07 06:30:00+00', NULL, 'pout_75c89494de8f66', '852846927011', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('a7598581-a891-4eef-b2c2-5564bceace96', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('5f4ebd2d-b684-4c21-b57b-32fc96a5ea24', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('9d1b32ff-7786-4532-8ad2-451b979ef9fd', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('a04e285a-0d70-46ec-a46b-4530bf7d54ae', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('2673c67c-b167-4d83-8eaf-9b23c57bbb0f', '90141847-9c94-4b24-bb5d-d132f0a53a9a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('e3e1fb3a-8813-40e0-9d8b-ea45b214d482', '541fd808-7c7e-4709-8ceb-e3e67da61c96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('3897c85b-c409-454b-8897-5920796fc738', '541fd808-7c7e-4709-8ceb-e3e67da61c96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('8d895792-aca4-4d7f-b6d1-b59559b610ad', '541fd808-7c7e-4709-8ceb-e3e67da61c96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('e486e5f2-e0f6-43cc-bcfb-c2b9cc6df359', '541fd808-7c7e-4709-8ceb-e3e67da61c96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('20a2e371-3344-49d3-abcd-de9d74ef493a', '541fd808-7c7e-4709-8ceb-e3e67da61c96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('541fd808-7c7e-4709-8ceb-e3e67da61c96', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.33, 78.278, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, 'e3e1fb3a-8813-40e0-9d8b-ea45b214d482', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('90141847-9c94-4b24-bb5d-d132f0a53a9a', 'e8808885-dc4f-46ae-b320-198c4cbd4372', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["a7598581-a891-4eef-b2c2-5564bceace96", "5f4ebd2d-b684-4c21-b57b-32fc96a5ea24", "9d1b32ff-7786-4532-8ad2-451b979ef9fd", "a04e285a-0d70-46ec-a46b-4530bf7d54ae", "2673c67c-b167-4d83-8eaf-9b23c57bbb0f"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.334, 78.272, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', 'a7598581-a891-4eef-b2c2-5564bceace96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('e9ba7fe3-3246-4850-b374-104125aee230', '89957429-9021-4f58-9561-e725ff2b5b3b', '2027-01-11 06:33:00+00'),
	('b78a0bc9-925c-4354-92b0-2b207b9aa799', '89957429-9021-4f58-9561-e725ff2b5b3b', '2027-01-11 06:36:00+00'),
	('d9671420-dde5-4fec-94d0-4924b2c5036c', '89957429-9021-4f58-9561-e725ff2b5b3b', '2027-01-11 06:39:00+00'),
	('9386acec-9aa8-4bbb-917f-6b65fbe759b1', '89957429-9021-4f58-9561-e725ff2b5b3b', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('nB0f5SURUdasyXrib4ylWXrEnM9qhG4AggTa3i6U5dQ', 1, '2027-01-12 06:33:00+00'),
	('qJWT45IaJfBKVcBGa7NU7ODrXN3BWBQs1F5Dy9J633o', 1, '2027-01-11 06:40:00+00'),
	('Dmm-Me27GaeCGcg4u_Kt1m_65YGo9P4ReisOfWNNiOA', 1, '2027-01-11 06:40:00+00'),
	('kHu1murqAeQpd1jqEOdgA_8PIE8oE4GbRJJUIhim0vM', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('sR02YzqgF_fwVM5OrH9DdVjVJDWzeW5CS9p8ZVn4r-4', 1, '2027-01-11 06:49:00+00'),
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
	('adc88bef-7c5c-4deb-ada3-beb8a2db4fba', 'pay_fece2f36f5e9de', 100000, 'staff', 'done', 'adc88bef7c5c4debada3beb8a2db4fba-1', 1, '2027-01-11 06:33:00+00', 'rfnd_488784580903f8', '109317681740', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('c03cea07-bc9c-4af2-874e-2e68f5e034ec', 'pay_b39ac43742f5e0', 945000, 'ended', 'failed', 'c03cea07bc9c4af2874e2e68f5e034ec-1', 1, '2027-01-11 06:36:00+00', 'rfnd_5ba7b0d971c49f', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('91bb4da4-1fc5-443b-a71b-b78e7eb8e223', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '90141847-9c94-4b24-bb5d-d132f0a53a9a', '8eeb254c-9ea9-4b0e-9497-225bb42e54c3', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('8eeb254c-9ea9-4b0e-9497-225bb42e54c3', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '90141847-9c94-4b24-bb5d-d132f0a53a9a', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('78ca0f42-4d01-4852-bd85-abf43d50b4ed', '2427dac8-8056-4aa4-8b7f-2b80eb3af54b', '7-0_5AqOaVASIVLqKBkDcBc7XLr4S4_Ly9r-ei7-jLQ', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('c53cbaf5-b048-472f-8f9b-adc0d745f37b', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'a8c0c24d51e5960849abc6af60c1dde9', 'Holi', '2027-04-11', '2027-04-13', 8, '{90141847-9c94-4b24-bb5d-d132f0a53a9a}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('8b42c812-310f-490c-a0a8-455fefd28f10', 'e8808885-dc4f-46ae-b320-198c4cbd4372', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('2b499708-13ee-4c84-afae-111cb6199998', 'df4f2409-8dc0-4e92-a1dd-f0257f49988a', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('6b0e11dd-10d0-430c-a697-33016dac0611', '151132dd-d704-4949-9eed-7714f8268184', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('b90859d7-5ea6-428e-9740-827d27e568f5', '4ee17235-26e7-435b-9ce5-6c103005f33a', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('89957429-9021-4f58-9561-e725ff2b5b3b', '4ee17235-26e7-435b-9ce5-6c103005f33a', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('8c15a2a1-71a9-4da6-939b-c95d2caa1992', '151132dd-d704-4949-9eed-7714f8268184', 'Verified the KYC', 'e8808885-dc4f-46ae-b320-198c4cbd4372', '{e8808885-dc4f-46ae-b320-198c4cbd4372}', NULL, '2027-01-04 04:30:00+00'),
	('e11b8625-112e-420b-9717-d229580fd2cb', '151132dd-d704-4949-9eed-7714f8268184', 'Approved the listing', '90141847-9c94-4b24-bb5d-d132f0a53a9a', '{e8808885-dc4f-46ae-b320-198c4cbd4372}', NULL, '2027-01-04 04:30:00+00'),
	('33220ad9-eb96-44ad-99a6-e3c8dbcd738f', '151132dd-d704-4949-9eed-7714f8268184', 'Refunded ₹1,000.00', '78813e4d-0b0c-40fb-a814-e69ccea1cc12', '{4ee17235-26e7-435b-9ce5-6c103005f33a,e8808885-dc4f-46ae-b320-198c4cbd4372}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('2427dac8-8056-4aa4-8b7f-2b80eb3af54b', '3f028db3-df7e-4b45-9a89-f3603ee1ad1b', '4699f67cb023db61947199b6645c7723', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('151132dd-d704-4949-9eed-7714f8268184', 'd4de0ce0-aa9f-4162-bca3-040a7b6dbe7b', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('df4f2409-8dc0-4e92-a1dd-f0257f49988a', '15ceb9cb-25ad-49e2-83a7-73b4bb2a2ab0', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('e8808885-dc4f-46ae-b320-198c4cbd4372', 'a4faddbb-e7ac-4981-b43c-0d0a7fcb7773', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('9743d6d1-e0eb-47b1-8f85-4466f1b7548a', '59631d23-c049-468a-abfa-b94069acd691', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('4ee17235-26e7-435b-9ce5-6c103005f33a', 'b472c3e0-c7e4-4a99-9106-2289d6164911', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('3daf56db-df9d-4c42-a3a4-2073b85f4495', 'c53cbaf5-b048-472f-8f9b-adc0d745f37b', 'fn-JE4-llRp3zmyuzM7V0k_LF8tNYB-zGMiiZuTwYrY', 'Kiran', '{90141847-9c94-4b24-bb5d-d132f0a53a9a}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_79efc5f531922f', '{"id": "evt_79efc5f531922f", "kind": "payment", "payment": {"id": "pay_fece2f36f5e9de", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_ed5ffa51d7d63e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_ac9f9a79f4778f', '{"id": "evt_ac9f9a79f4778f", "kind": "payment", "payment": {"id": "pay_fece2f36f5e9de", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_ed5ffa51d7d63e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_d0aaae6637becf', '{"id": "evt_d0aaae6637becf", "kind": "payment", "payment": {"id": "pay_fece2f36f5e9de", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_ed5ffa51d7d63e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_6552c7b2259980', '{"id": "evt_6552c7b2259980", "kind": "payment", "payment": {"id": "pay_fac77acada9154", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_cf9684cc16fd75", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_06df7089c0bbb3', '{"id": "evt_06df7089c0bbb3", "kind": "payment", "payment": {"id": "pay_fac77acada9154", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_cf9684cc16fd75", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_8c0d7ad976ecd0', '{"id": "evt_8c0d7ad976ecd0", "kind": "payment", "payment": {"id": "pay_fac77acada9154", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_cf9684cc16fd75", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_da13194e8673be', '{"id": "evt_da13194e8673be", "kind": "payout", "payout": {"id": "pout_75c89494de8f66", "amount": 810000, "status": "processing", "reference": "b4b9e3f5dd3544cba9f82fb9b039a63a-1", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_33e4582495bb86', '{"id": "evt_33e4582495bb86", "kind": "payout", "payout": {"id": "pout_75c89494de8f66", "amount": 810000, "status": "paid", "reference": "b4b9e3f5dd3544cba9f82fb9b039a63a-1", "bankReference": "852846927011", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_93cafefa743a70', '{"id": "evt_93cafefa743a70", "kind": "payout", "payout": {"id": "pout_f559a1c91e7ce3", "amount": 1170000, "status": "processing", "reference": "bfa15d02556147248a4d7b3dd31dec99-1", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_37c1e759569ba2', '{"id": "evt_37c1e759569ba2", "kind": "payout", "payout": {"id": "pout_f559a1c91e7ce3", "amount": 1170000, "status": "failed", "reference": "bfa15d02556147248a4d7b3dd31dec99-1", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_94e2a9652e218d', '{"id": "evt_94e2a9652e218d", "kind": "refund", "refund": {"id": "rfnd_488784580903f8", "amount": 100000, "status": "processed", "receipt": "adc88bef7c5c4debada3beb8a2db4fba-1", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_fece2f36f5e9de", "bankReference": "109317681740"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_b75a1b6e8572fc', '{"id": "evt_b75a1b6e8572fc", "kind": "payment", "payment": {"id": "pay_b39ac43742f5e0", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_f5b05e027f7ed7", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_342324971831e1', '{"id": "evt_342324971831e1", "kind": "payment", "payment": {"id": "pay_b39ac43742f5e0", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_f5b05e027f7ed7", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_6f1896974bdfec', '{"id": "evt_6f1896974bdfec", "kind": "payment", "payment": {"id": "pay_b39ac43742f5e0", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_f5b05e027f7ed7", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_a1650f5b68158a', '{"id": "evt_a1650f5b68158a", "kind": "refund", "refund": {"id": "rfnd_5ba7b0d971c49f", "amount": 945000, "status": "failed", "receipt": "c03cea07bc9c4af2874e2e68f5e034ec-1", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_b39ac43742f5e0", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_c7c5ef4dda7da1', '{"id": "evt_c7c5ef4dda7da1", "kind": "payment", "payment": {"id": "pay_5c6e0bfe66f4fd", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_8eeded94705c7e", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_b5d3c9faadede6', '{"id": "evt_b5d3c9faadede6", "kind": "payment", "payment": {"id": "pay_5c6e0bfe66f4fd", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_8eeded94705c7e", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_9f060b07629a61', '{"id": "evt_9f060b07629a61", "kind": "payment", "payment": {"id": "pay_5c6e0bfe66f4fd", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_8eeded94705c7e", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_8c3a81838ac2fe', '{"id": "evt_8c3a81838ac2fe", "kind": "payment", "payment": {"id": "pay_a369f17a8a1200", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_26bac63329ecab", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_f307ceea2d20d4', '{"id": "evt_f307ceea2d20d4", "kind": "payment", "payment": {"id": "pay_a369f17a8a1200", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_26bac63329ecab", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_83346cec7c64db', '{"id": "evt_83346cec7c64db", "kind": "payment", "payment": {"id": "pay_a369f17a8a1200", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_26bac63329ecab", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('4ee17235-26e7-435b-9ce5-6c103005f33a', '90141847-9c94-4b24-bb5d-d132f0a53a9a', '2027-01-04 04:30:00+00');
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
CREATE INDEX bookings_property_id_starts_at_id_idx ON public.bookings USING btree (property_id, starts_at, id) WHERE (payment_id IS NOT NULL);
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
