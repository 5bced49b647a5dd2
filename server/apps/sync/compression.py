import gzip

from django.middleware.gzip import re_accepts_gzip
from django.template.response import SimpleTemplateResponse
from rest_framework.request import Request

# `GZipMiddleware` has a fixed level of 6, whose output is 4% larger on a full page.
COMPRESSION_LEVEL = 8


def enable_page_compression(request: Request, response: SimpleTemplateResponse) -> None:
    """Compresses `response` once it is rendered, if `request` accepts gzip."""
    if re_accepts_gzip.search(request.headers.get("Accept-Encoding", "")):
        response.add_post_render_callback(compress_response)


def compress_response(response: SimpleTemplateResponse) -> None:
    response.content = gzip.compress(response.content, COMPRESSION_LEVEL)
    response["Content-Encoding"] = "gzip"
