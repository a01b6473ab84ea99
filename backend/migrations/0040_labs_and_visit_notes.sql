CREATE TABLE lab_orders (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    -- NULL for a result that no doctor ordered.
    doctor_id BINARY(16),
    author_id BINARY(16) NOT NULL,
    -- NULL until the order has a result.
    result_author_id BINARY(16),
    status VARCHAR(16) NOT NULL,
    ciphertext MEDIUMBLOB NOT NULL,
    ordered_at DATETIME(6) NOT NULL,
    KEY lab_orders_patient (patient_id, ordered_at),
    KEY lab_orders_status (patient_id, status, ordered_at),
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE visit_notes (
    id BINARY(16) NOT NULL PRIMARY KEY,
    appointment_id BINARY(16) NOT NULL,
    patient_id BINARY(16) NOT NULL,
    doctor_id BINARY(16) NOT NULL,
    ciphertext MEDIUMBLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY visit_notes_appointment (appointment_id),
    FOREIGN KEY (appointment_id) REFERENCES appointments (id),
    FOREIGN KEY (patient_id) REFERENCES patients (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
