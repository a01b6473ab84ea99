CREATE TABLE prescriptions (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    doctor_id BINARY(16) NOT NULL,
    appointment_id BINARY(16),
    version INT UNSIGNED NOT NULL,
    -- Set in the transaction that inserts the row, once its first version exists.
    current_version_id BINARY(16),
    refill_count INT UNSIGNED NOT NULL,
    -- Recounted from the prescription's orders whenever one is stored.
    fill_count INT UNSIGNED NOT NULL DEFAULT 0,
    open_order_id BINARY(16),
    created_at DATETIME(6) NOT NULL,
    deleted_at DATETIME(6),
    KEY prescriptions_patient (patient_id, created_at DESC, id DESC),
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (doctor_id) REFERENCES users (id),
    FOREIGN KEY (appointment_id) REFERENCES appointments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- A version is never changed. Its ciphertext holds the prescriber and the items, but nothing that
-- identifies the patient.
CREATE TABLE prescription_versions (
    id BINARY(16) NOT NULL PRIMARY KEY,
    prescription_id BINARY(16) NOT NULL,
    version INT UNSIGNED NOT NULL,
    ciphertext MEDIUMBLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY prescription_versions_version (prescription_id, version),
    FOREIGN KEY (prescription_id) REFERENCES prescriptions (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
