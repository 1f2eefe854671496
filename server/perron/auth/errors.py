from perron.core.errors import ForbiddenError, InvalidInputError, UnauthorizedError
from perron.models.user_session import SessionEndReason


class SignInCodeInvalidError(InvalidInputError):
    code = "sign_in_code_invalid"


class SignInCodeExpiredError(InvalidInputError):
    """The code is past its lifetime, was used or has no attempts left. A new one is needed."""

    code = "sign_in_code_expired"


class SessionEndedError(UnauthorizedError):
    code = "session_ended"

    def __init__(self, reason: SessionEndReason) -> None:
        super().__init__(f"The session has ended: {reason}", {"reason": reason.value})


class ManagerRequiredError(ForbiddenError):
    code = "manager_required"
