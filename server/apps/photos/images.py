from io import BytesIO

from PIL import Image, ImageOps

from apps.core.errors import ApiError

MAX_PIXEL_COUNT = 50_000_000
THUMBNAIL_SIZE = (320, 320)


def render_thumbnail(content: bytes) -> bytes:
    """Decodes the JPEG in `content` into a thumbnail. Raises `invalid_image` if it cannot be decoded."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ApiError("invalid_image", f"The image exceeds {MAX_PIXEL_COUNT} pixels.", 400)
            image.thumbnail(THUMBNAIL_SIZE)
            ImageOps.exif_transpose(image).convert("RGB").save(output, "JPEG", quality=80)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError("invalid_image", "The request body is not a decodable JPEG image.", 400) from error
    return output.getvalue()
