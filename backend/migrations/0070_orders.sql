CREATE TABLE orders (
    id BINARY(16) NOT NULL PRIMARY KEY,
    prescription_id BINARY(16) NOT NULL,
    patient_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    status VARCHAR(24) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    -- NULL while the order is open.
    closed_at DATETIME(6),
    FOREIGN KEY (prescription_id) REFERENCES prescriptions (id),
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (pharmacy_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
