mod callbacks;
mod late_payments;
mod random_operations;
