"""Base class and field types of request, response and event payloads."""

import re
import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 60
MAX_EPOCH_MS = 32_503_680_000_000  # 3000-01-01T00:00Z


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class EmptyPayload(WireModel):
    """The payload or reply of a socket event that carries no data."""


def normalize_line(value: object) -> object:
    """Compose accents and collapse white space. Refuse characters that cannot be stored."""
    if not isinstance(value, str):
        return value
    line = " ".join(unicodedata.normalize("NFC", value).split())
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in line):
        raise ValueError("must not contain control characters")
    return line


def remove_code_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


SingleLine = BeforeValidator(normalize_line)

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SingleLine]
Email = Annotated[EmailStr, AfterValidator(lambda email: email.lower()), SingleLine]
SixDigitCode = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)
]
EpochMs = Annotated[int, Field(ge=0, le=MAX_EPOCH_MS)]
