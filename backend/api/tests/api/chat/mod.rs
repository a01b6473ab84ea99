mod access;
mod availability;
mod history;
mod messages;
mod read_receipts;
