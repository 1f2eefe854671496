from datetime import datetime

from sqlmodel import Field, SQLModel


class SignInChallenge(SQLModel, table=True):
    """The newest sign-in code of an email address, and the address's failure counters."""

    __tablename__ = "sign_in_challenges"

    email: str = Field(primary_key=True)
    code_hash: str | None
    """Null once the code has been used."""
    expires_at: datetime
    attempt_count: int = 0
    daily_failure_count: int = 0
    failure_window_ends_at: datetime
