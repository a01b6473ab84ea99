CREATE TABLE medications (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    prescription_id BINARY(16),
    start_date DATE NOT NULL,
    stop_date DATE,
    discontinued_at DATETIME(6),
    patient_stopped_at DATETIME(6),
    -- The schedule says nothing about the days before this instant.
    schedule_changed_at DATETIME(6) NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (prescription_id) REFERENCES prescriptions (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- A dose is identified by its date and slot, so its record survives a moved reminder time.
CREATE TABLE dose_records (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    author_id BINARY(16) NOT NULL,
    medication_id BINARY(16) NOT NULL,
    dose_date DATE NOT NULL,
    slot TINYINT UNSIGNED NOT NULL,
    status VARCHAR(16) NOT NULL,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY dose_records_dose (medication_id, dose_date, slot),
    KEY dose_records_patient (patient_id, dose_date),
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (medication_id) REFERENCES medications (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
