from pathlib import Path

from fastapi import APIRouter, HTTPException, status
from fastapi.responses import FileResponse

from porchlight.assets.storage import MEDIA_TYPES, find_asset
from porchlight.schemas import ErrorResponse

ASSET_HEADERS = {"Cache-Control": "public, max-age=86400", "X-Content-Type-Options": "nosniff"}
FILE_CONTENT: dict[str, object] = {media_type: {} for media_type in MEDIA_TYPES.values()}


def create_assets_router(upload_directory: Path) -> APIRouter:
    router = APIRouter(tags=["assets"])

    @router.get(
        "/assets/{name}",
        response_class=FileResponse,
        responses={
            status.HTTP_200_OK: {"content": FILE_CONTENT},
            status.HTTP_206_PARTIAL_CONTENT: {"content": FILE_CONTENT},
            status.HTTP_400_BAD_REQUEST: {"description": "The Range header is malformed"},
            status.HTTP_404_NOT_FOUND: {"model": ErrorResponse},
            status.HTTP_416_RANGE_NOT_SATISFIABLE: {"description": "The range is outside the file"},
        },
    )
    def get_asset(name: str) -> FileResponse:
        """A picture or video. Supports Range requests."""
        path = find_asset(upload_directory, name)
        if path is None:
            raise HTTPException(status.HTTP_404_NOT_FOUND, "Asset not found")
        return FileResponse(path, media_type=MEDIA_TYPES[path.suffix], headers=ASSET_HEADERS)

    return router
