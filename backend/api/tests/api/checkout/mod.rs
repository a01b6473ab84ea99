mod callbacks;
mod fake_gateway;
mod late_payments;
mod random_operations;
