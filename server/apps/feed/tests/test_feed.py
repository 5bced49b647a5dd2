import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command
from PIL import Image
from rest_framework.test import APIClient

from apps.feed.content import BUNDLED_IMAGE_DIRECTORY, load_bundled_items
from apps.feed.models import FeedItem, FeedTranslation


@pytest.fixture(autouse=True)
def _load_content(db):
    """Transactional tests of other apps truncate the tables."""
    load_bundled_items()


def get_items(client, language="en", kind="related"):
    return {item["id"]: item for item in client.get("/feed", {"kind": kind, "language": language}).json()}


def build_admin_form(**overrides):
    return {
        "id": "gold-prices",
        "kind": "related",
        "published_at_0": "2027-02-01",
        "published_at_1": "09:00:00",
        "translations-TOTAL_FORMS": 1,
        "translations-INITIAL_FORMS": 0,
        "translations-0-language": "ja",
        "translations-0-title": "金相場",
        "translations-0-body": "本文",
        **overrides,
    }


def test_migrate_loads_the_bundled_items():
    FeedItem.objects.all().delete()
    call_command("migrate", verbosity=0)
    assert FeedItem.objects.count() == 7
    assert FeedTranslation.objects.count() == 28


def test_feed_lists_one_kind_newest_first(child_client):
    items = list(get_items(child_client).values())
    assert [item["kind"] for item in items] == ["related"] * 6
    assert items[0]["publishedAt"] == "2027-01-09T00:00:00.000Z"
    assert items == sorted(items, key=lambda item: item["publishedAt"], reverse=True)


def test_feed_uses_the_requested_language(child_client):
    notice = get_items(child_client, "ja", "update")["release-1-0-0"]
    assert (notice["title"], notice["imageUrl"]) == ("Mekiki 1.0 を公開しました", None)


@pytest.mark.parametrize("language", ["vi", "fr"])
def test_missing_translation_falls_back_to_english(child_client, language):
    FeedTranslation.objects.filter(language="vi").delete()
    assert get_items(child_client, language) == get_items(child_client, "en")


@pytest.mark.parametrize("query", [{}, {"kind": "news"}])
def test_invalid_kind_is_refused(child_client, query):
    response = child_client.get("/feed", query)
    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


@pytest.mark.parametrize("path", ["/feed?kind=update", "/feed/images/identity-checks.png"])
def test_routes_require_a_token(path):
    assert APIClient().get(path).status_code == 401


def test_bundled_images_are_served(child_client):
    for item_id, item in get_items(child_client).items():
        response = child_client.get(item["imageUrl"])
        assert response["Content-Type"] == "image/png"
        assert response.getvalue() == (BUNDLED_IMAGE_DIRECTORY / f"{item_id}.png").read_bytes()


@pytest.mark.parametrize("name", ["missing.png", "identity-checks.svg", "..", "a%00b"])
def test_unreferenced_image_is_not_found(child_client, name):
    response = child_client.get(f"/feed/images/{name}")
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_admin_publishes_an_article_with_an_image(admin_client, child_client):
    png = io.BytesIO()
    Image.new("RGB", (9, 4)).save(png, "PNG")
    upload = SimpleUploadedFile("金.png", png.getvalue())
    admin_client.post("/admin/feed/feeditem/add/", build_admin_form(image=upload))
    article = get_items(child_client, "vi")["gold-prices"]
    assert article["title"] == "金相場"
    assert child_client.get(article["imageUrl"]).getvalue() == png.getvalue()


def test_admin_refuses_a_file_that_is_not_an_image(admin_client):
    upload = SimpleUploadedFile("header.png", b"text")
    response = admin_client.post("/admin/feed/feeditem/add/", build_admin_form(image=upload))
    assert list(response.context["adminform"].form.errors) == ["image"]


def test_loading_keeps_an_admin_edit(admin_client, child_client):
    translation = FeedTranslation.objects.get(item="ledger-keeping", language="ja")
    form = build_admin_form(**{"translations-INITIAL_FORMS": 1, "translations-0-id": translation.id})
    admin_client.post("/admin/feed/feeditem/ledger-keeping/change/", form)
    load_bundled_items()
    assert get_items(child_client, "ja")["ledger-keeping"]["title"] == "金相場"


def test_loading_updates_an_unedited_item():
    FeedTranslation.objects.update(title="Previous release")
    load_bundled_items()
    assert not FeedTranslation.objects.filter(title="Previous release").exists()


def test_admin_cannot_delete_a_bundled_item(admin_client):
    response = admin_client.post("/admin/feed/feeditem/ledger-keeping/delete/", {"post": "yes"})
    assert response.status_code == 403
