//! The features. Each depends only on the public items of the modules below it.

mod account;
pub mod admin;
mod allergies;
mod app_versions;
pub mod appointments;
mod auth;
mod blocked_dates;
mod calls;
pub mod chat;
mod checkout;
mod claims;
mod dashboards;
mod deletions;
pub mod doctors;
pub mod drugs;
mod earnings;
mod family_history;
mod feed;
pub mod files;
mod growth;
mod health;
mod home_visits;
pub mod labs;
mod maintenance;
pub mod medications;
pub mod metrics;
pub mod notifications;
mod onboarding;
mod open_activity;
pub mod orders;
mod patient_records;
mod patients;
mod payments;
mod pharmacies;
mod prescribing;
pub mod prescriptions;
mod ratings;
mod reminders;
pub mod schedules;
mod socket;
pub mod subscriptions;
pub mod users;
mod verifications;
mod visit_notes;
mod vitals;

use crate::Module;

pub fn merge_modules() -> Module {
    [
        account::create_module(),
        admin::create_module(),
        allergies::create_module(),
        app_versions::create_module(),
        appointments::create_module(),
        auth::create_module(),
        blocked_dates::create_module(),
        calls::create_module(),
        chat::create_module(),
        checkout::create_module(),
        claims::create_module(),
        dashboards::create_module(),
        deletions::create_module(),
        doctors::create_module(),
        drugs::create_module(),
        earnings::create_module(),
        family_history::create_module(),
        feed::create_module(),
        files::create_module(),
        growth::create_module(),
        health::create_module(),
        home_visits::create_module(),
        labs::create_module(),
        maintenance::create_module(),
        medications::create_module(),
        metrics::create_module(),
        notifications::create_module(),
        onboarding::create_module(),
        orders::create_module(),
        patient_records::create_module(),
        patients::create_module(),
        payments::create_module(),
        pharmacies::create_module(),
        prescribing::create_module(),
        prescriptions::create_module(),
        ratings::create_module(),
        reminders::create_module(),
        schedules::create_module(),
        socket::create_module(),
        subscriptions::create_module(),
        users::create_module(),
        verifications::create_module(),
        visit_notes::create_module(),
        vitals::create_module(),
    ]
    .into_iter()
    .fold(Module::default(), Module::merge)
}
