CREATE TABLE payments (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    purpose VARCHAR(16) NOT NULL,
    ref_id BINARY(16) NOT NULL,
    amount_pkr INT UNSIGNED NOT NULL,
    platform_fee_paisa INT UNSIGNED NOT NULL,
    status VARCHAR(16) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY payments_ref (ref_id),
    KEY payments_created_at (created_at),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE appointments (
    id BINARY(16) NOT NULL PRIMARY KEY,
    -- The account that booked and pays.
    user_id BINARY(16) NOT NULL,
    patient_id BINARY(16) NOT NULL,
    doctor_id BINARY(16) NOT NULL,
    start_at DATETIME(6) NOT NULL,
    end_at DATETIME(6) NOT NULL,
    mode VARCHAR(16) NOT NULL,
    status VARCHAR(16) NOT NULL,
    -- A requested appointment occupies its interval only while this is in the future.
    hold_expires_at DATETIME(6),
    completed_at DATETIME(6),
    payment_id BINARY(16),
    created_at DATETIME(6) NOT NULL,
    KEY appointments_doctor (doctor_id, start_at),
    KEY appointments_user (user_id, start_at),
    KEY appointments_patient (patient_id, doctor_id, status),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
