use axum::{
    extract::{
        DefaultBodyLimit, Multipart,
        multipart::{MultipartError, MultipartRejection},
    },
    http::{StatusCode, header},
    response::IntoResponse,
};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    authorization::authorize_download,
    models::{File, FileUpload, MAX_LABEL_CHARACTERS},
    repository, service,
};
use crate::{
    ApiError, ApiResult, AppState,
    database::Context,
    http::{ANY_ROLE, ClientIp, Created, DOCTOR, PATIENT, PHARMACIST, Path, Session, UNVERIFIED},
};

const MAX_UPLOAD_BYTES: usize = 10 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_file))
        .layer(DefaultBodyLimit::max(
            MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
        .routes(routes!(download_file))
}

#[utoipa::path(
    post,
    path = "/files",
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = File)),
)]
async fn upload_file(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR | PHARMACIST | UNVERIFIED }>,
    ClientIp(ip): ClientIp,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Created<File>> {
    let idempotency_key = context.idempotency_key.take();
    let state = context.release();
    state.rate_limiters.uploads.count_request(user.id, ip)?;
    let multipart = multipart.map_err(|rejection| {
        ApiError::new(rejection.status(), "invalid_body", rejection.body_text())
    })?;
    let upload = read_upload(multipart).await?;

    let mut context = Context::acquire(&state).await?;
    context.idempotency_key = idempotency_key;
    service::create_file(context, user.id, upload)
        .await
        .map(Created)
}

#[utoipa::path(
    get,
    path = "/files/{id}/content",
    responses((status = OK, content_type = "application/octet-stream")),
)]
async fn download_file(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let file = repository::get_file_row(&mut context, id).await?;
    authorize_download(&mut context, &user, &file).await?;
    let content = service::read_file_content(&context.release(), id).await?;
    let headers = [
        (header::CONTENT_TYPE, file.mime),
        (header::CONTENT_DISPOSITION, "attachment".to_owned()),
    ];
    Ok((headers, content))
}

async fn read_upload(mut multipart: Multipart) -> ApiResult<FileUpload> {
    let mut file = None;
    let mut label = String::new();
    while let Some(field) = multipart
        .next_field()
        .await
        .map_err(convert_multipart_error)?
    {
        match field.name() {
            Some("file") => file = Some(field.bytes().await.map_err(convert_multipart_error)?),
            Some("label") => {
                label = field
                    .text()
                    .await
                    .map_err(convert_multipart_error)?
                    .trim()
                    .to_owned()
            }
            _ => {}
        }
    }

    let file = file
        .ok_or_else(|| ApiError::invalid_field("file", "required", "the file part is missing"))?;
    if file.len() > MAX_UPLOAD_BYTES {
        return Err(build_size_error());
    }
    if label.chars().count() > MAX_LABEL_CHARACTERS {
        let detail = format!("label exceeds {MAX_LABEL_CHARACTERS} characters");
        return Err(ApiError::invalid_field("label", "invalid", detail));
    }
    Ok(FileUpload { file, label })
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_size_error(),
        _ => ApiError::new(StatusCode::BAD_REQUEST, "invalid_body", error.body_text()),
    }
}

fn build_size_error() -> ApiError {
    let detail = format!("file exceeds {MAX_UPLOAD_BYTES} bytes");
    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "file_too_large", detail)
}
