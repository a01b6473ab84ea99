CREATE TABLE vitals (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    type VARCHAR(16) NOT NULL,
    taken_at DATETIME(6) NOT NULL,
    -- The lowest or highest reading of its type and day. SQL cannot compare encrypted values, so
    -- this lets a long trend read a few rows a day.
    is_daily_extreme BOOLEAN NOT NULL DEFAULT TRUE,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY vitals_by_time (patient_id, taken_at),
    KEY vitals_by_type (patient_id, type, taken_at),
    KEY vitals_daily_extremes (patient_id, type, is_daily_extreme, taken_at),
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE allergies (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- "No known allergies". patient_id is not unique, because two merged patients can each have a row.
CREATE TABLE no_allergy_declarations (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE family_history (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
