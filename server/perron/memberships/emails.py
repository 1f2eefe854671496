"""The text of the invitation email."""

from perron.gateways.email import OutgoingEmail
from perron.models.base import Language
from perron.models.building import Building

SUBJECTS = {
    Language.ENGLISH: "{building}: your invitation to Perron / votre invitation à Perron",
    Language.FRENCH: "{building}\u00a0: votre invitation à Perron / your invitation to Perron",
}
RESIDENT_INTRODUCTIONS = {
    Language.ENGLISH: (
        "{building} uses Perron as its intercom, and you're invited as a resident of unit {unit}. "
        "See who's at the entrance, talk with them and unlock the door from your phone."
    ),
    Language.FRENCH: (
        "{building} utilise Perron comme interphone et vous invite à vous y joindre pour le "
        "logement {unit}. Voyez qui est à l’entrée, parlez-lui et déverrouillez la porte à "
        "partir de votre téléphone."
    ),
}
MANAGER_INTRODUCTIONS = {
    Language.ENGLISH: (
        "You're invited to manage {building} in Perron. "
        "Set up its entrances, invite its residents and follow its access log."
    ),
    Language.FRENCH: (
        "Nous vous invitons à gérer {building} dans Perron. "
        "Configurez ses entrées, invitez ses résidents et consultez son journal d’accès."
    ),
}
INSTRUCTIONS = {
    Language.ENGLISH: (
        "1. Install the Perron app on your phone.\n"
        "2. Sign in with this address: {email}\n"
        "3. Enter the 6-digit code that we email you. There's no password.\n\n"
        "If you weren't expecting this invitation, you can ignore it."
    ),
    Language.FRENCH: (
        "1. Installez l’application Perron sur votre téléphone.\n"
        "2. Connectez-vous avec cette adresse\u00a0: {email}\n"
        "3. Entrez le code à 6 chiffres reçu par courriel. Aucun mot de passe n’est requis.\n\n"
        "Si vous n’attendiez pas cette invitation, vous pouvez l’ignorer."
    ),
}


def build_invitation_email(
    recipient: str, building: Building, unit_label: str | None
) -> OutgoingEmail:
    """Write both languages, the building's first. `unit_label` is None for a manager."""
    introductions = MANAGER_INTRODUCTIONS if unit_label is None else RESIDENT_INTRODUCTIONS
    languages = sorted(Language, key=lambda language: language != building.language)
    template = "\n\n* * *\n\n".join(
        f"{introductions[language]}\n\n{INSTRUCTIONS[language]}" for language in languages
    )
    return OutgoingEmail(
        recipient=recipient,
        subject=SUBJECTS[building.language].format(building=building.name),
        text=template.format(building=building.name, unit=unit_label, email=recipient),
    )
