CREATE TABLE plans (
    id BINARY(16) NOT NULL PRIMARY KEY,
    name VARCHAR(60) NOT NULL,
    price_pkr INT UNSIGNED NOT NULL,
    period_days INT UNSIGNED NOT NULL,
    includes_home_visit BOOLEAN NOT NULL,
    is_retired BOOLEAN NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY plans_price (price_pkr)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- The plan's terms at the time of a payment, so that editing the plan alters no past purchase.
CREATE TABLE plan_purchases (
    id BINARY(16) NOT NULL PRIMARY KEY,
    plan_id BINARY(16) NOT NULL,
    plan_name VARCHAR(60) NOT NULL,
    period_days INT UNSIGNED NOT NULL,
    includes_home_visit BOOLEAN NOT NULL,
    FOREIGN KEY (plan_id) REFERENCES plans (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;

-- One row for each benefit level: a purchase extends the row with the same benefit, so a change
-- of plan loses no day and a cheaper plan never extends Doctor at Home.
CREATE TABLE subscriptions (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    plan_id BINARY(16) NOT NULL,
    includes_home_visit BOOLEAN NOT NULL,
    status VARCHAR(16) NOT NULL,
    -- An active subscription reads as expired from this instant.
    ends_at DATETIME(6) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY subscriptions_user (user_id, includes_home_visit),
    KEY subscriptions_status (status, ends_at),
    KEY subscriptions_ends_at (ends_at),
    FOREIGN KEY (user_id) REFERENCES users (id),
    FOREIGN KEY (plan_id) REFERENCES plans (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci;
