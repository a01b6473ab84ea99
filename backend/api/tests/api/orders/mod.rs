mod access;
mod fulfilment;
mod prescription_changes;
mod properties;
mod sharing;
