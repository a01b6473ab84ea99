mod booking;
mod cancellation;
mod completion;
mod listing;
mod reports;
mod rescheduling;
