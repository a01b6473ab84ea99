CREATE TABLE payments (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    purpose VARCHAR(16) NOT NULL,
    -- An appointment or a plan purchase, by purpose.
    ref_id BINARY(16) NOT NULL,
    amount_pkr INT UNSIGNED NOT NULL,
    platform_fee_paisa INT UNSIGNED NOT NULL,
    status VARCHAR(16) NOT NULL,
    gateway_ref VARCHAR(32) NOT NULL,
    checkout_url VARCHAR(500) NOT NULL,
    checkout_opened_at DATETIME(6),
    -- A pending payment reads as expired from this instant.
    expires_at DATETIME(6) NOT NULL,
    paid_at DATETIME(6),
    refund_attempted_at DATETIME(6),
    refunded_at DATETIME(6),
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY payments_gateway_ref (gateway_ref),
    KEY payments_user (user_id, created_at),
    KEY payments_status (status, created_at),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE appointments (
    id BINARY(16) NOT NULL PRIMARY KEY,
    -- The account that booked and pays.
    user_id BINARY(16) NOT NULL,
    patient_id BINARY(16) NOT NULL,
    doctor_id BINARY(16) NOT NULL,
    -- The preferred window, until the doctor accepts a home request.
    start_at DATETIME(6) NOT NULL,
    end_at DATETIME(6) NOT NULL,
    mode VARCHAR(16) NOT NULL,
    status VARCHAR(16) NOT NULL,
    fee_pkr INT UNSIGNED NOT NULL DEFAULT 0,
    -- A requested appointment occupies its interval only while this is in the future.
    hold_expires_at DATETIME(6),
    -- Set until the doctor accepts a home request.
    request_expires_at DATETIME(6),
    -- A slot booking that has never been paid. The doctor does not see it.
    is_unpaid_hold BOOLEAN NOT NULL DEFAULT FALSE,
    is_rescheduled BOOLEAN NOT NULL DEFAULT FALSE,
    -- Rescheduled after the refund deadline.
    is_refund_forfeited BOOLEAN NOT NULL DEFAULT FALSE,
    cancellation_reason VARCHAR(24),
    completed_at DATETIME(6),
    report_reason VARCHAR(24),
    report_status VARCHAR(16),
    reported_at DATETIME(6),
    -- The payment that confirmed the appointment, or else the latest attempt.
    payment_id BINARY(16),
    -- The reason and the home address. NULL when there is neither.
    ciphertext BLOB,
    created_at DATETIME(6) NOT NULL,
    -- Covers a doctor's open slots, patient list and earnings.
    KEY appointments_doctor (
        doctor_id, start_at, id, end_at, status, hold_expires_at, patient_id, payment_id
    ),
    KEY appointments_user (user_id, start_at),
    KEY appointments_patient (patient_id, doctor_id, status, start_at),
    KEY appointments_status (status, end_at),
    KEY appointments_report (report_status, reported_at),
    KEY appointments_created_at (created_at),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (patient_id) REFERENCES patients (id),
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
