CREATE TABLE patients (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_user_id BINARY(16),
    -- False for a family member, and for a patient that no account has claimed.
    is_account_holder BOOLEAN NOT NULL,
    created_by_doctor_id BINARY(16),
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY patients_owner (owner_user_id, is_account_holder),
    KEY patients_creator (created_by_doctor_id, created_at),
    FOREIGN KEY (owner_user_id) REFERENCES users (id),
    FOREIGN KEY (created_by_doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
