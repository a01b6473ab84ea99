CREATE TABLE suspensions (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    -- Restoring returns to this status, so it cannot bypass verification.
    previous_status VARCHAR(16) NOT NULL,
    reason VARCHAR(500) NOT NULL,
    suspended_at DATETIME(6) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- Withdrawing a request deletes its row.
CREATE TABLE deletion_requests (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    status VARCHAR(16) NOT NULL,
    requested_at DATETIME(6) NOT NULL,
    due_at DATETIME(6) NOT NULL,
    completed_at DATETIME(6),
    UNIQUE KEY deletion_requests_user (user_id),
    KEY deletion_requests_status (status, due_at),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE feed_posts (
    id BINARY(16) NOT NULL PRIMARY KEY,
    title VARCHAR(150) NOT NULL,
    body MEDIUMTEXT NOT NULL,
    source VARCHAR(300),
    -- Professionals are notified in batches, in the order of their ids.
    last_notified_user_id BINARY(16),
    published_at DATETIME(6) NOT NULL,
    edited_at DATETIME(6),
    KEY feed_posts_published_at (published_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- At most one row, with id 1.
CREATE TABLE app_versions (
    id TINYINT UNSIGNED NOT NULL PRIMARY KEY,
    latest VARCHAR(32) NOT NULL,
    min_required VARCHAR(32) NOT NULL,
    android_store_url VARCHAR(500),
    ios_store_url VARCHAR(500)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- A rollup of users, appointments and payments, which can be rebuilt from them.
CREATE TABLE activity_metrics (
    date DATE NOT NULL PRIMARY KEY,
    new_user_count BIGINT NOT NULL,
    appointment_count BIGINT NOT NULL,
    payment_total_pkr BIGINT NOT NULL,
    -- The accounts that existed at refreshed_at.
    user_count BIGINT NOT NULL,
    refreshed_at DATETIME(6) NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- A latency histogram for each day, to which every instance adds its own counts.
CREATE TABLE request_metrics (
    date DATE NOT NULL,
    latency_bound_ms INT UNSIGNED NOT NULL,
    request_count BIGINT UNSIGNED NOT NULL,
    error_count BIGINT UNSIGNED NOT NULL,
    PRIMARY KEY (date, latency_bound_ms)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
