import pytest


@pytest.mark.django_db
def test_health_identifies_the_service_without_a_token(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json()["service"] == "mekiki"
