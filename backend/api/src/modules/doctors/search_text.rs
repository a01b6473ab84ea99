//! Reads what a patient typed, such as "lady skin doctor in Lahore". The keywords are
//! model-written.

use super::{
    enums::{City, DoctorGender, Specialty},
    search_terms::split_term_words,
};

const MIN_KEYWORD_PREFIX_LENGTH: usize = 3;
const MAX_NAME_WORDS: usize = 4;

const STOP_WORDS: &str = "dr doc doctor doctors prof professor specialist specialists consultant \
    surgeon sahib sahiba in for of and ka ki ke ڈاکٹر ماہر امراض اسپیشلسٹ سپیشلسٹ صاحب صاحبہ \
    کا کی کے میں اور و";

#[rustfmt::skip]
const SPECIALTY_KEYWORDS: [(Specialty, &str); 16] = [
    (Specialty::GeneralPractice, "gp general practice practitioners physicians family medicine fever جنرل فزیشن میڈیسن بخار"),
    (Specialty::Cardiology, "cardiology cardiologists cardiac heart دل قلب کارڈیالوجسٹ"),
    (Specialty::Paediatrics, "paediatrics paediatricians pediatrics pediatricians childrens kids بچوں بچے اطفال"),
    (Specialty::Gynaecology, "gynaecology gynaecologists gynecology gynecologists obstetricians pregnancy womens نسواں خواتین گائناکالوجسٹ"),
    (Specialty::Dermatology, "dermatology dermatologists skin جلد"),
    (Specialty::Endocrinology, "endocrinology endocrinologists diabetes diabetologists sugar thyroid hormones ذیابیطس شوگر غدود"),
    (Specialty::Psychiatry, "psychiatry psychiatrists mental depression نفسیات ذہنی"),
    (Specialty::Orthopaedics, "orthopaedics orthopedics orthopaedists orthopedists bones joints ہڈیوں جوڑوں"),
    (Specialty::Ent, "ent ears nose throat ناک کان گلا گلے"),
    (Specialty::Gastroenterology, "gastroenterology gastroenterologists stomach liver معدہ معدے جگر"),
    (Specialty::Neurology, "neurology neurologists brain nerves دماغ اعصاب"),
    (Specialty::Pulmonology, "pulmonology pulmonologists chest lungs asthma سینہ سینے پھیپھڑوں"),
    (Specialty::Ophthalmology, "ophthalmology ophthalmologists eyes آنکھوں چشم"),
    (Specialty::Urology, "urology urologists bladder مثانہ پیشاب یورولوجسٹ یورولوجی"),
    (Specialty::Nephrology, "nephrology nephrologists kidneys گردہ گردے گردوں"),
    (Specialty::Dentistry, "dentistry dentists dental teeth tooth دانتوں دندان"),
];

const CITY_KEYWORDS: [(City, &str); 11] = [
    (City::Karachi, "karachi کراچی"),
    (City::Lahore, "lahore لاہور"),
    (City::Islamabad, "islamabad"),
    (City::Rawalpindi, "rawalpindi pindi راولپنڈی"),
    (City::Faisalabad, "faisalabad"),
    (City::Multan, "multan ملتان"),
    (City::Peshawar, "peshawar پشاور"),
    (City::Quetta, "quetta کوئٹہ"),
    (City::Hyderabad, "hyderabad حیدرآباد"),
    (City::Gujranwala, "gujranwala گوجرانوالہ"),
    (City::Sialkot, "sialkot سیالکوٹ"),
];

const GENDER_KEYWORDS: [(DoctorGender, &str); 2] = [
    (DoctorGender::Female, "female lady لیڈی خاتون"),
    (DoctorGender::Male, "male مرد"),
];

#[derive(Default)]
pub struct SearchText {
    pub specialties: Vec<Specialty>,
    pub city: Option<City>,
    pub gender: Option<DoctorGender>,
    pub name_words: Vec<String>,
}

pub fn parse_search_text(text: &str) -> SearchText {
    // Urdu writes these cities as two words, of which the first is also a name.
    let text = text
        .replace("اسلام آباد", "islamabad")
        .replace("فیصل آباد", "faisalabad");
    let mut parsed = SearchText::default();
    for word in split_term_words(&text) {
        if has_keyword(STOP_WORDS, &word) {
            continue;
        }
        let specialties = list_matching_specialties(&word);
        if !specialties.is_empty() {
            parsed.specialties = specialties;
        } else if let Some(city) = find_by_keyword(&CITY_KEYWORDS, &word) {
            parsed.city = Some(city);
        } else if let Some(gender) = find_by_keyword(&GENDER_KEYWORDS, &word) {
            parsed.gender = Some(gender);
        } else {
            parsed.name_words.push(word);
        }
    }
    parsed.name_words.truncate(MAX_NAME_WORDS);
    parsed
}

/// A specialty also matches the start of a keyword, so results appear while the patient types.
fn list_matching_specialties(word: &str) -> Vec<Specialty> {
    let can_be_prefix = word.chars().count() >= MIN_KEYWORD_PREFIX_LENGTH;
    let is_match = |keyword: &str| keyword == word || (can_be_prefix && keyword.starts_with(word));
    SPECIALTY_KEYWORDS
        .into_iter()
        .filter(|(_, keywords)| keywords.split(' ').any(is_match))
        .map(|(specialty, _)| specialty)
        .collect()
}

fn find_by_keyword<T: Copy>(table: &[(T, &str)], word: &str) -> Option<T> {
    let entry = table
        .iter()
        .find(|(_, keywords)| has_keyword(keywords, word));
    entry.map(|(value, _)| *value)
}

fn has_keyword(keywords: &str, word: &str) -> bool {
    keywords.split(' ').any(|keyword| keyword == word)
}
