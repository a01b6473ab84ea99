-- Both tables hold only what admins changed. A row replaces the shipped entry that has its id, or
-- adds an entry. details is JSON.
CREATE TABLE interaction_rules (
    id BINARY(16) NOT NULL PRIMARY KEY,
    details TEXT NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

CREATE TABLE drug_brands (
    id BINARY(16) NOT NULL PRIMARY KEY,
    details TEXT NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
