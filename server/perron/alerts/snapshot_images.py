"""Validation and re-encoding of uploaded images."""

from io import BytesIO

from PIL import Image, ImageOps

from perron.alerts.errors import SnapshotInvalidError, SnapshotTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG")
STORED_SIZE_PIXELS = (1280, 1280)
STORED_JPEG_QUALITY = 82


def convert_to_jpeg(content: bytes, max_pixels: int) -> bytes:
    """Decode `content` and encode it again, which drops metadata and any appended data."""
    too_large_error = SnapshotTooLargeError(f"file has more than {max_pixels} pixels")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # The header gives the size before any pixel is decoded.
            if image.width * image.height > max_pixels:
                raise too_large_error
            image.thumbnail(STORED_SIZE_PIXELS)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise SnapshotInvalidError("file is not a complete JPEG or PNG image") from error
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=STORED_JPEG_QUALITY, comment="")
    return output.getvalue()
