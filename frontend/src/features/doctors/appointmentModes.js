/** The modes that are booked by slot. A home visit is requested instead. */
export const SLOT_MODES = ['virtual', 'clinic'];

export function listSlotModes(doctor) {
  return SLOT_MODES.filter((mode) => doctor.modes.includes(mode));
}

/** Whether a screen leads with the home visit: the patient asked for it, or there is no other. */
export function isHomeVisitOffer(doctor, searchedMode) {
  return (
    doctor.modes.includes('home') && (searchedMode === 'home' || listSlotModes(doctor).length === 0)
  );
}
