use std::{collections::HashMap, sync::LazyLock};

use anyhow::Context;
use serde::Deserialize;

use crate::{modules::users::Language, ports::NotificationKind};

static TEXTS_BY_KIND: LazyLock<HashMap<NotificationKind, Translations>> =
    LazyLock::new(|| toml::from_str(include_str!("texts.toml")).expect("texts.toml is valid"));

#[derive(Deserialize)]
struct Translations {
    en: NotificationText,
    ur: NotificationText,
}

#[derive(Deserialize)]
pub struct NotificationText {
    pub title: String,
    pub body: String,
}

pub fn get_text(
    kind: NotificationKind,
    language: Language,
) -> anyhow::Result<&'static NotificationText> {
    let translations = TEXTS_BY_KIND
        .get(&kind)
        .with_context(|| format!("texts.toml has no entry for {kind:?}"))?;
    Ok(match language {
        Language::En => &translations.en,
        Language::Ur => &translations.ur,
    })
}

pub fn get_mail_footer(language: Language) -> &'static str {
    match language {
        Language::En => "We sent this email because you haven't seen this update in the Nabz app.",
        Language::Ur => {
            "یہ ای میل اس لیے بھیجی گئی ہے کہ آپ نے نبض ایپ میں یہ اطلاع ابھی نہیں دیکھی۔"
        }
    }
}
