use nabz_dev::client::ApiClient;
use uuid::Uuid;

pub const PDF_CONTENT: &[u8] = b"%PDF-1.4 test document";
pub const PNG_CONTENT: &[u8] = b"\x89PNG\r\n\x1a\n test image";

/// Uploads [`PDF_CONTENT`], and returns the file's id.
pub async fn upload_pdf(uploader: &ApiClient, label: &str) -> Uuid {
    let response = uploader.upload_file(label, PDF_CONTENT).await;
    response.expect_created_id()
}
