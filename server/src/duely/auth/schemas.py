from typing import Annotated

from pydantic import Field

from duely.schemas import ApiModel
from duely.text import TRIMMED
from duely.users.schemas import User


class GoogleSignIn(ApiModel):
    id_token: Annotated[str, Field(min_length=1, max_length=8_192), TRIMMED]
    nonce: Annotated[str, Field(min_length=1, max_length=512), TRIMMED]


class SignInResult(ApiModel):
    token: str
    user: User
