import hashlib
from io import BytesIO

from PIL import Image


def build_image(*, color="navy", size=(1600, 1200), image_format="JPEG"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()


def compute_hash(content):
    return hashlib.sha256(content).hexdigest()
