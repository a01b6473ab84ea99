-- The date is part of the ciphertext: the first entry's date is usually the birth date.
CREATE TABLE growth_entries (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE milestones (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
