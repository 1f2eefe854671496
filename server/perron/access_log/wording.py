"""The words of the exported access log, as (English, French) pairs."""

from enum import StrEnum

from perron.models.access_code import AccessCodeCategory
from perron.models.base import Language
from perron.models.unlock_event import UnlockMethod, UnlockReason, UnlockResult

LANGUAGE_INDEXES = {Language.ENGLISH: 0, Language.FRENCH: 1}

COLUMN_TITLES = (
    ("Date", "Date"),
    ("Time", "Heure"),
    ("Time zone", "Fuseau horaire"),
    ("Entry point", "Point d’accès"),
    ("Name", "Nom"),
    ("Unit", "Logement"),
    ("Method", "Moyen"),
    ("Code type", "Type de code"),
    ("Result", "Résultat"),
    ("Reason", "Motif"),
)

VALUE_NAMES: dict[StrEnum, tuple[str, str]] = {
    UnlockMethod.APP: ("App", "Application"),
    UnlockMethod.CALL: ("Call", "Appel"),
    UnlockMethod.CODE: ("Code", "Code"),
    AccessCodeCategory.DELIVERY: ("Delivery", "Livraison"),
    AccessCodeCategory.CLEANER: ("Cleaner", "Ménage"),
    AccessCodeCategory.GUEST: ("Guest", "Invité"),
    AccessCodeCategory.OTHER: ("Other", "Autre"),
    UnlockResult.SUCCESS: ("Opened", "Ouvert"),
    UnlockResult.DENIED: ("Denied", "Refusé"),
    UnlockResult.FAILED: ("Failed", "Échec"),
    UnlockReason.CONTROLLER_OFFLINE: ("Controller offline", "Contrôleur hors ligne"),
    UnlockReason.NO_ACKNOWLEDGEMENT: ("Door didn't respond", "La porte n’a pas répondu"),
    UnlockReason.REQUEST_EXPIRED: ("Request arrived too late", "Demande reçue trop tard"),
    UnlockReason.ENTRY_POINT_DISABLED: ("Entry point disabled", "Point d’accès désactivé"),
    UnlockReason.NOT_A_MEMBER: ("No longer has access", "N’a plus accès"),
    UnlockReason.CALL_NOT_CONNECTED: ("Call not connected", "Appel non établi"),
    UnlockReason.CODE_UNKNOWN: ("Unknown code", "Code inconnu"),
    UnlockReason.CODE_NOT_YET_VALID: ("Code not valid yet", "Code pas encore valide"),
    UnlockReason.CODE_EXPIRED: ("Code expired", "Code expiré"),
    UnlockReason.CODE_USED: ("Code already used", "Code déjà utilisé"),
    UnlockReason.CODE_REVOKED: ("Code revoked", "Code révoqué"),
    UnlockReason.CODE_WRONG_ENTRY_POINT: (
        "Code is for another entry point",
        "Code d’un autre point d’accès",
    ),
    UnlockReason.KEYPAD_LOCKED: ("Keypad locked", "Clavier bloqué"),
}


def list_column_titles(language: Language) -> list[str]:
    return [titles[LANGUAGE_INDEXES[language]] for titles in COLUMN_TITLES]


def get_value_name(value: StrEnum | None, language: Language) -> str:
    return "" if value is None else VALUE_NAMES[value][LANGUAGE_INDEXES[language]]
