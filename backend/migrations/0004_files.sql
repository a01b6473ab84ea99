CREATE TABLE files (
    id BINARY(16) NOT NULL PRIMARY KEY,
    uploader_id BINARY(16) NOT NULL,
    -- The record that decides who may download the file. NULL until the file is attached.
    parent_type VARCHAR(24),
    parent_id BINARY(16),
    patient_id BINARY(16),
    mime VARCHAR(32) NOT NULL,
    size INT UNSIGNED NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY files_parent (parent_id),
    FOREIGN KEY (uploader_id) REFERENCES users (id),
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
