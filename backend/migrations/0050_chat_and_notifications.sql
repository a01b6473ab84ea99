CREATE TABLE notifications (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    kind VARCHAR(40) NOT NULL,
    target_id BINARY(16) NOT NULL,
    read_at DATETIME(6),
    created_at DATETIME(6) NOT NULL,
    KEY notifications_user (user_id, created_at),
    KEY notifications_unread (user_id, read_at),
    KEY notifications_target (target_id, user_id),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- A device stops receiving pushes when its session ends.
CREATE TABLE push_devices (
    session_id BINARY(16) NOT NULL PRIMARY KEY,
    push_token BINARY(16) NOT NULL,
    FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- One thread for each pair of a patient account and a doctor or pharmacist.
CREATE TABLE threads (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_user_id BINARY(16) NOT NULL,
    professional_id BINARY(16) NOT NULL,
    last_sequence INT UNSIGNED NOT NULL DEFAULT 0,
    UNIQUE KEY threads_pair (patient_user_id, professional_id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE thread_members (
    thread_id BINARY(16) NOT NULL,
    user_id BINARY(16) NOT NULL,
    last_read_sequence INT UNSIGNED NOT NULL DEFAULT 0,
    unread_count INT UNSIGNED NOT NULL DEFAULT 0,
    -- Stored per member, so that one index orders a user's threads. Initially the creation time.
    last_message_at DATETIME(6) NOT NULL,
    PRIMARY KEY (thread_id, user_id),
    KEY thread_members_recent (user_id, last_message_at, thread_id),
    KEY thread_members_unread (user_id, unread_count),
    FOREIGN KEY (thread_id) REFERENCES threads (id),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE messages (
    id BINARY(16) NOT NULL PRIMARY KEY,
    thread_id BINARY(16) NOT NULL,
    sequence INT UNSIGNED NOT NULL,
    sender_id BINARY(16) NOT NULL,
    client_id VARBINARY(64) NOT NULL,
    file_id BINARY(16),
    ciphertext BLOB NOT NULL,
    sent_at DATETIME(6) NOT NULL,
    UNIQUE KEY messages_sequence (thread_id, sequence),
    UNIQUE KEY messages_client_id (sender_id, client_id),
    FOREIGN KEY (thread_id) REFERENCES threads (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
