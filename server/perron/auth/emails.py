"""The text of the sign-in email."""

from perron.gateways.email import OutgoingEmail
from perron.models.base import Language

SUBJECTS = {
    Language.ENGLISH: "{code} is your Perron sign-in code",
    Language.FRENCH: "{code} est votre code de connexion Perron",
}
TEXTS = {
    Language.ENGLISH: (
        "Enter this code in the Perron app to sign in:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes. Don't share it with anyone.\n\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    ),
    Language.FRENCH: (
        "Entrez ce code dans l’application Perron pour vous connecter\u00a0:\n\n{code}\n\n"
        "Il ne sert qu’une fois et expire dans {minutes} minutes. "
        "Ne le communiquez à personne.\n\n"
        "Si vous n’avez pas demandé de code, vous pouvez ignorer ce courriel.\n"
    ),
}


def build_sign_in_email(
    recipient: str, language: Language, code: str, lifetime_seconds: float
) -> OutgoingEmail:
    return OutgoingEmail(
        recipient=recipient,
        subject=SUBJECTS[language].format(code=code),
        text=TEXTS[language].format(code=code, minutes=round(lifetime_seconds / 60)),
    )
