"""Notification wording. It is the server's, because iOS shows a push without running the app."""

from typing import NamedTuple

from perron.models.alert import AnomalyKind
from perron.models.base import Language


class LocalizedText(NamedTuple):
    english: str
    french: str

    def get_text(self, language: Language) -> str:
        return self.french if language is Language.FRENCH else self.english


CALLER_NAME = LocalizedText("Visitor at the entrance", "Visiteur à l’entrée")
TEST_CALLER_NAME = LocalizedText("Test call", "Appel d’essai")

MISSED_CALL_TITLE = LocalizedText("Missed call", "Appel manqué")
MISSED_CALL_BODY = LocalizedText(
    "A visitor tried to reach you.", "Un visiteur a tenté de vous joindre."
)

ARRIVAL_TITLE = LocalizedText("Someone has arrived", "Quelqu’un est arrivé")
CALL_ARRIVAL_BODY = LocalizedText(
    "A visitor called from the entrance.", "Un visiteur a appelé de l’entrée."
)
CODE_ARRIVAL_BODY = LocalizedText("An access code was used.", "Un code d’accès a été utilisé.")

SUMMARY_BODY = LocalizedText("While Do not disturb was on.", "Pendant la période Ne pas déranger.")

ANOMALY_TITLE = LocalizedText("Unusual activity", "Activité inhabituelle")
ANOMALY_BODIES = {
    AnomalyKind.TAILGATING: LocalizedText(
        "Someone may have followed another person in.",
        "Quelqu’un est peut-être entré derrière une autre personne.",
    ),
    AnomalyKind.FORCED_OPEN: LocalizedText("A door was forced open.", "Une porte a été forcée."),
    AnomalyKind.HELD_OPEN: LocalizedText("A door was held open.", "Une porte est restée ouverte."),
    AnomalyKind.LOITERING: LocalizedText(
        "Someone is lingering at an entrance.", "Quelqu’un s’attarde à une entrée."
    ),
    AnomalyKind.REPEATED_FAILED_CODES: LocalizedText(
        "Several wrong codes were entered.", "Plusieurs codes erronés ont été saisis."
    ),
    AnomalyKind.CONTROLLER_OFFLINE: LocalizedText(
        "A door is offline.", "Une porte est hors ligne."
    ),
    AnomalyKind.KIOSK_OFFLINE: LocalizedText("A kiosk is offline.", "Une borne est hors ligne."),
}


def build_summary_title(arrival_count: int) -> LocalizedText:
    if arrival_count == 1:
        return LocalizedText("1 arrival", "1 arrivée")
    return LocalizedText(f"{arrival_count} arrivals", f"{arrival_count} arrivées")
