mod doses;
mod generation;
mod properties;
