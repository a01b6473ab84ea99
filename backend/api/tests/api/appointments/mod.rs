mod booking;
mod cancellation;
mod completion;
mod listing;
mod patient_overlaps;
mod reports;
mod rescheduling;
