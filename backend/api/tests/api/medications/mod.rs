mod access;
mod records;
mod rules;
