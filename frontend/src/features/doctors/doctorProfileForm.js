import { createTextSchema, numberSchema, yup } from '@/utils/schemas';

const feeSchema = numberSchema.required().integer().min(100).max(100_000);

/** Applies `schema` while `mode` is offered, and otherwise leaves the field out. */
function requireForMode(mode, schema) {
  return yup
    .mixed()
    .when('modes', ([modes]) => (modes.includes(mode) ? schema : yup.mixed().nullable().strip()));
}

/** Its parsed values are an `UpdateDoctorProfileRequest`. */
export const doctorProfileSchema = yup.object({
  modes: yup.array().min(1),
  fee: feeSchema,
  homeVisitFee: requireForMode('home', feeSchema),
  city: yup.string().required(),
  clinicAddress: requireForMode('clinic', createTextSchema(300).required().min(5)),
  gender: yup.string().required(),
  languages: yup.array().min(1),
  experienceYears: numberSchema.required().integer().min(0).max(70),
  biography: createTextSchema(1000),
});

/** @param {import('@/services/apiTypes').DoctorProfile} profile */
export function getDoctorProfileFormValues(profile) {
  const isComplete = profile.fee !== null;
  return {
    modes: isComplete ? profile.modes : ['virtual'],
    fee: String(profile.fee ?? ''),
    homeVisitFee: String(profile.homeVisitFee ?? ''),
    city: profile.city,
    clinicAddress: profile.clinicAddress ?? '',
    gender: profile.gender,
    languages: isComplete ? profile.languages : ['urdu', 'english'],
    experienceYears: isComplete ? String(profile.experienceYears) : '',
    biography: profile.biography,
  };
}
