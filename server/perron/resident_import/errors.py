from perron.core.errors import InvalidInputError


class ImportHeaderMissingError(InvalidInputError):
    code = "import_header_missing"


class ImportColumnRepeatedError(InvalidInputError):
    code = "import_column_repeated"


class ImportMalformedError(InvalidInputError):
    code = "import_malformed"


class ImportEmptyError(InvalidInputError):
    code = "import_empty"


class ImportTooLargeError(InvalidInputError):
    code = "import_too_large"


class ImportRowsInvalidError(InvalidInputError):
    code = "import_rows_invalid"
