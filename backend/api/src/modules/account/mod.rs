//! What a signed-in user does to their own account: its password and its sessions.

mod devices;
mod password;

pub fn create_module() -> crate::Module {
    crate::Module::new(devices::create_router().merge(password::create_router()))
}
