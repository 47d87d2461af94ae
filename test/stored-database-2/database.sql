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
CREATE FUNCTION public.move_trip_page() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    update trip_pages set erase_at = erase_at + (new.ends_at - old.ends_at) where booking_id = new.id;
    return null;
  end $$;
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
CREATE TABLE public.acceptances (
    user_id uuid NOT NULL,
    agreement text NOT NULL,
    version integer NOT NULL,
    accepted_at timestamp with time zone NOT NULL,
    knows_of integer
);
CREATE TABLE public.apple_revocations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sealed_token bytea NOT NULL
);
CREATE TABLE public.attachments (
    id uuid NOT NULL,
    uploader_id uuid NOT NULL,
    message_id uuid,
    booking_id uuid,
    "position" integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.bill_revisions (
    booking_id uuid NOT NULL,
    revision integer NOT NULL,
    lines jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.blocked_people (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.booking_changes (
    id uuid NOT NULL,
    booking_id uuid NOT NULL,
    number integer NOT NULL,
    proposed_by text NOT NULL,
    host_id uuid,
    status text NOT NULL,
    before jsonb NOT NULL,
    after jsonb NOT NULL,
    needs_answer boolean NOT NULL,
    payment_id text,
    reason text,
    expires_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone,
    CONSTRAINT booking_changes_check CHECK (((ended_at IS NULL) = (status ~~ 'awaiting%'::text)))
);
CREATE TABLE public.booking_moves (
    id bigint NOT NULL,
    booking_id uuid NOT NULL,
    move text NOT NULL,
    reason text,
    made_at timestamp with time zone NOT NULL,
    actor_id uuid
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
    total integer NOT NULL,
    owner_payout integer NOT NULL,
    idempotency_key text,
    request_digest text,
    expires_at timestamp with time zone,
    cancelled_by text,
    reminded boolean DEFAULT false NOT NULL,
    earns_at timestamp with time zone,
    earned_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    revision integer DEFAULT 1 NOT NULL,
    terms jsonb NOT NULL,
    absorbed integer DEFAULT 0 NOT NULL,
    cancellation_fee integer,
    sold_at timestamp with time zone,
    hosts_reminded boolean DEFAULT false NOT NULL,
    change_refunds integer DEFAULT 0 NOT NULL,
    least_kept jsonb DEFAULT '{"stay": 0, "serviceFee": 0}'::jsonb NOT NULL,
    balance_due_at timestamp with time zone,
    balance_reminder_at timestamp with time zone,
    offer_id uuid,
    tax jsonb,
    CONSTRAINT bookings_absorbed_check CHECK ((absorbed >= 0)),
    CONSTRAINT bookings_cancellation_fee_check CHECK ((cancellation_fee >= 0)),
    CONSTRAINT bookings_change_refunds_check CHECK ((change_refunds >= 0)),
    CONSTRAINT paid_before_sold CHECK (((sold_at IS NOT NULL) OR (status = ANY (ARRAY['pending_payment'::text, 'expired'::text]))))
);
CREATE TABLE public.calendar_exports (
    property_id uuid NOT NULL,
    token text NOT NULL,
    read_up_to bigint DEFAULT 0 NOT NULL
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
    periods jsonb DEFAULT '[]'::jsonb NOT NULL,
    stalled boolean DEFAULT false NOT NULL,
    CONSTRAINT calendar_sources_check CHECK (((sealed_address IS NULL) = (site IS NULL)))
);
CREATE TABLE public.catch_ups (
    id bigint NOT NULL,
    book text NOT NULL,
    started_at timestamp with time zone NOT NULL
);
ALTER TABLE public.catch_ups ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.catch_ups_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.charges (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    booking_id uuid NOT NULL,
    purpose text NOT NULL,
    payer_id uuid,
    amount integer NOT NULL,
    due_at timestamp with time zone NOT NULL,
    order_id text NOT NULL,
    payment_id text,
    created_at timestamp with time zone NOT NULL,
    attempted boolean DEFAULT false NOT NULL,
    asked_at timestamp with time zone,
    proven_at timestamp with time zone,
    abandoned_at timestamp with time zone,
    friend_id uuid,
    change_id uuid,
    excess integer DEFAULT 0 NOT NULL,
    CONSTRAINT charges_amount_check CHECK ((amount > 0)),
    CONSTRAINT one_payer CHECK ((num_nonnulls(payer_id, friend_id) = 1))
);
CREATE TABLE public.clash_alerts (
    source_id uuid NOT NULL,
    stay_id uuid NOT NULL,
    during tstzrange NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
CREATE TABLE public.deposits (
    booking_id uuid NOT NULL,
    status text NOT NULL,
    kept bigint NOT NULL,
    reason text,
    recorded_at timestamp with time zone NOT NULL,
    CONSTRAINT deposits_check CHECK (((kept > 0) = (status = 'kept'::text))),
    CONSTRAINT deposits_status_check CHECK ((status = ANY (ARRAY['taken'::text, 'returned'::text, 'kept'::text])))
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
CREATE TABLE public.dispute_polls (
    polled_at timestamp with time zone NOT NULL
);
CREATE TABLE public.disputes (
    id text NOT NULL,
    payment_id text NOT NULL,
    booking_id uuid,
    amount integer NOT NULL,
    reason_code text,
    phase text NOT NULL,
    status text NOT NULL,
    respond_by timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.familiar_callers (
    key text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.invitations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    property_id uuid NOT NULL,
    role text NOT NULL,
    token_hash text NOT NULL,
    accepted_by uuid,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT invitations_role_check CHECK ((role = ANY (ARRAY['co_host'::text, 'caretaker'::text])))
);
CREATE TABLE public.journal (
    key text NOT NULL COLLATE pg_catalog."C",
    entry jsonb NOT NULL,
    was_lost boolean DEFAULT false NOT NULL
);
CREATE TABLE public.kept_emails (
    user_id uuid NOT NULL,
    sealed_email bytea NOT NULL
);
CREATE TABLE public.kept_replies (
    request text NOT NULL,
    user_id uuid NOT NULL,
    sealed_reply bytea,
    created_at timestamp with time zone NOT NULL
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
    bank_reference text,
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
CREATE TABLE public.listing_views (
    property_id uuid NOT NULL,
    date date NOT NULL,
    views integer NOT NULL
);
CREATE TABLE public.members (
    property_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role text NOT NULL,
    joined_at timestamp with time zone NOT NULL,
    CONSTRAINT members_role_check CHECK ((role = ANY (ARRAY['co_host'::text, 'caretaker'::text])))
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    thread_id uuid NOT NULL,
    number integer NOT NULL,
    key uuid,
    sender_id uuid,
    side text,
    text text DEFAULT ''::text NOT NULL,
    masked boolean DEFAULT false NOT NULL,
    stay jsonb,
    event text,
    booking_id uuid,
    offer_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT messages_side_check CHECK ((side = ANY (ARRAY['guest'::text, 'owner'::text, 'staff'::text])))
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
    created_at timestamp with time zone NOT NULL,
    bill jsonb,
    text_due jsonb,
    wording jsonb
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
CREATE TABLE public.offers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    token text NOT NULL,
    property_id uuid NOT NULL,
    made_by uuid NOT NULL,
    guest_id uuid,
    request jsonb NOT NULL,
    outline jsonb NOT NULL,
    lines jsonb NOT NULL,
    withdrawn boolean DEFAULT false NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.one_time_codes (
    key text NOT NULL,
    hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    asked_by text DEFAULT ''::text NOT NULL,
    tries_by_others integer DEFAULT 0 NOT NULL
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
    deposit integer DEFAULT 0 NOT NULL,
    CONSTRAINT own_bookings_check CHECK (((advance >= 0) AND (advance <= amount))),
    CONSTRAINT own_bookings_status_check CHECK ((status = ANY (ARRAY['confirmed'::text, 'cancelled'::text])))
);
CREATE TABLE public.owner_debts (
    owner_id uuid NOT NULL,
    amount bigint NOT NULL,
    booking_id uuid NOT NULL,
    since timestamp with time zone NOT NULL,
    sealed_identity bytea
);
CREATE TABLE public.owner_declarations (
    owner_id uuid NOT NULL,
    asked_for integer,
    declared_for integer,
    sealed bytea,
    over_limit_at timestamp with time zone
);
CREATE TABLE public.owner_gstins (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    state text NOT NULL,
    sealed bytea NOT NULL,
    status text NOT NULL,
    reason text,
    submitted_at timestamp with time zone NOT NULL,
    CONSTRAINT owner_gstins_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'verified'::text, 'rejected'::text])))
);
CREATE TABLE public.paying_friends (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    booking_id uuid NOT NULL,
    rsvp_id uuid,
    name text,
    email text,
    language text
);
CREATE TABLE public.payment_poll (
    id boolean DEFAULT true NOT NULL,
    asked_at timestamp with time zone NOT NULL,
    answered boolean DEFAULT true NOT NULL,
    read_from timestamp with time zone NOT NULL,
    resume_at timestamp with time zone,
    setup_fault text,
    CONSTRAINT payment_poll_id_check CHECK (id)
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
    attempts integer DEFAULT 0 NOT NULL,
    bank_reference text,
    failure text,
    held boolean DEFAULT false NOT NULL,
    taken_over_by uuid,
    check_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone,
    key text NOT NULL,
    fallback boolean DEFAULT false NOT NULL,
    taken_over_amount integer,
    extra integer DEFAULT 0 NOT NULL,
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
CREATE TABLE public.problems (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    serial integer NOT NULL,
    reporter_id uuid NOT NULL,
    reported_by text NOT NULL,
    booking_id uuid,
    thread_id uuid,
    topic text NOT NULL,
    holds_until timestamp with time zone,
    outcome text,
    refunded bigint DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone,
    CONSTRAINT problems_reported_by_check CHECK ((reported_by = ANY (ARRAY['guest'::text, 'owner'::text])))
);
ALTER TABLE public.problems ALTER COLUMN serial ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.problems_serial_seq
    START WITH 1001
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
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
    takes_advance boolean DEFAULT true NOT NULL,
    seasons jsonb DEFAULT '[]'::jsonb NOT NULL,
    discounts jsonb DEFAULT '[]'::jsonb NOT NULL,
    check_in_time text DEFAULT '12:00'::text NOT NULL,
    check_out_time text DEFAULT '10:00'::text NOT NULL,
    add_on_photos jsonb DEFAULT '[]'::jsonb NOT NULL,
    proof_kind text,
    proof_key text,
    proof_checked boolean DEFAULT false NOT NULL,
    submits_after_kyc boolean DEFAULT false NOT NULL,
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
    attempts integer DEFAULT 0 NOT NULL,
    bank_reference text,
    failure text,
    taken_over_by uuid,
    check_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone,
    key text NOT NULL,
    fallback boolean DEFAULT false NOT NULL,
    taken_over_amount integer,
    unexplained integer DEFAULT 0 NOT NULL,
    CONSTRAINT refunds_amount_check CHECK ((amount >= 0)),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'done'::text, 'failed'::text])))
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    property_id uuid NOT NULL,
    review_id uuid,
    reason text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone,
    thread_id uuid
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
    hidden_reply text,
    CONSTRAINT reviews_check CHECK (((reply IS NULL) OR (hidden_reply IS NULL))),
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
CREATE TABLE public.sign_in_ways (
    kind text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    address text,
    sealed_token bytea,
    proved_at timestamp with time zone,
    CONSTRAINT sign_in_ways_kind_check CHECK ((kind = ANY (ARRAY['email'::text, 'mobile'::text, 'google'::text, 'apple'::text])))
);
CREATE TABLE public.sign_ins (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    push_token text,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    way text DEFAULT 'email'::text NOT NULL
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
CREATE TABLE public.stay_ticks (
    stay_id uuid NOT NULL,
    tick text NOT NULL,
    actor_id uuid NOT NULL,
    made_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sweep_runs (
    name text NOT NULL,
    caught_up_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tax_documents (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    booking_id uuid NOT NULL,
    kind text NOT NULL,
    supply text,
    series text NOT NULL,
    serial integer,
    number text GENERATED ALWAYS AS (((series || '/'::text) || lpad((serial)::text, GREATEST(6, length((serial)::text)), '0'::text))) STORED,
    friend_id uuid,
    percent integer NOT NULL,
    total bigint NOT NULL,
    taxable bigint NOT NULL,
    cgst bigint NOT NULL,
    sgst bigint NOT NULL,
    igst bigint NOT NULL,
    against uuid[] NOT NULL,
    is_late boolean NOT NULL,
    details jsonb NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    CONSTRAINT tax_documents_check CHECK ((total = (((taxable + cgst) + sgst) + igst))),
    CONSTRAINT tax_documents_kind_check CHECK ((kind = ANY (ARRAY['receipt'::text, 'invoice'::text, 'credit_note'::text]))),
    CONSTRAINT tax_documents_supply_check CHECK ((supply = ANY (ARRAY['stay'::text, 'service_fee'::text, 'commission'::text]))),
    CONSTRAINT tax_documents_total_check CHECK ((total > 0))
);
ALTER TABLE public.tax_documents ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.tax_documents_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.tax_parties (
    booking_id uuid NOT NULL,
    role text NOT NULL,
    user_id uuid NOT NULL,
    sealed bytea NOT NULL,
    pan_key text,
    has_left boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT tax_parties_role_check CHECK ((role = ANY (ARRAY['guest'::text, 'owner'::text])))
);
CREATE TABLE public.tax_payments (
    id uuid NOT NULL,
    account text NOT NULL,
    month date NOT NULL,
    amount bigint NOT NULL,
    input_credit bigint NOT NULL,
    rounding integer NOT NULL
);
CREATE TABLE public.text_counts (
    day date NOT NULL,
    sent integer DEFAULT 0 NOT NULL,
    refused integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.thread_readers (
    thread_id uuid NOT NULL,
    user_id uuid NOT NULL,
    read_up_to integer NOT NULL,
    unread integer NOT NULL,
    push_at timestamp with time zone,
    mail_at timestamp with time zone,
    mailed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.threads (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    person_id uuid NOT NULL,
    property_id uuid,
    stay jsonb,
    last_number integer DEFAULT 0 NOT NULL,
    last_at timestamp with time zone,
    asked_at timestamp with time zone,
    answered_at timestamp with time zone
);
CREATE TABLE public.transfer_attempts (
    id bigint NOT NULL,
    transfer_id uuid NOT NULL,
    booking_id uuid,
    way text NOT NULL,
    amount integer NOT NULL,
    status text NOT NULL,
    since timestamp with time zone NOT NULL,
    is_current boolean DEFAULT false NOT NULL,
    receipt text,
    idempotency_key text,
    sealed_bank bytea,
    unanswered_at timestamp with time zone,
    gateway_id text,
    bank_reference text,
    trouble text,
    sent_back integer DEFAULT 0 NOT NULL
);
ALTER TABLE public.transfer_attempts ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.transfer_attempts_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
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
    language text,
    CONSTRAINT no_email_once_deleted CHECK (((email IS NULL) OR (deleted_at IS NULL)))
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
CREATE TABLE public.withholdings (
    source_id text NOT NULL,
    "position" bigint NOT NULL,
    booking_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    pan_key text,
    state text NOT NULL,
    is_registered boolean NOT NULL,
    gross bigint NOT NULL,
    commission bigint NOT NULL,
    commission_gst bigint NOT NULL,
    taxable bigint NOT NULL,
    tds_base bigint NOT NULL,
    tcs_due bigint NOT NULL,
    gst bigint NOT NULL,
    tcs bigint NOT NULL,
    tds bigint NOT NULL,
    counts_at timestamp with time zone NOT NULL,
    CONSTRAINT withholdings_tds_check CHECK ((tds >= 0))
);
ALTER TABLE public.withholdings ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.withholdings_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES
	(84, NULL, 1, '{"id" : "00000000-001f-4287-b736-0fcaaa752834"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-09 15:34:38.269939+00', '2027-01-09 15:34:39.978111+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(85, NULL, 1, '{"id" : "00000000-0020-43ae-8142-14adf1bba40a"}', 0, '1970-01-01 00:00:00+00', 11, 11, 'Mail is down', '2027-01-09 15:34:38.269939+00', '2027-01-09 15:34:39.978111+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(106, NULL, 22, '{"id":"fdce200b-9ac8-41bd-9948-cf1f71288895"}', 0, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-09 15:34:39.727049+00', '2027-01-09 15:34:39.978111+00', NULL, NULL, NULL, 0, NULL, DEFAULT),
	(107, NULL, 8, '{}', 9, '1970-01-01 00:00:00+00', 0, 11, NULL, '2027-01-09 15:34:39.857287+00', '2027-01-09 15:34:39.978111+00', 'catch-up:start', NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES
	(1, 'send-mail'),
	(3, 'process-webhook'),
	(4, 'process-capture'),
	(5, 'send-push'),
	(8, 'catch-up'),
	(11, 'push-unread'),
	(12, 'mail-unread'),
	(13, 'refresh-feeds'),
	(14, 'pursue-payout'),
	(15, 'pursue-refund'),
	(16, 'mail-friend'),
	(18, 'push-to-device'),
	(20, 'text-notice'),
	(21, 'remove-files'),
	(22, 'revoke-apple-token'),
	(23, 'copy-journal-entry'),
	(24, 'sweep:repeatLostDeletions'),
	(25, 'sweep:eraseKeptEmails'),
	(26, 'sweep:eraseKeptBankDetails'),
	(27, 'sweep:catchUp'),
	(28, 'sweep:reconcile'),
	(29, 'sweep:processStalledEvents'),
	(30, 'sweep:forgetOldEvents'),
	(31, 'sweep:eraseEndedGroups'),
	(32, 'sweep:nudgeReaders'),
	(33, 'sweep:removeUnusedAttachments'),
	(34, 'sweep:endProblemHolds'),
	(35, 'sweep:pollDisputes'),
	(36, 'sweep:forgetOldViews'),
	(37, 'sweep:syncDueFeeds'),
	(38, 'sweep:pollPayments'),
	(39, 'sweep:settleProvenCharges'),
	(40, 'sweep:askAboutFailedPayments'),
	(41, 'sweep:lapseHolds'),
	(42, 'sweep:lapseRequests'),
	(43, 'sweep:lapseChanges'),
	(44, 'sweep:postponeBalances'),
	(45, 'sweep:lapseBalances'),
	(46, 'sweep:remindOfBalances'),
	(47, 'sweep:remindOfArrivals'),
	(48, 'sweep:remindOfRequests'),
	(49, 'sweep:completeStays'),
	(50, 'sweep:shareOutCancelledStays'),
	(51, 'sweep:payOwnersCredits'),
	(52, 'sweep:queueDuePayouts'),
	(53, 'sweep:queueDueRefunds'),
	(54, 'sweep:forgetFriends'),
	(55, 'sweep:numberDocuments'),
	(56, 'sweep:askOwners'),
	(57, 'sweep:eraseOldRecords'),
	(58, 'sweep:submitWaitingListings'),
	(59, 'sweep:announceChanges'),
	(60, 'sweep:clearOldInvitations'),
	(61, 'sweep:readPushReceipts'),
	(62, 'sweep:clearExpiredCodes'),
	(63, 'sweep:clearExpiredSignIns'),
	(64, 'sweep:forgetOldCallers'),
	(65, 'sweep:clearSpentLimits'),
	(66, 'sweep:forgetOldReplies'),
	(67, 'sweep:releaseAbandonedJobs');
INSERT INTO graphile_worker.migrations VALUES
	(1, '2027-01-09 15:34:33.155911+00', true),
	(2, '2027-01-09 15:34:33.170903+00', false),
	(3, '2027-01-09 15:34:33.179831+00', true),
	(4, '2027-01-09 15:34:33.186813+00', false),
	(5, '2027-01-09 15:34:33.191307+00', false),
	(6, '2027-01-09 15:34:33.196622+00', false),
	(7, '2027-01-09 15:34:33.202344+00', false),
	(8, '2027-01-09 15:34:33.207395+00', false),
	(9, '2027-01-09 15:34:33.212265+00', false),
	(10, '2027-01-09 15:34:33.21667+00', false),
	(11, '2027-01-09 15:34:33.223705+00', true),
	(12, '2027-01-09 15:34:33.258548+00', false),
	(13, '2027-01-09 15:34:33.261917+00', true),
	(14, '2027-01-09 15:34:33.266957+00', true),
	(15, '2027-01-09 15:34:33.271906+00', false),
	(16, '2027-01-09 15:34:33.275533+00', true),
	(17, '2027-01-09 15:34:33.285326+00', false),
	(18, '2027-01-09 15:34:33.290434+00', false),
	(19, '2027-01-09 15:34:33.2951+00', true);
INSERT INTO public.acceptances VALUES
	('e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'terms', 1, '2027-01-11 06:39:00+00', 1),
	('e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'privacy', 1, '2027-01-11 06:39:00+00', 1);
INSERT INTO public.apple_revocations VALUES
	('fdce200b-9ac8-41bd-9948-cf1f71288895', '\x70767585380fe0045a0f79029e9d9edfe5af821f8fd2282f6841f2de9404cebbecd4dbd2dfa16db92d45f20d2701b225db10114692986ed81cca8da3');
INSERT INTO public.attachments VALUES
	('2c8b9bcd-2eff-41c2-af7c-c27d48b071c4', 'cb148a41-2898-4faf-b822-a9b74215f842', '71ec5a2d-1fc2-46b3-9683-5c7ed3f70ed1', NULL, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.bill_revisions VALUES
	('636333cc-b509-4f1a-ace4-4de00b40e5e3', 1, '[{"date": "2027-01-05", "kind": "night", "payee": "owner", "amount": 800000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 45000}]', '2027-01-04 04:30:00+00'),
	('679648a4-1578-4257-8811-4c9067ba0636', 1, '[{"date": "2027-01-09", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 65000}]', '2027-01-04 04:30:00+00'),
	('3e085836-5c31-49d3-a135-73ea86649a83', 1, '[{"date": "2027-01-21", "kind": "night", "payee": "owner", "amount": 800000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 45000}]', '2027-01-11 06:36:00+00'),
	('24186982-e36a-4e8f-872d-38b7e3d517e9', 1, '[{"date": "2027-05-13", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-14", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-15", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}]', '2027-01-11 06:39:00+00'),
	('73dffc7f-3001-4b5e-98de-d6a84df9936e', 1, '[{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}]', '2027-01-11 06:39:00+00'),
	('e922d8d8-8cd5-4287-bf9b-f84241377416', 1, '[{"date": "2027-01-28", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-01-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-01-30", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}]', '2027-01-11 06:39:00+00'),
	('fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 1, '[{"date": "2027-02-11", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-02-12", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-02-13", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}]', '2027-01-11 06:39:00+00'),
	('fa4c2f5e-5fcc-4c0c-91b4-676d3f198594', 1, '[{"date": "2027-02-25", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-02-26", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-02-27", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}]', '2027-01-11 06:39:00+00');
INSERT INTO public.blocked_people VALUES
	('8436f882-af92-4e77-adbc-497d71cfb02c', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '2027-01-11 06:39:00+00');
INSERT INTO public.booking_changes VALUES
	('d7b65094-454d-4ef1-aa50-e313d39e77f3', '24186982-e36a-4e8f-872d-38b7e3d517e9', 1, 'guest', NULL, 'awaiting_owner', '{"lines": [{"date": "2027-05-13", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-14", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-15", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "endsAt": "2027-05-16T04:30:00.000Z", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "slotName": null, "startsAt": "2027-05-13T06:30:00.000Z", "visitors": 0}', '{"lines": [{"date": "2027-06-10", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-06-11", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-06-12", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "endsAt": "2027-06-13T04:30:00.000Z", "guests": 10, "checkIn": "2027-06-10", "checkOut": "2027-06-13", "slotName": null, "startsAt": "2027-06-10T06:30:00.000Z", "visitors": 0}', true, NULL, NULL, '2027-01-12 06:39:00+00', '2027-01-11 06:39:00+00', NULL),
	('fe944f68-0a9a-4d47-a54a-29a13f0e523f', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 1, 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', 'awaiting_guest', '{"lines": [{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "endsAt": "2027-05-30T04:30:00.000Z", "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "startsAt": "2027-05-27T06:30:00.000Z", "visitors": 0}', '{"lines": [{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"days": 3, "kind": "extra_guests", "above": 10, "dates": ["2027-05-27", "2027-05-28", "2027-05-29"], "payee": "owner", "amount": 300000, "guests": 2}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 180000}], "endsAt": "2027-05-30T04:30:00.000Z", "guests": 12, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "startsAt": "2027-05-27T06:30:00.000Z", "visitors": 0}', true, NULL, NULL, '2027-01-12 06:39:00+00', '2027-01-11 06:39:00+00', NULL);
INSERT INTO public.booking_moves OVERRIDING SYSTEM VALUE VALUES
	(1, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'payInstant', NULL, '2027-01-04 04:30:00+00', NULL),
	(2, '679648a4-1578-4257-8811-4c9067ba0636', 'payInstant', NULL, '2027-01-04 04:30:00+00', NULL),
	(3, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'complete', NULL, '2027-01-06 18:30:00+00', NULL),
	(4, '679648a4-1578-4257-8811-4c9067ba0636', 'complete', NULL, '2027-01-10 18:30:00+00', NULL),
	(5, '3e085836-5c31-49d3-a135-73ea86649a83', 'payInstant', NULL, '2027-01-11 06:36:00+00', NULL),
	(6, '3e085836-5c31-49d3-a135-73ea86649a83', 'guestCancel', NULL, '2027-01-11 06:36:00+00', '3c17a171-9dd5-4ade-a626-6da5b6da5fb6'),
	(7, '24186982-e36a-4e8f-872d-38b7e3d517e9', 'payInstant', NULL, '2027-01-11 06:39:00+00', NULL),
	(8, '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'payInstant', NULL, '2027-01-11 06:39:00+00', NULL),
	(9, 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'payInstant', NULL, '2027-01-11 06:39:00+00', NULL),
	(10, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'payRequest', NULL, '2027-01-11 06:39:00+00', NULL);
INSERT INTO public.bookings VALUES
	('636333cc-b509-4f1a-ace4-4de00b40e5e3', '9Y63VD8KB', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'completed', '2027-01-05', '2027-01-06', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 945000, 720000, NULL, NULL, NULL, NULL, false, NULL, '2027-01-06 18:30:00+00', '2027-01-04 04:30:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, '2027-01-04 04:30:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('679648a4-1578-4257-8811-4c9067ba0636', 'GZSZP85V9', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'completed', '2027-01-09', '2027-01-10', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL, 4, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 1365000, 1170000, NULL, NULL, NULL, NULL, false, NULL, '2027-01-10 18:30:00+00', '2027-01-04 04:30:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, '2027-01-04 04:30:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('3e085836-5c31-49d3-a135-73ea86649a83', 'F72J88NH5', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', '3c17a171-9dd5-4ade-a626-6da5b6da5fb6', 'cancelled_by_guest', '2027-01-21', '2027-01-22', '2027-01-21 06:30:00+00', '2027-01-22 04:30:00+00', NULL, 4, 0, NULL, NULL, NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 945000, 0, NULL, NULL, NULL, 'guest', false, NULL, NULL, '2027-01-11 06:36:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, 0, '2027-01-11 06:36:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('73dffc7f-3001-4b5e-98de-d6a84df9936e', 'GSKJZ8DPV', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'confirmed', '2027-05-27', '2027-05-30', '2027-05-27 06:30:00+00', '2027-05-30 04:30:00+00', NULL, 10, 0, NULL, '+919876543210', NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 3465000, 2970000, NULL, NULL, NULL, NULL, false, NULL, NULL, '2027-01-11 06:39:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, '2027-01-11 06:39:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('e922d8d8-8cd5-4287-bf9b-f84241377416', '4JQC2F84N', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'confirmed', '2027-01-28', '2027-01-31', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 3465000, 2970000, NULL, NULL, NULL, NULL, false, NULL, NULL, '2027-01-11 06:39:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, '2027-01-11 06:39:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('24186982-e36a-4e8f-872d-38b7e3d517e9', 'C8NCF8YH9', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'confirmed', '2027-05-13', '2027-05-16', '2027-05-13 06:30:00+00', '2027-05-16 04:30:00+00', NULL, 10, 0, NULL, '+919876543210', NULL, 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 3465000, 2970000, NULL, NULL, NULL, NULL, false, NULL, NULL, '2027-01-11 06:39:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, '2027-01-11 06:39:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', '2027-05-06 06:30:00+00', '2027-05-03 06:30:00+00', NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'TK3SFXBJ7', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'requested', '2027-02-11', '2027-02-14', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', false, 3465000, 2970000, NULL, NULL, '2027-01-12 06:39:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, '2027-01-11 06:39:00+00', false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, '{"pan": "person", "home": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "local": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "rates": {"from": "2025-09-22", "lowRateUpTo": 750000, "tdsFreeUpTo": 50000000, "registerAbove": 200000000, "lowStayPercent": 5, "servicePercent": 18, "tcsBasisPoints": 50, "tdsBasisPoints": 10, "highStayPercent": 18, "tdsWithoutPanBasisPoints": 500, "registerAboveInSpecialStates": 100000000}, "states": {"guest": "Telangana", "owner": "Telangana", "property": "Telangana"}, "guestHasGstin": false, "ownerHasGstin": false, "guestHasAddress": false, "ownerRegistered": false}'),
	('fa4c2f5e-5fcc-4c0c-91b4-676d3f198594', 'XSZ433BPH', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'pending_payment', '2027-02-25', '2027-02-28', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', NULL, 10, 0, NULL, '+919876503333', 'नानी के लिए नीचे का कमरा चाहिए 🙏', 'Mango Grove Farm', 'Moinabad', 'Survey 42, Chilkur Temple Road', 17.32641, 78.27513, 'No smoking indoors.', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', 'moderate', true, 3465000, 2970000, NULL, NULL, '2027-01-11 06:54:00+00', NULL, false, NULL, NULL, '2027-01-11 06:39:00+00', 1, '{"refundTiers": [{"percent": 100, "hoursAhead": 168}, {"percent": 50, "hoursAhead": 48}], "ownerSharePercent": 90, "serviceFeePercent": 5}', 0, NULL, NULL, false, 0, '{"stay": 0, "serviceFee": 0}', NULL, NULL, NULL, NULL);
INSERT INTO public.calendar_exports VALUES
	('086299e7-118f-4780-acdb-6db73f43efc8', 'B-CvIcF2RoMWni_t8pkRixtFbJCay7hD', 0);
INSERT INTO public.calendar_sources VALUES
	('15444534-fad5-4972-996d-54e2cf796a5a', '086299e7-118f-4780-acdb-6db73f43efc8', 'Airbnb', '127.0.0.1', '\x70767585c0c9d77a60b89a328f979c4716d5e068aa82cc489b1fd8d27f11d0d021fcf565f57b6c0d083d4f01d0c44f91f1f5b51b8c3c1baadb9157f5eb69e907df1d86ee4fd2b96a0e1ecf9b7707de4062c7a3444ab921ae119e1ff0ba1abe', '2027-01-11 06:39:00+00', 0, 0, NULL, '2027-01-11 06:39:00+00', '4e676787b8f74c0a42e27bf4d063b655dc972b26dd301172c9f246c2eb7a1387', 2, '{}', '2027-01-11 06:39:00+00', '[{"event": "1974059618f18657", "endsAt": "2027-04-03T04:30:00.000Z", "startsAt": "2027-04-01T06:30:00.000Z"}]', false);
INSERT INTO public.catch_ups OVERRIDING SYSTEM VALUE VALUES
	(1, 'refund', '2027-01-11 06:39:00+00'),
	(2, 'payout', '2027-01-11 06:39:00+00'),
	(3, 'journal', '2027-01-11 06:39:00+00');
INSERT INTO public.charges VALUES
	('09a5b997-8065-426f-aa81-e033d966bf09', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 945000, '2027-01-04 04:45:00+00', 'order_a34314f76393d4', 'pay_c65f0daadbe5a4', '2027-01-04 04:30:00+00', false, NULL, '2027-01-04 04:30:00+00', NULL, NULL, NULL, 0),
	('204a360f-98a1-444e-8deb-e38829375357', '679648a4-1578-4257-8811-4c9067ba0636', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 1365000, '2027-01-04 04:45:00+00', 'order_014369b4efc388', 'pay_1b3a22a58a30bd', '2027-01-04 04:30:00+00', false, NULL, '2027-01-04 04:30:00+00', NULL, NULL, NULL, 0),
	('457e266e-cef0-4268-92a7-bc818ab5e12e', '3e085836-5c31-49d3-a135-73ea86649a83', 'booking', '3c17a171-9dd5-4ade-a626-6da5b6da5fb6', 945000, '2027-01-11 06:51:00+00', 'order_413132911c6c9d', 'pay_62d10174c383a3', '2027-01-11 06:36:00+00', false, NULL, '2027-01-11 06:36:00+00', NULL, NULL, NULL, 0),
	('cd83040c-defd-4a27-b35c-3f09a0419b57', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 866300, '2027-01-11 06:54:00+00', 'order_c8479643de18b3', 'pay_074ca5da220434', '2027-01-11 06:39:00+00', false, NULL, '2027-01-11 06:39:00+00', NULL, NULL, NULL, 0),
	('32ab54b0-f4ce-41aa-8d7c-b15c760ff7bb', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, '2027-01-11 06:54:00+00', 'order_9afd037aeaa088', 'pay_3e5e384cfd082a', '2027-01-11 06:39:00+00', false, NULL, '2027-01-11 06:39:00+00', NULL, NULL, NULL, 0),
	('957142d0-0357-489f-a1e0-09d901cb683c', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'balance', NULL, 693000, '2027-05-06 06:30:00+00', 'order_671689b0caeff0', 'pay_36e200e7649fc9', '2027-01-11 06:39:00+00', false, NULL, '2027-01-11 06:39:00+00', NULL, '35dbca58-2f8d-4fed-bf59-e998991ffd9d', NULL, 0),
	('3e3c3125-1a78-45d0-843e-819ac5e260ee', 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, '2027-01-11 06:54:00+00', 'order_03d03ba6ee57c6', 'pay_d72f3808669210', '2027-01-11 06:39:00+00', false, NULL, '2027-01-11 06:39:00+00', NULL, NULL, NULL, 0),
	('9121d305-6d9e-4091-b448-f9adb6f87434', 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, '2027-01-11 06:54:00+00', 'order_e8f44bde9b6fb7', 'pay_759e71e2ebeda5', '2027-01-11 06:39:00+00', false, NULL, '2027-01-11 06:39:00+00', NULL, NULL, NULL, 0),
	('e1e76add-eadb-40b7-b97a-9765600e67ce', 'fa4c2f5e-5fcc-4c0c-91b4-676d3f198594', 'booking', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, '2027-01-11 06:54:00+00', 'order_2189d773509a88', NULL, '2027-01-11 06:39:00+00', false, NULL, NULL, NULL, NULL, NULL, 0);
INSERT INTO public.clash_alerts VALUES
	('15444534-fad5-4972-996d-54e2cf796a5a', 'e00a1218-1b55-49fd-a3ab-a7158f9ff6e8', '["2027-04-01 06:30:00+00","2027-04-03 04:30:00+00")', '2027-01-11 06:39:00+00');
INSERT INTO public.deposits VALUES
	('679648a4-1578-4257-8811-4c9067ba0636', 'returned', 0, NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.differences VALUES
	('8363d4d0-8614-412a-8806-16d664bb85d4', 'payment_missed', 'pay_cc1deffd52f276', NULL, 77700, '2027-01-06 18:30:00+00', NULL);
INSERT INTO public.dispute_polls VALUES
	('2027-01-11 06:30:00+00');
INSERT INTO public.disputes VALUES
	('disp_cd72f65179e321', 'pay_c65f0daadbe5a4', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 500000, 'goods_or_services_not_provided', 'chargeback', 'open', '2027-01-18 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.familiar_callers VALUES
	('GWruC2QHvFGfJrlKU2DltQZXomvuM3e-NpjqvoRYvXs', 'cb148a41-2898-4faf-b822-a9b74215f842', '2027-02-03 04:30:00+00'),
	('Eac2dZ0zX6h-ROKVKmMCmUtmGsjDzF0EWcmVfDB8GUk', '8436f882-af92-4e77-adbc-497d71cfb02c', '2027-02-03 04:30:00+00'),
	('VszbdY4LUZWN6yTihDMiBTOZNniSLeBB2qrlx_BEFDw', '83e93a20-37df-4726-9c87-5b2274b61ed7', '2027-02-03 04:30:00+00'),
	('Ls0hXm9LMdMkW4-6i3lYo-Atk4jVGX6f8SEhwhWNelU', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '2027-02-03 04:30:00+00'),
	('UkD8q5fJWjcG_GDSoebzpEfx0qwwUyha1kwy0dTmCPs', '0ebcf887-7e48-443a-902e-284cd080cd13', '2027-02-10 06:39:00+00');
INSERT INTO public.invitations VALUES
	('fad72ca8-4d1d-4a95-ac40-0b6499499bc0', '086299e7-118f-4780-acdb-6db73f43efc8', 'caretaker', 'G2jhnirQCZe3GFYsiYqHIsk9Lq42iEu-HCRk6BHcw9w', '0ebcf887-7e48-443a-902e-284cd080cd13', '2027-01-18 06:39:00+00'),
	('a570d886-fccf-4af7-9ca0-819aa863ee66', '086299e7-118f-4780-acdb-6db73f43efc8', 'co_host', '063ZmGPhUyewclCMNLgYr0JgfeBgFBW0c3J_yUsY9qQ', NULL, '2027-01-18 06:39:00+00');
INSERT INTO public.journal VALUES
	('journal/1799260200000-beb75be5-5355-49ba-bdee-734f14644de0.json', '{"kind": "numbering", "serial": 4, "series": "36T/2627"}', false),
	('journal/1799260200000-a65ea9d8-96a7-49a1-a422-ac5476833848.json', '{"kind": "numbering", "serial": 2, "series": "36R/2627"}', false),
	('journal/1799260200000-8a42200a-30eb-4c95-8c84-6d435cafce12.json', '{"kind": "numbering", "serial": 1, "series": "36H/2627"}', false),
	('journal/1799605800000-3dc342ec-e8c5-402a-9220-6ee32bf4db21.json', '{"kind": "numbering", "serial": 2, "series": "36H/2627"}', false),
	('journal/1799649360000-57e07dbd-85b5-44bc-b506-39365b95ff09.json', '{"kind": "numbering", "serial": 2, "series": "36C/2627"}', false),
	('journal/1799649540000-d2871f49-772d-412b-9ee4-64c9f85e268b.json', '{"kind": "numbering", "serial": 6, "series": "36T/2627"}', false),
	('journal/1799649540000-e60e2d63-f971-40d3-9bd1-4b8a7efd8574.json', '{"kind": "numbering", "serial": 3, "series": "36R/2627"}', false),
	('journal/1799649540000-17daa9aa-0837-4d52-8e3f-974d68cecad2.json', '{"kind": "numbering", "serial": 4, "series": "36C/2627"}', false),
	('journal/1799649540000-67bc3620-8c23-4dbc-ad7f-b027d60e664f.json', '{"kind": "deletion", "userId": "3c17a171-9dd5-4ade-a626-6da5b6da5fb6"}', false),
	('journal/1799649540000-653dcc95-c445-4a27-ba70-4172e7db5eee.json', '{"id": "CPIN0001 (GST on stays)", "kind": "bank_entry", "amount": 10000, "bookingId": null}', false);
INSERT INTO public.kept_emails VALUES
	('3c17a171-9dd5-4ade-a626-6da5b6da5fb6', '\x70767585708bb1941dc6766a937333ba1fd375280f66d98b8948a3d545da23a4fd7c80a982c196ab5403ea7cbc037e8506cf5e2364444cdfd8');
INSERT INTO public.kept_replies VALUES
	('PQQu3gYC4YZYTgEDuUQ6UssxDuP_wt3Rzdf9o6jRe08', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x70767585876747fdac87bcae14156c5a961ad3bc9587974c0da277b6127c4eb0836060482f1f3b719522354a42f169b9c8e6efe181f79d10ac7d6d0427871f19afa094a73d781c5211b106a80850ca86089e740e49b7e86bfc81b88f899f2f29823c570aa94dbb22aa47ac01a5076ab4d13c088c08823a7ecdfbf0dfaf9449b45414c0e212089244ada737f0e147650ad9744c00bb41a9a7eb5e29380a315a8676f6a51df013a4b6c46a0eda4801d5cc7d937c79aac71cc60cf33a92b4c91770f2b5299189210c3f45a2b9789b', '2027-01-11 06:39:00+00');
INSERT INTO public.kyc VALUES
	('8436f882-af92-4e77-adbc-497d71cfb02c', 'pending', NULL, 1, false, 'Farhan Qureshi', '\x70767585cec6d826e5e73f23da26ee96fece1be5ee4445116296f55968b3596b1fc3936a822a8d091a97', 'masked_aadhaar', 'documents/1af37a3fc570e2a9a0beb1d8cba7154dd418875f0695ddaf', '\x707675859aa7c60ae36eb5f13779b259b4be1fff9595e5cc154cd7fb1730b724cdf57d78af0e073ca417cb1fe0cd7afcac92d81e08932e3b4e38d9c7013649f1a47942dd4c7ebe39dbe7503091463a05f1940b16b13b52522bedd55039f88238bba7452cd090a96ccf8a2dd4d1ba', NULL, '2027-01-04 04:30:00+00', NULL),
	('cb148a41-2898-4faf-b822-a9b74215f842', 'verified', NULL, 1, true, 'Meera Reddy', '\x7076758508b7a149b02bdcf804173485ebb2f53fbce81fd4e5e21966559b63a788620e9efbb9b6ca0c5b', 'masked_aadhaar', 'documents/36b477686917306a1a5b854c580c065abdea7cc7a0d86d67', '\x70767585a56834320a1bcb7bbe4a1b934a8d11f2f96f472ac0cca59a39f42d6ebaab6480222318cd09c05fad61d36a05b98a9858795ab6e00b35609128c8432fc656c3e576fa6008f3c38efa16dbe3c7f0fdafc1ad42c4f7c0b03c6624a75cdd591ea54a2af2ce9345ca3c60a3df', NULL, '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-rate-limits', '2027-01-09T15:34:33.376Z'),
	('002-accounts', '2027-01-09T15:34:33.391Z'),
	('003-ledger', '2027-01-09T15:34:33.400Z'),
	('004-audit', '2027-01-09T15:34:33.407Z'),
	('005-notifications', '2027-01-09T15:34:33.418Z'),
	('006-kyc', '2027-01-09T15:34:33.426Z'),
	('007-listings', '2027-01-09T15:34:33.451Z'),
	('008-payments', '2027-01-09T15:34:33.463Z'),
	('009-calendar', '2027-01-09T15:34:33.527Z'),
	('010-payouts', '2027-01-09T15:34:33.540Z'),
	('011-bookings', '2027-01-09T15:34:33.557Z'),
	('012-own-bookings', '2027-01-09T15:34:33.566Z'),
	('013-search', '2027-01-09T15:34:33.572Z'),
	('014-reviews', '2027-01-09T15:34:33.581Z'),
	('015-wishlist', '2027-01-09T15:34:33.588Z'),
	('016-calendar-sync', '2027-01-09T15:34:33.597Z'),
	('017-groups', '2027-01-09T15:34:33.607Z'),
	('018-webhooks', '2027-01-09T15:34:33.611Z'),
	('019-staff', '2027-01-09T15:34:33.618Z'),
	('020-privacy', '2027-01-09T15:34:33.622Z'),
	('021-bills', '2027-01-09T15:34:33.647Z'),
	('022-sweep-runs', '2027-01-09T15:34:33.650Z'),
	('023-hidden-replies', '2027-01-09T15:34:33.653Z'),
	('024-kept-replies', '2027-01-09T15:34:33.657Z'),
	('025-callers', '2027-01-09T15:34:33.664Z'),
	('026-calendar-history', '2027-01-09T15:34:33.669Z'),
	('027-freed-time', '2027-01-09T15:34:33.672Z'),
	('028-following-payments', '2027-01-09T15:34:33.680Z'),
	('029-agreements', '2027-01-09T15:34:33.684Z'),
	('030-transfers', '2027-01-09T15:34:33.707Z'),
	('031-teams', '2027-01-09T15:34:33.719Z'),
	('032-listing-phones', '2027-01-09T15:34:33.721Z'),
	('033-changes', '2027-01-09T15:34:33.734Z'),
	('034-selling', '2027-01-09T15:34:33.739Z'),
	('035-insights', '2027-01-09T15:34:33.744Z'),
	('036-sign-in-ways', '2027-01-09T15:34:33.752Z'),
	('037-threads', '2027-01-09T15:34:33.769Z'),
	('038-offers', '2027-01-09T15:34:33.777Z'),
	('039-problems', '2027-01-09T15:34:33.783Z'),
	('040-deposits', '2027-01-09T15:34:33.787Z'),
	('041-tax', '2027-01-09T15:34:33.815Z'),
	('042-review-signatures', '2027-01-09T15:34:33.819Z'),
	('043-languages', '2027-01-09T15:34:33.821Z'),
	('044-journal', '2027-01-09T15:34:33.824Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(1, 'capture', 'gateway', 'held', 945000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, 'pay_c65f0daadbe5a4', '2027-01-04 04:30:00+00', NULL),
	(2, 'stay_gst', 'gst_ahead', 'stay_gst', 137288, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '4d57b5af-b852-4948-a567-d001d076dc1e', '2027-01-04 04:30:00+00', NULL),
	(3, 'service_gst', 'gst_ahead', 'service_gst', 6864, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '49cc4c79-bd04-4472-a618-dd76c8c2a271', '2027-01-04 04:30:00+00', NULL),
	(4, 'capture', 'gateway', 'held', 1365000, '679648a4-1578-4257-8811-4c9067ba0636', NULL, 'pay_1b3a22a58a30bd', '2027-01-04 04:30:00+00', NULL),
	(5, 'stay_gst', 'gst_ahead', 'stay_gst', 198306, '679648a4-1578-4257-8811-4c9067ba0636', NULL, '91500bcd-4712-4382-9a9b-fc053d49ae8d', '2027-01-04 04:30:00+00', NULL),
	(6, 'service_gst', 'gst_ahead', 'service_gst', 9916, '679648a4-1578-4257-8811-4c9067ba0636', NULL, '9dd37ee9-d5c0-4161-aeb4-463af97064b8', '2027-01-04 04:30:00+00', NULL),
	(7, 'gateway_fee_tax', 'fee_tax', 'gateway', 280, NULL, NULL, 'pay_cc1deffd52f276', '2027-01-04 04:30:00+00', NULL),
	(8, 'gateway_fee', 'gateway_fees', 'gateway', 1554, NULL, NULL, 'pay_cc1deffd52f276', '2027-01-04 04:30:00+00', NULL),
	(9, 'capture', 'gateway', 'held', 77700, NULL, NULL, 'pay_cc1deffd52f276', '2027-01-06 18:30:00+00', NULL),
	(10, 'gateway_fee_tax', 'fee_tax', 'gateway', 4914, NULL, NULL, 'pay_1b3a22a58a30bd', '2027-01-04 04:30:00+00', NULL),
	(11, 'gateway_fee', 'gateway_fees', 'gateway', 27300, NULL, NULL, 'pay_1b3a22a58a30bd', '2027-01-04 04:30:00+00', NULL),
	(12, 'gateway_fee_tax', 'fee_tax', 'gateway', 3402, NULL, NULL, 'pay_c65f0daadbe5a4', '2027-01-04 04:30:00+00', NULL),
	(13, 'gateway_fee', 'gateway_fees', 'gateway', 18900, NULL, NULL, 'pay_c65f0daadbe5a4', '2027-01-04 04:30:00+00', NULL),
	(14, 'earning', 'held', 'owners_owed', 810000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '2027-01-06 18:30:00+00', NULL),
	(15, 'fee', 'held', 'revenue', 135000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '636333cc-b509-4f1a-ace4-4de00b40e5e3', '2027-01-06 18:30:00+00', NULL),
	(16, 'service_gst', 'gst_ahead', 'service_gst', 13728, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '906f74b9-94be-45b4-9cf0-4a673da6654c', '2027-01-06 18:30:00+00', NULL),
	(17, 'own_gst', 'revenue', 'gst_ahead', 20592, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '636333cc-b509-4f1a-ace4-4de00b40e5e3', '2027-01-06 18:30:00+00', NULL),
	(18, 'gst_withheld', 'owners_owed', 'gst_ahead', 137288, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '2027-01-06 04:30:00+00', NULL),
	(19, 'payout', 'owners_owed', 'bank', 672712, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', 'pout_ff863a7a4ebfb8', '2027-01-07 06:33:00+00', '560205977793'),
	(26, 'settlement', 'bank', 'gateway', 2331350, NULL, NULL, 'setl_b918d2e2fb537b', '2027-01-06 18:30:00+00', '519101838141'),
	(27, 'earning', 'held', 'owners_owed', 1170000, '679648a4-1578-4257-8811-4c9067ba0636', 'cb148a41-2898-4faf-b822-a9b74215f842', '679648a4-1578-4257-8811-4c9067ba0636', '2027-01-10 18:30:00+00', NULL),
	(28, 'fee', 'held', 'revenue', 195000, '679648a4-1578-4257-8811-4c9067ba0636', NULL, '679648a4-1578-4257-8811-4c9067ba0636', '2027-01-10 18:30:00+00', NULL),
	(29, 'service_gst', 'gst_ahead', 'service_gst', 19830, '679648a4-1578-4257-8811-4c9067ba0636', NULL, '9e267b02-794d-4145-b851-7f7f9786947c', '2027-01-10 18:30:00+00', NULL),
	(30, 'own_gst', 'revenue', 'gst_ahead', 29746, '679648a4-1578-4257-8811-4c9067ba0636', NULL, '679648a4-1578-4257-8811-4c9067ba0636', '2027-01-10 18:30:00+00', NULL),
	(31, 'gst_withheld', 'owners_owed', 'gst_ahead', 198306, '679648a4-1578-4257-8811-4c9067ba0636', 'cb148a41-2898-4faf-b822-a9b74215f842', '679648a4-1578-4257-8811-4c9067ba0636', '2027-01-10 04:30:00+00', NULL),
	(32, 'refund_owed', 'held', 'refunds_owed', 100000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, 'ec6d6c71-1147-404a-8b93-c111e107dcb5', '2027-01-11 06:33:00+00', NULL),
	(33, 'stay_gst_returned', 'stay_gst', 'gst_ahead', 15254, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '26bf8089-df35-4ba7-84f9-400af4ef5920', '2027-01-11 06:33:00+00', NULL),
	(34, 'earning_returned', 'owners_owed', 'held', 90000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', '8b73ad9a-1026-4a52-8405-c6b86ea4bd88', '2027-01-11 06:33:00+00', NULL),
	(35, 'fee_returned', 'revenue', 'held', 10000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '8b73ad9a-1026-4a52-8405-c6b86ea4bd88', '2027-01-11 06:33:00+00', NULL),
	(36, 'service_gst_returned', 'service_gst', 'gst_ahead', 1524, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '12b77862-e0ad-4d38-8b2e-98761826d11c', '2027-01-11 06:33:00+00', NULL),
	(37, 'own_gst_returned', 'gst_ahead', 'revenue', 1524, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '8b73ad9a-1026-4a52-8405-c6b86ea4bd88', '2027-01-11 06:33:00+00', NULL),
	(38, 'gst_withheld_returned', 'gst_ahead', 'owners_owed', 15254, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', '8b73ad9a-1026-4a52-8405-c6b86ea4bd88', '2027-01-11 06:33:00+00', NULL),
	(39, 'refund_paid', 'refunds_owed', 'gateway', 100000, '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, 'rfnd_eb7be14d862c68', '2027-01-11 06:36:00+00', '855056124220'),
	(40, 'capture', 'gateway', 'held', 945000, '3e085836-5c31-49d3-a135-73ea86649a83', NULL, 'pay_62d10174c383a3', '2027-01-11 06:36:00+00', NULL),
	(41, 'stay_gst', 'gst_ahead', 'stay_gst', 137288, '3e085836-5c31-49d3-a135-73ea86649a83', NULL, '39e7702e-a205-487d-b9d4-2505e153a389', '2027-01-11 06:36:00+00', NULL),
	(42, 'service_gst', 'gst_ahead', 'service_gst', 6864, '3e085836-5c31-49d3-a135-73ea86649a83', NULL, 'eb46f874-cb38-4bb5-b9cc-6ebdca65c119', '2027-01-11 06:36:00+00', NULL),
	(43, 'refund_owed', 'held', 'refunds_owed', 945000, '3e085836-5c31-49d3-a135-73ea86649a83', NULL, '01a1e821-dcab-4d4a-9e34-8739523448e0', '2027-01-11 06:36:00+00', NULL),
	(44, 'stay_gst_returned', 'stay_gst', 'gst_ahead', 137288, '3e085836-5c31-49d3-a135-73ea86649a83', NULL, '04b3e327-870c-43de-a09d-84c2d023123d', '2027-01-11 06:36:00+00', NULL),
	(45, 'service_gst_returned', 'service_gst', 'gst_ahead', 6864, '3e085836-5c31-49d3-a135-73ea86649a83', NULL, '88f5e326-38cf-4b93-ad12-6841cd3f68e5', '2027-01-11 06:36:00+00', NULL),
	(46, 'capture', 'gateway', 'held', 866300, '24186982-e36a-4e8f-872d-38b7e3d517e9', NULL, 'pay_074ca5da220434', '2027-01-11 06:39:00+00', NULL),
	(47, 'stay_gst', 'gst_ahead', 'stay_gst', 503390, '24186982-e36a-4e8f-872d-38b7e3d517e9', NULL, '9c66d26a-08dc-469b-a376-76c129242ff6', '2027-01-11 06:39:00+00', NULL),
	(48, 'service_gst', 'gst_ahead', 'service_gst', 25170, '24186982-e36a-4e8f-872d-38b7e3d517e9', NULL, '5b0f72c2-e730-4a43-93b4-c7673e67348a', '2027-01-11 06:39:00+00', NULL),
	(49, 'capture', 'gateway', 'held', 3465000, '73dffc7f-3001-4b5e-98de-d6a84df9936e', NULL, 'pay_3e5e384cfd082a', '2027-01-11 06:39:00+00', NULL),
	(50, 'stay_gst', 'gst_ahead', 'stay_gst', 503390, '73dffc7f-3001-4b5e-98de-d6a84df9936e', NULL, '9b277150-37d6-4c3d-8b51-7b24d3088127', '2027-01-11 06:39:00+00', NULL),
	(51, 'service_gst', 'gst_ahead', 'service_gst', 25170, '73dffc7f-3001-4b5e-98de-d6a84df9936e', NULL, '613d326c-2163-414c-af62-814028df35fe', '2027-01-11 06:39:00+00', NULL),
	(52, 'capture', 'gateway', 'held', 693000, '24186982-e36a-4e8f-872d-38b7e3d517e9', NULL, 'pay_36e200e7649fc9', '2027-01-11 06:39:00+00', NULL),
	(53, 'capture', 'gateway', 'held', 3465000, 'e922d8d8-8cd5-4287-bf9b-f84241377416', NULL, 'pay_d72f3808669210', '2027-01-11 06:39:00+00', NULL),
	(54, 'stay_gst', 'gst_ahead', 'stay_gst', 503390, 'e922d8d8-8cd5-4287-bf9b-f84241377416', NULL, 'bb5f5867-90df-4999-b528-030623b4aeb0', '2027-01-11 06:39:00+00', NULL),
	(55, 'service_gst', 'gst_ahead', 'service_gst', 25170, 'e922d8d8-8cd5-4287-bf9b-f84241377416', NULL, '88cb55d2-8c22-442d-9181-e9371540b4af', '2027-01-11 06:39:00+00', NULL),
	(56, 'capture', 'gateway', 'held', 3465000, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', NULL, 'pay_759e71e2ebeda5', '2027-01-11 06:39:00+00', NULL),
	(57, 'stay_gst', 'gst_ahead', 'stay_gst', 503390, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', NULL, 'e3595215-c1ed-4b02-9173-04e71b079c80', '2027-01-11 06:39:00+00', NULL),
	(58, 'service_gst', 'gst_ahead', 'service_gst', 25170, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', NULL, '3292dd1b-4967-41f6-99e1-f668e1ee7b20', '2027-01-11 06:39:00+00', NULL),
	(59, 'tax_paid', 'stay_gst', 'bank', 10000, NULL, NULL, 'c38eebe5-570f-4dc9-8cde-bc3ed1949a4d:bank', '2027-01-11 06:39:00+00', 'CPIN0001 (GST on stays)');
INSERT INTO public.listing_changes VALUES
	('9c0c7a9c-7429-4a0b-99a2-07937711be96', '299582'),
	('086299e7-118f-4780-acdb-6db73f43efc8', '300040');
INSERT INTO public.listing_views VALUES
	('086299e7-118f-4780-acdb-6db73f43efc8', '2027-01-04', 1);
INSERT INTO public.members VALUES
	('086299e7-118f-4780-acdb-6db73f43efc8', '0ebcf887-7e48-443a-902e-284cd080cd13', 'caretaker', '2027-01-11 06:39:00+00');
INSERT INTO public.messages VALUES
	('3fab41fa-0a93-4cee-900d-39c4ad32321c', '15377b45-a031-45cc-8d43-d889c82a7041', 1, NULL, NULL, NULL, '', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06"}', 'confirmed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '2027-01-04 04:30:00+00'),
	('62f34432-d7b8-4ba0-8c06-08c4ec854407', '15377b45-a031-45cc-8d43-d889c82a7041', 2, NULL, NULL, NULL, '', false, '{"guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10"}', 'confirmed', '679648a4-1578-4257-8811-4c9067ba0636', NULL, '2027-01-04 04:30:00+00'),
	('56575361-1858-4f78-8f0f-9763ad73d4c5', '15377b45-a031-45cc-8d43-d889c82a7041', 3, NULL, NULL, NULL, '', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06"}', 'completed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', NULL, '2027-01-06 18:30:00+00'),
	('3cead57f-811f-4c9f-a2d5-e89d76f27947', '15377b45-a031-45cc-8d43-d889c82a7041', 4, NULL, NULL, NULL, '', false, '{"guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10"}', 'completed', '679648a4-1578-4257-8811-4c9067ba0636', NULL, '2027-01-10 18:30:00+00'),
	('bcc512f0-20bf-45e0-b63a-5ac435705a3f', '15377b45-a031-45cc-8d43-d889c82a7041', 5, NULL, NULL, NULL, '', false, '{"guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16"}', 'confirmed', '24186982-e36a-4e8f-872d-38b7e3d517e9', NULL, '2027-01-11 06:39:00+00'),
	('e8e62558-b5a5-4b63-bacd-82991c71d364', '15377b45-a031-45cc-8d43-d889c82a7041', 6, NULL, NULL, NULL, '', false, '{"guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30"}', 'confirmed', '73dffc7f-3001-4b5e-98de-d6a84df9936e', NULL, '2027-01-11 06:39:00+00'),
	('8b5ae5f9-00ba-47c8-aff3-8c37bc5300ad', '15377b45-a031-45cc-8d43-d889c82a7041', 7, NULL, NULL, NULL, '', false, '{"guests": 10, "checkIn": "2027-01-28", "checkOut": "2027-01-31"}', 'confirmed', 'e922d8d8-8cd5-4287-bf9b-f84241377416', NULL, '2027-01-11 06:39:00+00'),
	('2a877462-940a-49cf-ae46-cb28e6611d77', '15377b45-a031-45cc-8d43-d889c82a7041', 8, NULL, NULL, NULL, '', false, '{"guests": 10, "checkIn": "2027-02-11", "checkOut": "2027-02-14"}', 'requested', 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', NULL, '2027-01-11 06:39:00+00'),
	('638f4812-c186-4f1b-8558-5cab0efbb89b', '15377b45-a031-45cc-8d43-d889c82a7041', 9, NULL, 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'guest', 'My father uses a wheelchair. Is there a ramp?', false, '{"guests": 10, "checkIn": "2027-08-05", "checkOut": "2027-08-08"}', NULL, NULL, NULL, '2027-01-11 06:39:00+00'),
	('71ec5a2d-1fc2-46b3-9683-5c7ed3f70ed1', '15377b45-a031-45cc-8d43-d889c82a7041', 10, NULL, 'cb148a41-2898-4faf-b822-a9b74215f842', 'owner', 'Here is the ramp.', false, NULL, NULL, NULL, NULL, '2027-01-11 06:39:00+00'),
	('76a66356-1c1e-4a3f-83a3-ebed90e6ed42', '15377b45-a031-45cc-8d43-d889c82a7041', 11, NULL, 'cb148a41-2898-4faf-b822-a9b74215f842', 'owner', '', false, NULL, NULL, NULL, 'e916df20-8c4e-4151-bea4-1853fde8dff4', '2027-01-11 06:39:00+00'),
	('a375b2d6-03f1-4e72-88a3-1bdde2e39455', 'abf7817d-0e59-4c80-8488-eac4d2f43ac0', 1, NULL, 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'guest', 'My father uses a wheelchair. Is there a ramp?', false, NULL, NULL, NULL, NULL, '2027-01-11 06:39:00+00'),
	('eff43921-b6b0-4dee-99d8-93a3e6bccf28', '15377b45-a031-45cc-8d43-d889c82a7041', 12, NULL, NULL, NULL, '', false, '{"guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10"}', 'deposit_returned', '679648a4-1578-4257-8811-4c9067ba0636', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.night_prices VALUES
	('086299e7-118f-4780-acdb-6db73f43efc8', '2027-03-22', 1500000),
	('086299e7-118f-4780-acdb-6db73f43efc8', '2027-03-23', 1500000);
INSERT INTO public.notification_settings VALUES
	('e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '{"hosting": {"push": true, "email": true}, "bookings": {"push": true, "email": true}, "reminders": {"push": true, "email": false}}');
INSERT INTO public.notifications VALUES
	('00000000-0001-4940-bc28-60093be9a38d', 'cb148a41-2898-4faf-b822-a9b74215f842', 'kyc_verified', NULL, 'Your KYC is verified', 'You can submit listings for review, and we can pay you.', '/host/verification', false, false, '2027-01-04 04:30:00+00', NULL, NULL, '{"code": "kyc_verified"}'),
	('00000000-0002-4d3f-9b53-d3d1631c63d6', 'cb148a41-2898-4faf-b822-a9b74215f842', 'listing_approved', NULL, 'Mango Grove Farm is approved', 'Guests can now find and book it.', '/host/listings/086299e7-118f-4780-acdb-6db73f43efc8', false, false, '2027-01-04 04:30:00+00', NULL, NULL, '{"code": "listing_approved", "figures": {"place": "Mango Grove Farm", "staysPaused": false}, "withEarnings": true}'),
	('00000000-0003-4e32-a56b-c682edb79d8d', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_confirmed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'Booking confirmed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. Your reference is 9Y63VD8KB. Open your trip for directions.', '/trips/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-04 04:30:00+00', '[{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}, {"label": "Total", "amount": 945000, "isTotal": true}, {"label": "Paid", "amount": 945000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 945000, "lines": [{"date": "2027-01-05", "kind": "night", "payee": "owner", "amount": 800000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 45000}], "total": 945000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-04", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-05", "deadline": null, "template": "booking_confirmed"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 810000}, "expiresAt": null}}'),
	('00000000-0004-41b5-b9be-0fc8cdce486a', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_confirmed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'New booking', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan, for 4 guests. You earn ₹8,100.00 before tax.', '/host/bookings/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-04 04:30:00+00', '[{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}, {"label": "Total", "amount": 945000, "isTotal": true}, {"label": "Paid", "amount": 945000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 945000, "lines": [{"date": "2027-01-05", "kind": "night", "payee": "owner", "amount": 800000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 45000}], "total": 945000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-04", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-05", "deadline": null, "template": "booking_confirmed"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 810000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-000f-4a52-88f2-4d93cbfb37de', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'refund_by_staff', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'We are refunding ₹1,000.00', 'This is for booking 9Y63VD8KB at Mango Grove Farm.', '/trips/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-11 06:33:00+00', NULL, NULL, '{"code": "refunded_by_staff", "figures": {"stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "amount": 100000}}'),
	('00000000-0010-476b-9d85-ace11484a731', 'cb148a41-2898-4faf-b822-a9b74215f842', 'refund_by_staff', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'We are refunding a guest ₹1,000.00', 'This is for booking 9Y63VD8KB at Mango Grove Farm. Your share is now ₹7,200.00.', '/host/bookings/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-11 06:33:00+00', NULL, NULL, '{"code": "guest_refunded", "figures": {"stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "share": 720000, "amount": 100000}, "withEarnings": true}'),
	('00000000-0005-4290-ba62-7d8fb137e0c2', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_confirmed', '679648a4-1578-4257-8811-4c9067ba0636', 'Booking confirmed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. Your reference is GZSZP85V9. Open your trip for directions.', '/trips/679648a4-1578-4257-8811-4c9067ba0636', false, false, '2027-01-04 04:30:00+00', '[{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}, {"label": "Total", "amount": 1365000, "isTotal": true}, {"label": "Paid", "amount": 1365000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 1365000, "lines": [{"date": "2027-01-09", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 65000}], "total": 1365000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-04", "guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "reference": "GZSZP85V9"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-09", "deadline": null, "template": "booking_confirmed"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 1170000}, "expiresAt": null}}'),
	('00000000-0006-47d0-9914-3172bbe46f0e', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_confirmed', '679648a4-1578-4257-8811-4c9067ba0636', 'New booking', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan, for 4 guests. You earn ₹11,700.00 before tax.', '/host/bookings/679648a4-1578-4257-8811-4c9067ba0636', false, false, '2027-01-04 04:30:00+00', '[{"label": "1 night", "amount": 1200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 65000}, {"label": "Total", "amount": 1365000, "isTotal": true}, {"label": "Paid", "amount": 1365000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 1365000, "lines": [{"date": "2027-01-09", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 65000}], "total": 1365000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-04", "guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "reference": "GZSZP85V9"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-09", "deadline": null, "template": "booking_confirmed"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 1170000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-0007-4da5-a494-0fe21b9437ac', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_completed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-06 18:30:00+00', NULL, NULL, '{"code": "booking_moved", "figures": {"bill": null, "move": "complete", "stay": {"place": "Mango Grove Farm", "today": "2027-01-07", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 810000}, "expiresAt": null}}'),
	('00000000-0008-4801-9720-0b6d517a96cc', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_completed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'Stay completed', 'Mango Grove Farm, Tue 5 Jan – Wed 6 Jan. You earn ₹8,100.00 before tax. Your payout is scheduled.', '/host/bookings/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-06 18:30:00+00', NULL, NULL, '{"code": "booking_moved", "figures": {"bill": null, "move": "complete", "stay": {"place": "Mango Grove Farm", "today": "2027-01-07", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 810000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-0009-440d-b495-2a7a7e5e1792', 'cb148a41-2898-4faf-b822-a9b74215f842', 'tax_introduced', NULL, 'How tax comes out of your payouts', 'Your prices include GST. Unless you give us a GSTIN, we pay that GST for you, out of your payout. With a GSTIN you pay it yourself, and we withhold only TCS. We also withhold TDS where it is due. Open this to see the rates, and to give your GSTIN or declare that you need none.', '/host/tax', false, false, '2027-01-06 18:30:00+00', NULL, NULL, '{"code": "tax_introduced"}'),
	('00000000-000a-493b-8f4b-c751b532c8a6', 'cb148a41-2898-4faf-b822-a9b74215f842', 'payout_paid', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '₹6,727.12 sent to your bank', 'Open the booking for the bank''s reference.', '/host/bookings/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-07 06:33:00+00', NULL, NULL, '{"code": "payout_news", "figures": {"type": "payout_paid", "amount": 672712, "isExtra": false, "bankReference": "560205977793"}}'),
	('00000000-000b-4eb0-a4df-f46019e584a6', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_completed', '679648a4-1578-4257-8811-4c9067ba0636', 'How was Mango Grove Farm?', 'Write a review within 30 days to help the next guests.', '/trips/679648a4-1578-4257-8811-4c9067ba0636', false, false, '2027-01-10 18:30:00+00', NULL, NULL, '{"code": "booking_moved", "figures": {"bill": null, "move": "complete", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "reference": "GZSZP85V9"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 1170000}, "expiresAt": null}}'),
	('00000000-000c-4b05-b05a-d8b116b42ce6', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_completed', '679648a4-1578-4257-8811-4c9067ba0636', 'Stay completed', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. You earn ₹11,700.00 before tax. Your payout is scheduled.', '/host/bookings/679648a4-1578-4257-8811-4c9067ba0636', false, false, '2027-01-10 18:30:00+00', NULL, NULL, '{"code": "booking_moved", "figures": {"bill": null, "move": "complete", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "reference": "GZSZP85V9"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 1170000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-000d-4757-98a0-405b75498aef', 'cb148a41-2898-4faf-b822-a9b74215f842', 'payout_failed', '679648a4-1578-4257-8811-4c9067ba0636', '₹9,716.94 did not reach your bank', 'The money is safe, and we will try again. Please check your bank details.', '/host/bookings/679648a4-1578-4257-8811-4c9067ba0636', false, false, '2027-01-11 06:33:00+00', NULL, NULL, '{"code": "payout_news", "figures": {"type": "payout_failed", "amount": 971694, "isExtra": false, "bankReference": null}}'),
	('00000000-000e-45fc-80d8-c5c1a698cf0e', 'cb148a41-2898-4faf-b822-a9b74215f842', 'review_received', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'A guest gave you 4 stars', 'Read the new review of Mango Grove Farm, and reply if you wish.', '/host/bookings/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-11 06:33:00+00', NULL, NULL, '{"code": "review_received", "figures": {"place": "Mango Grove Farm", "stars": 4}, "withEarnings": true}'),
	('00000000-0011-4866-ba9a-300e97036dc2', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'refund_done', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '₹1,000.00 refunded', 'We have sent your refund. Banks take up to 10 working days to show it.', '/trips/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-11 06:36:00+00', NULL, NULL, '{"code": "refund_done", "figures": {"amount": 100000}}'),
	('00000000-0013-4b1d-a10b-373d3f807286', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_confirmed', '3e085836-5c31-49d3-a135-73ea86649a83', 'New booking', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan, for 4 guests. You earn ₹8,100.00 before tax.', '/host/bookings/3e085836-5c31-49d3-a135-73ea86649a83', false, false, '2027-01-11 06:36:00+00', '[{"label": "1 night", "amount": 800000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 45000}, {"label": "Total", "amount": 945000, "isTotal": true}, {"label": "Paid", "amount": 945000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 945000, "lines": [{"date": "2027-01-21", "kind": "night", "payee": "owner", "amount": 800000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 45000}], "total": 945000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-21", "checkOut": "2027-01-22", "reference": "F72J88NH5"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-21", "deadline": null, "template": "booking_confirmed"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 810000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-0018-447a-b81e-54517775d79b', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_confirmed', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'Booking confirmed', 'Mango Grove Farm, Thu 27 May – Sun 30 May, for 10 guests. Your reference is GSKJZ8DPV. Open your trip for directions.', '/trips/73dffc7f-3001-4b5e-98de-d6a84df9936e', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 3465000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 3465000, "lines": [{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "reference": "GSKJZ8DPV"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-05-27", "deadline": null, "template": "booking_confirmed"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": null}}'),
	('00000000-0015-4df8-a692-8650422f66ea', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_cancelled_by_guest', '3e085836-5c31-49d3-a135-73ea86649a83', 'A guest cancelled', 'Mango Grove Farm, Thu 21 Jan – Fri 22 Jan. The dates are free again.', '/host/bookings/3e085836-5c31-49d3-a135-73ea86649a83', false, false, '2027-01-11 06:36:00+00', NULL, NULL, '{"code": "booking_moved", "figures": {"bill": null, "move": "guestCancel", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-21", "checkOut": "2027-01-22", "reference": "F72J88NH5"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-21", "deadline": null, "template": "booking_cancelled"}, "party": "owner", "refund": 945000, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 0}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-0016-4afe-8dc6-1a3321dbb810', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_confirmed', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'Booking confirmed', 'Mango Grove Farm, Thu 13 May – Sun 16 May, for 10 guests. Your reference is C8NCF8YH9. Open your trip for directions. Pay the balance of ₹25,987.00 by Thu 6 May, 12 noon, or the booking is cancelled.', '/trips/24186982-e36a-4e8f-872d-38b7e3d517e9', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 866300}, {"label": "Still to pay", "amount": 2598700}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 2598700, "paid": 866300, "lines": [{"date": "2027-05-13", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-14", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-15", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "reference": "C8NCF8YH9"}, "text": {"due": 2598700, "place": "Mango Grove Farm", "checkIn": "2027-05-13", "deadline": "2027-05-06T06:30:00.000Z", "template": "booking_confirmed"}, "party": "guest", "refund": 0, "balance": {"due": 2598700, "dueAt": "2027-05-06T06:30:00.000Z", "isDueInStay": false}, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": null}}'),
	('00000000-0017-49bf-94ed-4a22f20f5e0f', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_confirmed', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'New booking', 'Mango Grove Farm, Thu 13 May – Sun 16 May, for 10 guests. You earn ₹29,700.00 before tax.', '/host/bookings/24186982-e36a-4e8f-872d-38b7e3d517e9', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 866300}, {"label": "Still to pay", "amount": 2598700}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 2598700, "paid": 866300, "lines": [{"date": "2027-05-13", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-14", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-15", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "reference": "C8NCF8YH9"}, "text": {"due": 2598700, "place": "Mango Grove Farm", "checkIn": "2027-05-13", "deadline": "2027-05-06T06:30:00.000Z", "template": "booking_confirmed"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-001a-437e-b677-5d306a2c64cc', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'share_paid', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'A friend paid ₹6,930.00', 'Mango Grove Farm, Thu 13 May – Sun 16 May. Pay the balance of ₹19,057.00 by Thu 6 May, 12 noon, or the booking is cancelled.', '/trips/24186982-e36a-4e8f-872d-38b7e3d517e9', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 1559300}, {"label": "Still to pay", "amount": 1905700}]', NULL, '{"code": "balance_received", "figures": {"bill": {"due": 1905700, "paid": 1559300, "lines": [{"date": "2027-05-13", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-14", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-15", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "reference": "C8NCF8YH9"}, "amount": 693000, "balance": {"due": 1905700, "dueAt": "2027-05-06T06:30:00.000Z", "isDueInStay": false}, "byFriend": true}}'),
	('00000000-0022-48df-b5da-279a7639427f', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_requested', 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'New booking request', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb, for 10 guests. Answer by Tue 12 Jan, 12:09 pm. You earn ₹29,700.00 before tax.', '/host/bookings/fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 3465000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 3465000, "lines": [{"date": "2027-02-11", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-02-12", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-02-13", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payRequest", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-02-11", "checkOut": "2027-02-14", "reference": "TK3SFXBJ7"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-02-11", "deadline": "2027-01-12T06:39:00.000Z", "template": "new_request"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": "2027-01-12T06:39:00.000Z"}, "withEarnings": true}'),
	('00000000-0019-45c1-8da2-762c8e5badcf', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_confirmed', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'New booking', 'Mango Grove Farm, Thu 27 May – Sun 30 May, for 10 guests. You earn ₹29,700.00 before tax.', '/host/bookings/73dffc7f-3001-4b5e-98de-d6a84df9936e', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 3465000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 3465000, "lines": [{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "reference": "GSKJZ8DPV"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-05-27", "deadline": null, "template": "booking_confirmed"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-001b-4a88-b612-5df2d15e8c45', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'change_proposed', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'Change proposed', 'Mango Grove Farm, booking C8NCF8YH9. Dates: Thu 13 May – Sun 16 May → Thu 10 Jun – Sun 13 Jun. Unless it is accepted by Tue 12 Jan, 12:09 pm, the booking stays as it is.', '/trips/24186982-e36a-4e8f-872d-38b7e3d517e9', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 1559300}, {"label": "Still to pay", "amount": 1905700}]', NULL, '{"code": "change_proposed", "figures": {"bill": {"due": 1905700, "paid": 1559300, "lines": [{"date": "2027-06-10", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-06-11", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-06-12", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "reference": "C8NCF8YH9"}, "after": {"total": 3465000, "addOns": [], "guests": 10, "checkIn": "2027-06-10", "checkOut": "2027-06-13", "slotName": null, "visitors": 0}, "party": "guest", "before": {"total": 3465000, "addOns": [], "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "slotName": null, "visitors": 0}, "afterGst": {"after": 2466610, "before": 2466610}, "expiresAt": "2027-01-12T06:39:00.000Z", "proposedBy": "guest", "ownerPayout": 2970000}}'),
	('00000000-001c-4f03-8789-f6a4e38278c4', 'cb148a41-2898-4faf-b822-a9b74215f842', 'change_proposed', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'A guest asks for a change', 'Mango Grove Farm, booking C8NCF8YH9. Dates: Thu 13 May – Sun 16 May → Thu 10 Jun – Sun 13 Jun. Answer by Tue 12 Jan, 12:09 pm. After GST or TCS you would get ₹24,666.10, in place of ₹24,666.10.', '/host/bookings/24186982-e36a-4e8f-872d-38b7e3d517e9', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 1559300}, {"label": "Still to pay", "amount": 1905700}]', NULL, '{"code": "change_proposed", "figures": {"bill": {"due": 1905700, "paid": 1559300, "lines": [{"date": "2027-06-10", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-06-11", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-06-12", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "reference": "C8NCF8YH9"}, "after": {"total": 3465000, "addOns": [], "guests": 10, "checkIn": "2027-06-10", "checkOut": "2027-06-13", "slotName": null, "visitors": 0}, "party": "owner", "before": {"total": 3465000, "addOns": [], "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "slotName": null, "visitors": 0}, "afterGst": {"after": 2466610, "before": 2466610}, "expiresAt": "2027-01-12T06:39:00.000Z", "proposedBy": "guest", "ownerPayout": 2970000}, "withEarnings": true}'),
	('00000000-001d-4d4c-8bb3-9f98a297c479', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'change_proposed', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'The owner proposes a change', 'Mango Grove Farm, booking GSKJZ8DPV. Guests: 10 → 12. Answer by Tue 12 Jan, 12:09 pm.', '/trips/73dffc7f-3001-4b5e-98de-d6a84df9936e', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "2 extra guests", "amount": 300000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 180000}, {"label": "Total", "amount": 3780000, "isTotal": true}, {"label": "Paid", "amount": 3465000}, {"label": "Still to pay", "amount": 315000}]', NULL, '{"code": "change_proposed", "figures": {"bill": {"due": 315000, "paid": 3465000, "lines": [{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"days": 3, "kind": "extra_guests", "above": 10, "dates": ["2027-05-27", "2027-05-28", "2027-05-29"], "payee": "owner", "amount": 300000, "guests": 2}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 180000}], "total": 3780000, "returned": 0}, "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "reference": "GSKJZ8DPV"}, "after": {"total": 3780000, "addOns": [], "guests": 12, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "visitors": 0}, "party": "guest", "before": {"total": 3465000, "addOns": [], "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "visitors": 0}, "afterGst": {"after": 2690848, "before": 2466610}, "expiresAt": "2027-01-12T06:39:00.000Z", "proposedBy": "owner", "ownerPayout": 3240000}}'),
	('00000000-001e-44c3-ad7f-0f95f356c384', 'cb148a41-2898-4faf-b822-a9b74215f842', 'change_proposed', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'Change proposed', 'Mango Grove Farm, booking GSKJZ8DPV. Guests: 10 → 12. Unless it is accepted by Tue 12 Jan, 12:09 pm, the booking stays as it is. After GST or TCS you would get ₹26,908.48, in place of ₹24,666.10.', '/host/bookings/73dffc7f-3001-4b5e-98de-d6a84df9936e', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "2 extra guests", "amount": 300000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 180000}, {"label": "Total", "amount": 3780000, "isTotal": true}, {"label": "Paid", "amount": 3465000}, {"label": "Still to pay", "amount": 315000}]', NULL, '{"code": "change_proposed", "figures": {"bill": {"due": 315000, "paid": 3465000, "lines": [{"date": "2027-05-27", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-05-28", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-05-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"days": 3, "kind": "extra_guests", "above": 10, "dates": ["2027-05-27", "2027-05-28", "2027-05-29"], "payee": "owner", "amount": 300000, "guests": 2}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 180000}], "total": 3780000, "returned": 0}, "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "reference": "GSKJZ8DPV"}, "after": {"total": 3780000, "addOns": [], "guests": 12, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "visitors": 0}, "party": "owner", "before": {"total": 3465000, "addOns": [], "guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "visitors": 0}, "afterGst": {"after": 2690848, "before": 2466610}, "expiresAt": "2027-01-12T06:39:00.000Z", "proposedBy": "owner", "ownerPayout": 3240000}, "withEarnings": true}'),
	('00000000-001f-4287-b736-0fcaaa752834', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_confirmed', 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'Booking confirmed', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. Your reference is 4JQC2F84N. Open your trip for directions.', '/trips/e922d8d8-8cd5-4287-bf9b-f84241377416', false, true, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 3465000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 3465000, "lines": [{"date": "2027-01-28", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-01-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-01-30", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-01-28", "checkOut": "2027-01-31", "reference": "4JQC2F84N"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-28", "deadline": null, "template": "booking_confirmed"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": null}}'),
	('00000000-0020-43ae-8142-14adf1bba40a', 'cb148a41-2898-4faf-b822-a9b74215f842', 'booking_confirmed', 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'New booking', 'Mango Grove Farm, Thu 28 Jan – Sun 31 Jan, for 10 guests. You earn ₹29,700.00 before tax.', '/host/bookings/e922d8d8-8cd5-4287-bf9b-f84241377416', false, true, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 3465000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 3465000, "lines": [{"date": "2027-01-28", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-01-29", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-01-30", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payInstant", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-01-28", "checkOut": "2027-01-31", "reference": "4JQC2F84N"}, "text": {"due": 0, "place": "Mango Grove Farm", "checkIn": "2027-01-28", "deadline": null, "template": "booking_confirmed"}, "party": "owner", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": null}, "withEarnings": true}'),
	('00000000-0021-4af3-bbc0-88f4e77871cf', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'booking_requested', 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'Request sent', 'Mango Grove Farm, Thu 11 Feb – Sun 14 Feb. If the owner doesn''t accept by Tue 12 Jan, 12:09 pm, you get a full refund.', '/trips/fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', false, false, '2027-01-11 06:39:00+00', '[{"label": "3 nights", "amount": 3200000}, {"label": "Cleaning fee", "amount": 100000}, {"label": "Service fee", "amount": 165000}, {"label": "Total", "amount": 3465000, "isTotal": true}, {"label": "Paid", "amount": 3465000}]', NULL, '{"code": "booking_moved", "figures": {"bill": {"due": 0, "paid": 3465000, "lines": [{"date": "2027-02-11", "kind": "night", "payee": "owner", "amount": 800000}, {"date": "2027-02-12", "kind": "night", "payee": "owner", "amount": 1200000}, {"date": "2027-02-13", "kind": "night", "payee": "owner", "amount": 1200000}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 165000}], "total": 3465000, "returned": 0}, "move": "payRequest", "stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-02-11", "checkOut": "2027-02-14", "reference": "TK3SFXBJ7"}, "party": "guest", "refund": 0, "balance": null, "earnings": {"isTaxed": true, "ownerPayout": 2970000}, "expiresAt": "2027-01-12T06:39:00.000Z"}}'),
	('00000000-0025-4d8d-ae2a-22e72237393f', 'cb148a41-2898-4faf-b822-a9b74215f842', 'guests_arrived', NULL, 'Your guests have arrived', 'Your team noted it at Mango Grove Farm.', '/host/own-bookings/47272a65-6bbd-4e9a-b6ae-3e5ff730e2d2', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "stay_ticked", "figures": {"tick": "arrived", "place": "Mango Grove Farm"}, "withEarnings": true}'),
	('00000000-0023-4b69-b111-abb7af488c0f', 'cb148a41-2898-4faf-b822-a9b74215f842', 'calendar_clash', NULL, 'Possible double booking at Mango Grove Farm', '"Airbnb" also has the nights of Thu 1 and Fri 2 Apr, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.', '/host/own-bookings/e00a1218-1b55-49fd-a3ab-a7158f9ff6e8', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "calendar_clash", "figures": {"place": "Mango Grove Farm", "today": "2027-01-11", "nights": ["2027-04-01", "2027-04-02"], "calendar": "Airbnb"}, "withEarnings": true}'),
	('00000000-0024-440c-b5c8-a1b73cbe190e', 'cb148a41-2898-4faf-b822-a9b74215f842', 'member_joined', NULL, 'A caretaker has joined your team', 'Open the team of Mango Grove Farm to check that it is who you meant.', '/host/listings/086299e7-118f-4780-acdb-6db73f43efc8/team', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "member_joined", "figures": {"role": "caretaker", "place": "Mango Grove Farm"}, "withEarnings": true}'),
	('00000000-0026-4f1a-864d-ef30f6127457', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'problem_recorded', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'We have recorded your complaint as P-1001', 'We will reply by Wed 13 Jan, 12:09 pm, and resolve it by Mon 8 Feb, 12:09 pm.
Subject: It isn''t clean
My father uses a wheelchair. Is there a ramp?', '/messages/abf7817d-0e59-4c80-8488-eac4d2f43ac0', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "problem_recorded", "figures": {"text": "My father uses a wheelchair. Is there a ramp?", "today": "2027-01-11", "topic": "not_clean", "number": "P-1001", "replyBy": "2027-01-13T06:39:00.000Z", "resolveBy": "2027-02-08T06:39:00.000Z"}}'),
	('00000000-0027-4b73-aa2f-45b614d79bd8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'problem_reported', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'A guest has reported a problem', 'Mango Grove Farm, Thu 13 May – Sun 16 May. Amrai is looking into it, as problem P-1001. Your payout waits for our decision, for now until Mon 18 Jan, 12:09 pm.', '/host/bookings/24186982-e36a-4e8f-872d-38b7e3d517e9', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "problem_reported", "figures": {"stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "reference": "C8NCF8YH9"}, "number": "P-1001", "holdsUntil": "2027-01-18T06:39:00.000Z"}, "withEarnings": true}'),
	('00000000-0028-4964-80f5-6c20934adc35', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'deposit_returned', '679648a4-1578-4257-8811-4c9067ba0636', 'Your deposit of ₹5,000.00 is recorded as returned', 'Mango Grove Farm, Sat 9 Jan – Sun 10 Jan. If that isn''t right, contest it from your trip.', '/trips/679648a4-1578-4257-8811-4c9067ba0636', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "deposit_recorded", "figures": {"stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "reference": "GZSZP85V9"}, "amount": 500000, "status": "returned"}}'),
	('00000000-0029-4a41-93ed-f3d7e6b0a231', 'cb148a41-2898-4faf-b822-a9b74215f842', 'payment_disputed', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'A guest has disputed ₹5,000.00 with their bank', 'This is for booking 9Y63VD8KB at Mango Grove Farm. We will answer the bank. If its payout has not left, it waits for the bank''s decision.', '/host/bookings/636333cc-b509-4f1a-ace4-4de00b40e5e3', false, false, '2027-01-11 06:39:00+00', NULL, NULL, '{"code": "payment_disputed", "figures": {"stay": {"place": "Mango Grove Farm", "today": "2027-01-11", "guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "reference": "9Y63VD8KB"}, "amount": 500000}, "withEarnings": true}');
INSERT INTO public.occupancy OVERRIDING SYSTEM VALUE VALUES
	(2, '086299e7-118f-4780-acdb-6db73f43efc8', 'stay', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '2027-01-05 06:30:00+00', '2027-01-06 04:30:00+00', NULL),
	(4, '086299e7-118f-4780-acdb-6db73f43efc8', 'stay', '679648a4-1578-4257-8811-4c9067ba0636', '2027-01-09 06:30:00+00', '2027-01-10 04:30:00+00', NULL),
	(8, '086299e7-118f-4780-acdb-6db73f43efc8', 'stay', '24186982-e36a-4e8f-872d-38b7e3d517e9', '2027-05-13 06:30:00+00', '2027-05-16 04:30:00+00', NULL),
	(10, '086299e7-118f-4780-acdb-6db73f43efc8', 'stay', '73dffc7f-3001-4b5e-98de-d6a84df9936e', '2027-05-27 06:30:00+00', '2027-05-30 04:30:00+00', NULL),
	(11, '086299e7-118f-4780-acdb-6db73f43efc8', 'hold', '24186982-e36a-4e8f-872d-38b7e3d517e9', '2027-06-10 06:30:00+00', '2027-06-13 04:30:00+00', '2027-01-12 06:39:00+00'),
	(13, '086299e7-118f-4780-acdb-6db73f43efc8', 'stay', 'e922d8d8-8cd5-4287-bf9b-f84241377416', '2027-01-28 06:30:00+00', '2027-01-31 04:30:00+00', NULL),
	(15, '086299e7-118f-4780-acdb-6db73f43efc8', 'stay', 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', '2027-02-11 06:30:00+00', '2027-02-14 04:30:00+00', NULL),
	(16, '086299e7-118f-4780-acdb-6db73f43efc8', 'hold', 'fa4c2f5e-5fcc-4c0c-91b4-676d3f198594', '2027-02-25 06:30:00+00', '2027-02-28 04:30:00+00', '2027-01-11 06:54:00+00'),
	(17, '086299e7-118f-4780-acdb-6db73f43efc8', 'block', NULL, '2027-03-12 06:30:00+00', '2027-03-14 04:30:00+00', NULL),
	(18, '086299e7-118f-4780-acdb-6db73f43efc8', 'own', 'e00a1218-1b55-49fd-a3ab-a7158f9ff6e8', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(19, '086299e7-118f-4780-acdb-6db73f43efc8', 'imported', '15444534-fad5-4972-996d-54e2cf796a5a', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL),
	(20, '086299e7-118f-4780-acdb-6db73f43efc8', 'own', '47272a65-6bbd-4e9a-b6ae-3e5ff730e2d2', '2027-01-11 06:30:00+00', '2027-01-12 04:30:00+00', NULL);
INSERT INTO public.offers VALUES
	('e916df20-8c4e-4151-bea4-1853fde8dff4', 'cb11a684e9048c1cb8d5365603e028ef', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '{"guests": 10, "checkIn": "2027-08-05", "checkOut": "2027-08-08"}', '{"total": 3150000, "addOns": [], "guests": 10, "checkIn": "2027-08-05", "checkOut": "2027-08-08", "slotName": null, "visitors": 0}', '[{"date": "2027-08-05", "kind": "night", "payee": "owner", "amount": 966800}, {"date": "2027-08-06", "kind": "night", "payee": "owner", "amount": 966600}, {"date": "2027-08-07", "kind": "night", "payee": "owner", "amount": 966600}, {"kind": "cleaning", "payee": "owner", "amount": 100000}, {"kind": "service_fee", "payee": "platform", "amount": 150000}]', false, '2027-01-13 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.one_time_codes VALUES
	('C0UZ-szvbO9tXYohAqByOENMchlLXDzgVV7vGUKbTwc', 'ntpxjzuGQIAZvLe3xoi-UaHs6bVkiIecCCsgT6tEkVc', 0, '2027-01-11 06:39:00+00', 'qZxL9uvS-P9_cDZj1-y3D--9SDLFb3Y0_fydIV0rCs0', 0),
	('SsyzgbBsFINt6yhCghdBsLO9jKsezJGjoCYDE1eO4z0', 'NPhWLQqs5I--4psolC3OaaJ0K5OQaKxQgJcc4-DWm08', 5, '2027-01-11 06:49:00+00', 'Xnn7k9eN-80uzNEcR0gwfMnC16QZoMHUmXgD97WQmqA', 0);
INSERT INTO public.own_bookings VALUES
	('e00a1218-1b55-49fd-a3ab-a7158f9ff6e8', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'confirmed', '2027-04-01', '2027-04-03', '2027-04-01 06:30:00+00', '2027-04-03 04:30:00+00', NULL, NULL, 'Kiran Deshpande', '+919876504444', NULL, 2000000, 500000, 0, DEFAULT, '2027-01-11 06:39:00+00', 0),
	('47272a65-6bbd-4e9a-b6ae-3e5ff730e2d2', '086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'confirmed', '2027-01-11', '2027-01-12', '2027-01-11 06:30:00+00', '2027-01-12 04:30:00+00', NULL, NULL, 'Prakash Rao', NULL, NULL, 900000, 0, 0, DEFAULT, '2027-01-11 06:39:00+00', 0);
INSERT INTO public.owner_debts VALUES
	('cb148a41-2898-4faf-b822-a9b74215f842', 74746, '636333cc-b509-4f1a-ace4-4de00b40e5e3', '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.owner_declarations VALUES
	('cb148a41-2898-4faf-b822-a9b74215f842', 2026, 2026, '\x70767585c26a2538362541218010e297d640b7b659152ae9197845e4165d169f16833766f527549d409ae010e412547229034cc08818b3c9c3a3b41da479c51ddbc8cf52235de609a29afc23938c1be7c42a61f2c99c6b76de27bf294b2793343ff04a2f4bfd86baa8ca4f6af1b66371d1af', NULL);
INSERT INTO public.owner_gstins VALUES
	('89415267-33cb-4145-b722-0d03a876da95', 'cb148a41-2898-4faf-b822-a9b74215f842', 'Telangana', '\x7076758566c28a2bf9f663766ed8e942bef3630929efb2a5c61aa9b6dc4e8454c29e9723479a9e67bac3d583b0678c7f5747af685f2924bd2c4d4d4a2bd0bb0926d99def8f02816db02762ce1f061a49631becf80ed12cc5b33147cc9e9dc5c1f1f6c6d38fed42dc77fa55ecea781e46b083806492aee28a', 'pending', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.paying_friends VALUES
	('35dbca58-2f8d-4fed-bf59-e998991ffd9d', '24186982-e36a-4e8f-872d-38b7e3d517e9', '1b66199a-fab2-4a29-8f4d-e61f0372fe61', 'Kiran', 'kiran.7ed1f7@example.com', 'en');
INSERT INTO public.payment_poll VALUES
	(true, '2027-01-11 06:39:00+00', true, '2027-01-11 05:39:00+00', NULL, NULL);
INSERT INTO public.payments VALUES
	('pay_1b3a22a58a30bd', 'order_014369b4efc388', '679648a4-1578-4257-8811-4c9067ba0636', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 1365000, 0, 'upi', '2027-01-04 04:30:00+00'),
	('pay_cc1deffd52f276', 'order_5436e8e8c406c1', NULL, NULL, 77700, 0, 'upi', '2027-01-06 18:30:00+00'),
	('pay_c65f0daadbe5a4', 'order_a34314f76393d4', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 945000, 100000, 'upi', '2027-01-04 04:30:00+00'),
	('pay_62d10174c383a3', 'order_413132911c6c9d', '3e085836-5c31-49d3-a135-73ea86649a83', '3c17a171-9dd5-4ade-a626-6da5b6da5fb6', 945000, 945000, 'upi', '2027-01-11 06:36:00+00'),
	('pay_074ca5da220434', 'order_c8479643de18b3', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 866300, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_3e5e384cfd082a', 'order_9afd037aeaa088', '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_36e200e7649fc9', 'order_671689b0caeff0', '24186982-e36a-4e8f-872d-38b7e3d517e9', NULL, 693000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_d72f3808669210', 'order_03d03ba6ee57c6', 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, 0, 'upi', '2027-01-11 06:39:00+00'),
	('pay_759e71e2ebeda5', 'order_e8f44bde9b6fb7', 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 3465000, 0, 'upi', '2027-01-11 06:39:00+00');
INSERT INTO public.payouts VALUES
	('9b832b28-533c-4d64-a64f-9500c3fa2911', 'cb148a41-2898-4faf-b822-a9b74215f842', '679648a4-1578-4257-8811-4c9067ba0636', 971694, 971694, 0, 'failed', 1, NULL, 'bank_account_closed', false, NULL, '2027-01-11 07:33:00+00', '2027-01-10 18:30:00+00', NULL, '679648a41578425788114c9067ba0636', false, NULL, 0),
	('ac6f8979-2083-4608-803c-5c4e819c7368', 'cb148a41-2898-4faf-b822-a9b74215f842', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 597966, 672712, 0, 'paid', 1, '560205977793', NULL, false, NULL, '2027-01-11 18:30:00+00', '2027-01-06 18:30:00+00', '2027-01-07 06:33:00+00', '636333ccb5094f1aace44de00b40e5e3', false, NULL, 0);
INSERT INTO public.photos VALUES
	('07a31f2c-eae2-482d-a3bf-91fbc34e6611', '086299e7-118f-4780-acdb-6db73f43efc8', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('4f8dfc6d-9659-41ee-80d2-398b612ef256', '086299e7-118f-4780-acdb-6db73f43efc8', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('9e3b9d17-7eb1-4d0f-b869-2db1d3ab308a', '086299e7-118f-4780-acdb-6db73f43efc8', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('177746a1-a46c-4524-af0b-9161d18614e9', '086299e7-118f-4780-acdb-6db73f43efc8', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('621afda6-b086-4121-bfb0-81ae0d2c4ba2', '086299e7-118f-4780-acdb-6db73f43efc8', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL),
	('40266dc7-8026-4123-9049-af710d751891', '9c0c7a9c-7429-4a0b-99a2-07937711be96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, NULL),
	('b77091b8-3430-4ddf-9311-1f86761cdb1a', '9c0c7a9c-7429-4a0b-99a2-07937711be96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 1, NULL),
	('973b06f3-1815-486f-b190-1b6c419ff1d7', '9c0c7a9c-7429-4a0b-99a2-07937711be96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 2, NULL),
	('1d8e3438-c16d-451b-aab5-53bee10c3dff', '9c0c7a9c-7429-4a0b-99a2-07937711be96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 3, NULL),
	('869371dd-924f-41fd-80a8-32ba3014f3bf', '9c0c7a9c-7429-4a0b-99a2-07937711be96', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, NULL);
INSERT INTO public.problems VALUES
	('c0aa0597-d78c-40fb-8764-e98619a630fd', 1001, 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'guest', '24186982-e36a-4e8f-872d-38b7e3d517e9', 'abf7817d-0e59-4c80-8488-eac4d2f43ac0', 'not_clean', '2027-01-18 06:39:00+00', NULL, 0, '2027-01-11 06:39:00+00', NULL);
INSERT INTO public.properties VALUES
	('086299e7-118f-4780-acdb-6db73f43efc8', 'cb148a41-2898-4faf-b822-a9b74215f842', 'approved', NULL, 13, '2027-01-04 04:30:00+00', '{"lat": 17.32641, "lng": 78.27513, "pin": "501504", "name": "Mango Grove Farm", "town": "Moinabad", "state": "Telangana", "terms": {"type": "farmhouse", "rules": "No smoking indoors.", "slots": [{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}], "addOns": [{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}], "policy": "moderate", "seasons": [], "bedrooms": 4, "amenities": ["pool", "lawn", "wifi", "kitchen", "parking"], "bathrooms": 4, "discounts": [], "maxGuests": 20, "baseGuests": 10, "directions": "Turn left at the water tank. Ours is the green gate.", "partyRules": {"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}, "visitorFee": 20000, "checkInTime": "12:00", "cleaningFee": 100000, "instantBook": true, "maxVisitors": 30, "checkOutTime": "10:00", "contactPhone": "+919848012345", "takesAdvance": true, "weekdayPrice": 800000, "weekendPrice": 1200000, "extraGuestFee": 50000}, "address": "Survey 42, Chilkur Temple Road", "district": "Ranga Reddy", "photoIds": ["07a31f2c-eae2-482d-a3bf-91fbc34e6611", "4f8dfc6d-9659-41ee-80d2-398b612ef256", "9e3b9d17-7eb1-4d0f-b869-2db1d3ab308a", "177746a1-a46c-4524-af0b-9161d18614e9", "621afda6-b086-4121-bfb0-81ae0d2c4ba2", "ee7fdd4a-df6c-4a64-97cf-997866f1f789"], "description": "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches."}', false, NULL, NULL, 'Mango Grove Farm', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.327, 78.279, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', '{"seasons": [{"to": "2027-07-31", "from": "2027-07-30", "minNights": 2}], "minNights": 1, "noticeDays": 1, "weekendMinNights": 1}', '07a31f2c-eae2-482d-a3bf-91fbc34e6611', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 4, 1, '2027-01-04 04:30:00+00', true, '[{"id": "a3046274-aa22-4fce-8d9f-7b4ce4c9f7b8", "to": "2027-07-31", "from": "2027-07-30", "name": "Busy dates", "slots": [], "closed": false, "minNights": 2}]', '[]', '12:00', '10:00', '[{"id": "ee7fdd4a-df6c-4a64-97cf-997866f1f789", "addOnId": "add00000-0000-4000-8000-000000000001", "placeholder": "XZkBBYB5eImIh3iPeIeIf4iHj4j3"}]', 'lease', 'documents/1489e52418f32cc92b6c3cd26d362e448a6c29cf231451a5', true, false),
	('9c0c7a9c-7429-4a0b-99a2-07937711be96', 'cb148a41-2898-4faf-b822-a9b74215f842', 'draft', NULL, 9, NULL, NULL, false, NULL, NULL, 'Unlisted Tamarind House', 'farmhouse', 'Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.', 'Moinabad', 'Ranga Reddy', 'Telangana', '501504', 17.32641, 78.27513, 17.327, 78.269, 'Survey 42, Chilkur Temple Road', 'Turn left at the water tank. Ours is the green gate.', '+919848012345', 4, 4, 10, 20, '{pool,lawn,wifi,kitchen,parking}', 'No smoking indoors.', 800000, 1200000, 100000, 50000, true, 'moderate', 30, 20000, '[{"id": "51070000-0000-4000-8000-000000000001", "name": "Day", "endTime": "18:00", "maxGuests": 40, "startTime": "10:00", "baseGuests": 15, "weekdayPrice": 500000, "weekendPrice": 700000}]', '[{"id": "add00000-0000-4000-8000-000000000001", "per": "booking", "name": "Bonfire", "price": 150000}]', '{"pets": false, "alcohol": true, "deposit": 500000, "occasions": ["birthday"], "musicUntil": "22:00", "nonVegetarian": true, "outsideCaterers": false}', NULL, '40266dc7-8026-4123-9049-af710d751891', 'XZkBBYB5eImIh3iPeIeIf4iHj4j3', 0, 0, '2027-01-04 04:30:00+00', true, '[]', '[]', '12:00', '10:00', '[{"id": "2155c871-17e4-4776-a028-179e15315404", "addOnId": "add00000-0000-4000-8000-000000000001", "placeholder": "XZkBBYB5eImIh3iPeIeIf4iHj4j3"}]', 'lease', 'documents/332c73a2c98569703b25f20f9069ee0a88fc0218ef529c7a', false, false);
INSERT INTO public.push_tickets VALUES
	('c537dd22-2c3e-4f39-bb0d-91a8aa51c438', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:33:00+00'),
	('8adc50b2-f1dd-4a40-abc0-266e55bc9a3f', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:36:00+00'),
	('81fbff8b-fa7f-4c68-8c8c-a8f7fb0fa42f', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('7223191b-37e5-4bb3-9445-fecd570878ba', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('8335f842-93f6-4a95-bd31-b202ca14c130', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('e24642dd-e6b7-4224-87bc-d36d19e6a33e', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('e943559c-285c-4628-b362-77e27d38f6d3', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('20481002-4bb8-43b0-a4b3-017e8cbc6581', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('b9498722-0f53-415c-8cde-90c21b2255d2', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('a55038e5-d75e-4333-8eab-1bfc9a1d3402', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00'),
	('f2312ff7-511b-44e3-a453-10612f76ba00', 'c464e093-cd17-4a51-9d86-45823639f3ad', '2027-01-11 06:39:00+00');
INSERT INTO public.rate_limits VALUES
	('GmfgKIbD_QH_1zDtgX4TqgRyHKOShedQyQTlf7VwrJY', 1, '2027-01-12 06:33:00+00'),
	('lPB1IpoScWDUEAtxFNIlV8jvXx9Gz9JRMmNZTOMCgPs', 1, '2027-01-11 06:40:00+00'),
	('hZQAtghNfRlFmr-7n1hciwKB4zykxIJT1sk_a1INa6c', 1, '2027-01-11 06:49:00+00'),
	('_ccAqAFqP77HJInwxviiyWsaSu2QblUIAoE-k0s_yio', 1, '2027-01-11 07:39:00+00'),
	('U4K4zQP_9OQG3kTjMxEeXJ4Bb4BbPxvKAhOx1mgs1BU', 1, '2027-01-11 06:40:00+00'),
	('zfM_DN1dEDMsx0YH1i6YEtzSYs2pjBjqMA83QvKC0SM', 2, '2027-01-11 06:40:00+00'),
	('1K1Nwn65nokEH4DGkJeevi_ENsxpljei_B4DETwMVxw', 1, '2027-01-11 06:40:00+00'),
	('iLRnrEffO2mEcuXZjsXduIr1GtI_NX6f3zDLeRv40nA', 1, '2027-01-11 06:40:00+00'),
	('c4aeU9gaUc3YemGwk4fIRYaPS8B0XhYGeLw5Q415KHU', 5, '2027-01-11 06:40:00+00'),
	('YHYg0ryEvM2UHiRLIn4Cni6VDBg1M_A9jQ0buv8Xw94', 1, '2027-01-11 06:49:00+00'),
	('nkxG-M6b6f9PpiuOhSIUoLy8B1mQ4VwU_qbiKVjq-pM', 3, '2027-01-11 06:49:00+00'),
	('lITIlYMXaZU50iMY7g54hFhbO_LkLqfyLpOSC57oeJI', 1, '2027-01-11 06:49:00+00'),
	('sdtL4dKXFAqReNNIJci1dyycMeyYL_MFVqAcq09NCuk', 1, '2027-01-11 06:49:00+00'),
	('UtjhMpr72Dt7kNGmK9KvTkZGuK1nKnj-rLBiOtuSUic', 1, '2027-01-11 07:39:00+00'),
	('dfX8tEAMLla5k4i15Iky6Z2zwU_U3Do-0Pn6LG3pvaw', 1, '2027-01-12 06:39:00+00'),
	('UtekLlnBa6rNrLX7A8_aAo_eubHKhIZP6rN419er-n0', 1, '2027-01-11 07:39:00+00'),
	('c_EuPxxxFWHz2YUlvgsapCgkPFZxk_FmLGahvCpEVDg', 1, '2027-01-11 07:39:00+00'),
	('W3m6KpaEPs0a-GoRU0HSdG1aV31EXgQ92l67FQ8JVfQ', 1, '2027-01-12 06:39:00+00'),
	('pHM51ejUF4POb0ntR6wCa3FmSbr-ZwbDda1Pq499g5E', 1, '2027-01-12 06:39:00+00'),
	('yhT2NWy7ZJkGlJVy8hKVenH0nbIb3PiG01fPGwNsBJg', 1, '2027-01-12 06:39:00+00'),
	('G8PnEBRB_gSsmGEpqZfDlZ-yt-dVJzZaJ1EB3WjVaCA', 1, '2027-01-12 06:39:00+00'),
	('r-JlXj3L4E6Ews3GUv8aednNDgWZRWTOd4qzqUMQtMk', 1, '2027-01-12 06:39:00+00'),
	('QoL6AwVk7X5Ed9MebQ3kS9SiNaDZE5FYlJGhro7XyLk', 1, '2027-01-12 06:39:00+00'),
	('D1DHCC663JZ5kqMggwTjSDyOerDjXCVz0khFlo4Y7l8', 1, '2027-01-11 06:49:00+00'),
	('sqcHapAJATMePdvYkqEI7GKw8CiSMYQB69A_Q_B3vg4', 1, '2027-01-11 07:39:00+00'),
	('2Ain2Uc43YsPxHcligRiixdZx1TbpJ_Ik4kXjjJcxeQ', 1, '2027-01-11 06:49:00+00'),
	('evs8lF4fE6oIHx1nXwVKww8MyIp-GR2R_5KaJvKdj6Y', 1, '2027-01-12 06:39:00+00'),
	('3PPg7ZlLDpUbULcYVYGQNr2gheB4-XPCX2j2u8JHSH8', 1, '2027-01-12 06:39:00+00'),
	('yfUZttW7UFeI0LbMN6vtIAzpqgNXppDybVgL7DKNKiY', 1, '2027-01-11 06:54:00+00'),
	('UrV31sLZzY20CSyvP3MGMbXGrqBgbU4V4gh10KDvvu4', 1, '2027-01-11 06:54:00+00'),
	('DxehOi0-E04cDRPCpVZm9pI8m-wAn1Q5VmQzH8yu48E', 1, '2027-01-12 06:39:00+00');
INSERT INTO public.reconciliations VALUES
	('2027-01-06', '2027-01-06 18:30:00+00', true),
	('2027-01-07', '2027-01-07 06:30:00+00', true),
	('2027-01-10', '2027-01-10 18:30:00+00', true),
	('2027-01-11', '2027-01-11 06:30:00+00', true);
INSERT INTO public.refunds VALUES
	('ec6d6c71-1147-404a-8b93-c111e107dcb5', 'pay_c65f0daadbe5a4', 100000, 'staff', 'done', 1, '855056124220', NULL, NULL, '2027-01-12 06:36:00+00', '2027-01-11 06:33:00+00', '2027-01-11 06:36:00+00', 'b2d6db562dbeaed89638bd6887b26063', false, NULL, 0),
	('01a1e821-dcab-4d4a-9e34-8739523448e0', 'pay_62d10174c383a3', 945000, 'ended', 'failed', 1, NULL, 'The bank did not accept it.', NULL, '2027-01-11 07:39:00+00', '2027-01-11 06:36:00+00', NULL, '9167ded52602bca558ee80dc1a40be27', false, NULL, 0);
INSERT INTO public.reports VALUES
	('b4e0ff96-0ddf-4e36-9178-732cea749250', 'cb148a41-2898-4faf-b822-a9b74215f842', '086299e7-118f-4780-acdb-6db73f43efc8', 'ba789f8f-8a7d-45e9-88d2-952afe800a38', 'The pool is heated.', '2027-01-11 06:33:00+00', NULL, NULL);
INSERT INTO public.reviews VALUES
	('ba789f8f-8a7d-45e9-88d2-952afe800a38', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '086299e7-118f-4780-acdb-6db73f43efc8', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'Asha', 4, 'A lovely lawn, though the pool was cold.', NULL, false, '2027-01-11 06:33:00+00', NULL);
INSERT INTO public.rsvps VALUES
	('1b66199a-fab2-4a29-8f4d-e61f0372fe61', 'c4040cb4-7f18-4ba1-b0e3-74d2f646c3bf', 'MVw2Ub2hN-G14TU-IxX-qHfgS7mfpZLyX77t3yPutrU', 'Kiran', 2, 0, '2027-01-11 06:39:00+00'),
	('6efeef82-c137-49e8-a9c1-fb6fa60dba89', '15806d63-731d-4401-ad7b-442ae5f12295', 'AOyOC5ivZyrcDdtynUoWwxHdJQmgZtEEuGp05WKblG4', 'Kiran', 3, 0, '2027-01-11 06:39:00+00');
INSERT INTO public.shortlists VALUES
	('f1276a34-b33a-4270-8a4c-3cbdc32e8c79', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '7ed6a21b2e6d3a901ef4c38fb8e1770f', 'Holi', '2027-04-11', '2027-04-13', 8, '{086299e7-118f-4780-acdb-6db73f43efc8}', '2027-04-13 18:30:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.sign_in_ways VALUES
	('email', 'asha.raghavan@example.com', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'asha.raghavan@example.com', NULL, NULL),
	('email', 'meera.reddy@example.com', 'cb148a41-2898-4faf-b822-a9b74215f842', 'meera.reddy@example.com', NULL, NULL),
	('email', 'farhan.qureshi@example.com', '8436f882-af92-4e77-adbc-497d71cfb02c', 'farhan.qureshi@example.com', NULL, NULL),
	('email', 'ravi.menon@example.com', '83e93a20-37df-4726-9c87-5b2274b61ed7', 'ravi.menon@example.com', NULL, NULL),
	('google', '991420819833982161', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'asha.raghavan@example.com', NULL, NULL),
	('mobile', '+917000000001', '0ebcf887-7e48-443a-902e-284cd080cd13', '+917000000001', NULL, '2027-01-11 06:39:00+00'),
	('apple', '7015b0938a3a32772028', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'asha@icloud.com', '\x7076758506f25c9239e29349c62f85acb173625a9ca89bdb3af84a426ae4f6d9791a3c7c9ce7fdc25e027ed2661caf580776a1f010084b76f5caf2ef', NULL);
INSERT INTO public.sign_ins VALUES
	('8e66fca3-1e82-41e0-8f95-e4a48a7eb67c', 'cb148a41-2898-4faf-b822-a9b74215f842', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00', 'email'),
	('7bdbee18-d87b-4019-9e08-c7f9e710a25e', '8436f882-af92-4e77-adbc-497d71cfb02c', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00', 'email'),
	('5c55a1fe-1230-464c-b503-aebe055ae2a6', '83e93a20-37df-4726-9c87-5b2274b61ed7', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00', 'email'),
	('4d36fccf-3376-4799-a432-b3182c165b0f', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', NULL, '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00', 'google'),
	('c464e093-cd17-4a51-9d86-45823639f3ad', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 'ExponentPushToken[ashas-phone]', '2027-01-04 04:30:00+00', '2028-02-08 04:30:00+00', 'email'),
	('fe719161-7089-4f9a-a1e0-076eb9e9c217', '0ebcf887-7e48-443a-902e-284cd080cd13', NULL, '2027-01-11 06:39:00+00', '2028-02-15 06:39:00+00', 'mobile');
INSERT INTO public.staff_actions VALUES
	('62644c09-63f7-4ab0-95d5-751b51badaea', '83e93a20-37df-4726-9c87-5b2274b61ed7', 'Verified the KYC', 'cb148a41-2898-4faf-b822-a9b74215f842', '{cb148a41-2898-4faf-b822-a9b74215f842}', NULL, '2027-01-04 04:30:00+00'),
	('88befb3d-cf23-4d86-bc8f-8d726b3a3063', '83e93a20-37df-4726-9c87-5b2274b61ed7', 'Approved the listing', '086299e7-118f-4780-acdb-6db73f43efc8', '{cb148a41-2898-4faf-b822-a9b74215f842}', NULL, '2027-01-04 04:30:00+00'),
	('b6af405b-7bd3-4d33-8663-dc4e1a2a9079', '83e93a20-37df-4726-9c87-5b2274b61ed7', 'Ordered a refund of ₹1,000.00', '636333cc-b509-4f1a-ace4-4de00b40e5e3', '{e8dcfda7-48bc-4c79-8f55-6bf3e726616f,cb148a41-2898-4faf-b822-a9b74215f842}', 'The heater was broken.', '2027-01-11 06:33:00+00'),
	('7ca75d13-2648-48fe-8a81-a9d97805da50', '83e93a20-37df-4726-9c87-5b2274b61ed7', 'Recorded ₹100.00 of GST on stays as paid for January 2027', 'c38eebe5-570f-4dc9-8cde-bc3ed1949a4d', '{}', NULL, '2027-01-11 06:39:00+00');
INSERT INTO public.stay_ticks VALUES
	('47272a65-6bbd-4e9a-b6ae-3e5ff730e2d2', 'arrived', '0ebcf887-7e48-443a-902e-284cd080cd13', '2027-01-11 06:39:00+00');
INSERT INTO public.sweep_runs VALUES
	('forgetOldViews', '2027-01-11 06:39:00+00');
INSERT INTO public.tax_documents OVERRIDING SYSTEM VALUE VALUES
	('906f74b9-94be-45b4-9cf0-4a673da6654c', 7, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'invoice', 'commission', '36H/2627', 1, DEFAULT, NULL, 18, 90000, 76272, 6864, 6864, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "9Y63VD8KB", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-06 18:30:00+00'),
	('9dd37ee9-d5c0-4161-aeb4-463af97064b8', 6, '679648a4-1578-4257-8811-4c9067ba0636', 'invoice', 'service_fee', '36T/2627', 4, DEFAULT, NULL, 18, 65000, 55084, 4958, 4958, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GZSZP85V9", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-04 04:30:00+00'),
	('91500bcd-4712-4382-9a9b-fc053d49ae8d', 5, '679648a4-1578-4257-8811-4c9067ba0636', 'invoice', 'stay', '36T/2627', 3, DEFAULT, NULL, 18, 1300000, 1101694, 99153, 99153, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GZSZP85V9", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-04 04:30:00+00'),
	('49cc4c79-bd04-4472-a618-dd76c8c2a271', 3, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'invoice', 'service_fee', '36T/2627', 2, DEFAULT, NULL, 18, 45000, 38136, 3432, 3432, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "9Y63VD8KB", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-04 04:30:00+00'),
	('4d57b5af-b852-4948-a567-d001d076dc1e', 2, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'invoice', 'stay', '36T/2627', 1, DEFAULT, NULL, 18, 900000, 762712, 68644, 68644, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "9Y63VD8KB", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-04 04:30:00+00'),
	('204a360f-98a1-444e-8deb-e38829375357', 4, '679648a4-1578-4257-8811-4c9067ba0636', 'receipt', NULL, '36R/2627', 2, DEFAULT, NULL, 0, 1365000, 1365000, 0, 0, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-09", "payment": {"id": "pay_1b3a22a58a30bd", "method": "upi"}, "checkOut": "2027-01-10", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GZSZP85V9", "propertyName": "Mango Grove Farm"}', '2027-01-04 04:30:00+00'),
	('09a5b997-8065-426f-aa81-e033d966bf09', 1, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'receipt', NULL, '36R/2627', 1, DEFAULT, NULL, 0, 945000, 945000, 0, 0, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-05", "payment": {"id": "pay_c65f0daadbe5a4", "method": "upi"}, "checkOut": "2027-01-06", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "9Y63VD8KB", "propertyName": "Mango Grove Farm"}', '2027-01-04 04:30:00+00'),
	('9e267b02-794d-4145-b851-7f7f9786947c', 8, '679648a4-1578-4257-8811-4c9067ba0636', 'invoice', 'commission', '36H/2627', 2, DEFAULT, NULL, 18, 130000, 110170, 9915, 9915, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-09", "checkOut": "2027-01-10", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GZSZP85V9", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-10 18:30:00+00'),
	('12b77862-e0ad-4d38-8b2e-98761826d11c', 10, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'credit_note', 'commission', '36C/2627', 2, DEFAULT, NULL, 18, 10000, 8476, 762, 762, 0, '{906f74b9-94be-45b4-9cf0-4a673da6654c}', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "9Y63VD8KB", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:33:00+00'),
	('26bf8089-df35-4ba7-84f9-400af4ef5920', 9, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'credit_note', 'stay', '36C/2627', 1, DEFAULT, NULL, 18, 100000, 84746, 7627, 7627, 0, '{4d57b5af-b852-4948-a567-d001d076dc1e}', false, '{"guests": 4, "checkIn": "2027-01-05", "checkOut": "2027-01-06", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "9Y63VD8KB", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:33:00+00'),
	('eb46f874-cb38-4bb5-b9cc-6ebdca65c119', 13, '3e085836-5c31-49d3-a135-73ea86649a83', 'invoice', 'service_fee', '36T/2627', 6, DEFAULT, NULL, 18, 45000, 38136, 3432, 3432, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-21", "checkOut": "2027-01-22", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "F72J88NH5", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:36:00+00'),
	('39e7702e-a205-487d-b9d4-2505e153a389', 12, '3e085836-5c31-49d3-a135-73ea86649a83', 'invoice', 'stay', '36T/2627', 5, DEFAULT, NULL, 18, 900000, 762712, 68644, 68644, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-21", "checkOut": "2027-01-22", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "F72J88NH5", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:36:00+00'),
	('457e266e-cef0-4268-92a7-bc818ab5e12e', 11, '3e085836-5c31-49d3-a135-73ea86649a83', 'receipt', NULL, '36R/2627', 3, DEFAULT, NULL, 0, 945000, 945000, 0, 0, 0, '{}', false, '{"guests": 4, "checkIn": "2027-01-21", "payment": {"id": "pay_62d10174c383a3", "method": "upi"}, "checkOut": "2027-01-22", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "F72J88NH5", "propertyName": "Mango Grove Farm"}', '2027-01-11 06:36:00+00'),
	('88f5e326-38cf-4b93-ad12-6841cd3f68e5', 15, '3e085836-5c31-49d3-a135-73ea86649a83', 'credit_note', 'service_fee', '36C/2627', 4, DEFAULT, NULL, 18, 45000, 38136, 3432, 3432, 0, '{eb46f874-cb38-4bb5-b9cc-6ebdca65c119}', false, '{"guests": 4, "checkIn": "2027-01-21", "checkOut": "2027-01-22", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "F72J88NH5", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:36:00+00'),
	('04b3e327-870c-43de-a09d-84c2d023123d', 14, '3e085836-5c31-49d3-a135-73ea86649a83', 'credit_note', 'stay', '36C/2627', 3, DEFAULT, NULL, 18, 900000, 762712, 68644, 68644, 0, '{39e7702e-a205-487d-b9d4-2505e153a389}', false, '{"guests": 4, "checkIn": "2027-01-21", "checkOut": "2027-01-22", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "F72J88NH5", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:36:00+00'),
	('cd83040c-defd-4a27-b35c-3f09a0419b57', 16, '24186982-e36a-4e8f-872d-38b7e3d517e9', 'receipt', NULL, '36R/2627', NULL, DEFAULT, NULL, 0, 866300, 866300, 0, 0, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-13", "payment": {"id": "pay_074ca5da220434", "method": "upi"}, "checkOut": "2027-05-16", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "C8NCF8YH9", "propertyName": "Mango Grove Farm"}', '2027-01-11 06:39:00+00'),
	('9c66d26a-08dc-469b-a376-76c129242ff6', 17, '24186982-e36a-4e8f-872d-38b7e3d517e9', 'invoice', 'stay', '36T/2627', NULL, DEFAULT, NULL, 18, 3300000, 2796610, 251695, 251695, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "C8NCF8YH9", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('5b0f72c2-e730-4a43-93b4-c7673e67348a', 18, '24186982-e36a-4e8f-872d-38b7e3d517e9', 'invoice', 'service_fee', '36T/2627', NULL, DEFAULT, NULL, 18, 165000, 139830, 12585, 12585, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-13", "checkOut": "2027-05-16", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "C8NCF8YH9", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('32ab54b0-f4ce-41aa-8d7c-b15c760ff7bb', 19, '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'receipt', NULL, '36R/2627', NULL, DEFAULT, NULL, 0, 3465000, 3465000, 0, 0, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-27", "payment": {"id": "pay_3e5e384cfd082a", "method": "upi"}, "checkOut": "2027-05-30", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GSKJZ8DPV", "propertyName": "Mango Grove Farm"}', '2027-01-11 06:39:00+00'),
	('9b277150-37d6-4c3d-8b51-7b24d3088127', 20, '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'invoice', 'stay', '36T/2627', NULL, DEFAULT, NULL, 18, 3300000, 2796610, 251695, 251695, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GSKJZ8DPV", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('613d326c-2163-414c-af62-814028df35fe', 21, '73dffc7f-3001-4b5e-98de-d6a84df9936e', 'invoice', 'service_fee', '36T/2627', NULL, DEFAULT, NULL, 18, 165000, 139830, 12585, 12585, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-27", "checkOut": "2027-05-30", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "GSKJZ8DPV", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('957142d0-0357-489f-a1e0-09d901cb683c', 22, '24186982-e36a-4e8f-872d-38b7e3d517e9', 'receipt', NULL, '36R/2627', NULL, DEFAULT, '35dbca58-2f8d-4fed-bf59-e998991ffd9d', 0, 693000, 693000, 0, 0, 0, '{}', false, '{"guests": 10, "checkIn": "2027-05-13", "payment": {"id": "pay_36e200e7649fc9", "method": "upi"}, "checkOut": "2027-05-16", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "C8NCF8YH9", "propertyName": "Mango Grove Farm"}', '2027-01-11 06:39:00+00'),
	('3e3c3125-1a78-45d0-843e-819ac5e260ee', 23, 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'receipt', NULL, '36R/2627', NULL, DEFAULT, NULL, 0, 3465000, 3465000, 0, 0, 0, '{}', false, '{"guests": 10, "checkIn": "2027-01-28", "payment": {"id": "pay_d72f3808669210", "method": "upi"}, "checkOut": "2027-01-31", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "4JQC2F84N", "propertyName": "Mango Grove Farm"}', '2027-01-11 06:39:00+00'),
	('bb5f5867-90df-4999-b528-030623b4aeb0', 24, 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'invoice', 'stay', '36T/2627', NULL, DEFAULT, NULL, 18, 3300000, 2796610, 251695, 251695, 0, '{}', false, '{"guests": 10, "checkIn": "2027-01-28", "checkOut": "2027-01-31", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "4JQC2F84N", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('88cb55d2-8c22-442d-9181-e9371540b4af', 25, 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'invoice', 'service_fee', '36T/2627', NULL, DEFAULT, NULL, 18, 165000, 139830, 12585, 12585, 0, '{}', false, '{"guests": 10, "checkIn": "2027-01-28", "checkOut": "2027-01-31", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "4JQC2F84N", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('9121d305-6d9e-4091-b448-f9adb6f87434', 26, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'receipt', NULL, '36R/2627', NULL, DEFAULT, NULL, 0, 3465000, 3465000, 0, 0, 0, '{}', false, '{"guests": 10, "checkIn": "2027-02-11", "payment": {"id": "pay_759e71e2ebeda5", "method": "upi"}, "checkOut": "2027-02-14", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "TK3SFXBJ7", "propertyName": "Mango Grove Farm"}', '2027-01-11 06:39:00+00'),
	('e3595215-c1ed-4b02-9173-04e71b079c80', 27, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'invoice', 'stay', '36T/2627', NULL, DEFAULT, NULL, 18, 3300000, 2796610, 251695, 251695, 0, '{}', false, '{"guests": 10, "checkIn": "2027-02-11", "checkOut": "2027-02-14", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "TK3SFXBJ7", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00'),
	('3292dd1b-4967-41f6-99e1-f668e1ee7b20', 28, 'fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'invoice', 'service_fee', '36T/2627', NULL, DEFAULT, NULL, 18, 165000, 139830, 12585, 12585, 0, '{}', false, '{"guests": 10, "checkIn": "2027-02-11", "checkOut": "2027-02-14", "slotName": null, "supplier": {"name": "Example Stays Private Limited", "gstin": "36AAACE0000A1ZV", "address": "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034", "signatory": "Nikhil Rao"}, "reference": "TK3SFXBJ7", "toBusiness": false, "propertyName": "Mango Grove Farm", "placeOfSupply": "Telangana"}', '2027-01-11 06:39:00+00');
INSERT INTO public.tax_parties VALUES
	('636333cc-b509-4f1a-ace4-4de00b40e5e3', 'guest', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x707675859a1855a320e3ac7f5f8e36e7be89ac04d28466c3d431cb81bb56fc5d2b61c0dee0436c0c350c87f3ca1d815b008900f719104b45e18874fb5897c3d49afe284de78bc32e64058c97', NULL, false, '2027-01-04 04:30:00+00'),
	('636333cc-b509-4f1a-ace4-4de00b40e5e3', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x7076758589f8c1502d538fa4f47aac942a5e87d4ea06527f4b379b89c5574c2f7e575a16c5fe3a9df76baff5285944d4b5ea5e261bb7dd204e7599ef1b76d7a49131b261fbec4079aa8b53a3a6b80ee52fe78f0ad887872e99158f4aca', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-04 04:30:00+00'),
	('679648a4-1578-4257-8811-4c9067ba0636', 'guest', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x70767585d91ce65b71285627ea5b3b0519478593762624c36c02ab15e1b737070615e47e3697531f9b665b2f68343cf4e0b5e8e3fa7a0bea58abab31fb4431c794f872ba2b2a926b72141056', NULL, false, '2027-01-04 04:30:00+00'),
	('679648a4-1578-4257-8811-4c9067ba0636', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x70767585a9abd5fc5fa5c4fadf8e1991e3a4c2406ba4ee2995e164219dbf96e3f85639b15589195593b4c1105de4329fb72d7d447b887f4b41fc28bcbd5b9255c04b418689cb40c0398ba1cece715526652774b1e43fb89781faaa1237', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-04 04:30:00+00'),
	('3e085836-5c31-49d3-a135-73ea86649a83', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x70767585daadab428a774b1760a06cc7f94e201f0bc3dd325a956a2e0bd5a67d57dbd09ec40ba17aa9186461a0cb67ca5646a7889f55fbdc4ba63f99799dcb422d5e8ce87e725e2197e0cf2f004693b2e47681a70f90ad00e19800f0b8', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-11 06:36:00+00'),
	('3e085836-5c31-49d3-a135-73ea86649a83', 'guest', '3c17a171-9dd5-4ade-a626-6da5b6da5fb6', '\x70767585dfc1d82c3ea4e086264a148be16d6959c86b521fd14a5e5fd295d1e183ad095c520cdba0594c4665d51c684a1af43ee8f2b3e9c4105bd6a39d76ccd903a823a1bca5ec91c8ca499c', NULL, true, '2027-01-11 06:36:00+00'),
	('24186982-e36a-4e8f-872d-38b7e3d517e9', 'guest', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x70767585e00d258aec7326dcd7fb299f0c650c33b7f5901bc488a4624d13bf4f219e0973bf3f21be5bbfc424389b745271631fe80c2bcfc1859ced13a9de09f1b75d694fa0ea180702f26081', NULL, false, '2027-01-11 06:39:00+00'),
	('24186982-e36a-4e8f-872d-38b7e3d517e9', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x7076758548b909b401ba6cf887cf39ec945d213433752efe29565c33cae52c550c31834321a01ecf77ef11de180fdfeb5bef51236c33a6c720ddd6a200e26ac6ebd737ec7e28b4a102d7d7faf2ccac88a8b38a7d165768961f432c7905', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-11 06:39:00+00'),
	('73dffc7f-3001-4b5e-98de-d6a84df9936e', 'guest', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x70767585a0f97e6f2bb527b6e0cf86172f7d058e4ce554a90b2b963f56e8764adbbf692927903ac2fcbc3202eb4d002b6ce20afe93950c4925a73c848e029e111e2a8c2a57e3f45929b538d7', NULL, false, '2027-01-11 06:39:00+00'),
	('73dffc7f-3001-4b5e-98de-d6a84df9936e', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x707675858755b350ed9dfcb526809c1e412370297e85e93a3baa51fdb8d0378a030e645138246ca50178bea7aae8dfbba05716e05a146ae63e838ee344bd36b9ddaa19a82f9ece03a5d930585507b5b77a4636cb8f3c4b87d7f44d722e', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-11 06:39:00+00'),
	('e922d8d8-8cd5-4287-bf9b-f84241377416', 'guest', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x7076758501765282d4a6d44f8f54175a485c87423c75d14c032e85d1624cd9ae380ba58a09ec57a09343204ece8a0c0db34c4a6220376db0ecd537bc659b7d5376a0e63bf3ba334ecc12bf29', NULL, false, '2027-01-11 06:39:00+00'),
	('e922d8d8-8cd5-4287-bf9b-f84241377416', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x70767585b8085d04c81a4f142a3d8cc199e33e3822800c65ff9766176fab1bfe55691b74df871d7a98ccc0089d6cb19a9b23123d031d3dfbff26208abe5cfd74f5761e13e9edf8377568f20a9208405a22b400cd4aeea28425030a32ba', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-11 06:39:00+00'),
	('fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'guest', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '\x707675856abf691850832fa84f9f165a0edda0f89d8eaf5b1a57404a0133d8008a4690e8512341fa08bebc9a92a718e7315bedbafaeb384790027aa779fd7d439a33117aaa35252860713823', NULL, false, '2027-01-11 06:39:00+00'),
	('fa59b8c6-fb12-4eaa-89ee-58139bb20b3e', 'owner', 'cb148a41-2898-4faf-b822-a9b74215f842', '\x707675856e98aef4d493f21e7520ab63f62115d922ddf78fbb44280f908defb6d41373a6d50b877b2d760a907dc96ceb296474227b3ba978a64fe8eb62041d95b5e4f683292d9d0fe67a062e49c81154cc30fa3b8eb0a8de0181c891be', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', false, '2027-01-11 06:39:00+00');
INSERT INTO public.tax_payments VALUES
	('c38eebe5-570f-4dc9-8cde-bc3ed1949a4d', 'stay_gst', '2027-01-01', 10000, 0, 0);
INSERT INTO public.text_counts VALUES
	('2027-01-11', 1, 0);
INSERT INTO public.thread_readers VALUES
	('15377b45-a031-45cc-8d43-d889c82a7041', 'cb148a41-2898-4faf-b822-a9b74215f842', 11, 0, NULL, NULL, false),
	('15377b45-a031-45cc-8d43-d889c82a7041', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 9, 2, '2027-01-11 06:39:30+00', '2027-01-11 06:54:00+00', false),
	('abf7817d-0e59-4c80-8488-eac4d2f43ac0', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', 1, 0, NULL, NULL, false);
INSERT INTO public.threads VALUES
	('abf7817d-0e59-4c80-8488-eac4d2f43ac0', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', NULL, NULL, 1, '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00', NULL),
	('15377b45-a031-45cc-8d43-d889c82a7041', 'e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '086299e7-118f-4780-acdb-6db73f43efc8', '{"guests": 10, "checkIn": "2027-08-05", "checkOut": "2027-08-08"}', 12, '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.transfer_attempts OVERRIDING SYSTEM VALUE VALUES
	(1, 'ac6f8979-2083-4608-803c-5c4e819c7368', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'gateway', 672712, 'paid', '2027-01-07 06:33:00+00', true, '636333ccb5094f1aace44de00b40e5e3-1', '5b3e0eaed4595333f85274b2e2e915aa1', NULL, '2027-01-07 06:30:00+00', 'pout_ff863a7a4ebfb8', '560205977793', NULL, 0),
	(2, '9b832b28-533c-4d64-a64f-9500c3fa2911', '679648a4-1578-4257-8811-4c9067ba0636', 'gateway', 971694, 'failed', '2027-01-11 06:33:00+00', true, '679648a41578425788114c9067ba0636-1', 'efa618052f83c782541e2498a76e74b31', NULL, '2027-01-11 06:30:00+00', 'pout_befd4ca29a9c64', NULL, 'bank_details', 0),
	(3, 'ec6d6c71-1147-404a-8b93-c111e107dcb5', '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'gateway', 100000, 'paid', '2027-01-11 06:36:00+00', true, 'b2d6db562dbeaed89638bd6887b26063-1', '4da79b9ea53880064cee457d4afaa38c1', NULL, '2027-01-11 06:33:00+00', 'rfnd_eb7be14d862c68', '855056124220', NULL, 0),
	(4, '01a1e821-dcab-4d4a-9e34-8739523448e0', '3e085836-5c31-49d3-a135-73ea86649a83', 'gateway', 945000, 'failed', '2027-01-11 06:39:00+00', true, '9167ded52602bca558ee80dc1a40be27-1', '8180720c8e0f3045307e0edcc35abc721', NULL, '2027-01-11 06:36:00+00', 'rfnd_aee397aa791d1d', NULL, NULL, 0);
INSERT INTO public.trip_pages VALUES
	('c4040cb4-7f18-4ba1-b0e3-74d2f646c3bf', '24186982-e36a-4e8f-872d-38b7e3d517e9', '7ed1f7ad754051e3f6810d0cf462db7d', NULL, 2, 'booked', 'asha.r@okhdfcbank', '2027-07-15 04:30:00+00'),
	('15806d63-731d-4401-ad7b-442ae5f12295', 'e922d8d8-8cd5-4287-bf9b-f84241377416', 'd871156570d987053930bc000f503094', NULL, 2, 'coming', 'asha.r@okhdfcbank', '2027-04-01 04:30:00+00');
INSERT INTO public.users VALUES
	('e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '4660d94f-2223-4747-9dc9-0d28880d9a4f', 'Asha Raghavan', 'asha.raghavan@example.com', '+919876501111', false, '{guest}', '2027-01-04 04:30:00+00', NULL, NULL),
	('83e93a20-37df-4726-9c87-5b2274b61ed7', '931a508f-4411-4565-9c15-45954787e889', 'Ravi Menon', 'ravi.menon@example.com', NULL, false, '{guest,reviewer}', '2027-01-04 04:30:00+00', NULL, NULL),
	('8436f882-af92-4e77-adbc-497d71cfb02c', '51d5cd8c-2ab6-4af0-aa86-c780215864c4', 'Farhan Qureshi', 'farhan.qureshi@example.com', NULL, false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL, NULL),
	('cb148a41-2898-4faf-b822-a9b74215f842', '5926c3f5-77e7-4c38-84a9-6131eb7e4546', 'Meera Reddy', 'meera.reddy@example.com', '+919876502222', false, '{guest,owner}', '2027-01-04 04:30:00+00', NULL, NULL),
	('3c17a171-9dd5-4ade-a626-6da5b6da5fb6', '330f9bab-90f6-47b3-918f-65e4b743cd4d', 'Former member', NULL, NULL, false, '{}', '2027-01-04 04:30:00+00', '2027-01-11 06:39:00+00', NULL),
	('0ebcf887-7e48-443a-902e-284cd080cd13', 'a0919f49-f84d-4467-8e8a-f9996b53cc09', 'Ramu Yadav', NULL, '+917000000001', true, '{guest}', '2027-01-11 06:39:00+00', NULL, NULL);
INSERT INTO public.votes VALUES
	('71463ad9-1cd1-46e4-a527-6ace08ff7cf1', 'f1276a34-b33a-4270-8a4c-3cbdc32e8c79', 'gFmpoFHdGocvHvC5aDi7bFnhUAvUd4qyWJHFORJdtO8', 'Kiran', '{086299e7-118f-4780-acdb-6db73f43efc8}', '2027-01-11 06:39:00+00');
INSERT INTO public.webhook_events VALUES
	('pay_c65f0daadbe5a4 captured', '{"id": "evt_0e28e044e5da70", "kind": "payment", "payment": {"id": "pay_c65f0daadbe5a4", "fee": 22302, "tax": 3402, "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_a34314f76393d4", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('pay_c65f0daadbe5a4 authorized', '{"id": "evt_a750f75152ef5d", "kind": "payment", "payment": {"id": "pay_c65f0daadbe5a4", "fee": 0, "tax": 0, "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_a34314f76393d4", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('pay_1b3a22a58a30bd captured', '{"id": "evt_4ee8d46a4ef571", "kind": "payment", "payment": {"id": "pay_1b3a22a58a30bd", "fee": 32214, "tax": 4914, "amount": 1365000, "method": "upi", "status": "captured", "orderId": "order_014369b4efc388", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('pay_1b3a22a58a30bd authorized', '{"id": "evt_81f50df49db9db", "kind": "payment", "payment": {"id": "pay_1b3a22a58a30bd", "fee": 0, "tax": 0, "amount": 1365000, "method": "upi", "status": "authorized", "orderId": "order_014369b4efc388", "currency": "INR", "createdAt": "2027-01-04T04:30:00.000Z", "amountRefunded": 0}}', '2027-01-04 04:30:00+00', '2027-01-04 04:30:00+00'),
	('evt_10125c1dba7422', '{"id": "evt_10125c1dba7422", "kind": "payout", "payout": {"id": "pout_ff863a7a4ebfb8", "fee": 590, "tax": 90, "amount": 672712, "status": "processing", "failure": null, "createdAt": "2027-01-07T06:30:00.000Z", "reference": "636333ccb5094f1aace44de00b40e5e3-1", "waitingFor": null, "collectsFees": false, "bankReference": null, "failureReason": null}}', '2027-01-07 06:30:00+00', '2027-01-07 06:30:00+00'),
	('evt_e5d90da210c896', '{"id": "evt_e5d90da210c896", "kind": "payout", "payout": {"id": "pout_ff863a7a4ebfb8", "fee": 590, "tax": 90, "amount": 672712, "status": "paid", "failure": null, "createdAt": "2027-01-07T06:30:00.000Z", "reference": "636333ccb5094f1aace44de00b40e5e3-1", "waitingFor": null, "collectsFees": false, "bankReference": "560205977793", "failureReason": null}}', '2027-01-07 06:33:00+00', '2027-01-07 06:33:00+00'),
	('evt_801090a327359e', '{"id": "evt_801090a327359e", "kind": "payout", "payout": {"id": "pout_befd4ca29a9c64", "fee": 590, "tax": 90, "amount": 971694, "status": "processing", "failure": null, "createdAt": "2027-01-11T06:30:00.000Z", "reference": "679648a41578425788114c9067ba0636-1", "waitingFor": null, "collectsFees": false, "bankReference": null, "failureReason": null}}', '2027-01-11 06:30:00+00', '2027-01-11 06:30:00+00'),
	('evt_d8f46bb1d4b730', '{"id": "evt_d8f46bb1d4b730", "kind": "payout", "payout": {"id": "pout_befd4ca29a9c64", "fee": 0, "tax": 0, "amount": 971694, "status": "failed", "failure": "bank_details", "createdAt": "2027-01-11T06:30:00.000Z", "reference": "679648a41578425788114c9067ba0636-1", "waitingFor": null, "collectsFees": false, "bankReference": null, "failureReason": "bank_account_closed"}}', '2027-01-11 06:33:00+00', '2027-01-11 06:33:00+00'),
	('evt_6dd0ac5a894722', '{"id": "evt_6dd0ac5a894722", "kind": "refund", "refund": {"id": "rfnd_eb7be14d862c68", "amount": 100000, "status": "processed", "receipt": "b2d6db562dbeaed89638bd6887b26063-1", "createdAt": "2027-01-11T06:33:00.000Z", "paymentId": "pay_c65f0daadbe5a4", "bankReference": "855056124220"}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('pay_62d10174c383a3 captured', '{"id": "evt_6fc0d81401a3cd", "kind": "payment", "payment": {"id": "pay_62d10174c383a3", "fee": 22302, "tax": 3402, "amount": 945000, "method": "upi", "status": "captured", "orderId": "order_413132911c6c9d", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('pay_62d10174c383a3 authorized', '{"id": "evt_5c83b853394271", "kind": "payment", "payment": {"id": "pay_62d10174c383a3", "fee": 0, "tax": 0, "amount": 945000, "method": "upi", "status": "authorized", "orderId": "order_413132911c6c9d", "currency": "INR", "createdAt": "2027-01-11T06:36:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:36:00+00', '2027-01-11 06:36:00+00'),
	('evt_5086a5d788668c', '{"id": "evt_5086a5d788668c", "kind": "refund", "refund": {"id": "rfnd_aee397aa791d1d", "amount": 945000, "status": "failed", "receipt": "9167ded52602bca558ee80dc1a40be27-1", "createdAt": "2027-01-11T06:36:00.000Z", "paymentId": "pay_62d10174c383a3", "bankReference": null}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_074ca5da220434 captured', '{"id": "evt_c42f4abddec8ad", "kind": "payment", "payment": {"id": "pay_074ca5da220434", "fee": 20445, "tax": 3119, "amount": 866300, "method": "upi", "status": "captured", "orderId": "order_c8479643de18b3", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_074ca5da220434 authorized', '{"id": "evt_b3d2546ca46ca2", "kind": "payment", "payment": {"id": "pay_074ca5da220434", "fee": 0, "tax": 0, "amount": 866300, "method": "upi", "status": "authorized", "orderId": "order_c8479643de18b3", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_3e5e384cfd082a captured', '{"id": "evt_1ec9d2638cfb73", "kind": "payment", "payment": {"id": "pay_3e5e384cfd082a", "fee": 81774, "tax": 12474, "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_9afd037aeaa088", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_3e5e384cfd082a authorized', '{"id": "evt_39e9b4d906c57d", "kind": "payment", "payment": {"id": "pay_3e5e384cfd082a", "fee": 0, "tax": 0, "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_9afd037aeaa088", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_36e200e7649fc9 captured', '{"id": "evt_54d715b02b0b93", "kind": "payment", "payment": {"id": "pay_36e200e7649fc9", "fee": 16355, "tax": 2495, "amount": 693000, "method": "upi", "status": "captured", "orderId": "order_671689b0caeff0", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_36e200e7649fc9 authorized', '{"id": "evt_4940602b13d47f", "kind": "payment", "payment": {"id": "pay_36e200e7649fc9", "fee": 0, "tax": 0, "amount": 693000, "method": "upi", "status": "authorized", "orderId": "order_671689b0caeff0", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_d72f3808669210 captured', '{"id": "evt_0360a4bcefc193", "kind": "payment", "payment": {"id": "pay_d72f3808669210", "fee": 81774, "tax": 12474, "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_03d03ba6ee57c6", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_d72f3808669210 authorized', '{"id": "evt_880477c2ecf17b", "kind": "payment", "payment": {"id": "pay_d72f3808669210", "fee": 0, "tax": 0, "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_03d03ba6ee57c6", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_759e71e2ebeda5 captured', '{"id": "evt_d878f1657f8b04", "kind": "payment", "payment": {"id": "pay_759e71e2ebeda5", "fee": 81774, "tax": 12474, "amount": 3465000, "method": "upi", "status": "captured", "orderId": "order_e8f44bde9b6fb7", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('pay_759e71e2ebeda5 authorized', '{"id": "evt_05bc801c78dde3", "kind": "payment", "payment": {"id": "pay_759e71e2ebeda5", "fee": 0, "tax": 0, "amount": 3465000, "method": "upi", "status": "authorized", "orderId": "order_e8f44bde9b6fb7", "currency": "INR", "createdAt": "2027-01-11T06:39:00.000Z", "amountRefunded": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00'),
	('evt_5dc6b2edea2c92', '{"id": "evt_5dc6b2edea2c92", "kind": "dispute", "dispute": {"id": "disp_cd72f65179e321", "phase": "chargeback", "amount": 500000, "status": "open", "createdAt": "2027-01-11T06:39:00.000Z", "paymentId": "pay_c65f0daadbe5a4", "respondBy": "2027-01-18T06:39:00.000Z", "reasonCode": "goods_or_services_not_provided", "amountDeducted": 0}}', '2027-01-11 06:39:00+00', '2027-01-11 06:39:00+00');
INSERT INTO public.wishlist_items VALUES
	('e8dcfda7-48bc-4c79-8f55-6bf3e726616f', '086299e7-118f-4780-acdb-6db73f43efc8', '2027-01-04 04:30:00+00');
INSERT INTO public.withholdings OVERRIDING SYSTEM VALUE VALUES
	('636333cc-b509-4f1a-ace4-4de00b40e5e3', 1, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', 'Telangana', false, 900000, 90000, 13728, 762712, 800848, 0, 137288, 0, 0, '2027-01-06 04:30:00+00'),
	('679648a4-1578-4257-8811-4c9067ba0636', 2, '679648a4-1578-4257-8811-4c9067ba0636', 'cb148a41-2898-4faf-b822-a9b74215f842', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', 'Telangana', false, 1300000, 130000, 19830, 1101694, 1156778, 0, 198306, 0, 0, '2027-01-10 04:30:00+00'),
	('8b73ad9a-1026-4a52-8405-c6b86ea4bd88', 3, '636333cc-b509-4f1a-ace4-4de00b40e5e3', 'cb148a41-2898-4faf-b822-a9b74215f842', 'mhxYwZYqLTWxbIvvQZVtvXUMQxgtUIbcByikyY6HAKM', 'Telangana', false, -100000, -10000, -1524, -84746, -84746, 0, -15254, 0, 0, '2027-01-11 06:33:00+00');
SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);
SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 107, true);
SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 1547, true);
SELECT pg_catalog.setval('public.booking_moves_id_seq', 10, true);
SELECT pg_catalog.setval('public.catch_ups_id_seq', 3, true);
SELECT pg_catalog.setval('public.ledger_entries_id_seq', 59, true);
SELECT pg_catalog.setval('public.notification_numbers', 41, true);
SELECT pg_catalog.setval('public.occupancy_id_seq', 20, true);
SELECT pg_catalog.setval('public.problems_serial_seq', 1001, true);
SELECT pg_catalog.setval('public.tax_documents_position_seq', 28, true);
SELECT pg_catalog.setval('public.transfer_attempts_id_seq', 4, true);
SELECT pg_catalog.setval('public.withholdings_position_seq', 3, true);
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
ALTER TABLE ONLY public.acceptances
    ADD CONSTRAINT acceptances_pkey PRIMARY KEY (user_id, agreement, version);
ALTER TABLE ONLY public.apple_revocations
    ADD CONSTRAINT apple_revocations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.bill_revisions
    ADD CONSTRAINT bill_revisions_pkey PRIMARY KEY (booking_id, revision);
ALTER TABLE ONLY public.blocked_people
    ADD CONSTRAINT blocked_people_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.booking_changes
    ADD CONSTRAINT booking_changes_booking_id_number_key UNIQUE (booking_id, number);
ALTER TABLE ONLY public.booking_changes
    ADD CONSTRAINT booking_changes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.booking_moves
    ADD CONSTRAINT booking_moves_pkey PRIMARY KEY (booking_id, id);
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
ALTER TABLE ONLY public.catch_ups
    ADD CONSTRAINT catch_ups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_order_id_key UNIQUE (order_id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_payment_id_key UNIQUE (payment_id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.clash_alerts
    ADD CONSTRAINT clash_alerts_pkey PRIMARY KEY (source_id, stay_id, during);
ALTER TABLE ONLY public.deposits
    ADD CONSTRAINT deposits_pkey PRIMARY KEY (booking_id);
ALTER TABLE ONLY public.differences
    ADD CONSTRAINT differences_gateway_id_kind_key UNIQUE (gateway_id, kind);
ALTER TABLE ONLY public.differences
    ADD CONSTRAINT differences_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.disputes
    ADD CONSTRAINT disputes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.familiar_callers
    ADD CONSTRAINT familiar_callers_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.journal
    ADD CONSTRAINT journal_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.kept_emails
    ADD CONSTRAINT kept_emails_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.kept_replies
    ADD CONSTRAINT kept_replies_pkey PRIMARY KEY (request);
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
ALTER TABLE ONLY public.listing_views
    ADD CONSTRAINT listing_views_pkey PRIMARY KEY (property_id, date);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (property_id, user_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_number_key UNIQUE (thread_id, number);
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
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_token_key UNIQUE (token);
ALTER TABLE ONLY public.one_time_codes
    ADD CONSTRAINT one_time_codes_pkey PRIMARY KEY (key, asked_by);
ALTER TABLE ONLY public.own_bookings
    ADD CONSTRAINT own_bookings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.owner_debts
    ADD CONSTRAINT owner_debts_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.owner_declarations
    ADD CONSTRAINT owner_declarations_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.owner_gstins
    ADD CONSTRAINT owner_gstins_owner_id_state_key UNIQUE (owner_id, state);
ALTER TABLE ONLY public.owner_gstins
    ADD CONSTRAINT owner_gstins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.paying_friends
    ADD CONSTRAINT paying_friends_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.paying_friends
    ADD CONSTRAINT paying_friends_rsvp_id_key UNIQUE (rsvp_id);
ALTER TABLE ONLY public.payment_poll
    ADD CONSTRAINT payment_poll_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_booking_id_extra_key UNIQUE (booking_id, extra);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_key_key UNIQUE (key);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT posted_once UNIQUE (source_id, kind);
ALTER TABLE ONLY public.problems
    ADD CONSTRAINT problems_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.problems
    ADD CONSTRAINT problems_serial_key UNIQUE (serial);
ALTER TABLE ONLY public.problems
    ADD CONSTRAINT problems_thread_id_key UNIQUE (thread_id);
ALTER TABLE ONLY public.properties
    ADD CONSTRAINT properties_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tickets
    ADD CONSTRAINT push_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reconciliations
    ADD CONSTRAINT reconciliations_pkey PRIMARY KEY (day);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_key_key UNIQUE (key);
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
ALTER TABLE ONLY public.sign_in_ways
    ADD CONSTRAINT sign_in_ways_pkey PRIMARY KEY (kind, subject);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stay_ticks
    ADD CONSTRAINT stay_ticks_pkey PRIMARY KEY (stay_id, tick);
ALTER TABLE ONLY public.sweep_runs
    ADD CONSTRAINT sweep_runs_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.tax_documents
    ADD CONSTRAINT tax_documents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tax_documents
    ADD CONSTRAINT tax_documents_series_serial_key UNIQUE (series, serial);
ALTER TABLE ONLY public.tax_parties
    ADD CONSTRAINT tax_parties_pkey PRIMARY KEY (booking_id, role);
ALTER TABLE ONLY public.tax_payments
    ADD CONSTRAINT tax_payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.text_counts
    ADD CONSTRAINT text_counts_pkey PRIMARY KEY (day);
ALTER TABLE ONLY public.thread_readers
    ADD CONSTRAINT thread_readers_pkey PRIMARY KEY (thread_id, user_id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_person_id_property_id_key UNIQUE (person_id, property_id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.transfer_attempts
    ADD CONSTRAINT transfer_attempts_gateway_id_key UNIQUE (gateway_id);
ALTER TABLE ONLY public.transfer_attempts
    ADD CONSTRAINT transfer_attempts_pkey PRIMARY KEY (id);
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
ALTER TABLE ONLY public.withholdings
    ADD CONSTRAINT withholdings_pkey PRIMARY KEY (source_id);
CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);
CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));
CREATE INDEX acceptances_agreement_knows_of_idx ON public.acceptances USING btree (agreement, knows_of);
CREATE INDEX attachments_booking_id_idx ON public.attachments USING btree (booking_id);
CREATE INDEX attachments_created_at_idx ON public.attachments USING btree (created_at) WHERE ((message_id IS NULL) AND (booking_id IS NULL));
CREATE INDEX attachments_message_id_idx ON public.attachments USING btree (message_id);
CREATE INDEX attachments_uploader_id_idx ON public.attachments USING btree (uploader_id);
CREATE INDEX blocked_people_blocked_id_idx ON public.blocked_people USING btree (blocked_id);
CREATE INDEX booking_changes_expires_at_idx ON public.booking_changes USING btree (expires_at) WHERE (ended_at IS NULL);
CREATE INDEX booking_changes_host_id_idx ON public.booking_changes USING btree (host_id) WHERE (host_id IS NOT NULL);
CREATE INDEX booking_moves_actor_id_idx ON public.booking_moves USING btree (actor_id) WHERE (actor_id IS NOT NULL);
CREATE INDEX bookings_balance_due_at_idx ON public.bookings USING btree (balance_due_at) WHERE (balance_due_at IS NOT NULL);
CREATE INDEX bookings_balance_reminder_at_idx ON public.bookings USING btree (balance_reminder_at) WHERE (balance_reminder_at IS NOT NULL);
CREATE INDEX bookings_check_out_idx ON public.bookings USING btree (check_out) WHERE (status = 'confirmed'::text);
CREATE INDEX bookings_contact_phone_idx ON public.bookings USING btree (contact_phone);
CREATE INDEX bookings_earns_at_idx ON public.bookings USING btree (earns_at) WHERE (earns_at IS NOT NULL);
CREATE INDEX bookings_expires_at_idx ON public.bookings USING btree (expires_at) WHERE (status = 'requested'::text);
CREATE INDEX bookings_expires_at_idx1 ON public.bookings USING btree (expires_at) WHERE (status = 'pending_payment'::text);
CREATE UNIQUE INDEX bookings_guest_id_idempotency_key_idx ON public.bookings USING btree (guest_id, idempotency_key) WHERE (idempotency_key IS NOT NULL);
CREATE INDEX bookings_guest_id_starts_at_id_idx ON public.bookings USING btree (guest_id, starts_at, id);
CREATE INDEX bookings_offer_id_idx ON public.bookings USING btree (offer_id) WHERE (offer_id IS NOT NULL);
CREATE INDEX bookings_owner_id_expires_at_id_idx ON public.bookings USING btree (owner_id, expires_at, id) WHERE (status = 'requested'::text);
CREATE INDEX bookings_owner_id_status_starts_at_id_check_out_owner_payou_idx ON public.bookings USING btree (owner_id, status, starts_at, id) INCLUDE (check_out, owner_payout) WHERE (sold_at IS NOT NULL);
CREATE INDEX bookings_property_id_expires_at_id_idx ON public.bookings USING btree (property_id, expires_at, id) WHERE (status = 'requested'::text);
CREATE INDEX bookings_property_id_starts_at_id_idx ON public.bookings USING btree (property_id, starts_at, id);
CREATE INDEX bookings_sold_at_idx ON public.bookings USING btree (sold_at) WHERE (sold_at IS NOT NULL);
CREATE INDEX bookings_starts_at_idx ON public.bookings USING btree (starts_at) WHERE ((status = 'confirmed'::text) AND (NOT reminded));
CREATE INDEX calendar_sources_property_id_idx ON public.calendar_sources USING btree (property_id);
CREATE INDEX calendar_sources_property_id_idx1 ON public.calendar_sources USING btree (property_id) WHERE stalled;
CREATE INDEX calendar_sources_tried_at_idx ON public.calendar_sources USING btree (tried_at) WHERE (site IS NOT NULL);
CREATE INDEX charges_booking_id_idx ON public.charges USING btree (booking_id);
CREATE INDEX charges_change_id_idx ON public.charges USING btree (change_id) WHERE (change_id IS NOT NULL);
CREATE INDEX charges_created_at_idx ON public.charges USING btree (created_at) WHERE (attempted AND (payment_id IS NULL));
CREATE INDEX charges_friend_id_idx ON public.charges USING btree (friend_id) WHERE (friend_id IS NOT NULL);
CREATE INDEX charges_proven_at_idx ON public.charges USING btree (proven_at) WHERE ((proven_at IS NOT NULL) AND (payment_id IS NULL));
CREATE INDEX differences_found_at_idx ON public.differences USING btree (found_at) WHERE (closed_at IS NULL);
CREATE INDEX disputes_booking_id_idx ON public.disputes USING btree (booking_id);
CREATE INDEX disputes_created_at_idx ON public.disputes USING btree (created_at) WHERE (status = ANY (ARRAY['open'::text, 'under_review'::text]));
CREATE INDEX disputes_payment_id_idx ON public.disputes USING btree (payment_id);
CREATE INDEX familiar_callers_expires_at_idx ON public.familiar_callers USING btree (expires_at);
CREATE INDEX familiar_callers_user_id_idx ON public.familiar_callers USING btree (user_id);
CREATE INDEX invitations_expires_at_idx ON public.invitations USING btree (expires_at);
CREATE INDEX invitations_property_id_idx ON public.invitations USING btree (property_id);
CREATE INDEX journal_key_idx ON public.journal USING btree (key) WHERE was_lost;
CREATE INDEX kept_replies_created_at_idx ON public.kept_replies USING btree (created_at);
CREATE INDEX kept_replies_user_id_idx ON public.kept_replies USING btree (user_id);
CREATE INDEX kyc_submitted_at_user_id_idx ON public.kyc USING btree (submitted_at, user_id) WHERE (status = 'pending'::text);
CREATE INDEX ledger_entries_booking_id_idx ON public.ledger_entries USING btree (booking_id);
CREATE INDEX ledger_entries_owner_id_idx ON public.ledger_entries USING btree (owner_id) WHERE (owner_id IS NOT NULL);
CREATE INDEX ledger_entries_posted_at_id_idx ON public.ledger_entries USING btree (posted_at, id);
CREATE INDEX ledger_entries_upper_idx ON public.ledger_entries USING btree (upper(translate(bank_reference, ' -/'::text, ''::text))) WHERE (bank_reference IS NOT NULL);
CREATE INDEX listing_changes_changed_in_idx ON public.listing_changes USING btree (changed_in);
CREATE INDEX listing_views_date_idx ON public.listing_views USING btree (date);
CREATE INDEX members_user_id_idx ON public.members USING btree (user_id);
CREATE INDEX messages_booking_id_idx ON public.messages USING btree (booking_id) WHERE (booking_id IS NOT NULL);
CREATE UNIQUE INDEX messages_sender_id_key_idx ON public.messages USING btree (sender_id, key);
CREATE INDEX notifications_user_id_created_at_id_idx ON public.notifications USING btree (user_id, created_at, id);
CREATE INDEX notifications_user_id_id_idx ON public.notifications USING btree (user_id, id) WHERE (NOT read);
CREATE INDEX occupancy_property_id_ends_at_starts_at_expires_at_idx ON public.occupancy USING btree (property_id, ends_at) INCLUDE (starts_at, expires_at);
CREATE INDEX occupancy_source_id_idx ON public.occupancy USING btree (source_id);
CREATE INDEX offers_guest_id_idx ON public.offers USING btree (guest_id);
CREATE INDEX offers_property_id_expires_at_idx ON public.offers USING btree (property_id, expires_at);
CREATE UNIQUE INDEX one_file_a_property ON public.calendar_sources USING btree (property_id) WHERE (site IS NULL);
CREATE UNIQUE INDEX one_open_change ON public.booking_changes USING btree (booking_id) WHERE (ended_at IS NULL);
CREATE UNIQUE INDEX one_open_problem ON public.problems USING btree (booking_id, reporter_id) WHERE (closed_at IS NULL);
CREATE UNIQUE INDEX one_open_report ON public.reports USING btree (reporter_id, COALESCE(thread_id, review_id, property_id)) WHERE (closed_at IS NULL);
CREATE UNIQUE INDEX one_sale_of_an_offer ON public.bookings USING btree (offer_id) WHERE ((offer_id IS NOT NULL) AND (sold_at IS NOT NULL));
CREATE INDEX own_bookings_owner_id_check_in_idx ON public.own_bookings USING btree (owner_id, check_in) WHERE (balance_due > 0);
CREATE INDEX own_bookings_owner_id_starts_at_id_idx ON public.own_bookings USING btree (owner_id, starts_at, id);
CREATE INDEX own_bookings_property_id_idx ON public.own_bookings USING btree (property_id);
CREATE INDEX owner_debts_amount_idx ON public.owner_debts USING btree (amount) WHERE (amount <> 0);
CREATE INDEX owner_declarations_over_limit_at_idx ON public.owner_declarations USING btree (over_limit_at) WHERE (over_limit_at IS NOT NULL);
CREATE INDEX owner_gstins_submitted_at_idx ON public.owner_gstins USING btree (submitted_at) WHERE (status = 'pending'::text);
CREATE INDEX paying_friends_booking_id_idx ON public.paying_friends USING btree (booking_id) WHERE ((rsvp_id IS NULL) AND (email IS NOT NULL));
CREATE INDEX payments_booking_id_idx ON public.payments USING btree (booking_id);
CREATE INDEX payments_captured_at_idx ON public.payments USING btree (captured_at);
CREATE INDEX payments_payer_id_idx ON public.payments USING btree (payer_id);
CREATE INDEX payouts_check_at_idx ON public.payouts USING btree (check_at) WHERE (check_at IS NOT NULL);
CREATE INDEX payouts_owner_id_amount_idx ON public.payouts USING btree (owner_id) INCLUDE (amount) WHERE (status <> 'paid'::text);
CREATE INDEX payouts_owner_id_created_at_id_idx ON public.payouts USING btree (owner_id, created_at, id);
CREATE INDEX photos_property_id_position_idx ON public.photos USING btree (property_id, "position");
CREATE INDEX problems_booking_id_idx ON public.problems USING btree (booking_id);
CREATE INDEX problems_holds_until_idx ON public.problems USING btree (holds_until) WHERE (holds_until IS NOT NULL);
CREATE INDEX problems_reporter_id_idx ON public.problems USING btree (reporter_id);
CREATE INDEX properties_contact_phone_idx ON public.properties USING btree (contact_phone);
CREATE INDEX properties_created_at_id_idx ON public.properties USING btree (created_at, id) WHERE (status = 'suspended'::text);
CREATE INDEX properties_name_idx ON public.properties USING gin (name public.gin_trgm_ops);
CREATE INDEX properties_owner_id_created_at_id_idx ON public.properties USING btree (owner_id, created_at, id);
CREATE INDEX properties_owner_id_idx ON public.properties USING btree (owner_id) WHERE submits_after_kyc;
CREATE INDEX properties_state_lower_max_guests_idx ON public.properties USING btree (state, lower(district), max_guests) WHERE (status = 'approved'::text);
CREATE INDEX properties_submitted_at_id_idx ON public.properties USING btree (submitted_at, id) WHERE (status = 'in_review'::text);
CREATE INDEX push_tickets_sent_at_idx ON public.push_tickets USING btree (sent_at);
CREATE INDEX refunds_check_at_idx ON public.refunds USING btree (check_at) WHERE (check_at IS NOT NULL);
CREATE INDEX refunds_created_at_idx ON public.refunds USING btree (created_at) WHERE (status <> 'done'::text);
CREATE INDEX refunds_payment_id_idx ON public.refunds USING btree (payment_id);
CREATE INDEX refunds_payment_id_idx1 ON public.refunds USING btree (payment_id) WHERE (unexplained > 0);
CREATE INDEX reports_property_id_idx ON public.reports USING btree (property_id);
CREATE INDEX reports_reporter_id_idx ON public.reports USING btree (reporter_id);
CREATE INDEX reports_review_id_idx ON public.reports USING btree (review_id);
CREATE INDEX reports_thread_id_idx ON public.reports USING btree (thread_id);
CREATE INDEX reviews_guest_id_idx ON public.reviews USING btree (guest_id);
CREATE INDEX reviews_property_id_created_at_id_idx ON public.reviews USING btree (property_id, created_at, id);
CREATE INDEX shortlists_ends_at_idx ON public.shortlists USING btree (ends_at);
CREATE INDEX shortlists_organiser_id_idx ON public.shortlists USING btree (organiser_id);
CREATE INDEX sign_in_ways_user_id_kind_idx ON public.sign_in_ways USING btree (user_id, kind);
CREATE INDEX sign_ins_expires_at_idx ON public.sign_ins USING btree (expires_at);
CREATE INDEX sign_ins_user_id_idx ON public.sign_ins USING btree (user_id);
CREATE INDEX staff_actions_concerns_idx ON public.staff_actions USING gin (concerns);
CREATE INDEX staff_actions_created_at_id_idx ON public.staff_actions USING btree (created_at, id);
CREATE INDEX staff_actions_subject_id_idx ON public.staff_actions USING btree (subject_id);
CREATE INDEX stay_ticks_actor_id_idx ON public.stay_ticks USING btree (actor_id);
CREATE INDEX tax_documents_booking_id_idx ON public.tax_documents USING btree (booking_id);
CREATE INDEX tax_documents_issued_at_idx ON public.tax_documents USING btree (issued_at);
CREATE INDEX tax_documents_issued_at_position_idx ON public.tax_documents USING btree (issued_at, "position") WHERE (serial IS NULL);
CREATE INDEX tax_parties_created_at_idx ON public.tax_parties USING btree (created_at) WHERE has_left;
CREATE INDEX tax_parties_user_id_role_created_at_idx ON public.tax_parties USING btree (user_id, role, created_at);
CREATE INDEX tax_payments_month_idx ON public.tax_payments USING btree (month);
CREATE INDEX thread_readers_least_idx ON public.thread_readers USING btree (LEAST(push_at, mail_at)) WHERE (LEAST(push_at, mail_at) IS NOT NULL);
CREATE INDEX thread_readers_user_id_unread_idx ON public.thread_readers USING btree (user_id, unread);
CREATE INDEX threads_property_id_asked_at_idx ON public.threads USING btree (property_id, asked_at) WHERE (asked_at IS NOT NULL);
CREATE INDEX threads_property_id_last_at_id_idx ON public.threads USING btree (property_id, last_at, id);
CREATE INDEX transfer_attempts_split_part_idx ON public.transfer_attempts USING btree (split_part(receipt, '-'::text, 1));
CREATE INDEX transfer_attempts_transfer_id_idx ON public.transfer_attempts USING btree (transfer_id);
CREATE INDEX transfer_attempts_upper_idx ON public.transfer_attempts USING btree (upper(translate(bank_reference, ' -/'::text, ''::text)));
CREATE INDEX trip_pages_erase_at_idx ON public.trip_pages USING btree (erase_at);
CREATE INDEX users_id_idx ON public.users USING btree (id) WHERE (deleted_at IS NOT NULL);
CREATE INDEX users_phone_idx ON public.users USING btree (phone);
CREATE INDEX webhook_events_processed_at_idx ON public.webhook_events USING btree (processed_at);
CREATE INDEX webhook_events_received_at_idx ON public.webhook_events USING btree (received_at) WHERE (processed_at IS NULL);
CREATE INDEX wishlist_items_user_id_created_at_property_id_idx ON public.wishlist_items USING btree (user_id, created_at, property_id);
CREATE INDEX withholdings_booking_id_idx ON public.withholdings USING btree (booking_id);
CREATE INDEX withholdings_counts_at_idx ON public.withholdings USING btree (counts_at);
CREATE INDEX withholdings_owner_id_counts_at_idx ON public.withholdings USING btree (owner_id, counts_at);
CREATE INDEX withholdings_pan_key_counts_at_idx ON public.withholdings USING btree (pan_key, counts_at);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.bill_revisions FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR TRUNCATE ON public.tax_documents FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER move_trip_page AFTER UPDATE OF ends_at ON public.bookings FOR EACH ROW EXECUTE FUNCTION public.move_trip_page();
CREATE TRIGGER note_freed_time AFTER DELETE OR UPDATE ON public.occupancy FOR EACH ROW WHEN ((old.expires_at IS NULL)) EXECUTE FUNCTION public.note_listing_change();
CREATE TRIGGER note_listing_change AFTER INSERT OR DELETE OR UPDATE ON public.night_prices FOR EACH ROW EXECUTE FUNCTION public.note_listing_change();
CREATE TRIGGER note_listing_change AFTER INSERT OR DELETE ON public.properties FOR EACH ROW EXECUTE FUNCTION public.note_listing_change();
CREATE TRIGGER note_listing_edit AFTER UPDATE ON public.properties FOR EACH ROW WHEN ((old.* *<> new.*)) EXECUTE FUNCTION public.note_listing_change();
CREATE TRIGGER unchanging BEFORE UPDATE ON public.tax_documents FOR EACH ROW WHEN ((old.serial IS NOT NULL)) EXECUTE FUNCTION public.refuse_change();
ALTER TABLE ONLY public.acceptances
    ADD CONSTRAINT acceptances_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_message_id_fkey FOREIGN KEY (message_id) REFERENCES public.messages(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_uploader_id_fkey FOREIGN KEY (uploader_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.bill_revisions
    ADD CONSTRAINT bill_revisions_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.blocked_people
    ADD CONSTRAINT blocked_people_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocked_people
    ADD CONSTRAINT blocked_people_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.booking_changes
    ADD CONSTRAINT booking_changes_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.booking_changes
    ADD CONSTRAINT booking_changes_host_id_fkey FOREIGN KEY (host_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.booking_changes
    ADD CONSTRAINT booking_changes_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.booking_moves
    ADD CONSTRAINT booking_moves_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.booking_moves
    ADD CONSTRAINT booking_moves_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_guest_id_fkey FOREIGN KEY (guest_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.calendar_exports
    ADD CONSTRAINT calendar_exports_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.calendar_sources
    ADD CONSTRAINT calendar_sources_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_change_id_fkey FOREIGN KEY (change_id) REFERENCES public.booking_changes(id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_friend_id_fkey FOREIGN KEY (friend_id) REFERENCES public.paying_friends(id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_payer_id_fkey FOREIGN KEY (payer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.charges
    ADD CONSTRAINT charges_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.clash_alerts
    ADD CONSTRAINT clash_alerts_source_id_fkey FOREIGN KEY (source_id) REFERENCES public.calendar_sources(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deposits
    ADD CONSTRAINT deposits_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.disputes
    ADD CONSTRAINT disputes_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.familiar_callers
    ADD CONSTRAINT familiar_callers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_accepted_by_fkey FOREIGN KEY (accepted_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.kept_emails
    ADD CONSTRAINT kept_emails_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.kept_replies
    ADD CONSTRAINT kept_replies_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.kyc
    ADD CONSTRAINT kyc_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.listing_views
    ADD CONSTRAINT listing_views_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.night_prices
    ADD CONSTRAINT night_prices_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.occupancy
    ADD CONSTRAINT occupancy_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_guest_id_fkey FOREIGN KEY (guest_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_made_by_fkey FOREIGN KEY (made_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.own_bookings
    ADD CONSTRAINT own_bookings_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.own_bookings
    ADD CONSTRAINT own_bookings_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.owner_debts
    ADD CONSTRAINT owner_debts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.owner_declarations
    ADD CONSTRAINT owner_declarations_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.owner_gstins
    ADD CONSTRAINT owner_gstins_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.paying_friends
    ADD CONSTRAINT paying_friends_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.paying_friends
    ADD CONSTRAINT paying_friends_rsvp_id_fkey FOREIGN KEY (rsvp_id) REFERENCES public.rsvps(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_payer_id_fkey FOREIGN KEY (payer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payouts
    ADD CONSTRAINT payouts_taken_over_by_fkey FOREIGN KEY (taken_over_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.problems
    ADD CONSTRAINT problems_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.problems
    ADD CONSTRAINT problems_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.problems
    ADD CONSTRAINT problems_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE SET NULL;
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
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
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
ALTER TABLE ONLY public.sign_in_ways
    ADD CONSTRAINT sign_in_ways_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.stay_ticks
    ADD CONSTRAINT stay_ticks_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tax_documents
    ADD CONSTRAINT tax_documents_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.tax_parties
    ADD CONSTRAINT tax_parties_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.thread_readers
    ADD CONSTRAINT thread_readers_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.thread_readers
    ADD CONSTRAINT thread_readers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_person_id_fkey FOREIGN KEY (person_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id);
ALTER TABLE ONLY public.trip_pages
    ADD CONSTRAINT trip_pages_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_shortlist_id_fkey FOREIGN KEY (shortlist_id) REFERENCES public.shortlists(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.wishlist_items
    ADD CONSTRAINT wishlist_items_property_id_fkey FOREIGN KEY (property_id) REFERENCES public.properties(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.wishlist_items
    ADD CONSTRAINT wishlist_items_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.withholdings
    ADD CONSTRAINT withholdings_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;
