use crate::{
    modules::users::{Language, User},
    ports::Mail,
};

pub fn compose_confirmation_mail(user: &User) -> Mail {
    let (subject, body) = match user.language {
        Language::En => (
            "Your Nabz account has been deleted",
            "As you asked, your account and contact details have been deleted.\n\n\
             This is the last email that we'll send you.",
        ),
        Language::Ur => (
            "آپ کا نبض اکاؤنٹ حذف کر دیا گیا ہے",
            "آپ کی درخواست پر آپ کا اکاؤنٹ اور رابطے کی تفصیلات حذف کر دی گئی ہیں۔\n\n\
             یہ ہماری طرف سے آخری ای میل ہے۔",
        ),
    };
    Mail {
        to: user.email.clone(),
        subject: subject.to_owned(),
        body: body.to_owned(),
    }
}
