from perron.core.errors import InvalidInputError


class PairingCodeInvalidError(InvalidInputError):
    """No tablet is showing this code: it is wrong, expired or already used."""

    code = "pairing_code_invalid"
