CREATE TABLE users (
    id BINARY(16) NOT NULL PRIMARY KEY,
    role VARCHAR(16) NOT NULL,
    status VARCHAR(16) NOT NULL,
    name VARCHAR(100) NOT NULL,
    -- An index matches only a prefix, so a name is also indexed from its second and its last word.
    name_from_second_word VARCHAR(100) AS (SUBSTRING(name, LOCATE(' ', name) + 1)) STORED,
    name_last_word VARCHAR(100) AS (SUBSTRING_INDEX(name, ' ', -1)) STORED,
    email VARCHAR(254) NOT NULL,
    phone VARCHAR(16) NOT NULL,
    language VARCHAR(2) NOT NULL,
    password_hash VARCHAR(60) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY users_email (email),
    -- For doctor_profiles, which copies these columns.
    UNIQUE KEY users_copied_columns (id, name, status),
    KEY users_name (name),
    KEY users_name_from_second_word (name_from_second_word),
    KEY users_name_last_word (name_last_word),
    KEY users_phone (phone),
    KEY users_role (role),
    KEY users_status (status),
    KEY users_role_status (role, status),
    KEY users_created_at (created_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE sessions (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    device_name VARCHAR(100),
    created_at DATETIME(6) NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    KEY sessions_expires_at (expires_at),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- id is the user's id: a new code replaces the previous one.
CREATE TABLE password_resets (
    id BINARY(16) NOT NULL PRIMARY KEY,
    ciphertext BLOB NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    FOREIGN KEY (id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
