let installedAdapters;

export function installAdapters(adapters) {
  installedAdapters = adapters;
}

/** The adapters that the entry point handed to `App`. `src/device/` defines their interfaces. */
export function getAdapters() {
  return installedAdapters;
}
