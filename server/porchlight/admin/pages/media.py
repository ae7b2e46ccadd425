import logging

from fastapi import APIRouter, Request, Response, UploadFile, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from porchlight.admin.dependencies import (
    EngineDependency,
    SettingsDependency,
    get_engine,
    get_settings,
)
from porchlight.admin.rendering import redirect_to, render_page
from porchlight.assets.uploads import (
    MAX_IMAGE_BYTES,
    MAX_VIDEO_BYTES,
    UploadError,
    list_uploads,
    save_upload,
)
from porchlight.guides.service import find_guide_titles_by_asset

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/media")


@router.get("")
def show_media(request: Request) -> Response:
    return _render_media_page(request)


@router.post("")
async def upload_media(
    request: Request, settings: SettingsDependency, file: UploadFile
) -> Response:
    content = await file.read(MAX_VIDEO_BYTES + 1)
    try:
        name = await save_upload(settings.asset_directory, file.filename or "", content)
    except UploadError as error:
        message, status_code = str(error), status.HTTP_422_UNPROCESSABLE_CONTENT
    except OSError as error:
        logger.error("Could not write to ASSET_DIRECTORY: %s", error)
        message = "The server could not store the file. Tell the person who runs Porchlight."
        status_code = status.HTTP_507_INSUFFICIENT_STORAGE
    else:
        return redirect_to(request, "/media", f"Uploaded as {name}")
    return await run_in_threadpool(_render_media_page, request, message, status_code)


@router.post("/{name}/delete")
def delete_media(
    request: Request, engine: EngineDependency, settings: SettingsDependency, name: str
) -> Response:
    with Session(engine) as session:
        guide_title = find_guide_titles_by_asset(session).get(name)
    if guide_title:
        message = f'{name} was not deleted, because the guide "{guide_title}" uses it.'
        return _render_media_page(request, message, status.HTTP_409_CONFLICT)
    for path in list_uploads(settings.asset_directory):
        if path.name == name:
            path.unlink(missing_ok=True)
    return redirect_to(request, "/media", "Deleted.")


def _render_media_page(
    request: Request, error: str | None = None, status_code: int = status.HTTP_200_OK
) -> Response:
    with Session(get_engine(request)) as session:
        guide_titles = find_guide_titles_by_asset(session)
    context = {
        "paths": list_uploads(get_settings(request).asset_directory),
        "guide_titles": guide_titles,
        "max_image_bytes": MAX_IMAGE_BYTES,
        "max_video_bytes": MAX_VIDEO_BYTES,
        "error": error,
    }
    return render_page(request, "media.html", context, status_code)
