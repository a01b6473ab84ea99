CREATE TABLE claim_codes (
    code_hash VARBINARY(32) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    doctor_id BINARY(16) NOT NULL,
    attempt_count INT UNSIGNED NOT NULL DEFAULT 0,
    expires_at DATETIME(6) NOT NULL,
    -- NULL until the code is used. A repeated request finds its result by this id.
    claim_id BINARY(16),
    UNIQUE KEY claim_codes_claim (claim_id),
    FOREIGN KEY (patient_id) REFERENCES patients (id) ON DELETE CASCADE,
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
