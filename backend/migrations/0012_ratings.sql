CREATE TABLE ratings (
    appointment_id BINARY(16) NOT NULL PRIMARY KEY,
    doctor_id BINARY(16) NOT NULL,
    stars TINYINT UNSIGNED NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY ratings_doctor (doctor_id, stars),
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
