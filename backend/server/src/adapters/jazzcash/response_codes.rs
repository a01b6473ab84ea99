use nabz_api::ports::ChargeStatus;

/// "Paid" in a browser return. In an API reply it only says that the call ran.
pub const SUCCESS: &str = "000";
/// "Paid" in an IPN and in an inquiry's `pp_PaymentResponseCode`.
pub const CONFIRMED: &str = "121";

const REFUNDED: &str = "131";
const DECLINED: &[&str] = &["001", "002", "003", "004", "024", "060", "095", "105"];
const CANCELLED_OR_EXPIRED: &[&str] = &["112", "116", "129", "410", "412"];
const MERCHANT_ERROR: &[&str] = &["101", "109", "110", "111", "115"];
const GATEWAY_FAILURE: &[&str] = &["118", "127", "199", "999"];

/// An unknown code is an unknown outcome, never a failure.
pub fn classify_code(code: &str, paid_code: &str) -> ChargeStatus {
    let failure_codes = [
        DECLINED,
        CANCELLED_OR_EXPIRED,
        MERCHANT_ERROR,
        GATEWAY_FAILURE,
    ];
    if code == paid_code {
        ChargeStatus::Paid
    } else if code == REFUNDED {
        ChargeStatus::Refunded
    } else if failure_codes.iter().any(|codes| codes.contains(&code)) {
        ChargeStatus::Failed
    } else {
        ChargeStatus::Pending
    }
}
