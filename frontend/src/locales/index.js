import * as en from './en';
import * as ur from './ur';

/** One namespace per feature. The Urdu is model-written, and no translator has reviewed it. */
export const catalogues = { en, ur };
