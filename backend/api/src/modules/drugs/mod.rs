//! Drug names, interaction rules and allergy groups. The data ships in the binary, and admins'
//! edits are stored on top of it.

mod admin_routes;
mod allergens;
mod checker;
mod editing;
mod models;
mod name_words;
mod names;
mod repository;
mod routes;
mod rules;
mod search;
mod shipped;

pub use allergens::Allergen;
pub use models::{Interaction, InteractionSeverity, ResolvedDrug};
pub use names::NameIndex;
pub use rules::RuleSet;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router().merge(admin_routes::create_router()))
}
