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
    payment_id text NOT NULL,
    amount integer NOT NULL,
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
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    payment_id text NOT NULL,
    amount integer NOT NULL,
    cause text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    attempt_key text DEFAULT gen_random_uuid() NOT NULL,
    attempts integer DEFAULT 1 NOT NULL,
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
	(46, NULL, 1, '{"id":"00000000-0015-4e17-945b-d77b22fb9b36"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 00:03:34.678078+00', '2027-01-08 00:03:36.97862+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-4170-9b99-34faf1e00e67"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-08 00:03:34.678078+00', '2027-01-08 00:03:36.97862+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-402b-a13b-b61261e1b52e"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-08 00:03:36.504086+00', '2027-01-08 00:03:36.97862+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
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
	(1, '2027-01-08 00:03:11.585699+00', true),
	(2, '2027-01-08 00:03:11.623434+00', false),
	(3, '2027-01-08 00:03:11.641013+00', true),
	(4, '2027-01-08 00:03:11.654661+00', false),
	(5, '2027-01-08 00:03:11.663499+00', false),
	(6, '2027-01-08 00:03:11.669715+00', false),
	(7, '2027-01-08 00:03:11.69118+00', false),
	(8, '2027-01-08 00:03:11.718535+00', false),
	(9, '2027-01-08 00:03:11.73744+00', false),
	(10, '2027-01-08 00:03:11.744948+00', false),
	(11, '2027-01-08 00:03:11.749529+00', true),
	(12, '2027-01-08 00:03:11.869837+00', false),
	(13, '2027-01-08 00:03:11.89377+00', true),
	(14, '2027-01-08 00:03:11.940525+00', true),
	(15, '2027-01-08 00:03:11.957492+00', false),
	(16, '2027-01-08 00:03:11.96588+00', true),
	(17, '2027-01-08 00:03:11.978779+00', false),
	(18, '2027-01-08 00:03:11.994571+00', false),
	(19, '2027-01-08 00:03:11.998446+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, '9e48d21f-4ccf-4d63-814e-e4babe4fa689', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'FY92RTHSK', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '549f3c36-2090-48f5-8612-79f40b645a5d', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_6fb337f256a448', 'pay_e3a6030c139ab4', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('b05da60b-27a3-4142-85fd-4bbcb66b6544', 'JFGWSV957', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '549f3c36-2090-48f5-8612-79f40b645a5d', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_b8026e3ec21d9e', 'pay_a3a750f77e1bd9', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00'),
	('6063cf7c-be5e-4a13-b4ac-f20b409c52b0', 'P8QW2T65T', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '642a980f-e025-478e-9afa-edd71883f132', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_b5b385f0bb3976', 'pay_34c3a6515884d6', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('390b3b12-41ca-4fee-ad74-5dbb17ef6c34', 'Y9JWXST3Q', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '549f3c36-2090-48f5-8612-79f40b645a5d', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_91926120fffd2a', 'pay_b4f029d23cb040', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('9e48d21f-4ccf-4d63-814e-e4babe4fa689', '8NPWV4WR9', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '549f3c36-2090-48f5-8612-79f40b645a5d', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_b82432fa50324d', 'pay_8c91f2d3c2e359', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('817f3acb-701a-481c-b9c2-7803dd5b87ef', 'Y2PYPXKZ2', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '549f3c36-2090-48f5-8612-79f40b645a5d', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_52a1348134403b', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.calendar_exports VALUES
	('8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'avtkktrwTGs2-GCe_UvcRB9BpUa30NV9');
INSERT INTO public.calendar_sources VALUES
	('f2b53a6c-97a1-43c8-84e9-de6bb720c7aa', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'Airbnb', '127.0.0.1', '\x70767585f117b9f95af368e3ec4526e6a319cfb90c29ff44c2f8f2dcf4077e317d7aefa25948b4fb3705c270a9b16d36f54dac7b20ad92e3f3ce4054ccd9dacd5785f283008130fd5e9f6861abc51531b10188087b2767c807834eb63ae8f8', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('84deaaad-a341-4588-afed-813e5ecee8c1', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('5ce1873c-a2b8-4f14-be2e-55f93d03aa46', 'payment_missed', 'pay_e0059b92b18a4b', 'pay_e0059b92b18a4b', 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', '549f3c36-2090-48f5-8612-79f40b645a5d');
INSERT INTO public.kept_emails VALUES
	('642a980f-e025-478e-9afa-edd71883f132', '\x70767585b7f03b496025f62c2709e59137ef9b40b823fb7d53417fd7190fae5006a6f32bc5ef53c95d93312b72556615502979bd31cd1a5a22');
INSERT INTO public.kyc VALUES
	('0b67ae9f-1073-41d1-a36e-2aa01ab88e3b', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x707675856388509c9e58783cdd107b43f6bfd4911f4825e1458bf99029bd34853cc7f1020ab9814e2f1f', 'masked_aadhaar', 'documents/101a50ad1a3531b13903b4ee8134a9a8fe81d0a643c58e66', '\x70767585d40a2de1bc3908377b167bb17314bdd9e038aa2301c0c3ab393b7ddf67958d27486213b1c7b5bd4748661c4ce8d4b2d735937915b89c45f58ae5f4d2c21d77dfd1ea5a675efe99124101e83c62e04a402daa339dc0ca55894b7de989a153ef177c6ba006f23a9e745b1f', NULL, '2027-01-04 04:30:00+00', NULL),
	('9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'verified', NULL, 1, true, 'Meera Reddy', '\x70767585c30c3eeae07ee70c69492818eea5d06ffbdf31147f57c91252cc2e01f8cc0e029e4e38fff004', 'masked_aadhaar', 'documents/7a51afe22987f511c0a590b767f185a235c4badf8316e654', '\x707675858c3e33c4b966101bcc167f46388d65bc84f3412138bdc27b8994a63869d89ee916f499123a4adc9b03c56a476c4003558c7596c5ec939c945f262eb779b306e2151487a55ed2ae26a2666154661b9f03e98c342a661a3937ceaa68008bea4a6c060128773e131a73c9ce', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-08T00:03:12.087Z'),
	('002-accounts', '2027-01-08T00:03:12.145Z'),
	('003-ledger', '2027-01-08T00:03:12.160Z'),
	('004-audit', '2027-01-08T00:03:12.174Z'),
	('005-notifications', '2027-01-08T00:03:12.187Z'),
	('006-kyc', '2027-01-08T00:03:12.196Z'),
	('007-listings', '2027-01-08T00:03:12.211Z'),
	('008-payments', '2027-01-08T00:03:12.235Z'),
	('009-calendar', '2027-01-08T00:03:12.319Z'),
	('010-payouts', '2027-01-08T00:03:12.339Z'),
	('011-bookings', '2027-01-08T00:03:12.370Z'),
	('012-own-bookings', '2027-01-08T00:03:12.383Z'),
	('013-search', '2027-01-08T00:03:12.389Z'),
	('014-reviews', '2027-01-08T00:03:12.406Z'),
	('015-wishlist', '2027-01-08T00:03:12.416Z'),
	('016-calendar-sync', '2027-01-08T00:03:12.435Z'),
	('017-groups', '2027-01-08T00:03:12.475Z'),
	('018-webhooks', '2027-01-08T00:03:12.486Z'),
	('019-staff', '2027-01-08T00:03:12.525Z'),
	('020-privacy', '2027-01-08T00:03:12.529Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', NULL, 'pay_a3a750f77e1bd9', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', NULL, 'pay_e3a6030c139ab4', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_e0059b92b18a4b', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', NULL, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '46beb878-7273-417c-ace8-27e1464b4d36', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', NULL, 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', NULL, 'bc2ff09b-5875-4c69-93c9-f91dfb490c71', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, 'b05da60b-27a3-4142-85fd-4bbcb66b6544', NULL, 'bc2ff09b-5875-4c69-93c9-f91dfb490c71', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', NULL, 'pay_34c3a6515884d6', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', NULL, 'e5028ab3-f6c4-4b33-a6bf-0ba65e96c721', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', NULL, 'pay_b4f029d23cb040', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, '9e48d21f-4ccf-4d63-814e-e4babe4fa689', NULL, 'pay_8c91f2d3c2e359', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('5f38958f-c1eb-4141-8b4d-f009b8d45d4c', '695347'),
	('8a3c5809-fd0e-4036-9119-e87cfc2a3674', '699053');
INSERT INTO public.night_prices VALUES
	('8a3c5809-fd0e-4036-9119-e87cfc2a3674', '2027-03-22', 1500000),
	('8a3c5809-fd0e-4036-9119-e87cfc2a3674', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('549f3c36-2090-48f5-8612-79f40b645a5d', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-41b5-a0c0-f9686d2bf438', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-4521-a192-0cfc1a2a9ac7', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/8a3c5809-fd0e-4036-9119-e87cfc2a3674', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-4fe3-b45a-5c1b7ca644fd', '549f3c36-2090-48f5-8612-79f40b645a5d', 'booking_confirmed', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is JFGWSV957. Open your trip for directions.', '/trips/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-4894-8019-9250215358f2', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_confirmed', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-43df-8789-7b0c9902e6e7', '549f3c36-2090-48f5-8612-79f40b645a5d', 'booking_confirmed', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is FY92RTHSK. Open your trip for directions.', '/trips/b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-4a01-ba14-1cfc3b683d9a', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_confirmed', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-45ac-9fc8-8fb50119a1a3', '549f3c36-2090-48f5-8612-79f40b645a5d', 'booking_completed', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-4b84-a94a-43dbab03e57d', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_completed', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-4066-8eeb-dd8b877a4473', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'payout_paid', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-43fa-98ae-add40960bfeb', '549f3c36-2090-48f5-8612-79f40b645a5d', 'booking_completed', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-461d-8079-24d425f52de7', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_completed', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-4826-a01d-7d6b899f3b41', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'payout_failed', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-4de5-bfff-19bdd7f8e81c', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'review_received', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-4e7b-8eef-5287149dfc9a', '549f3c36-2090-48f5-8612-79f40b645a5d', 'refund_by_staff', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'We are refunding ₹1,000.00', 'This is for booking JFGWSV957 at Mango Grove Farm.', '/trips/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-4544-9126-869f22d8c961', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'refund_by_staff', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 'We refunded a guest ₹1,000.00', 'This is for booking JFGWSV957 at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-4ca2-891d-a9e7925839c7', '549f3c36-2090-48f5-8612-79f40b645a5d', 'refund_done', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/b05da60b-27a3-4142-85fd-4bbcb66b6544', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0018-4de8-8bd1-3f8df407a1d1', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_requested', '9e48d21f-4ccf-4d63-814e-e4babe4fa689', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/9e48d21f-4ccf-4d63-814e-e4babe4fa689', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0012-4773-a9b6-5fb4037dda7d', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_confirmed', '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/6063cf7c-be5e-4a13-b4ac-f20b409c52b0', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0019-402b-a13b-b61261e1b52e', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has Thu 1 Apr – Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/84deaaad-a341-4588-afed-813e5ecee8c1', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0014-4aa0-bf30-f05f9ce04d5d', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_cancelled_by_guest', '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/6063cf7c-be5e-4a13-b4ac-f20b409c52b0', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-4e17-945b-d77b22fb9b36', '549f3c36-2090-48f5-8612-79f40b645a5d', 'booking_confirmed', '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is Y9JWXST3Q. Open your trip for directions.', '/trips/390b3b12-41ca-4fee-ad74-5dbb17ef6c34', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-4170-9b99-34faf1e00e67', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'booking_confirmed', '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/390b3b12-41ca-4fee-ad74-5dbb17ef6c34', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0017-4ce8-9c1b-95071c06e234', '549f3c36-2090-48f5-8612-79f40b645a5d', 'booking_requested', '9e48d21f-4ccf-4d63-814e-e4babe4fa689', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/9e48d21f-4ccf-4d63-814e-e4babe4fa689', false, false, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'stay', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'stay', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'stay', '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'stay', '9e48d21f-4ccf-4d63-814e-e4babe4fa689', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'hold', '817f3acb-701a-481c-b9c2-7803dd5b87ef', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'own', '84deaaad-a341-4588-afed-813e5ecee8c1', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'imported', 'f2b53a6c-97a1-43c8-84e9-de6bb720c7aa', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', 'jVkXXVsuGPpDb9qjUJUxgP_j_6wTP37LJDcOxAzqOUg', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('84deaaad-a341-4588-afed-813e5ecee8c1', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('9ce8afde-cee8-4ccf-867d-10d0f06f7478', 90000);
INSERT INTO public.payments VALUES
	('pay_e3a6030c139ab4', 'order_6fb337f256a448', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', '549f3c36-2090-48f5-8612-79f40b645a5d', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_e0059b92b18a4b', 'order_44e7946e3ce45e', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_a3a750f77e1bd9', 'order_b8026e3ec21d9e', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '549f3c36-2090-48f5-8612-79f40b645a5d', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_34c3a6515884d6', 'order_b5b385f0bb3976', '6063cf7c-be5e-4a13-b4ac-f20b409c52b0', '642a980f-e025-478e-9afa-edd71883f132', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_b4f029d23cb040', 'order_91926120fffd2a', '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', '549f3c36-2090-48f5-8612-79f40b645a5d', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_8c91f2d3c2e359', 'order_b82432fa50324d', '9e48d21f-4ccf-4d63-814e-e4babe4fa689', '549f3c36-2090-48f5-8612-79f40b645a5d', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('dcc069b1-57e3-4539-91c2-bdd91b7609cb', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'b16cf8c6-9d14-40fe-b81c-e7cb2e8d3181', 1170000, 1170000, 0, 'failed', '582cfe65-cbca-421e-8cba-999a562705b8', 1, NULL, 'pout_1bccbfa7a4120a', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('933b8ae6-5c1a-4138-b6e9-fc8788f8dda5', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', 720000, 810000, 0, 'paid', '46beb878-7273-417c-ace8-27e1464b4d36', 1, NULL, 'pout_6b818c844c292c', '107014935917', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('38ac777d-2ad4-49d7-9a75-8af8b45498fd', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('25aecf8a-bebc-4d01-a80f-0c06175b8b81', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('3a64d96a-d479-4e1e-8d57-fdd5cefc04d2', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('91151c4c-b6d9-476c-bb7e-49fa14833cea', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('91417847-1fe5-4839-9181-85781deb4791', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('82fbcbbc-2320-4e49-9ffe-b5d6e391f23d', '5f38958f-c1eb-4141-8b4d-f009b8d45d4c', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('436d60f3-20ed-4eed-9c25-348eb20630e8', '5f38958f-c1eb-4141-8b4d-f009b8d45d4c', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('152f1fb3-7fcb-408a-bb8a-594eac9ff9b0', '5f38958f-c1eb-4141-8b4d-f009b8d45d4c', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('e02a1746-cbbd-4db2-97f3-7ccad3e31244', '5f38958f-c1eb-4141-8b4d-f009b8d45d4c', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('22c8e479-ece4-4e85-954d-88651a0a51ed', '5f38958f-c1eb-4141-8b4d-f009b8d45d4c', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('5f38958f-c1eb-4141-8b4d-f009b8d45d4c', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.33, 78.277, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, '82fbcbbc-2320-4e49-9ffe-b5d6e391f23d', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('8a3c5809-fd0e-4036-9119-e87cfc2a3674', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["38ac777d-2ad4-49d7-9a75-8af8b45498fd", "25aecf8a-bebc-4d01-a80f-0c06175b8b81", "3a64d96a-d479-4e1e-8d57-fdd5cefc04d2", "91151c4c-b6d9-476c-bb7e-49fa14833cea", "91417847-1fe5-4839-9181-85781deb4791"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.323, 78.283, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', '38ac777d-2ad4-49d7-9a75-8af8b45498fd', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('cbd99b0b-3eba-42fe-8cbc-9014ce672c4c', 'daf1963d-7132-4516-9330-3bfc82996230', '2027-01-11 06:33:00+00'),
	('a0cfe4e5-3000-4f1f-95e1-d5a5634f032d', 'daf1963d-7132-4516-9330-3bfc82996230', '2027-01-11 06:36:00+00'),
	('2b9d6e89-6223-491f-be92-88c9dd7823d2', 'daf1963d-7132-4516-9330-3bfc82996230', '2027-01-11 06:39:00+00'),
	('e4039a56-697b-436c-923c-3327cb2745f8', 'daf1963d-7132-4516-9330-3bfc82996230', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('PAb4YjsOmTjlF5wrXtJw07RlHIGfBxL5pDiEuG0_6lw', 1, '2027-01-12 06:33:00+00'),
	('3VOtC5eNeXZKQKurkr3bH51mGcMxacVYSK1w9Zl0Hkw', 1, '2027-01-11 06:40:00+00'),
	('0MVZp-MEz32Bhm6cNTIJKYU28Y38C2Y8s7j2XQL3bs4', 1, '2027-01-11 06:40:00+00'),
	('UIE1nDsRlSoWc5sQ3qfr3OKjCt8ZB4F113KA4QlmRaU', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('ovF2q0wqONIXUdRmUQEP9_NqXp3jVeYjq2qNJEJdC_E', 1, '2027-01-11 06:49:00+00'),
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
	('bc2ff09b-5875-4c69-93c9-f91dfb490c71', 'pay_a3a750f77e1bd9', 100000, 'staff', 'done', '53aa58af-b412-490f-8e74-93ed09c6ee8c', 1, 'rfnd_132713de5b4670', '168838022470', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('e5028ab3-f6c4-4b33-a6bf-0ba65e96c721', 'pay_34c3a6515884d6', 945000, 'ended', 'failed', 'ed099803-3369-4745-a89a-f4cb359631d5', 1, 'rfnd_a68752b9aa6f6e', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('78498b80-6f52-4d40-aeed-15401cc78b9e', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', 'd58f994d-10c9-4b44-8c6a-8048d9c36b3a', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('d58f994d-10c9-4b44-8c6a-8048d9c36b3a', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '549f3c36-2090-48f5-8612-79f40b645a5d', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('ba1677cd-a907-4dad-b576-6bd27d491568', '6e22c4a0-c9a0-489c-b98f-988134533393', '0DMytj8a2V4a6q2HWBw7tqVTN5FWvTfFmzmIJMtWqTA', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('b055ad3a-a495-4428-a141-d56d07dbd57f', '549f3c36-2090-48f5-8612-79f40b645a5d', 'c8581e010da7f28cb46ec282ad261365', 'Holi', '2027-04-11', '2027-04-13', 8, '{8a3c5809-fd0e-4036-9119-e87cfc2a3674}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('b82e2b31-b403-4db4-a0dc-7c5edb19aa7c', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('44e9ba48-bc4b-43a6-819d-de593b867d5c', '0b67ae9f-1073-41d1-a36e-2aa01ab88e3b', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('d05c65ca-b482-40a2-aff5-81bf7ae1afe7', '06cd9ef3-3a31-4d8b-b84e-c75f3ca42fab', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('193775f1-2662-4ff8-965b-cc757098dc93', '549f3c36-2090-48f5-8612-79f40b645a5d', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('daf1963d-7132-4516-9330-3bfc82996230', '549f3c36-2090-48f5-8612-79f40b645a5d', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('bae5fd3f-3aae-4828-9de8-722f3dc4ea91', '06cd9ef3-3a31-4d8b-b84e-c75f3ca42fab', 'Verified the KYC', '9ce8afde-cee8-4ccf-867d-10d0f06f7478', '{9ce8afde-cee8-4ccf-867d-10d0f06f7478}', NULL, '2027-01-04 04:30:00+00'),
	('e42d0af0-8767-4c8d-b576-de2bfa2681ad', '06cd9ef3-3a31-4d8b-b84e-c75f3ca42fab', 'Approved the listing', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '{9ce8afde-cee8-4ccf-867d-10d0f06f7478}', NULL, '2027-01-04 04:30:00+00'),
	('e25a700d-6407-42c0-a6bd-8d75a4a4d48d', '06cd9ef3-3a31-4d8b-b84e-c75f3ca42fab', 'Refunded ₹1,000.00', 'b05da60b-27a3-4142-85fd-4bbcb66b6544', '{549f3c36-2090-48f5-8612-79f40b645a5d,9ce8afde-cee8-4ccf-867d-10d0f06f7478}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('6e22c4a0-c9a0-489c-b98f-988134533393', '390b3b12-41ca-4fee-ad74-5dbb17ef6c34', 'c0b5e8981d8657660f0388b806a1e305', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('06cd9ef3-3a31-4d8b-b84e-c75f3ca42fab', 'dfc0db3f-fa81-42fb-9585-5c357bf733b1', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('0b67ae9f-1073-41d1-a36e-2aa01ab88e3b', 'b87c60ec-746b-418b-b9cc-cd882cb5ae0c', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('9ce8afde-cee8-4ccf-867d-10d0f06f7478', 'd685495e-e3bc-4e25-b6e6-3abfa3423709', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('642a980f-e025-478e-9afa-edd71883f132', '33bad5b9-1f66-4a9c-a5e3-52dae62e6b82', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('549f3c36-2090-48f5-8612-79f40b645a5d', 'cb83059b-a538-4133-9d63-28fc428fd87a', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('7277c8b6-3fa2-4446-95b2-af4c861474ea', 'b055ad3a-a495-4428-a141-d56d07dbd57f', 'AsClVr5dgwW2UwRAsEngNnvbzfPBSZm6QB4YTjhN-KQ', 'Kiran', '{8a3c5809-fd0e-4036-9119-e87cfc2a3674}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_d8a8d2b327597a', '{"id": "evt_d8a8d2b327597a", "kind": "payment", "payment": {"id": "pay_a3a750f77e1bd9", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_b8026e3ec21d9e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_33c7d889da3db8', '{"id": "evt_33c7d889da3db8", "kind": "payment", "payment": {"id": "pay_a3a750f77e1bd9", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_b8026e3ec21d9e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_34901dda39ac20', '{"id": "evt_34901dda39ac20", "kind": "payment", "payment": {"id": "pay_a3a750f77e1bd9", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_b8026e3ec21d9e", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_16419bb3f88799', '{"id": "evt_16419bb3f88799", "kind": "payment", "payment": {"id": "pay_e3a6030c139ab4", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_6fb337f256a448", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_8534200cc1f907', '{"id": "evt_8534200cc1f907", "kind": "payment", "payment": {"id": "pay_e3a6030c139ab4", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_6fb337f256a448", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_e88318f3554fa4', '{"id": "evt_e88318f3554fa4", "kind": "payment", "payment": {"id": "pay_e3a6030c139ab4", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_6fb337f256a448", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_f0f8f321e1ae70', '{"id": "evt_f0f8f321e1ae70", "kind": "payout", "payout": {"id": "pout_6b818c844c292c", "amount": 810000, "status": "processing", "reference": "46beb878-7273-417c-ace8-27e1464b4d36", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_3b2b5fdb753f17', '{"id": "evt_3b2b5fdb753f17", "kind": "payout", "payout": {"id": "pout_6b818c844c292c", "amount": 810000, "status": "paid", "reference": "46beb878-7273-417c-ace8-27e1464b4d36", "bankReference": "107014935917", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_42374db4f243a1', '{"id": "evt_42374db4f243a1", "kind": "payout", "payout": {"id": "pout_1bccbfa7a4120a", "amount": 1170000, "status": "processing", "reference": "582cfe65-cbca-421e-8cba-999a562705b8", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_85fe34efefb0a9', '{"id": "evt_85fe34efefb0a9", "kind": "payout", "payout": {"id": "pout_1bccbfa7a4120a", "amount": 1170000, "status": "failed", "reference": "582cfe65-cbca-421e-8cba-999a562705b8", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_d59781da54651b', '{"id": "evt_d59781da54651b", "kind": "refund", "refund": {"id": "rfnd_132713de5b4670", "amount": 100000, "status": "processed", "receipt": "53aa58af-b412-490f-8e74-93ed09c6ee8c", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_a3a750f77e1bd9", "bankReference": "168838022470"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_f97b2d7c236677', '{"id": "evt_f97b2d7c236677", "kind": "payment", "payment": {"id": "pay_34c3a6515884d6", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_b5b385f0bb3976", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_e6e001076675c0', '{"id": "evt_e6e001076675c0", "kind": "payment", "payment": {"id": "pay_34c3a6515884d6", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_b5b385f0bb3976", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_6eede942e13a9f', '{"id": "evt_6eede942e13a9f", "kind": "payment", "payment": {"id": "pay_34c3a6515884d6", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_b5b385f0bb3976", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_899063884d6945', '{"id": "evt_899063884d6945", "kind": "refund", "refund": {"id": "rfnd_a68752b9aa6f6e", "amount": 945000, "status": "failed", "receipt": "ed099803-3369-4745-a89a-f4cb359631d5", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_34c3a6515884d6", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_a1512ffd844177', '{"id": "evt_a1512ffd844177", "kind": "payment", "payment": {"id": "pay_b4f029d23cb040", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_91926120fffd2a", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_865b5be3a021ca', '{"id": "evt_865b5be3a021ca", "kind": "payment", "payment": {"id": "pay_b4f029d23cb040", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_91926120fffd2a", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_fa14c2302b013e', '{"id": "evt_fa14c2302b013e", "kind": "payment", "payment": {"id": "pay_b4f029d23cb040", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_91926120fffd2a", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_e4bdc0b93af8db', '{"id": "evt_e4bdc0b93af8db", "kind": "payment", "payment": {"id": "pay_8c91f2d3c2e359", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_b82432fa50324d", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_de2fd0591224b7', '{"id": "evt_de2fd0591224b7", "kind": "payment", "payment": {"id": "pay_8c91f2d3c2e359", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_b82432fa50324d", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_7f09e22c318216', '{"id": "evt_7f09e22c318216", "kind": "payment", "payment": {"id": "pay_8c91f2d3c2e359", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_b82432fa50324d", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('549f3c36-2090-48f5-8612-79f40b645a5d', '8a3c5809-fd0e-4036-9119-e87cfc2a3674', '2027-01-04 04:30:00+00');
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
    ADD CONSTRAINT payouts_attempt_key_key UNIQUE (attempt_key);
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
    ADD CONSTRAINT refunds_attempt_key_key UNIQUE (attempt_key);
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
