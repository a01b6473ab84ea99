pub fn create_module() -> crate::Module {
    crate::Module::default()
}
