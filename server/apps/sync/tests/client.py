import json


def post_sync(client, changes=(), since=None):
    body = json.dumps({"since": since, "changes": list(changes)})
    return client.post("/sync", body, content_type="application/json")


def sync_changes(client, changes=(), since=None):
    response = post_sync(client, changes, since)
    assert response.status_code == 200, response.json()
    return response.json()


def pull_records(client, entity):
    return [change for change in sync_changes(client)["changes"] if change["entity"] == entity]


def list_refusal_codes(response):
    return [refusal["code"] for refusal in response.json()["refusals"]]
