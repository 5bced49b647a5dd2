"""CORS for the browser preview. Only the development settings install it."""

from django.http import HttpRequest, HttpResponse

from apps.core.protocol import RequestHandler


def create_cors_middleware(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.method == "OPTIONS" and "Access-Control-Request-Method" in request.headers:
            response = HttpResponse(status=204)
            response["Access-Control-Allow-Methods"] = "GET, POST, PUT, DELETE"
            response["Access-Control-Allow-Headers"] = request.headers.get(
                "Access-Control-Request-Headers", ""
            )
            response["Access-Control-Max-Age"] = "600"
        else:
            response = get_response(request)
        # A wildcard excludes cookies, so another origin cannot use an admin session.
        response["Access-Control-Allow-Origin"] = "*"
        return response

    return handle_request
