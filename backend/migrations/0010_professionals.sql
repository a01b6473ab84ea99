-- A professional's latest submission. Approval copies it into their profile.
CREATE TABLE verifications (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    version INT UNSIGNED NOT NULL,
    status VARCHAR(16) NOT NULL,
    licence_no VARCHAR(32) NOT NULL,
    licence_file_id BINARY(16) NOT NULL,
    specialty VARCHAR(32),
    pharmacy_name VARCHAR(100),
    address VARCHAR(300),
    city VARCHAR(32),
    rejection_reason VARCHAR(500),
    submitted_at DATETIME(6) NOT NULL,
    KEY verifications_queue (status, submitted_at),
    KEY verifications_licence_no (licence_no),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE doctor_profiles (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    -- Copies that spare lists a join. The foreign key's cascade keeps them current.
    account_name VARCHAR(100) NOT NULL,
    account_status VARCHAR(16) NOT NULL,
    specialty VARCHAR(32) NOT NULL,
    licence_no VARCHAR(32) NOT NULL,
    -- NULL until the doctor completes the profile. Only then are they listed.
    fee INT UNSIGNED,
    home_visit_fee INT UNSIGNED,
    offers_virtual BOOLEAN NOT NULL DEFAULT FALSE,
    offers_clinic BOOLEAN NOT NULL DEFAULT FALSE,
    offers_home BOOLEAN NOT NULL DEFAULT FALSE,
    city VARCHAR(32),
    clinic_address VARCHAR(300),
    gender VARCHAR(8),
    -- A JSON array.
    languages VARCHAR(200) NOT NULL DEFAULT '[]',
    experience_years INT UNSIGNED NOT NULL DEFAULT 0,
    biography VARCHAR(1000) NOT NULL DEFAULT '',
    rating_count INT UNSIGNED NOT NULL DEFAULT 0,
    rating_sum INT UNSIGNED NOT NULL DEFAULT 0,
    -- Orders by the average as displayed, to one decimal, and then by the number of ratings.
    rating_rank INT UNSIGNED AS (
        (20 * rating_sum + rating_count) DIV GREATEST(2 * rating_count, 1) * 1000000 + rating_count
    ) STORED,
    -- The two indexes of the default sort order cover a search result.
    KEY doctor_profiles_rating (
        rating_rank DESC, user_id DESC, specialty, account_name, account_status, fee, home_visit_fee,
        offers_virtual, offers_clinic, offers_home, city, experience_years, rating_count, rating_sum
    ),
    KEY doctor_profiles_specialty_rating (
        specialty, rating_rank DESC, user_id DESC, account_name, account_status, fee, home_visit_fee,
        offers_virtual, offers_clinic, offers_home, city, experience_years, rating_count, rating_sum
    ),
    KEY doctor_profiles_fee (fee),
    KEY doctor_profiles_home_visit_fee (home_visit_fee),
    KEY doctor_profiles_experience (experience_years),
    KEY doctor_profiles_city_rating (city, rating_rank),
    KEY doctor_profiles_specialty_fee (specialty, fee),
    KEY doctor_profiles_specialty_experience (specialty, experience_years),
    FOREIGN KEY (user_id, account_name, account_status) REFERENCES users (id, name, status)
        ON UPDATE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- The words of a doctor's verified name and their phonetic keys, alone and in pairs.
CREATE TABLE doctor_search_terms (
    term VARCHAR(66) NOT NULL,
    doctor_id BINARY(16) NOT NULL,
    PRIMARY KEY (term, doctor_id),
    FOREIGN KEY (doctor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE pharmacy_profiles (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_name VARCHAR(100) NOT NULL,
    licence_no VARCHAR(32) NOT NULL,
    address VARCHAR(300) NOT NULL,
    city VARCHAR(32),
    offers_delivery BOOLEAN NOT NULL DEFAULT FALSE,
    opening_hours VARCHAR(100) NOT NULL DEFAULT '',
    -- The normalized words of the name and the address. Lower-casing can lengthen a word.
    search_text VARCHAR(1000) NOT NULL DEFAULT '',
    KEY pharmacy_profiles_name (pharmacy_name),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
