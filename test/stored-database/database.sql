SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
SET check_function_bodies = false;
SET xmloption = content;
SET client_min_messages = warning;
SET row_security = off;
CREATE SCHEMA graphile_worker;
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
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
	(46, NULL, 1, '{"id":"00000000-0015-4de0-89b2-17ae853051f1"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 01:37:19.254039+00', '2027-01-08 01:37:24.491015+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-43c3-9719-cded9824aa17"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 01:37:19.254039+00', '2027-01-08 01:37:24.491015+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-46df-a4e1-fa8919d56405"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-08 01:37:24.355603+00', '2027-01-08 01:37:24.491015+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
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
	(1, '2027-01-08 01:36:55.200846+00', true),
	(2, '2027-01-08 01:36:55.268768+00', false),
	(3, '2027-01-08 01:36:55.293411+00', true),
	(4, '2027-01-08 01:36:55.312063+00', false),
	(5, '2027-01-08 01:36:55.334277+00', false),
	(6, '2027-01-08 01:36:55.355764+00', false),
	(7, '2027-01-08 01:36:55.377043+00', false),
	(8, '2027-01-08 01:36:55.400468+00', false),
	(9, '2027-01-08 01:36:55.450209+00', false),
	(10, '2027-01-08 01:36:55.490549+00', false),
	(11, '2027-01-08 01:36:55.513421+00', true),
	(12, '2027-01-08 01:36:55.566743+00', false),
	(13, '2027-01-08 01:36:55.586383+00', true),
	(14, '2027-01-08 01:36:55.604199+00', true),
	(15, '2027-01-08 01:36:55.617402+00', false),
	(16, '2027-01-08 01:36:55.629761+00', true),
	(17, '2027-01-08 01:36:55.649248+00', false),
	(18, '2027-01-08 01:36:55.662072+00', false),
	(19, '2027-01-08 01:36:55.668305+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, 'ba964635-867f-4a62-9153-49f064fe27f5', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, '36ed24d0-80f1-4d07-a564-a3284fbed48b', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, 'ba964635-867f-4a62-9153-49f064fe27f5', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, '36ed24d0-80f1-4d07-a564-a3284fbed48b', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, 'd3993876-b77d-4a58-9d67-75fff16e90e7', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, 'd3993876-b77d-4a58-9d67-75fff16e90e7', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, 'a4761298-5079-41d1-9ae7-0284f711627e', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, '2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('36ed24d0-80f1-4d07-a564-a3284fbed48b', 'GW7GJMNVJ', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', '36605550-3309-47b5-96da-afa092f0926e', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_954bef5ab8ee06', 'pay_510866333c19cd', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('ba964635-867f-4a62-9153-49f064fe27f5', '5RQC6KHVH', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', '36605550-3309-47b5-96da-afa092f0926e', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_a8f97879a3e8b6', 'pay_2f901198995ca0', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00'),
	('d3993876-b77d-4a58-9d67-75fff16e90e7', '2X62VQFHF', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', 'deda7f66-2fc5-4999-ba3c-be5dca992ec6', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_76205bd1841f04', 'pay_b5a83a48aefd01', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('a4761298-5079-41d1-9ae7-0284f711627e', 'NDZBHFYSV', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', '36605550-3309-47b5-96da-afa092f0926e', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_7864bce2582ec9', 'pay_199d17ef3ccd34', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', 'JNCPHZTM5', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', '36605550-3309-47b5-96da-afa092f0926e', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_3bf6abdc282e70', 'pay_ef4c35ff7328b7', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('04158c08-6461-45b7-86bc-ae79fff4dc3b', 'RR6G78BX3', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', '36605550-3309-47b5-96da-afa092f0926e', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_d8be488c596a42', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.calendar_exports VALUES
	('9515580e-22e2-4f18-ba08-4f85761d3eed', 'NPKW1LNR3bT56OkBfL4uyP_2IV_Y-xfm');
INSERT INTO public.calendar_sources VALUES
	('670ce257-f54b-4b78-b25f-8d0d97bd86f8', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'Airbnb', '127.0.0.1', '\x7076758538d468d035151d69c49e040c1fd4e27a08519fe4951803e3832dfa4207250ee04bd934e663de847a8a687bbbb34c7e1b176d65db1f14258916ec7d6b0da52a6a89d7af48e23e30180f956aabcd33133ac7e954c2e06d2c25f8ef38', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('420970f2-771c-4126-b3eb-b0cf59028479', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('6e45f482-7f5a-4be3-b09d-5d1e5ceb23fd', 'payment_missed', 'pay_95034cb7b1ffa1', NULL, 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', '36605550-3309-47b5-96da-afa092f0926e');
INSERT INTO public.kept_emails VALUES
	('deda7f66-2fc5-4999-ba3c-be5dca992ec6', '\x7076758502b01fb46e00808afde9b8c8fdb069604d829ebe9136ce8d0c87532f6b4d55e698b142679fb51aecc05a91e6d714bf25a9ebbe63de');
INSERT INTO public.kyc VALUES
	('a7523cc7-edae-433d-98c4-480d607d82fb', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x70767585847b29ffcb69a8d15a9ba94b75706020b96aea81af15443b14d41bee94ab9fbb828756cc45fa', 'masked_aadhaar', 'documents/68698375e3776c09373267b7857d57eae82a5c992a5dde4d', '\x70767585730f03f63372d523281709466d6cd376e58027af129d96466617afca8ac4b371f33090d94e4363180124131eaa6a4d235c687a0db8beb1f2e095e4c810f5756901c4d270c5662b5a813539c56fecb055e83e8b82012a2496faf2365802d91936d48db6039b37fe4e7d80', NULL, '2027-01-04 04:30:00+00', NULL),
	('1b07385c-cec8-4992-84bd-3373556912c4', 'verified', NULL, 1, true, 'Meera Reddy', '\x707675850ba71fda6f8a6db37ef55ac1ffbea7ecca8ded8a354bdbfbbde87c4d3b74c6d4652d572826fc', 'masked_aadhaar', 'documents/762903ebaa40fd8f591fd197775ff981bd270e444c522290', '\x70767585529b1a2767b0adf6099b3afb469d11290896a12b75303fb0bc11f000ba892295fcb934c445db9f053dc633447780f963210cdbdbbef7a267377592ec3e0a2d8084b9a111e3321b78831e382fb29659cf9d1ef6d3ff48de092e87e2878bd756cdfcc41880a9177105f43f', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-08T01:36:55.848Z'),
	('002-accounts', '2027-01-08T01:36:55.932Z'),
	('003-ledger', '2027-01-08T01:36:55.959Z'),
	('004-audit', '2027-01-08T01:36:55.986Z'),
	('005-notifications', '2027-01-08T01:36:56.014Z'),
	('006-kyc', '2027-01-08T01:36:56.027Z'),
	('007-listings', '2027-01-08T01:36:56.060Z'),
	('008-payments', '2027-01-08T01:36:56.101Z'),
	('009-calendar', '2027-01-08T01:36:56.253Z'),
	('010-payouts', '2027-01-08T01:36:56.298Z'),
	('011-bookings', '2027-01-08T01:36:56.349Z'),
	('012-own-bookings', '2027-01-08T01:36:56.361Z'),
	('013-search', '2027-01-08T01:36:56.379Z'),
	('014-reviews', '2027-01-08T01:36:56.398Z'),
	('015-wishlist', '2027-01-08T01:36:56.409Z'),
	('016-calendar-sync', '2027-01-08T01:36:56.428Z'),
	('017-groups', '2027-01-08T01:36:56.461Z'),
	('018-webhooks', '2027-01-08T01:36:56.470Z'),
	('019-staff', '2027-01-08T01:36:56.497Z'),
	('020-privacy', '2027-01-08T01:36:56.507Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, 'ba964635-867f-4a62-9153-49f064fe27f5', NULL, 'pay_2f901198995ca0', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, '36ed24d0-80f1-4d07-a564-a3284fbed48b', NULL, 'pay_510866333c19cd', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_95034cb7b1ffa1', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, 'ba964635-867f-4a62-9153-49f064fe27f5', '1b07385c-cec8-4992-84bd-3373556912c4', 'ba964635-867f-4a62-9153-49f064fe27f5', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, 'ba964635-867f-4a62-9153-49f064fe27f5', NULL, 'ba964635-867f-4a62-9153-49f064fe27f5', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, 'ba964635-867f-4a62-9153-49f064fe27f5', '1b07385c-cec8-4992-84bd-3373556912c4', 'pout_f0ab84104694b8', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, '36ed24d0-80f1-4d07-a564-a3284fbed48b', '1b07385c-cec8-4992-84bd-3373556912c4', '36ed24d0-80f1-4d07-a564-a3284fbed48b', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, '36ed24d0-80f1-4d07-a564-a3284fbed48b', NULL, '36ed24d0-80f1-4d07-a564-a3284fbed48b', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, 'ba964635-867f-4a62-9153-49f064fe27f5', '1b07385c-cec8-4992-84bd-3373556912c4', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, 'ba964635-867f-4a62-9153-49f064fe27f5', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, 'ba964635-867f-4a62-9153-49f064fe27f5', NULL, 'd5003104-cc1f-43b1-8829-adbbf3230889', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, 'ba964635-867f-4a62-9153-49f064fe27f5', NULL, 'rfnd_5d325cb37e7541', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, 'd3993876-b77d-4a58-9d67-75fff16e90e7', NULL, 'pay_b5a83a48aefd01', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, 'd3993876-b77d-4a58-9d67-75fff16e90e7', NULL, '26b45d4f-070f-4387-81d3-ab00e88f0907', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, 'a4761298-5079-41d1-9ae7-0284f711627e', NULL, 'pay_199d17ef3ccd34', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, '2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', NULL, 'pay_ef4c35ff7328b7', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('aecc862a-ce53-4197-b931-7b0f633929d6', '7864'),
	('9515580e-22e2-4f18-ba08-4f85761d3eed', '8165');
INSERT INTO public.night_prices VALUES
	('9515580e-22e2-4f18-ba08-4f85761d3eed', '2027-03-22', 1500000),
	('9515580e-22e2-4f18-ba08-4f85761d3eed', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('36605550-3309-47b5-96da-afa092f0926e', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-4c0e-a7bc-05272dda565a', '1b07385c-cec8-4992-84bd-3373556912c4', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-4bf8-8a57-39ba9f780316', '1b07385c-cec8-4992-84bd-3373556912c4', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/9515580e-22e2-4f18-ba08-4f85761d3eed', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-4552-9324-e3fa1eea8309', '36605550-3309-47b5-96da-afa092f0926e', 'booking_confirmed', 'ba964635-867f-4a62-9153-49f064fe27f5', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is 5RQC6KHVH. Open your trip for directions.', '/trips/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-4e40-b8f4-e060d310445d', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_confirmed', 'ba964635-867f-4a62-9153-49f064fe27f5', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-4326-83fa-1712179336eb', '36605550-3309-47b5-96da-afa092f0926e', 'booking_confirmed', '36ed24d0-80f1-4d07-a564-a3284fbed48b', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is GW7GJMNVJ. Open your trip for directions.', '/trips/36ed24d0-80f1-4d07-a564-a3284fbed48b', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-4ada-93a9-2514b01134c0', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_confirmed', '36ed24d0-80f1-4d07-a564-a3284fbed48b', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/36ed24d0-80f1-4d07-a564-a3284fbed48b', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-4dfd-89be-1b514e5ad74d', '36605550-3309-47b5-96da-afa092f0926e', 'booking_completed', 'ba964635-867f-4a62-9153-49f064fe27f5', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-4051-9e87-75d6db48f120', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_completed', 'ba964635-867f-4a62-9153-49f064fe27f5', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-40bf-a690-f76c548c08e2', '1b07385c-cec8-4992-84bd-3373556912c4', 'payout_paid', 'ba964635-867f-4a62-9153-49f064fe27f5', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-4d11-b37b-14b82889c15f', '36605550-3309-47b5-96da-afa092f0926e', 'booking_completed', '36ed24d0-80f1-4d07-a564-a3284fbed48b', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/36ed24d0-80f1-4d07-a564-a3284fbed48b', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-4901-8936-c6b0f4ea1686', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_completed', '36ed24d0-80f1-4d07-a564-a3284fbed48b', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/36ed24d0-80f1-4d07-a564-a3284fbed48b', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-4117-ae7b-98ad53efa91b', '1b07385c-cec8-4992-84bd-3373556912c4', 'payout_failed', '36ed24d0-80f1-4d07-a564-a3284fbed48b', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/36ed24d0-80f1-4d07-a564-a3284fbed48b', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-44de-a7c0-34c4e338e50d', '1b07385c-cec8-4992-84bd-3373556912c4', 'review_received', 'ba964635-867f-4a62-9153-49f064fe27f5', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-45e3-8a4f-95619f93c703', '36605550-3309-47b5-96da-afa092f0926e', 'refund_by_staff', 'ba964635-867f-4a62-9153-49f064fe27f5', 'We are refunding ₹1,000.00', 'This is for booking 5RQC6KHVH at Mango Grove Farm.', '/trips/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-4447-abde-c9a8d0b5d69d', '1b07385c-cec8-4992-84bd-3373556912c4', 'refund_by_staff', 'ba964635-867f-4a62-9153-49f064fe27f5', 'We refunded a guest ₹1,000.00', 'This is for booking 5RQC6KHVH at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-4e49-99c6-216c46f76ad3', '36605550-3309-47b5-96da-afa092f0926e', 'refund_done', 'ba964635-867f-4a62-9153-49f064fe27f5', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/ba964635-867f-4a62-9153-49f064fe27f5', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0012-4282-9412-9d0313f7e367', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_confirmed', 'd3993876-b77d-4a58-9d67-75fff16e90e7', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/d3993876-b77d-4a58-9d67-75fff16e90e7', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0014-4520-a316-b79b7e389657', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_cancelled_by_guest', 'd3993876-b77d-4a58-9d67-75fff16e90e7', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/d3993876-b77d-4a58-9d67-75fff16e90e7', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-4de0-89b2-17ae853051f1', '36605550-3309-47b5-96da-afa092f0926e', 'booking_confirmed', 'a4761298-5079-41d1-9ae7-0284f711627e', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is NDZBHFYSV. Open your trip for directions.', '/trips/a4761298-5079-41d1-9ae7-0284f711627e', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-43c3-9719-cded9824aa17', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_confirmed', 'a4761298-5079-41d1-9ae7-0284f711627e', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/a4761298-5079-41d1-9ae7-0284f711627e', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0017-41d8-91bc-8e23d87bdeb5', '36605550-3309-47b5-96da-afa092f0926e', 'booking_requested', '2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0018-4f6b-b4a6-f1e6db23cba4', '1b07385c-cec8-4992-84bd-3373556912c4', 'booking_requested', '2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0019-46df-a4e1-fa8919d56405', '1b07385c-cec8-4992-84bd-3373556912c4', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has Thu 1 Apr – Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/420970f2-771c-4126-b3eb-b0cf59028479', false, true, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'stay', 'ba964635-867f-4a62-9153-49f064fe27f5', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'stay', '36ed24d0-80f1-4d07-a564-a3284fbed48b', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'stay', 'a4761298-5079-41d1-9ae7-0284f711627e', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'stay', '2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'hold', '04158c08-6461-45b7-86bc-ae79fff4dc3b', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'own', '420970f2-771c-4126-b3eb-b0cf59028479', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, '9515580e-22e2-4f18-ba08-4f85761d3eed', 'imported', '670ce257-f54b-4b78-b25f-8d0d97bd86f8', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', '-d9nD02JxgaCPTKl_0dNosejUZ7U8ZFluuxOxTRvBCU', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('420970f2-771c-4126-b3eb-b0cf59028479', '9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('1b07385c-cec8-4992-84bd-3373556912c4', 90000);
INSERT INTO public.payments VALUES
	('pay_510866333c19cd', 'order_954bef5ab8ee06', '36ed24d0-80f1-4d07-a564-a3284fbed48b', '36605550-3309-47b5-96da-afa092f0926e', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_95034cb7b1ffa1', 'order_c1b5c2cfe687cf', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_2f901198995ca0', 'order_a8f97879a3e8b6', 'ba964635-867f-4a62-9153-49f064fe27f5', '36605550-3309-47b5-96da-afa092f0926e', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_b5a83a48aefd01', 'order_76205bd1841f04', 'd3993876-b77d-4a58-9d67-75fff16e90e7', 'deda7f66-2fc5-4999-ba3c-be5dca992ec6', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_199d17ef3ccd34', 'order_7864bce2582ec9', 'a4761298-5079-41d1-9ae7-0284f711627e', '36605550-3309-47b5-96da-afa092f0926e', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_ef4c35ff7328b7', 'order_3bf6abdc282e70', '2c4ca3eb-60de-41de-bf2b-e7af15f3f0bd', '36605550-3309-47b5-96da-afa092f0926e', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('2eab8e91-8911-4297-b37b-cea903280191', '1b07385c-cec8-4992-84bd-3373556912c4', '36ed24d0-80f1-4d07-a564-a3284fbed48b', 1170000, 1170000, 0, 'failed', '2eab8e9189114297b37bcea903280191-1', 1, '2027-01-11 06:30:00+00', NULL, 'pout_97fb143ce1d10a', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('c029b1bf-9ccf-488e-8f55-3c405a17dd83', '1b07385c-cec8-4992-84bd-3373556912c4', 'ba964635-867f-4a62-9153-49f064fe27f5', 720000, 810000, 0, 'paid', 'c029b1bf9ccf488e8f553c405a17dd83-1', 1, '2027-01-07 06:30:00+00', NULL, 'pout_f0ab84104694b8', '461771781664', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('4c9951ef-a095-4ff3-9545-e43ad42387a9', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('0fe0e87f-6e6e-49ee-bfd6-f72e6c7da6d9', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('4f0fdec7-a7f7-431a-9dbc-342afb2a6188', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('a3d3cc50-dfc6-4a9e-ab9b-aba6a6a6dbd8', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('53b96954-72e3-4cd1-8a2b-1a2485a3ce6d', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('364b26a4-96bd-44d3-9928-d318784985e6', 'aecc862a-ce53-4197-b931-7b0f633929d6', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('d9e98de5-fd26-4c63-9041-17fdd1d823d2', 'aecc862a-ce53-4197-b931-7b0f633929d6', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('29995529-af56-4f97-8d69-9804487b0f4e', 'aecc862a-ce53-4197-b931-7b0f633929d6', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('af0574d8-5b7e-41d1-8c07-c17a1421a71c', 'aecc862a-ce53-4197-b931-7b0f633929d6', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('44d4d14d-6bf7-4d2d-8e52-ff89d58a4a56', 'aecc862a-ce53-4197-b931-7b0f633929d6', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('aecc862a-ce53-4197-b931-7b0f633929d6', '1b07385c-cec8-4992-84bd-3373556912c4', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.321, 78.281, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, '364b26a4-96bd-44d3-9928-d318784985e6', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('9515580e-22e2-4f18-ba08-4f85761d3eed', '1b07385c-cec8-4992-84bd-3373556912c4', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["4c9951ef-a095-4ff3-9545-e43ad42387a9", "0fe0e87f-6e6e-49ee-bfd6-f72e6c7da6d9", "4f0fdec7-a7f7-431a-9dbc-342afb2a6188", "a3d3cc50-dfc6-4a9e-ab9b-aba6a6a6dbd8", "53b96954-72e3-4cd1-8a2b-1a2485a3ce6d"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.332, 78.268, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', '4c9951ef-a095-4ff3-9545-e43ad42387a9', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('e1f0a6fc-f5a0-405f-a9c0-d284912455e0', '1562f07b-2e48-4273-bc38-cba1a1aef702', '2027-01-11 06:33:00+00'),
	('1ee2435c-34f5-4867-8ca7-862933144786', '1562f07b-2e48-4273-bc38-cba1a1aef702', '2027-01-11 06:36:00+00'),
	('e09cef71-a558-4248-bbb2-92f49c175c2d', '1562f07b-2e48-4273-bc38-cba1a1aef702', '2027-01-11 06:39:00+00'),
	('8c37923d-b25d-4205-9fbb-eac1dd8e2a84', '1562f07b-2e48-4273-bc38-cba1a1aef702', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('Fi9bV051jqz9OdvJuh8YUa9s16CSwPlKypXkShFlvrA', 1, '2027-01-12 06:33:00+00'),
	('rfCL-3G_60FWnHKRjOj3y3Xn_1U2ROQJrlu5ELW5Cvk', 1, '2027-01-11 06:40:00+00'),
	('U0C7OAoy4ucDPQev00Ap_7gemBSyjYOLWauBQV6MeQ8', 1, '2027-01-11 06:40:00+00'),
	('FbqJCTKfanTL5WnYPcj502Z4tCvFith3au0vR6IjNMk', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('T4utU0SARsmCPYcR4iHCvpbu8iOTY7F-LWQNTgGHcAA', 1, '2027-01-11 06:49:00+00'),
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
	('d5003104-cc1f-43b1-8829-adbbf3230889', 'pay_2f901198995ca0', 100000, 'staff', 'done', 'd5003104cc1f43b18829adbbf3230889-1', 1, '2027-01-11 06:33:00+00', 'rfnd_5d325cb37e7541', '233667861771', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('26b45d4f-070f-4387-81d3-ab00e88f0907', 'pay_b5a83a48aefd01', 945000, 'ended', 'failed', '26b45d4f070f438781d3ab00e88f0907-1', 1, '2027-01-11 06:36:00+00', 'rfnd_8214975ef0a2bc', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('d62c79b6-036a-4620-8bc2-16b84af896af', '1b07385c-cec8-4992-84bd-3373556912c4', '9515580e-22e2-4f18-ba08-4f85761d3eed', 'b6247d32-9e13-4f62-a036-0aecb3216ae3', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('b6247d32-9e13-4f62-a036-0aecb3216ae3', 'ba964635-867f-4a62-9153-49f064fe27f5', '9515580e-22e2-4f18-ba08-4f85761d3eed', '36605550-3309-47b5-96da-afa092f0926e', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('03247e4a-4ff9-48ed-94b7-b8faee111f16', '22626ccc-f6b9-438c-8472-420f6d8f3055', '0EpKjmxNGQXdxP9k4iHzooEImbwL20O_RDYrviUkh5A', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('4a6ae474-674b-40e3-b125-85dcff3025f9', '36605550-3309-47b5-96da-afa092f0926e', 'ba66f464770cae9e1698b70edd9cbbfb', 'Holi', '2027-04-11', '2027-04-13', 8, '{9515580e-22e2-4f18-ba08-4f85761d3eed}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('e8a5ed76-946a-4d83-8487-de96dc0319ab', '1b07385c-cec8-4992-84bd-3373556912c4', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('0c1b4098-337f-4e62-b0b7-b22c329abb22', 'a7523cc7-edae-433d-98c4-480d607d82fb', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('7a1864f1-4004-42f5-bbcf-a1287471c600', '86e5b940-cc45-4c8e-9b00-03f93c56e1e0', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('5fce277c-c1b0-400e-bfed-f36a6b910493', '36605550-3309-47b5-96da-afa092f0926e', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('1562f07b-2e48-4273-bc38-cba1a1aef702', '36605550-3309-47b5-96da-afa092f0926e', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('d569a3b3-0ce3-4606-8d9d-882a83bf63a5', '86e5b940-cc45-4c8e-9b00-03f93c56e1e0', 'Verified the KYC', '1b07385c-cec8-4992-84bd-3373556912c4', '{1b07385c-cec8-4992-84bd-3373556912c4}', NULL, '2027-01-04 04:30:00+00'),
	('a4b319df-bfae-4cea-ba0c-3c48430f7582', '86e5b940-cc45-4c8e-9b00-03f93c56e1e0', 'Approved the listing', '9515580e-22e2-4f18-ba08-4f85761d3eed', '{1b07385c-cec8-4992-84bd-3373556912c4}', NULL, '2027-01-04 04:30:00+00'),
	('d8c85e5f-87a0-4dc3-9996-566d2e0f4526', '86e5b940-cc45-4c8e-9b00-03f93c56e1e0', 'Refunded ₹1,000.00', 'ba964635-867f-4a62-9153-49f064fe27f5', '{36605550-3309-47b5-96da-afa092f0926e,1b07385c-cec8-4992-84bd-3373556912c4}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('22626ccc-f6b9-438c-8472-420f6d8f3055', 'a4761298-5079-41d1-9ae7-0284f711627e', '3b11e3d3d49cfcd48b4251e6589c19c2', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('86e5b940-cc45-4c8e-9b00-03f93c56e1e0', '09c9fbfe-03a8-4a1e-9126-f8bfade780bb', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('a7523cc7-edae-433d-98c4-480d607d82fb', '0abb5c12-c094-4537-aefd-ee50d2006e62', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('1b07385c-cec8-4992-84bd-3373556912c4', 'f045a6d0-b3d0-4849-b4d0-bfc1d7c95a23', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('deda7f66-2fc5-4999-ba3c-be5dca992ec6', 'd8c8dfdd-1d43-4152-97ff-46eb6035c411', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('36605550-3309-47b5-96da-afa092f0926e', 'ef4f8107-cc1b-4f5f-a6c8-db30b26964cf', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('e6cb85e4-931b-4833-bfa5-9c68b70700b9', '4a6ae474-674b-40e3-b125-85dcff3025f9', 'AQGO7XOl3Rxc3y7qHJRjZG1l2SpLP6NBdAHRN_Bq9pI', 'Kiran', '{9515580e-22e2-4f18-ba08-4f85761d3eed}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_9637a130b89ab9', '{"id": "evt_9637a130b89ab9", "kind": "payment", "payment": {"id": "pay_2f901198995ca0", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_a8f97879a3e8b6", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_7babfab33e3ffe', '{"id": "evt_7babfab33e3ffe", "kind": "payment", "payment": {"id": "pay_2f901198995ca0", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_a8f97879a3e8b6", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_640361371e1ec6', '{"id": "evt_640361371e1ec6", "kind": "payment", "payment": {"id": "pay_2f901198995ca0", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_a8f97879a3e8b6", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_4176f9edf3f6cf', '{"id": "evt_4176f9edf3f6cf", "kind": "payment", "payment": {"id": "pay_510866333c19cd", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_954bef5ab8ee06", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_93bab212c2ed55', '{"id": "evt_93bab212c2ed55", "kind": "payment", "payment": {"id": "pay_510866333c19cd", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_954bef5ab8ee06", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_07b3800f5cdd1b', '{"id": "evt_07b3800f5cdd1b", "kind": "payment", "payment": {"id": "pay_510866333c19cd", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_954bef5ab8ee06", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_0f75dcdb02ef52', '{"id": "evt_0f75dcdb02ef52", "kind": "payout", "payout": {"id": "pout_f0ab84104694b8", "amount": 810000, "status": "processing", "reference": "c029b1bf9ccf488e8f553c405a17dd83-1", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_3f2c61ada94d92', '{"id": "evt_3f2c61ada94d92", "kind": "payout", "payout": {"id": "pout_f0ab84104694b8", "amount": 810000, "status": "paid", "reference": "c029b1bf9ccf488e8f553c405a17dd83-1", "bankReference": "461771781664", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_2dadba5e085d95', '{"id": "evt_2dadba5e085d95", "kind": "payout", "payout": {"id": "pout_97fb143ce1d10a", "amount": 1170000, "status": "processing", "reference": "2eab8e9189114297b37bcea903280191-1", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_337d034cfaa74d', '{"id": "evt_337d034cfaa74d", "kind": "payout", "payout": {"id": "pout_97fb143ce1d10a", "amount": 1170000, "status": "failed", "reference": "2eab8e9189114297b37bcea903280191-1", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_f42fe8e994e660', '{"id": "evt_f42fe8e994e660", "kind": "refund", "refund": {"id": "rfnd_5d325cb37e7541", "amount": 100000, "status": "processed", "receipt": "d5003104cc1f43b18829adbbf3230889-1", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_2f901198995ca0", "bankReference": "233667861771"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_f697f6d3712649', '{"id": "evt_f697f6d3712649", "kind": "payment", "payment": {"id": "pay_b5a83a48aefd01", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_76205bd1841f04", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_3a663c6a58ee3c', '{"id": "evt_3a663c6a58ee3c", "kind": "payment", "payment": {"id": "pay_b5a83a48aefd01", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_76205bd1841f04", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_18e090a739dae5', '{"id": "evt_18e090a739dae5", "kind": "payment", "payment": {"id": "pay_b5a83a48aefd01", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_76205bd1841f04", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_5e049379faa83e', '{"id": "evt_5e049379faa83e", "kind": "refund", "refund": {"id": "rfnd_8214975ef0a2bc", "amount": 945000, "status": "failed", "receipt": "26b45d4f070f438781d3ab00e88f0907-1", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_b5a83a48aefd01", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_a9b1014e8e18c7', '{"id": "evt_a9b1014e8e18c7", "kind": "payment", "payment": {"id": "pay_199d17ef3ccd34", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_7864bce2582ec9", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_cb64d43b6e9784', '{"id": "evt_cb64d43b6e9784", "kind": "payment", "payment": {"id": "pay_199d17ef3ccd34", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_7864bce2582ec9", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_2ec11f62adfb16', '{"id": "evt_2ec11f62adfb16", "kind": "payment", "payment": {"id": "pay_199d17ef3ccd34", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_7864bce2582ec9", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_cba3abd9b6a3a9', '{"id": "evt_cba3abd9b6a3a9", "kind": "payment", "payment": {"id": "pay_ef4c35ff7328b7", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_3bf6abdc282e70", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_d3083185e63d5e', '{"id": "evt_d3083185e63d5e", "kind": "payment", "payment": {"id": "pay_ef4c35ff7328b7", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_3bf6abdc282e70", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_2ab5f8b2af8ffa', '{"id": "evt_2ab5f8b2af8ffa", "kind": "payment", "payment": {"id": "pay_ef4c35ff7328b7", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_3bf6abdc282e70", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('36605550-3309-47b5-96da-afa092f0926e', '9515580e-22e2-4f18-ba08-4f85761d3eed', '2027-01-04 04:30:00+00');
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
