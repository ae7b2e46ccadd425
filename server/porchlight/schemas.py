"""Base model and field types shared by every domain."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_ID_LENGTH = 64

# Ids become path segments in the app and the console, so they need no URL escaping.
Identifier = Annotated[
    str, StringConstraints(max_length=MAX_ID_LENGTH, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")
]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


class ErrorResponse(ApiModel):
    detail: str
