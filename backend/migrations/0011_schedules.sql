CREATE TABLE weekly_hours (
    doctor_id BINARY(16) NOT NULL,
    -- 0 is Sunday.
    weekday TINYINT UNSIGNED NOT NULL,
    -- Minutes after midnight in Pakistan. end_minute exceeds 1440 for overnight hours.
    start_minute SMALLINT UNSIGNED NOT NULL,
    end_minute SMALLINT UNSIGNED NOT NULL,
    duration_min SMALLINT UNSIGNED NOT NULL,
    mode VARCHAR(16) NOT NULL,
    PRIMARY KEY (doctor_id, weekday, start_minute, mode),
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- One Pakistan calendar day, stored as an interval so that it compares like an appointment.
CREATE TABLE blocked_dates (
    doctor_id BINARY(16) NOT NULL,
    start_at DATETIME(6) NOT NULL,
    end_at DATETIME(6) NOT NULL,
    PRIMARY KEY (doctor_id, end_at),
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
