CREATE TABLE doctor_profiles (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    specialty VARCHAR(32) NOT NULL,
    licence_no VARCHAR(32) NOT NULL,
    fee INT UNSIGNED,
    home_visit_fee INT UNSIGNED,
    offers_virtual BOOLEAN NOT NULL DEFAULT FALSE,
    offers_clinic BOOLEAN NOT NULL DEFAULT FALSE,
    offers_home BOOLEAN NOT NULL DEFAULT FALSE,
    city VARCHAR(32),
    clinic_address VARCHAR(300),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE pharmacy_profiles (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_name VARCHAR(100) NOT NULL,
    licence_no VARCHAR(32) NOT NULL,
    address VARCHAR(300) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
