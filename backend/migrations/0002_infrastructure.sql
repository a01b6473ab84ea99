CREATE TABLE attempt_counters (
    subject_hash VARBINARY(32) NOT NULL PRIMARY KEY,
    attempt_count INT UNSIGNED NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    KEY attempt_counters_expires_at (expires_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE idempotency_keys (
    key_hash VARBINARY(32) NOT NULL PRIMARY KEY,
    request_hash VARBINARY(32) NOT NULL,
    record_id BINARY(16) NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    KEY idempotency_keys_expires_at (expires_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- No foreign keys: an entry outlives its actor and its target.
CREATE TABLE audit_entries (
    id BINARY(16) NOT NULL PRIMARY KEY,
    actor_id BINARY(16) NOT NULL,
    action VARCHAR(24) NOT NULL,
    target_type VARCHAR(24) NOT NULL,
    target_id BINARY(16) NOT NULL,
    patient_id BINARY(16),
    is_denied BOOLEAN NOT NULL,
    reason VARCHAR(500),
    created_at DATETIME(6) NOT NULL,
    KEY audit_entries_created_at (created_at),
    KEY audit_entries_actor (actor_id, created_at),
    KEY audit_entries_action (action, created_at),
    KEY audit_entries_patient (patient_id, created_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE outbox_jobs (
    id BINARY(16) NOT NULL PRIMARY KEY,
    kind VARCHAR(48) NOT NULL,
    ciphertext BLOB NOT NULL,
    attempt_count INT UNSIGNED NOT NULL DEFAULT 0,
    last_error VARCHAR(500),
    run_at DATETIME(6) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY outbox_jobs_run_at (run_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
