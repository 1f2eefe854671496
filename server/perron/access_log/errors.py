from perron.core.errors import InvalidInputError


class ExportTooLargeError(InvalidInputError):
    code = "export_too_large"
