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
    staff_id uuid,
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
	(46, NULL, 1, '{"id":"00000000-0015-42b9-851b-97e7dea1d69a"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-07 23:43:55.562978+00', '2027-01-07 23:43:57.567056+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(47, NULL, 1, '{"id":"00000000-0016-4c54-b738-c9cff6c2a10a"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-07 23:43:55.562978+00', '2027-01-07 23:43:57.567056+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(54, NULL, 1, '{"id":"00000000-0019-46fb-89e0-85b43ba16125"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-07 23:43:57.131485+00', '2027-01-07 23:43:57.567056+00', NULL, NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES
	(1, 'send-mail'),
	(3, 'process-webhook'),
	(6, 'send-push'),
	(10, 'refresh-feeds'),
	(11, 'pursue-payout'),
	(12, 'pursue-refund'),
	(15, 'remove_files'),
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
	(1, '2027-01-07 23:43:42.455578+00', true),
	(2, '2027-01-07 23:43:42.474132+00', false),
	(3, '2027-01-07 23:43:42.482944+00', true),
	(4, '2027-01-07 23:43:42.488869+00', false),
	(5, '2027-01-07 23:43:42.492909+00', false),
	(6, '2027-01-07 23:43:42.496855+00', false),
	(7, '2027-01-07 23:43:42.501016+00', false),
	(8, '2027-01-07 23:43:42.50568+00', false),
	(9, '2027-01-07 23:43:42.509819+00', false),
	(10, '2027-01-07 23:43:42.512594+00', false),
	(11, '2027-01-07 23:43:42.515048+00', true),
	(12, '2027-01-07 23:43:42.576556+00', false),
	(13, '2027-01-07 23:43:42.58391+00', true),
	(14, '2027-01-07 23:43:42.595785+00', true),
	(15, '2027-01-07 23:43:42.609645+00', false),
	(16, '2027-01-07 23:43:42.616266+00', true),
	(17, '2027-01-07 23:43:42.631665+00', false),
	(18, '2027-01-07 23:43:42.650432+00', false),
	(19, '2027-01-07 23:43:42.657336+00', true);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, '8e1b1b55-699d-4822-a513-0b621be2c211', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(2, 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'payInstant', NULL, '2027-01-04 04:30:00+00'),
	(3, '8e1b1b55-699d-4822-a513-0b621be2c211', 'complete', NULL, '2027-01-06 18:30:00+00'),
	(4, 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'complete', NULL, '2027-01-10 18:30:00+00'),
	(5, 'f5880769-1b5a-4022-9857-e6be9d995878', 'payInstant', NULL, '2027-01-11 06:36:00+00'),
	(6, 'f5880769-1b5a-4022-9857-e6be9d995878', 'guestCancel', NULL, '2027-01-11 06:36:00+00'),
	(7, 'c17255ca-3aff-40a4-9030-013f5a399d72', 'payInstant', NULL, '2027-01-11 06:39:00+00'),
	(8, '265c7e7a-d142-4417-885a-e6fef7187048', 'payRequest', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.bookings VALUES
	('bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'ZBBQCT37D', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}], "nights": [{"date": "2027-01-09", "price": 1200000}], "perHead": 341250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 1200000, "visitorTotal": 0, "extraGuestTotal": 0}', 65000, 1365000, 1170000, NULL, NULL, 'order_00e939ed26518a', 'pay_3fcd229f07a3f5', NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00'),
	('f5880769-1b5a-4022-9857-e6be9d995878', 'NTKRQD7BQ', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'c052c27d-b197-4eb0-9613-1510f7a2bd48', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-21", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 0, NULL, NULL, 'order_b3a77d268c8c36', 'pay_b4dba712466c9e', NULL, '2027-01-11 07:36:00+00', 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00'),
	('c17255ca-3aff-40a4-9030-013f5a399d72', '4B8TF3X32', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-01-28", "price": 800000}, {"date": "2027-01-29", "price": 1200000}, {"date": "2027-01-30", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_df5d9271f13b62', 'pay_09fbaf9a3af7b9', NULL, '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('8e1b1b55-699d-4822-a513-0b621be2c211', 'PY5TNZMJ7', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}], "nights": [{"date": "2027-01-05", "price": 800000}], "perHead": 236250, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 800000, "visitorTotal": 0, "extraGuestTotal": 0}', 45000, 945000, 720000, NULL, NULL, 'order_319a0cd740756b', 'pay_cb9249430db662', NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00'),
	('265c7e7a-d142-4417-885a-e6fef7187048', '6G3W7VK7S', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-11", "price": 800000}, {"date": "2027-02-12", "price": 1200000}, {"date": "2027-02-13", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_b9426d44a9a97c', 'pay_cdde2fc5908f5d', '2027-01-12 06:39:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00'),
	('0032df67-2961-408a-8d2e-8b05daae2d49', '32R9DT9FS', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, '{"lines": [{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}], "nights": [{"date": "2027-02-25", "price": 800000}, {"date": "2027-02-26", "price": 1200000}, {"date": "2027-02-27", "price": 1200000}], "perHead": 346500, "addOnTotal": 0, "cleaningFee": 100000, "nightsTotal": 3200000, "visitorTotal": 0, "extraGuestTotal": 0}', 165000, 3465000, 2970000, NULL, NULL, 'order_c018ef806a6900', NULL, '2027-01-11 06:54:00+00', '2027-01-11 06:40:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.calendar_exports VALUES
	('bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'jqPvDx7h8X7LZZr0K3t3_0dQXb5GC09s');
INSERT INTO public.calendar_sources VALUES
	('531f1756-dacd-45dd-ab84-8ab023835d78', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'Airbnb', '127.0.0.1', '\x7076758581d7644898e1405345041acb90bedacc63899b2916673aab8cecf1ec9eb38a16c04cff482b22c41e1148c223269c7d6f9e74034c69646f31e266213c619c174cc9d5bdb36a4f542eff6494f6c4c81ebfa860ccf1d428ff86156069', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '240ddd493274979bd0e20605e2b840b8c0c67a55a23359ac0e03e39078192d1a', 2, '{}', '2027-01-11 06:39:00+00');
INSERT INTO public.clash_alerts VALUES
	('3af8ffa6-90de-450a-8ba4-6b7eb70262a8', '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('1fdde199-10e3-47a3-89c7-cc94b80ba08b', 'payment_missed', 'pay_7cf5797fb069e6', 'pay_7cf5797fb069e6', 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.google_identities VALUES
	('991420819833982161', '421d074a-f403-4fb8-b9a7-b4dd89f47889');
INSERT INTO public.kept_emails VALUES
	('c052c27d-b197-4eb0-9613-1510f7a2bd48', '\x70767585550e29c81f859ed7fbc0e1b222439e58779f20f1c1c38fa056d75c1a8c3dad03704bb7a9966a44506c9f0f6f25532c1721896e7a04');
INSERT INTO public.kyc VALUES
	('0aadb6ed-3822-41a6-8342-012a62bd547f', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x707675852df645214415010fab88a05091c7375dd09a02bfc67c537f64bdcca9a6d4b5309f5e8505e8e7', 'masked_aadhaar', 'documents/374d7be4d845e77152b21deda0ed32cfded62bf9ad8fbf17', '\x70767585e35806b7c01bc93b35043e821bdabe7ee9cedc1bdd12f0db233a335a1ba5a236f46512e107e9836ea41fd11294f2a975e1341b5b984bde6088915c2861fbcb3de0c17ba30371f672377e35ecdfbbab99c94196c16f6ee1349af8bdea766a520a2b1db7038137d9aba0c1', NULL, '2027-01-04 04:30:00+00', NULL),
	('5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'verified', NULL, 1, true, 'Meera Reddy', '\x707675856b78d5c575bb7b95c479363cf41d23b0a5eda3ce3742ae609808421179a7b480f6718b0ab1f7', 'masked_aadhaar', 'documents/4bc03a58c27121111ee3f7308711e98435c296d51444cb41', '\x70767585be9eb2aceb0c33d6bf553a5b1de9614f2eae9555e56a67ad8c171a6a2a13293f6c493080bd40f6a3d2e7547caf481cbf6bccc1ac3df61cb7f10acc48e13a16f495c9aa2005ba700940385fe7f6ad01effb72dd62cc7c6a0bf22d82367cb73976974a46959a535fc479d8', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-07T23:43:42.774Z'),
	('002-accounts', '2027-01-07T23:43:42.824Z'),
	('003-ledger', '2027-01-07T23:43:42.834Z'),
	('004-audit', '2027-01-07T23:43:42.855Z'),
	('005-notifications', '2027-01-07T23:43:42.872Z'),
	('006-kyc', '2027-01-07T23:43:42.896Z'),
	('007-listings', '2027-01-07T23:43:42.924Z'),
	('008-payments', '2027-01-07T23:43:42.943Z'),
	('009-calendar', '2027-01-07T23:43:43.113Z'),
	('010-payouts', '2027-01-07T23:43:43.129Z'),
	('011-bookings', '2027-01-07T23:43:43.187Z'),
	('012-own-bookings', '2027-01-07T23:43:43.193Z'),
	('013-search', '2027-01-07T23:43:43.210Z'),
	('014-reviews', '2027-01-07T23:43:43.225Z'),
	('015-wishlist', '2027-01-07T23:43:43.247Z'),
	('016-calendar-sync', '2027-01-07T23:43:43.272Z'),
	('017-groups', '2027-01-07T23:43:43.347Z'),
	('018-webhooks', '2027-01-07T23:43:43.354Z'),
	('019-staff', '2027-01-07T23:43:43.399Z'),
	('020-privacy', '2027-01-07T23:43:43.404Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, '8e1b1b55-699d-4822-a513-0b621be2c211', NULL, 'pay_cb9249430db662', '2027-01-04 04:30:00+00'),
	(2, 'capture', 'gateway', 'held', 1365000, 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', NULL, 'pay_3fcd229f07a3f5', '2027-01-04 04:30:00+00'),
	(3, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_7cf5797fb069e6', '2027-01-06 18:30:00+00'),
	(4, 'earning', 'held', 'owners_owed', 810000, '8e1b1b55-699d-4822-a513-0b621be2c211', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '8e1b1b55-699d-4822-a513-0b621be2c211', '2027-01-06 18:30:00+00'),
	(5, 'fee', 'held', 'revenue', 135000, '8e1b1b55-699d-4822-a513-0b621be2c211', NULL, '8e1b1b55-699d-4822-a513-0b621be2c211', '2027-01-06 18:30:00+00'),
	(6, 'payout', 'owners_owed', 'bank', 810000, '8e1b1b55-699d-4822-a513-0b621be2c211', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'dedf8abd-6a36-4f80-8974-7c1bb64af2e0', '2027-01-07 06:33:00+00'),
	(7, 'earning', 'held', 'owners_owed', 1170000, 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', '2027-01-10 18:30:00+00'),
	(8, 'fee', 'held', 'revenue', 195000, 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', NULL, 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', '2027-01-10 18:30:00+00'),
	(9, 'earning_returned', 'owners_owed', 'held', 90000, '8e1b1b55-699d-4822-a513-0b621be2c211', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', NULL, '2027-01-11 06:33:00+00'),
	(10, 'fee_returned', 'revenue', 'held', 10000, '8e1b1b55-699d-4822-a513-0b621be2c211', NULL, NULL, '2027-01-11 06:33:00+00'),
	(11, 'refund_owed', 'held', 'refunds_owed', 100000, '8e1b1b55-699d-4822-a513-0b621be2c211', NULL, 'f472fc7e-31d8-4e4c-b6a9-10aff9cfcf78', '2027-01-11 06:33:00+00'),
	(12, 'refund_paid', 'refunds_owed', 'gateway', 100000, '8e1b1b55-699d-4822-a513-0b621be2c211', NULL, 'f472fc7e-31d8-4e4c-b6a9-10aff9cfcf78', '2027-01-11 06:36:00+00'),
	(13, 'capture', 'gateway', 'held', 945000, 'f5880769-1b5a-4022-9857-e6be9d995878', NULL, 'pay_b4dba712466c9e', '2027-01-11 06:36:00+00'),
	(14, 'refund_owed', 'held', 'refunds_owed', 945000, 'f5880769-1b5a-4022-9857-e6be9d995878', NULL, '9cb14246-facc-486d-8843-cb56ff1c3281', '2027-01-11 06:36:00+00'),
	(15, 'capture', 'gateway', 'held', 3465000, 'c17255ca-3aff-40a4-9030-013f5a399d72', NULL, 'pay_09fbaf9a3af7b9', '2027-01-11 06:39:00+00'),
	(16, 'capture', 'gateway', 'held', 3465000, '265c7e7a-d142-4417-885a-e6fef7187048', NULL, 'pay_cdde2fc5908f5d', '2027-01-11 06:39:00+00');
INSERT INTO public.listing_changes VALUES
	('18fd9c36-511c-4e8f-833e-dd23bfee2681', '328509'),
	('bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '330735');
INSERT INTO public.night_prices VALUES
	('bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '2027-03-22', 1500000),
	('bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('421d074a-f403-4fb8-b9a7-b4dd89f47889', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-4417-a2a9-cf5bbcfee08d', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0002-44bd-b5d6-b835a9695f81', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0003-4a14-86c1-9589925795e6', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'booking_confirmed', '8e1b1b55-699d-4822-a513-0b621be2c211', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is PY5TNZMJ7. Open your trip for directions.', '/trips/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0004-45c1-9334-2365e90f5738', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_confirmed', '8e1b1b55-699d-4822-a513-0b621be2c211', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0005-4ead-af2d-cea610a8665a', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'booking_confirmed', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is ZBBQCT37D. Open your trip for directions.', '/trips/bb1e2fb8-6104-4d7b-a75e-2eddf097f879', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0006-4b04-87af-4bfe829595c5', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_confirmed', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00.', '/host/bookings/bb1e2fb8-6104-4d7b-a75e-2eddf097f879', false, false, '2027-01-04 04:30:00+00'),
	('00000000-0007-4d20-98bd-bd08805508c6', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'booking_completed', '8e1b1b55-699d-4822-a513-0b621be2c211', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0008-4515-bc60-2e783a8f0157', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_completed', '8e1b1b55-699d-4822-a513-0b621be2c211', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00. Your payout is scheduled.', '/host/bookings/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-06 18:30:00+00'),
	('00000000-0009-44f6-9634-6eca73acf354', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'payout_paid', '8e1b1b55-699d-4822-a513-0b621be2c211', '₹8,100.00 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-07 06:33:00+00'),
	('00000000-000a-414b-8d21-ea6f7d8416d8', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'booking_completed', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/bb1e2fb8-6104-4d7b-a75e-2eddf097f879', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000b-4645-816f-f68a2029714a', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_completed', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00. Your payout is scheduled.', '/host/bookings/bb1e2fb8-6104-4d7b-a75e-2eddf097f879', false, false, '2027-01-10 18:30:00+00'),
	('00000000-000c-4561-9cda-16201494f7e6', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'payout_failed', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', '₹11,700.00 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/bb1e2fb8-6104-4d7b-a75e-2eddf097f879', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000d-437b-aa7d-4c63fd41e5e8', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'review_received', '8e1b1b55-699d-4822-a513-0b621be2c211', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000e-4c11-bd63-50b165ab1289', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'refund_by_staff', '8e1b1b55-699d-4822-a513-0b621be2c211', 'We are refunding ₹1,000.00', 'This is for booking PY5TNZMJ7 at Mango Grove Farm.', '/trips/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-11 06:33:00+00'),
	('00000000-000f-4e29-81cf-83e829d31943', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'refund_by_staff', '8e1b1b55-699d-4822-a513-0b621be2c211', 'We refunded a guest ₹1,000.00', 'This is for booking PY5TNZMJ7 at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-11 06:33:00+00'),
	('00000000-0010-429c-89e9-8e5f144e137a', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'refund_done', '8e1b1b55-699d-4822-a513-0b621be2c211', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/8e1b1b55-699d-4822-a513-0b621be2c211', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0017-40e4-94ff-8f524e111926', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'booking_requested', '265c7e7a-d142-4417-885a-e6fef7187048', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/265c7e7a-d142-4417-885a-e6fef7187048', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0012-4b68-bb0a-5702dd794c19', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_confirmed', 'f5880769-1b5a-4022-9857-e6be9d995878', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00.', '/host/bookings/f5880769-1b5a-4022-9857-e6be9d995878', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0014-43c1-870c-f593377f7f22', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_cancelled_by_guest', 'f5880769-1b5a-4022-9857-e6be9d995878', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/f5880769-1b5a-4022-9857-e6be9d995878', false, false, '2027-01-11 06:36:00+00'),
	('00000000-0015-42b9-851b-97e7dea1d69a', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'booking_confirmed', 'c17255ca-3aff-40a4-9030-013f5a399d72', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is 4B8TF3X32. Open your trip for directions.', '/trips/c17255ca-3aff-40a4-9030-013f5a399d72', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0016-4c54-b738-c9cff6c2a10a', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_confirmed', 'c17255ca-3aff-40a4-9030-013f5a399d72', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00.', '/host/bookings/c17255ca-3aff-40a4-9030-013f5a399d72', false, true, '2027-01-11 06:39:00+00'),
	('00000000-0018-4a2b-9d32-ed7824b0cfae', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'booking_requested', '265c7e7a-d142-4417-885a-e6fef7187048', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. You earn ₹29,700.00. Answer by Tue 12 Jan, 12:09 pm.', '/host/bookings/265c7e7a-d142-4417-885a-e6fef7187048', false, false, '2027-01-11 06:39:00+00'),
	('00000000-0019-46fb-89e0-85b43ba16125', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has Thu 1 Apr – Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/3af8ffa6-90de-450a-8ba4-6b7eb70262a8', false, true, '2027-01-11 06:39:00+00');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'stay', '8e1b1b55-699d-4822-a513-0b621be2c211', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'stay', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'stay', 'c17255ca-3aff-40a4-9030-013f5a399d72', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(10, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'stay', '265c7e7a-d142-4417-885a-e6fef7187048', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(11, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'hold', '0032df67-2961-408a-8d2e-8b05daae2d49', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(12, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(13, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'own', '3af8ffa6-90de-450a-8ba4-6b7eb70262a8', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(14, 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'imported', '531f1756-dacd-45dd-ab84-8ab023835d78', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL);
INSERT INTO public.one_time_codes VALUES
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', 'NOYDYlVz6s4FzL1wRW72ZD49CXX_yXKArhV2ZtszggU', 5, '2027-01-11 06:49:00+00');
INSERT INTO public.own_bookings VALUES
	('3af8ffa6-90de-450a-8ba4-6b7eb70262a8', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00');
INSERT INTO public.owner_debts VALUES
	('5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 90000);
INSERT INTO public.payments VALUES
	('pay_3fcd229f07a3f5', 'order_00e939ed26518a', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_7cf5797fb069e6', 'order_91ab246ab90ae5', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_cb9249430db662', 'order_319a0cd740756b', '8e1b1b55-699d-4822-a513-0b621be2c211', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_b4dba712466c9e', 'order_b3a77d268c8c36', 'f5880769-1b5a-4022-9857-e6be9d995878', 'c052c27d-b197-4eb0-9613-1510f7a2bd48', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_09fbaf9a3af7b9', 'order_df5d9271f13b62', 'c17255ca-3aff-40a4-9030-013f5a399d72', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_cdde2fc5908f5d', 'order_b9426d44a9a97c', '265c7e7a-d142-4417-885a-e6fef7187048', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('a9a490ae-c18d-4124-aa09-259d7e11b4fd', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'bb1e2fb8-6104-4d7b-a75e-2eddf097f879', 1170000, 1170000, 0, 'failed', 'a77454fc-bf83-4279-9a4e-93eb0ada3815', 1, NULL, 'pout_3ba2a7852faec5', NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', '2027-01-11 06:30:00+00', NULL),
	('a33d707f-b7b8-4488-9ca9-2dc71bb5eb4a', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '8e1b1b55-699d-4822-a513-0b621be2c211', 720000, 810000, 0, 'paid', 'dedf8abd-6a36-4f80-8974-7c1bb64af2e0', 1, NULL, 'pout_ff1b925d5851df', '774968482331', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:30:00+00', '2027-01-07 06:33:00+00');
INSERT INTO public.photos VALUES
	('01259914-9357-4b28-a8fb-9abaaf315f8a', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('a6923515-8573-4dc8-9a09-863bca13d4d9', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('833fdf8d-f8ef-4666-9414-4031ee6d412c', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('87a8874b-2abf-4c3a-862c-5c18c7698ead', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('3d449749-ee94-45aa-84ad-097a6abd2633', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('2e87d7c8-69ac-4750-ba81-586b398892f0', '18fd9c36-511c-4e8f-833e-dd23bfee2681', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('bcd1a662-5607-4354-a3c8-0a91292a507e', '18fd9c36-511c-4e8f-833e-dd23bfee2681', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('ddf4e6c8-efa5-4277-b96c-03dc48e98c97', '18fd9c36-511c-4e8f-833e-dd23bfee2681', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('273ee454-ce6b-4d24-9918-e72fe45ce47f', '18fd9c36-511c-4e8f-833e-dd23bfee2681', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('4628720e-a824-436f-af9c-c25df1746c69', '18fd9c36-511c-4e8f-833e-dd23bfee2681', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.properties VALUES
	('18fd9c36-511c-4e8f-833e-dd23bfee2681', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'draft', NULL, 7, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.321, 78.278, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, '2e87d7c8-69ac-4750-ba81-586b398892f0', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00'),
	('bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'approved', NULL, 11, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["01259914-9357-4b28-a8fb-9abaaf315f8a", "a6923515-8573-4dc8-9a09-863bca13d4d9", "833fdf8d-f8ef-4666-9414-4031ee6d412c", "87a8874b-2abf-4c3a-862c-5c18c7698ead", "3d449749-ee94-45aa-84ad-097a6abd2633"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.328, 78.273, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', '01259914-9357-4b28-a8fb-9abaaf315f8a', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00');
INSERT INTO public.push_tickets VALUES
	('ec058c59-7cb4-46af-9efb-717361f4289a', '23eed222-fa46-4de8-a79b-82f237da2948', '2027-01-11 06:33:00+00'),
	('8683ab20-2f7e-4255-bf7e-d245b5468b9e', '23eed222-fa46-4de8-a79b-82f237da2948', '2027-01-11 06:36:00+00'),
	('80b68ab4-31f7-48f9-80c1-18fcf1ca45c2', '23eed222-fa46-4de8-a79b-82f237da2948', '2027-01-11 06:39:00+00'),
	('1294feb7-3d98-4ee0-8121-5c35bb44edad', '23eed222-fa46-4de8-a79b-82f237da2948', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('CNBjAs8zrvFFgp8OfZwm4_4jd_4SiNj8eVxy9MqgovM', 1, '2027-01-12 06:33:00+00'),
	('kWsYnfzzWcAEkvkHFh969YwNiD3dtp2_bFlUjMS0rB8', 1, '2027-01-11 06:40:00+00'),
	('7jaYezuc7Og51QmFwtwT0Cfz7ZOdM30X11H6uY0PVBs', 1, '2027-01-11 06:40:00+00'),
	('B-VwgRQUrzrshJZ8bxNsLrOgL_72gV9meDgxK4wsT7I', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 2, '2027-01-11 06:49:00+00'),
	('6BcUWKru6W01VLq5z7Q9npfRIxyX5lY6nT_h9ARhB3U', 1, '2027-01-11 06:49:00+00'),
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
	('f472fc7e-31d8-4e4c-b6a9-10aff9cfcf78', 'pay_cb9249430db662', 100000, 'staff', 'done', 'f24dc56f-8da6-419e-9eb7-b6f2151c0570', 1, 'rfnd_4e304aa949c464', '477604794352', NULL, NULL, NULL, '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00'),
	('9cb14246-facc-486d-8843-cb56ff1c3281', 'pay_b4dba712466c9e', 945000, 'ended', 'failed', 'dc0b6f87-2e0a-45d0-96b1-e207d1ba645e', 1, 'rfnd_9d4819b0d3a4d1', NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL);
INSERT INTO public.reports VALUES
	('092616d2-c3c8-475f-9c53-33662c5aad52', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '4608e261-0321-4867-a558-f79a20ae8f5e', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.reviews VALUES
	('4608e261-0321-4867-a558-f79a20ae8f5e', '8e1b1b55-699d-4822-a513-0b621be2c211', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00');
INSERT INTO public.rsvps VALUES
	('238893d8-f923-4551-bbe5-37cf3b5fc4c9', 'a36119e0-18a5-4337-b3c9-bd143aed95b3', 'zvgB1SQ5Bty9nczNbN5RujqZUWD_khF0td0GiCm0Il8', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('b2f88eb7-340d-45b4-9ac0-34d48bcf0d0e', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'e8596a40c19574cc02b6b33d7f79893c', 'Holi', '2027-04-11', '2027-04-13', 8, '{bcef2e2d-f1d8-4b40-980c-a75f73eb2a85}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_ins VALUES
	('50fa53e0-cf8a-4fd5-bbe8-13344be6d84b', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('7e8d025a-e5ab-4745-91bf-784aabb6107e', '0aadb6ed-3822-41a6-8342-012a62bd547f', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('f49347df-7c7e-4b17-982c-d7b9fdb99527', 'fd01a5c2-6d84-4643-90d2-a0519ad7454b', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('2c31c4fc-f7cc-4a9f-9e1d-bb74768247c5', '421d074a-f403-4fb8-b9a7-b4dd89f47889', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00'),
	('23eed222-fa46-4de8-a79b-82f237da2948', '421d074a-f403-4fb8-b9a7-b4dd89f47889', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00');
INSERT INTO public.staff_actions VALUES
	('59bcf673-273d-4298-b4b8-7f1a282890c3', 'fd01a5c2-6d84-4643-90d2-a0519ad7454b', 'Verified the KYC', '5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '{5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4}', NULL, '2027-01-04 04:30:00+00'),
	('a09a1acd-84a0-4907-b6b4-e78b59f4f65b', 'fd01a5c2-6d84-4643-90d2-a0519ad7454b', 'Approved the listing', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '{5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4}', NULL, '2027-01-04 04:30:00+00'),
	('08668116-487e-4339-8025-497641e716de', 'fd01a5c2-6d84-4643-90d2-a0519ad7454b', 'Refunded ₹1,000.00', '8e1b1b55-699d-4822-a513-0b621be2c211', '{421d074a-f403-4fb8-b9a7-b4dd89f47889,5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4}', 'The heater was broken.', '2027-01-11 06:33:00+00');
INSERT INTO public.trip_pages VALUES
	('a36119e0-18a5-4337-b3c9-bd143aed95b3', 'c17255ca-3aff-40a4-9030-013f5a399d72', 'e123487fe72495d0eb759c5ef0c47166', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('fd01a5c2-6d84-4643-90d2-a0519ad7454b', '0a4c6f8b-b9dd-435e-b4ac-55c09f7df8c0', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL),
	('0aadb6ed-3822-41a6-8342-012a62bd547f', '202399ca-923e-40ac-b47e-85b172a5010c', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('5a6fee9b-b06b-4efe-a0e9-99e9fe4748a4', '5adad244-ab09-4a8a-a73c-abe092fe76ca', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL),
	('c052c27d-b197-4eb0-9613-1510f7a2bd48', 'b31b5f02-b069-4d97-ac82-9ce1cbc1ab23', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00'),
	('421d074a-f403-4fb8-b9a7-b4dd89f47889', '2f3e1fc4-48ba-4861-896d-d054c16cc44d', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL);
INSERT INTO public.votes VALUES
	('a6f7fb54-9cd5-4ed5-8e55-817d2e2772b2', 'b2f88eb7-340d-45b4-9ac0-34d48bcf0d0e', 'PjfvuQreNtp_d5-PSLN1109U4cUSoUuCZGDBwPCNvyg', 'Kiran', '{bcef2e2d-f1d8-4b40-980c-a75f73eb2a85}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('evt_6d6839cfea1a9b', '{"id": "evt_6d6839cfea1a9b", "kind": "payment", "payment": {"id": "pay_cb9249430db662", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_319a0cd740756b", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_0c150d595b5094', '{"id": "evt_0c150d595b5094", "kind": "payment", "payment": {"id": "pay_cb9249430db662", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_319a0cd740756b", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_e5ee6c2dc39554', '{"id": "evt_e5ee6c2dc39554", "kind": "payment", "payment": {"id": "pay_cb9249430db662", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_319a0cd740756b", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_f280e80df90a13', '{"id": "evt_f280e80df90a13", "kind": "payment", "payment": {"id": "pay_3fcd229f07a3f5", "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_00e939ed26518a", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_b6b67b570e9971', '{"id": "evt_b6b67b570e9971", "kind": "payment", "payment": {"id": "pay_3fcd229f07a3f5", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_00e939ed26518a", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_50cdd7b9c60ea2', '{"id": "evt_50cdd7b9c60ea2", "kind": "payment", "payment": {"id": "pay_3fcd229f07a3f5", "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_00e939ed26518a", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_2ed833b1a5b0ff', '{"id": "evt_2ed833b1a5b0ff", "kind": "payout", "payout": {"id": "pout_ff1b925d5851df", "amount": 810000, "status": "processing", "reference": "dedf8abd-6a36-4f80-8974-7c1bb64af2e0", "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_a4fbddd6e0600e', '{"id": "evt_a4fbddd6e0600e", "kind": "payout", "payout": {"id": "pout_ff1b925d5851df", "amount": 810000, "status": "paid", "reference": "dedf8abd-6a36-4f80-8974-7c1bb64af2e0", "bankReference": "774968482331", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_d10629b584dd77', '{"id": "evt_d10629b584dd77", "kind": "payout", "payout": {"id": "pout_3ba2a7852faec5", "amount": 1170000, "status": "processing", "reference": "a77454fc-bf83-4279-9a4e-93eb0ada3815", "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_717091b4f7ac74', '{"id": "evt_717091b4f7ac74", "kind": "payout", "payout": {"id": "pout_3ba2a7852faec5", "amount": 1170000, "status": "failed", "reference": "a77454fc-bf83-4279-9a4e-93eb0ada3815", "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_8031f68accd3c3', '{"id": "evt_8031f68accd3c3", "kind": "refund", "refund": {"id": "rfnd_4e304aa949c464", "amount": 100000, "status": "processed", "receipt": "f24dc56f-8da6-419e-9eb7-b6f2151c0570", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_cb9249430db662", "bankReference": "477604794352"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_6dd1f006216a8b', '{"id": "evt_6dd1f006216a8b", "kind": "payment", "payment": {"id": "pay_b4dba712466c9e", "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_b3a77d268c8c36", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_81c86b4ed3fa57', '{"id": "evt_81c86b4ed3fa57", "kind": "payment", "payment": {"id": "pay_b4dba712466c9e", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_b3a77d268c8c36", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_0e6f003eeff4cd', '{"id": "evt_0e6f003eeff4cd", "kind": "payment", "payment": {"id": "pay_b4dba712466c9e", "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_b3a77d268c8c36", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_7db6915e190235', '{"id": "evt_7db6915e190235", "kind": "refund", "refund": {"id": "rfnd_9d4819b0d3a4d1", "amount": 945000, "status": "failed", "receipt": "dc0b6f87-2e0a-45d0-96b1-e207d1ba645e", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_b4dba712466c9e", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_c261312f814d9e', '{"id": "evt_c261312f814d9e", "kind": "payment", "payment": {"id": "pay_09fbaf9a3af7b9", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_df5d9271f13b62", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_bb1b85a6932afa', '{"id": "evt_bb1b85a6932afa", "kind": "payment", "payment": {"id": "pay_09fbaf9a3af7b9", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_df5d9271f13b62", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_3a042508610624', '{"id": "evt_3a042508610624", "kind": "payment", "payment": {"id": "pay_09fbaf9a3af7b9", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_df5d9271f13b62", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_6b0484ed5c4f0b', '{"id": "evt_6b0484ed5c4f0b", "kind": "payment", "payment": {"id": "pay_cdde2fc5908f5d", "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_b9426d44a9a97c", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_f9968ee9ff8cba', '{"id": "evt_f9968ee9ff8cba", "kind": "payment", "payment": {"id": "pay_cdde2fc5908f5d", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_b9426d44a9a97c", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_6ea75dd37abed4', '{"id": "evt_6ea75dd37abed4", "kind": "payment", "payment": {"id": "pay_cdde2fc5908f5d", "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_b9426d44a9a97c", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('421d074a-f403-4fb8-b9a7-b4dd89f47889', 'bcef2e2d-f1d8-4b40-980c-a75f73eb2a85', '2027-01-04 04:30:00+00');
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
