"""The alert form: what the editor typed, and its errors in the editor's words."""

from typing import Literal, Self

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake

from porchlight.alerts.models import AlertRecord
from porchlight.alerts.schemas import AlertContent

FIELD_MESSAGES = {
    "title": "Write a title.",
    "body": "Say what is happening and what to do.",
    "scam_type": "Choose a type of scam.",
    "region_codes": "Choose at least one region.",
    "guide_id": "Choose a guide from the list.",
    "source_name": "Write the name of the source.",
    "source_url": "Enter a full web address that starts with https://",
}


class FormError(Exception):
    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(field_errors)
        self.field_errors = field_errors


class AlertForm(BaseModel):
    """Accepts any text, so that an invalid form can be shown again as it was typed."""

    action: Literal["save", "publish"] = "save"
    title: str = ""
    body: str = ""
    scam_type: str = ""
    region_codes: list[str] = []
    guide_id: str = ""
    source_name: str = ""
    source_url: str = ""

    @classmethod
    def from_record(cls, record: AlertRecord) -> Self:
        return cls.model_validate(
            {name: getattr(record, name) or "" for name in AlertContent.model_fields}
        )

    def validate_content(self, *, is_body_required: bool) -> AlertContent:
        """Return the content, or raise a FormError that covers every invalid field."""
        field_errors = {}
        if is_body_required and not self.body.strip():
            field_errors["body"] = FIELD_MESSAGES["body"]
        try:
            content = AlertContent.model_validate(self.model_dump(exclude={"action"}))
        except ValidationError as error:
            raise FormError(field_errors | _describe_errors(error)) from error
        if field_errors:
            raise FormError(field_errors)
        return content


def _describe_errors(error: ValidationError) -> dict[str, str]:
    field_errors = {}
    for detail in error.errors():
        field_name = to_snake(str(detail["loc"][0]))
        if detail["type"] == "string_too_long":
            field_errors[field_name] = (
                f"Shorten this to {detail['ctx']['max_length']:,} characters."
            )
        else:
            field_errors[field_name] = FIELD_MESSAGES[field_name]
    return field_errors
