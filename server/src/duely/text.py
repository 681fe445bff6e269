"""Validation of user-entered text. Lengths count Unicode code points after trimming."""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

# The characters that JavaScript's `trim` removes, so that the app and the API count alike.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")


def trim_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if UNSTORABLE_PATTERN.search(value):
        raise PydanticCustomError("invalid_characters", "text contains NUL or a lone surrogate")
    return value.strip(WHITESPACE)


def convert_empty_to_none(value: str | None) -> str | None:
    return value or None


# List TRIMMED after the length constraints: a before-validator runs ahead of what precedes it.
TRIMMED = BeforeValidator(trim_text)
EMPTY_AS_NONE = AfterValidator(convert_empty_to_none)

SearchQuery = Annotated[str, Field(max_length=100), TRIMMED]
