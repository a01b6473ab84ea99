CREATE TABLE orders (
    id BINARY(16) NOT NULL PRIMARY KEY,
    -- The short reference that the patient gives at the counter.
    number INT UNSIGNED NOT NULL AUTO_INCREMENT,
    prescription_id BINARY(16) NOT NULL,
    patient_id BINARY(16) NOT NULL,
    -- The account that shared the prescription.
    user_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    type VARCHAR(16) NOT NULL DEFAULT 'pickup',
    status VARCHAR(24) NOT NULL,
    -- The version that the pharmacy sees. It stops following the prescription at closed_at.
    prescription_version INT UNSIGNED NOT NULL DEFAULT 1,
    acknowledged_version INT UNSIGNED NOT NULL DEFAULT 1,
    scheduled_at DATETIME(6),
    total_pkr INT UNSIGNED,
    ciphertext BLOB NOT NULL,
    created_at DATETIME(6) NOT NULL,
    -- NULL while the order is open.
    closed_at DATETIME(6),
    UNIQUE KEY orders_number (number),
    KEY orders_pharmacy_status (pharmacy_id, status, created_at),
    KEY orders_pharmacy_closed (pharmacy_id, closed_at),
    KEY orders_user (user_id, created_at),
    FOREIGN KEY (prescription_id) REFERENCES prescriptions (id),
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (pharmacy_id) REFERENCES users (id)
) AUTO_INCREMENT = 1001 CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
