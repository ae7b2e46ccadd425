"""The guide format, used for the files that the app bundles and for the manifest."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints

from porchlight.assets.storage import IMAGE_NAME_PATTERN
from porchlight.schemas import ApiModel, Identifier

# Raise this, with the app's constant, only for a change that an older app cannot read.
SCHEMA_VERSION = 1
QUIZ_QUESTION_COUNT = 5

Text = Annotated[str, StringConstraints(min_length=1)]


class GuideModel(ApiModel):
    # A misspelt optional key would otherwise be dropped without notice.
    model_config = ConfigDict(extra="forbid")


class ChapterImage(GuideModel):
    asset_name: str = Field(pattern=IMAGE_NAME_PATTERN)
    alt_text: Text


class Chapter(GuideModel):
    title: Text
    body: Text = Field(description="Markdown")
    image: ChapterImage | None = None


class WarningSign(GuideModel):
    id: Identifier
    range_start: int = Field(ge=0, description="Offset into content, in UTF-16 code units")
    range_end: int = Field(ge=1, description="Exclusive")
    title: Text
    explanation: Text


class PracticeItem(GuideModel):
    id: Identifier
    kind: Literal["email", "sms", "website", "call"]
    context: Text
    content: Text
    conclusion: Text
    signs: list[WarningSign] = Field(description="Empty for a genuine message")


class QuizQuestion(GuideModel):
    id: Identifier
    text: Text
    options: list[Text] = Field(min_length=2)
    correct_index: int = Field(ge=0)
    explanation: Text


class Guide(GuideModel):
    id: Identifier
    content_version: int = Field(
        ge=1, lt=2**31, description="The app keeps whichever copy has the higher version"
    )
    scam_type: Text
    title: Text
    summary: Text
    keywords: list[Text]
    chapters: list[Chapter] = Field(min_length=1)
    practice: list[PracticeItem] = Field(min_length=1)
    quiz: list[QuizQuestion] = Field(min_length=QUIZ_QUESTION_COUNT, max_length=QUIZ_QUESTION_COUNT)


class GuideManifest(ApiModel):
    schema_version: int
    guides: list[Guide]
