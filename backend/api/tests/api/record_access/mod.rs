//! Guarantees that hold for every kind of patient record: who is refused, what is audited, and
//! that nothing clinical is stored or logged as plaintext.

mod auditing;
mod authorship;
mod fixture;
mod plaintext;
mod refusals;
mod route_table;
